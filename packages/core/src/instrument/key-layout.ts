import { clampToRange, listIndices } from '../common/numbers';
import type { ScaleKey } from './scale-key';

const MAX_COLUMN_COUNT = 8;
const MIN_ROW_HEIGHT = 40;
/** Separates the bands when each has several rows. */
const BAND_GAP = 6;

export interface KeyRow {
  octaveOffset: number;
  firstDegreeIndex: number;
  keyCount: number;
}

/** Rows of equal cells, which leave no dead space between keys. */
export interface KeyGrid {
  /** Top row first. */
  rows: readonly KeyRow[];
  keyWidth: number;
  rowHeight: number;
  bandGap: number;
}

/** Returns the octave offset of each band, highest first. From three bands on, one is below the root. */
export function listBandOffsets(octaveCount: number, octaveShift: number): number[] {
  const highestOffset = octaveShift + Math.floor(octaveCount / 2);
  return listIndices(octaveCount).map((bandIndex) => highestOffset - bandIndex);
}

/** Wraps each band into the fewest rows of at most `maxColumnCount` keys, in reading order. */
export function listKeyRows(
  degreeCount: number,
  bandOffsets: readonly number[],
  maxColumnCount: number = MAX_COLUMN_COUNT,
): KeyRow[] {
  const bandRowCount = Math.ceil(degreeCount / maxColumnCount);
  const columnCount = Math.ceil(degreeCount / bandRowCount);
  return bandOffsets.flatMap((octaveOffset) =>
    listIndices(bandRowCount).map((rowIndex) => {
      const firstDegreeIndex = rowIndex * columnCount;
      const keyCount = Math.min(columnCount, degreeCount - firstDegreeIndex);
      return { octaveOffset, firstDegreeIndex, keyCount };
    }),
  );
}

/** Returns how many of `rows` fit in `height`, and the row height at which they fill it. */
export function fitKeyRows(
  rows: readonly KeyRow[],
  height: number,
): { visibleRowCount: number; rowHeight: number; bandGap: number } {
  const bandCount = rows.filter((row) => row.firstDegreeIndex === 0).length;
  const bandRowCount = rows.length / bandCount;
  const bandGap = bandRowCount > 1 ? BAND_GAP : 0;

  function getRowHeight(rowCount: number): number {
    const maxGapCount = Math.min(bandCount - 1, Math.ceil((rowCount - 1) / bandRowCount));
    return (height - maxGapCount * bandGap) / rowCount;
  }

  let visibleRowCount = rows.length;
  while (visibleRowCount > 1 && getRowHeight(visibleRowCount) < MIN_ROW_HEIGHT) {
    visibleRowCount -= 1;
  }
  return { visibleRowCount, rowHeight: getRowHeight(visibleRowCount), bandGap };
}

/** Limits `firstRowIndex` so that `visibleRowCount` of `rowCount` rows stay in view. */
export function clampFirstRowIndex(
  firstRowIndex: number,
  rowCount: number,
  visibleRowCount: number,
): number {
  return clampToRange(firstRowIndex, { min: 0, max: rowCount - visibleRowCount });
}

export function getKeyRowTop(grid: KeyGrid, rowIndex: number): number {
  const gapCount = grid.rows[0].octaveOffset - grid.rows[rowIndex].octaveOffset;
  return rowIndex * grid.rowHeight + gapCount * grid.bandGap;
}

/** Returns the key at (`x`, `y`), or `null`. The gap between two bands belongs to the lower one. */
export function findKeyAtPoint(grid: KeyGrid, x: number, y: number): ScaleKey | null {
  if (x < 0 || y < 0) return null;
  const row = grid.rows.find((_, rowIndex) => y < getKeyRowTop(grid, rowIndex) + grid.rowHeight);
  const columnIndex = Math.floor(x / grid.keyWidth);
  if (row === undefined || columnIndex >= row.keyCount) return null;
  return { degreeIndex: row.firstDegreeIndex + columnIndex, octaveOffset: row.octaveOffset };
}
