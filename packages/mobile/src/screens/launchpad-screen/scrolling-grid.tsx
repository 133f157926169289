import {
  clampFirstRowIndex,
  countVisibleLaunchpadRows,
  createLaunchpadLayout,
  getGridColumnIndex,
} from '@kleisma/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlayheadBar } from '../../components/pattern/playhead-bar';
import { SCROLL_RAIL_WIDTH, ScrollRail } from '../../components/scroll-rail';
import { useDeferredPitchContext } from '../../hooks/deferred-pitch-context';
import type { LayoutSize } from '../../hooks/use-layout-size';
import { usePattern } from '../../hooks/use-pattern';
import { usePlayhead } from '../../hooks/use-playhead';
import { COLUMN_NUMBERS_HEIGHT, ColumnNumbers } from './column-numbers';
import { EmptyGridHint } from './empty-grid-hint';
import { PlayableGrid } from './playable-grid';
import { RailNoteMarks } from './rail-note-marks';

/** Lays the grid out in `size`, with a scroll rail when not every degree fits. */
export function ScrollingGrid({ size }: { size: LayoutSize }): ReactElement {
  const { t } = useTranslation('launchpad');
  const context = useDeferredPitchContext();
  const columnCount = usePattern((pattern) => pattern.launchColumns);
  const playhead = usePlayhead(getGridColumnIndex);
  const [scrolledRowCount, setScrolledRowCount] = useState(0);

  const degreeCount = context.scale.degrees.length;
  const height = size.height - COLUMN_NUMBERS_HEIGHT;
  const rowCount = countVisibleLaunchpadRows(degreeCount, height);
  const hiddenRowCount = degreeCount - rowCount;
  const width = hiddenRowCount > 0 ? size.width - SCROLL_RAIL_WIDTH : size.width;
  const layout = useMemo(
    () => createLaunchpadLayout({ width, height }, rowCount, columnCount),
    [width, height, rowCount, columnCount],
  );
  const lowestDegreeIndex = clampFirstRowIndex(scrolledRowCount, degreeCount, rowCount);

  return (
    <View className="absolute inset-0 flex-row">
      <View className="flex-1">
        <ColumnNumbers layout={layout} />
        <PlayableGrid
          context={context}
          layout={layout}
          lowestDegreeIndex={lowestDegreeIndex}
          playhead={playhead}
        />
        <PlayheadBar playhead={playhead} left={layout.headerWidth} width={layout.columnWidth} />
        <EmptyGridHint left={layout.headerWidth} />
      </View>
      {hiddenRowCount > 0 && (
        <View className="flex-row" style={{ marginTop: COLUMN_NUMBERS_HEIGHT }}>
          <ScrollRail
            label={t('scrollRail')}
            rowCount={degreeCount}
            visibleRowCount={rowCount}
            firstRowIndex={hiddenRowCount - lowestDegreeIndex}
            onChange={(firstRowIndex) => setScrolledRowCount(hiddenRowCount - firstRowIndex)}
          />
          <RailNoteMarks context={context} />
        </View>
      )}
    </View>
  );
}
