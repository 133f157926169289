import { listIndices, type GridCellAddress, type LaunchpadLayout } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePattern } from '../../hooks/use-pattern';
import type { LiveNotes } from '../../stores/live-notes';
import { getPitchColor } from '../../theme/pitch-color';
import { getCellShapeStyle } from './cell-shape';
import { GridCell } from './grid-cell';
import { RowHeader } from './row-header';

const LIT_OPACITY = 0.82;

interface GridRowProps {
  degreeIndex: number;
  cents: number;
  layout: LaunchpadLayout;
  liveNotes: LiveNotes;
  onToggle: (cell: GridCellAddress) => void;
}

/** One degree. The row subscribes for all of its cells, which keeps store updates cheap. */
export const GridRow = memo(function GridRow({
  degreeIndex,
  cents,
  layout,
  liveNotes,
  onToggle,
}: GridRowProps): ReactElement {
  const storedRow = usePattern((pattern) => pattern.launchGrid.at(degreeIndex));
  const litColor = getPitchColor(cents, LIT_OPACITY);
  return (
    <View style={{ flexDirection: 'row', height: layout.rowHeight }}>
      <View style={{ width: layout.headerWidth }}>
        <RowHeader degreeIndex={degreeIndex} cents={cents} layout={layout} liveNotes={liveNotes} />
      </View>
      {listIndices(layout.columnCount).map((columnIndex) => (
        <GridCell
          key={columnIndex}
          degreeIndex={degreeIndex}
          columnIndex={columnIndex}
          litColor={storedRow?.[columnIndex] ? litColor : null}
          shapeStyle={getCellShapeStyle(layout)}
          onToggle={onToggle}
        />
      ))}
    </View>
  );
});
