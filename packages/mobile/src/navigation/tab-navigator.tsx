import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { GalaxyScreen } from '../screens/galaxy-screen';
import { KeyboardScreen } from '../screens/keyboard-screen';
import { LaunchpadScreen } from '../screens/launchpad-screen';
import { SequencerScreen } from '../screens/sequencer-screen';
import { LibraryStack } from './library-stack';
import { TabBar } from './tab-bar';
import { TabsLayout } from './tabs-layout';

export const TabNavigator = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => <TabsLayout>{children}</TabsLayout>,
  tabBar: (props) => <TabBar {...props} />,
  screens: {
    Galaxy: GalaxyScreen,
    Keyboard: KeyboardScreen,
    Sequencer: SequencerScreen,
    Launchpad: LaunchpadScreen,
    Library: LibraryStack,
  },
});
