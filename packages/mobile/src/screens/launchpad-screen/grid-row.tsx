import { listIndices } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { usePattern } from '../../hooks/use-pattern';
import { GridCell, type GridCellProps } from './grid-cell';

type GridRowProps = Omit<GridCellProps, 'columnIndex' | 'isOn'>;

/** The cells of one degree. The row subscribes for all of them, which keeps store updates cheap. */
export const GridRow = memo(function GridRow(rowProps: GridRowProps): ReactElement[] {
  const { degreeIndex, layout } = rowProps;
  const storedRow = usePattern(useShallow((pattern) => pattern.launchGrid.at(degreeIndex)));
  return listIndices(layout.columnCount).map((columnIndex) => (
    <GridCell
      key={columnIndex}
      {...rowProps}
      columnIndex={columnIndex}
      isOn={storedRow?.[columnIndex] ?? false}
    />
  ));
});
