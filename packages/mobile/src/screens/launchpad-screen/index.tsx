import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { FxDrawer } from '../../components/fx-drawer';
import { FxButton } from '../../components/fx-drawer/fx-button';
import { PatternToolbar } from '../../components/pattern/pattern-toolbar';
import { PatternToolsButton } from '../../components/pattern/pattern-tools-button';
import { RebindNotice } from '../../components/pattern/rebind-notice';
import { TempoRow } from '../../components/pattern/tempo-row';
import { useIsNarrowScreen } from '../../hooks/use-is-narrow-screen';
import { useLayoutSize } from '../../hooks/use-layout-size';
import { ColumnCountPicker } from './column-count-picker';
import { ScrollingGrid } from './scrolling-grid';

export function LaunchpadScreen(): ReactElement {
  const [gridSize, handleGridLayout] = useLayoutSize();
  const isNarrowScreen = useIsNarrowScreen();
  const [isFxOpen, setIsFxOpen] = useState(false);
  return (
    <View className="flex-1">
      <RebindNotice />
      <PatternToolbar>
        <ColumnCountPicker />
        <PatternToolsButton layer="grid" />
      </PatternToolbar>
      <View onLayout={handleGridLayout} className="mx-2 mb-1 flex-1">
        {gridSize && <ScrollingGrid size={gridSize} />}
      </View>
      {isFxOpen ? (
        <FxDrawer placement="inline" onClose={() => setIsFxOpen(false)} />
      ) : (
        <View className="flex-row items-center gap-3 px-4 pb-1.5">
          <TempoRow isLabelShown={!isNarrowScreen} className="flex-1" />
          <FxButton onPress={() => setIsFxOpen(true)} />
        </View>
      )}
    </View>
  );
}
