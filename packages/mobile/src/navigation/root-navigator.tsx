import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ToastHost } from '../components/toast-host';
import { DialogRoute } from '../dialogs/dialog-route';
import { ExportSheet } from '../screens/export-sheet';
import { GalaxyLegendSheet } from '../screens/galaxy-legend-sheet';
import { IntervalListSheet } from '../screens/interval-list-sheet';
import { PatternPickerSheet } from '../screens/pattern-picker-sheet';
import { RootFrequencySheet } from '../screens/root-frequency-sheet';
import { SaveScaleSheet } from '../screens/save-scale-sheet';
import { StepEditorSheet } from '../screens/step-editor-sheet';
import { TuningSheet } from '../screens/tuning-sheet';
import { TRANSITION_MS } from '../theme/tokens';
import { TabNavigator } from './tab-navigator';

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => (
    <>
      {children}
      <ToastHost />
    </>
  ),
  screens: { Tabs: TabNavigator },
  groups: {
    Sheets: {
      screenOptions: {
        presentation: 'transparentModal',
        animation: 'fade',
        animationDuration: TRANSITION_MS,
      },
      screens: {
        // No exit animation: iOS cannot present a system picker while a modal is being dismissed.
        Dialog: { screen: DialogRoute, options: { animation: 'none' } },
        Export: ExportSheet,
        GalaxyLegend: GalaxyLegendSheet,
        IntervalList: IntervalListSheet,
        PatternPicker: PatternPickerSheet,
        RootFrequency: RootFrequencySheet,
        SaveScale: SaveScaleSheet,
        StepEditor: StepEditorSheet,
        Tuning: TuningSheet,
      },
    },
  },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface RootNavigator extends RootStackType {}
}

export const Navigation = createStaticNavigation(RootStack);
