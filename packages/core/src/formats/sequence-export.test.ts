import { buildPatternSequence } from '../../test-support/pattern-sequence';
import { getExportLength } from './sequence-export';

test.each([
  ['the steps when the grid is empty', { notes: [0], stepCount: 3 }, 3],
  ['the grid when all steps are off', { cells: [[0, 0]], stepCount: 32 }, 8],
  ['the steps when they are longer', { notes: [0], cells: [[0, 0]], stepCount: 12 }, 12],
  ['the grid when it is longer', { notes: [0], cells: [[0, 0]], stepCount: 3 }, 8],
  ['2N-2 steps in ping-pong', { notes: [0], stepCount: 4, mode: 'pingpong' }, 6],
  ['0 steps when the only note is beyond the scale', { notes: [12] }, 0],
  ['0 steps when the only cell is in a hidden column', { cells: [[0, 8]] }, 0],
])('one repeat is %s', (_, patternFields, expectedStepCount) => {
  expect(getExportLength(buildPatternSequence(patternFields), 1).stepCount).toBe(expectedStepCount);
});

test('the length counts both layers over all repeats', () => {
  const sequence = buildPatternSequence({ notes: [0, 1, 2], cells: [[0, 0]] });

  expect(getExportLength(sequence, 4)).toEqual({
    stepCount: 64,
    noteCount: 20,
    barCount: 4,
    durationSeconds: 8,
  });
});

test.each([0, 17, 1.5, NaN])('repeatCount %d is rejected', (repeatCount) => {
  expect(() => getExportLength(buildPatternSequence({ notes: [0] }), repeatCount)).toThrow(
    `repeatCount must be an integer from 1 to 16, received ${repeatCount}`,
  );
});
