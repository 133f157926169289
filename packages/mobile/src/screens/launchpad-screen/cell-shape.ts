import type { LaunchpadLayout } from '@kleisma/core';

import { RADII } from '../../theme/tokens';

const MIN_REGULAR_CELL_SIZE = 28;

export interface CellShape {
  width: number;
  height: number;
  margin: number;
  borderRadius: number;
}

/** Returns the visible part of a touch area that is one row high and `width` wide. */
export function getCellShape(layout: LaunchpadLayout, width: number): CellShape {
  const isDense = Math.min(layout.rowHeight, layout.columnWidth) < MIN_REGULAR_CELL_SIZE;
  const margin = isDense ? 1 : 2;
  return {
    width: width - 2 * margin,
    height: layout.rowHeight - 2 * margin,
    margin,
    borderRadius: isDense ? RADII.cell / 2 : RADII.cell,
  };
}
