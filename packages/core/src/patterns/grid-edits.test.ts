import { buildPattern } from '../../test-support/builders';
import { listLitCells } from '../../test-support/pattern-notes';
import { clearGrid, setGridCells, shiftGrid, transposeGrid } from './grid-edits';

const DEGREE_COUNT = 5;

test('setGridCells adds the rows that its cells need', () => {
  const pattern = buildPattern({ cells: [[0, 0]] });

  const editedPattern = setGridCells(pattern, [{ degreeIndex: 71, columnIndex: 15 }], true);

  expect(listLitCells(editedPattern)).toEqual([
    [0, 0],
    [71, 15],
  ]);
});

test('setGridCells stores no row once the last cell is off', () => {
  const pattern = buildPattern({ cells: [[40, 2]] });

  expect(setGridCells(pattern, [{ degreeIndex: 40, columnIndex: 2 }], false).launchGrid).toEqual(
    [],
  );
});

test('setGridCells returns the same pattern when no cell changes', () => {
  const pattern = buildPattern({ cells: [[1, 2]] });

  expect(setGridCells(pattern, [{ degreeIndex: 1, columnIndex: 2 }], true)).toBe(pattern);
});

test('setGridCells keeps the identity of the other rows', () => {
  const pattern = buildPattern({ cells: [[1, 2]] });

  const editedPattern = setGridCells(pattern, [{ degreeIndex: 0, columnIndex: 0 }], true);

  expect(editedPattern.launchGrid[1]).toBe(pattern.launchGrid[1]);
});

test('clearGrid turns off the shown cells', () => {
  expect(listLitCells(clearGrid(buildPattern({ cells: [[4, 7]] }), DEGREE_COUNT))).toEqual([]);
});

test.each([
  [1, [2, 3], [2, 4]],
  [1, [2, 7], [2, 0]],
  [-1, [2, 0], [2, 7]],
])('shiftGrid by %i moves cell %j to %j in 8 columns', (columnOffset, cell, expectedCell) => {
  const pattern = buildPattern({ cells: [cell], launchColumns: 8 });

  expect(listLitCells(shiftGrid(pattern, columnOffset, DEGREE_COUNT))).toEqual([expectedCell]);
});

test.each([
  [1, [2, 3], [3, 3]],
  [1, [4, 3], [0, 3]],
  [-1, [0, 3], [4, 3]],
])('transposeGrid by %i moves cell %j to %j in 5 rows', (degreeOffset, cell, expectedCell) => {
  const pattern = buildPattern({ cells: [cell] });

  expect(listLitCells(transposeGrid(pattern, degreeOffset, DEGREE_COUNT))).toEqual([expectedCell]);
});
