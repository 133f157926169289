import { getPositiveModulo, listIndices } from '../common/numbers';
import { MAX_LAUNCH_COLUMN_COUNT } from './pattern-constants';
import type { Pattern } from './pattern-schema';

export interface GridCellAddress {
  degreeIndex: number;
  columnIndex: number;
}

type CellPredicate = (degreeIndex: number, columnIndex: number) => boolean;

const COLUMN_INDICES = listIndices(MAX_LAUNCH_COLUMN_COUNT);

export function isGridCellOn(pattern: Pattern, degreeIndex: number, columnIndex: number): boolean {
  return pattern.launchGrid[degreeIndex]?.[columnIndex] ?? false;
}

/**
 * Sets every cell of at least `minRowCount` rows. Unchanged rows keep their identity, and empty
 * rows at the end are dropped, so that equal grids compare equal.
 */
function replaceCells(pattern: Pattern, minRowCount: number, isCellOn: CellPredicate): Pattern {
  const rows = listIndices(Math.max(minRowCount, pattern.launchGrid.length)).map((degreeIndex) => {
    const storedRow = pattern.launchGrid.at(degreeIndex);
    const row = COLUMN_INDICES.map((columnIndex) => isCellOn(degreeIndex, columnIndex));
    return storedRow?.every((isOn, columnIndex) => isOn === row[columnIndex]) ? storedRow : row;
  });
  const lastUsedRowIndex = rows.map((row) => row.includes(true)).lastIndexOf(true);
  return { ...pattern, launchGrid: rows.slice(0, lastUsedRowIndex + 1) };
}

/** Returns `pattern` itself if each of `cells` is already in the state `isOn`. */
export function setGridCells(
  pattern: Pattern,
  cells: readonly GridCellAddress[],
  isOn: boolean,
): Pattern {
  const isUnchanged = cells.every(
    (cell) => isGridCellOn(pattern, cell.degreeIndex, cell.columnIndex) === isOn,
  );
  if (isUnchanged) return pattern;

  const minRowCount = Math.max(...cells.map((cell) => cell.degreeIndex)) + 1;
  return replaceCells(pattern, minRowCount, (degree, column) => {
    const isTarget = cells.some(
      (cell) => cell.degreeIndex === degree && cell.columnIndex === column,
    );
    return isTarget ? isOn : isGridCellOn(pattern, degree, column);
  });
}

/** Sets the cells shown for a scale of `degreeCount` degrees. Hidden cells keep their data. */
export function replaceShownCells(
  pattern: Pattern,
  degreeCount: number,
  isCellOn: CellPredicate,
): Pattern {
  return replaceCells(pattern, degreeCount, (degree, column) => {
    const isShown = degree < degreeCount && column < pattern.launchColumns;
    return isShown ? isCellOn(degree, column) : isGridCellOn(pattern, degree, column);
  });
}

export function clearGrid(pattern: Pattern, degreeCount: number): Pattern {
  return replaceShownCells(pattern, degreeCount, () => false);
}

/** Rotates the shown columns. A positive `columnOffset` moves them later. */
export function shiftGrid(pattern: Pattern, columnOffset: number, degreeCount: number): Pattern {
  return replaceShownCells(pattern, degreeCount, (degree, column) =>
    isGridCellOn(pattern, degree, getPositiveModulo(column - columnOffset, pattern.launchColumns)),
  );
}

/** Rotates the shown rows. The grid spans one period, so the top row wraps to the root. */
export function transposeGrid(
  pattern: Pattern,
  degreeOffset: number,
  degreeCount: number,
): Pattern {
  return replaceShownCells(pattern, degreeCount, (degree, column) =>
    isGridCellOn(pattern, getPositiveModulo(degree - degreeOffset, degreeCount), column),
  );
}
