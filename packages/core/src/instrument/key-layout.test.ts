import fc from 'fast-check';

import { buildScale } from '../../test-support/builders';
import { DEGREE_COUNT_RANGE } from '../common/limits';
import { listIndices } from '../common/numbers';
import { OCTAVE_COUNT_RANGE } from '../settings/settings-constants';
import { getFrequencyHz } from '../tuning/pitch-context';
import {
  clampFirstRowIndex,
  findKeyAtPoint,
  fitKeyRows,
  getKeyRowTop,
  listBandOffsets,
  listKeyRows,
} from './key-layout';

function listRowDegrees(row) {
  return listIndices(row.keyCount).map((columnIndex) => row.firstDegreeIndex + columnIndex);
}

test.each([
  [2, 0, [1, 0]],
  [3, 0, [1, 0, -1]],
  [4, 0, [2, 1, 0, -1]],
  [3, -2, [-1, -2, -3]],
])('%i octaves shifted by %i have the bands %j', (octaveCount, octaveShift, expectedOffsets) => {
  expect(listBandOffsets(octaveCount, octaveShift)).toEqual(expectedOffsets);
});

describe('listKeyRows', () => {
  test.each([
    [8, [8]],
    [9, [5, 4]],
    [12, [6, 6]],
    [31, [8, 8, 8, 7]],
  ])('wraps %i degrees into rows of %j', (degreeCount, expectedKeyCounts) => {
    expect(listKeyRows(degreeCount, [0]).map((row) => row.keyCount)).toEqual(expectedKeyCounts);
  });

  test('gives each degree exactly one key in a band', () => {
    fc.assert(
      fc.property(fc.integer(DEGREE_COUNT_RANGE), (degreeCount) => {
        const degreeIndices = listKeyRows(degreeCount, [0]).flatMap(listRowDegrees);

        expect(degreeIndices).toEqual(listIndices(degreeCount));
      }),
    );
  });

  test('repeats the bands at the period of the scale', () => {
    const scale = buildScale({ pitches: [[7, 3]], period: [3, 1] });
    const context = { scale, tuningId: 'ji', rootHz: 90 };

    const frequenciesHz = listKeyRows(2, listBandOffsets(2, 0))
      .reverse()
      .flatMap((row) =>
        listRowDegrees(row).map((degreeIndex) =>
          getFrequencyHz(context, degreeIndex, row.octaveOffset),
        ),
      );

    expect(frequenciesHz).toEqual([90, 210, 270, 630].map((hz) => expect.closeTo(hz, 6)));
  });
});

describe('fitKeyRows', () => {
  test('shows every row while each has 40 pt', () => {
    expect(fitKeyRows(listKeyRows(7, [1, 0, -1]), 120).visibleRowCount).toBe(3);
  });

  test('shows fewer rows when they would be under 40 pt', () => {
    expect(fitKeyRows(listKeyRows(7, [1, 0, -1]), 119).visibleRowCount).toBe(2);
  });

  test('keeps the visible rows inside the height at every scroll position', () => {
    const layoutArbitrary = fc.record({
      degreeCount: fc.integer(DEGREE_COUNT_RANGE),
      octaveCount: fc.integer(OCTAVE_COUNT_RANGE),
      height: fc.integer({ min: 40, max: 1200 }),
      requestedRowIndex: fc.integer({ min: -5, max: 40 }),
    });

    fc.assert(
      fc.property(layoutArbitrary, ({ degreeCount, octaveCount, height, requestedRowIndex }) => {
        const rows = listKeyRows(degreeCount, listBandOffsets(octaveCount, 0));
        const { visibleRowCount, rowHeight, bandGap } = fitKeyRows(rows, height);
        const firstRowIndex = clampFirstRowIndex(requestedRowIndex, rows.length, visibleRowCount);
        const grid = { rows: rows.slice(firstRowIndex), keyWidth: 40, rowHeight, bandGap };

        expect(getKeyRowTop(grid, visibleRowCount - 1) + rowHeight).toBeLessThan(height + 1e-6);
      }),
    );
  });
});

describe('findKeyAtPoint', () => {
  const grid = { rows: listKeyRows(9, [1, 0]), keyWidth: 50, rowHeight: 40, bandGap: 6 };

  test.each([
    ['the upper left corner', 0, 0, { degreeIndex: 0, octaveOffset: 1 }],
    ['the second row of a band', 75, 60, { degreeIndex: 6, octaveOffset: 1 }],
    ['the gap between two bands', 75, 83, { degreeIndex: 1, octaveOffset: 0 }],
    ['the bottom edge', 199, 165, { degreeIndex: 8, octaveOffset: 0 }],
  ])('finds the key at %s', (_description, x, y, expectedKey) => {
    expect(findKeyAtPoint(grid, x, y)).toEqual(expectedKey);
  });

  test.each([
    ['left of the keys', -1, 10],
    ['above the keys', 10, -1],
    ['right of the keys', 250, 10],
    ['below the keys', 10, 166],
    ['in the empty cell of a shorter row', 225, 60],
  ])('finds no key %s', (_description, x, y) => {
    expect(findKeyAtPoint(grid, x, y)).toBeNull();
  });
});
