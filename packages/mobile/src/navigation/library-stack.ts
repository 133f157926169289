import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CreditsScreen } from '../screens/credits-screen';
import { ExploreTuningsScreen } from '../screens/explore-tunings-screen';
import { GuideScreen } from '../screens/guide-screen';
import { LibraryScreen } from '../screens/library-screen';
import { ScaleDetailScreen } from '../screens/scale-detail-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { TypePitchesScreen } from '../screens/type-pitches-screen';

export const LibraryStack = createNativeStackNavigator({
  // From iOS 26 the back swipe covers the whole screen, where it competes with sliders and keys.
  screenOptions: { headerShown: false, fullScreenGestureEnabled: false },
  screens: {
    ScaleList: LibraryScreen,
    ScaleDetail: ScaleDetailScreen,
    ExploreTunings: ExploreTuningsScreen,
    TypePitches: TypePitchesScreen,
    Settings: SettingsScreen,
    Guide: GuideScreen,
    Credits: CreditsScreen,
  },
});
