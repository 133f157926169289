import {
  countVisibleLaunchpadRows,
  createLaunchpadLayout,
  findGridCell,
  findHeaderDegree,
  listGridCellsOnSegment,
  listVisibleDegrees,
} from './launchpad-layout';

/** Degrees 10 to 13 in rows 50 high, with headers 52 wide and 8 columns 40 wide. */
const VIEWPORT = {
  layout: createLaunchpadLayout({ width: 372, height: 200 }, 4, 8),
  lowestDegreeIndex: 10,
};

test.each([
  [7, 500, 7],
  [24, 480, 24],
  [72, 1000, 24],
  [24, 310, 15],
  [7, 5, 1],
])('%i degrees in a height of %i show %i rows', (degreeCount, height, expectedRowCount) => {
  expect(countVisibleLaunchpadRows(degreeCount, height)).toBe(expectedRowCount);
});

test.each([8, 16])('the header and %i columns fill the width', (columnCount) => {
  const layout = createLaunchpadLayout({ width: 304, height: 480 }, 24, columnCount);

  expect(layout.headerWidth + columnCount * layout.columnWidth).toBe(304);
});

test('the lowest degree is the bottom row', () => {
  expect(listVisibleDegrees(VIEWPORT)).toEqual([13, 12, 11, 10]);
});

test.each([
  [
    { x: 52, y: 0 },
    { degreeIndex: 13, columnIndex: 0 },
  ],
  [
    { x: 371.9, y: 199.9 },
    { degreeIndex: 10, columnIndex: 7 },
  ],
])('point %j is in cell %j', (point, expectedCell) => {
  expect(findGridCell(VIEWPORT, point)).toEqual(expectedCell);
});

test.each([
  { x: 51.9, y: 10 },
  { x: 372, y: 10 },
  { x: 100, y: -1 },
  { x: 100, y: 200 },
])('point %j is in no cell', (point) => {
  expect(findGridCell(VIEWPORT, point)).toBeNull();
});

test('a point left of the cells is in the header of its row', () => {
  expect(findHeaderDegree(VIEWPORT, { x: 51.9, y: 60 })).toBe(12);
});

test('a point in a cell is in no header', () => {
  expect(findHeaderDegree(VIEWPORT, { x: 52, y: 60 })).toBeNull();
});

test('a segment covers each column between its ends', () => {
  const cells = listGridCellsOnSegment(VIEWPORT, { x: 60, y: 10 }, { x: 220, y: 10 });

  expect(cells.map((cell) => cell.columnIndex)).toEqual([1, 2, 3, 4]);
});

test('a segment that leaves the grid covers only the rows in view', () => {
  const cells = listGridCellsOnSegment(VIEWPORT, { x: 60, y: 125 }, { x: 60, y: -125 });

  expect(cells.map((cell) => cell.degreeIndex)).toEqual([12, 13]);
});
