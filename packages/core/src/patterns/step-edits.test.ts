import { buildPattern } from '../../test-support/builders';
import { listLitCells, listStepDegrees } from '../../test-support/pattern-notes';
import {
  clearSteps,
  setPlaybackMode,
  shiftSteps,
  toggleStep,
  transposeSteps,
  updateStep,
} from './step-edits';

const DEGREE_COUNT = 7;

test('updateStep keeps the identity of the other steps', () => {
  const pattern = buildPattern({ notes: [1, 2] });

  expect(updateStep(pattern, 0, { degree: 5 }).steps[1]).toBe(pattern.steps[1]);
});

test('a step that is toggled off keeps its note', () => {
  const note = { degree: 3, octave: 1, velocity: 40 };

  expect(toggleStep(buildPattern({ notes: [note] }), 0).steps[0]).toEqual({ ...note, on: false });
});

test('selecting random mode stores the new seed', () => {
  const pattern = buildPattern({ mode: 'random', randomSeed: 1 });

  expect(setPlaybackMode(pattern, 'random', 2).randomSeed).toBe(2);
});

test('selecting the current ordered mode changes nothing', () => {
  const pattern = buildPattern({ mode: 'reverse', randomSeed: 1 });

  expect(setPlaybackMode(pattern, 'reverse', 2)).toEqual(pattern);
});

test('clearSteps turns off the inactive steps too', () => {
  const pattern = buildPattern({ notes: [1, 2, 3], stepCount: 2 });

  expect(clearSteps(pattern).steps.filter((step) => step.on)).toEqual([]);
});

test('clearSteps keeps the grid', () => {
  expect(listLitCells(clearSteps(buildPattern({ cells: [[2, 3]] })))).toEqual([[2, 3]]);
});

test.each([
  [1, [4, 1, null, 3]],
  [-1, [null, 3, 4, 1]],
])('shiftSteps by %i rotates the active steps', (stepOffset, expectedDegrees) => {
  const pattern = buildPattern({ notes: [1, null, 3, 4], stepCount: 4 });

  expect(listStepDegrees(shiftSteps(pattern, stepOffset))).toEqual(expectedDegrees);
});

test('shiftSteps does not move an inactive step', () => {
  const pattern = buildPattern({ notes: [1, 2, 5], stepCount: 2 });

  expect(shiftSteps(pattern, 1).steps[2]).toBe(pattern.steps[2]);
});

test.each([
  [1, { degree: 2, octave: 1 }, { degree: 3, octave: 1 }],
  [1, { degree: 6, octave: -1 }, { degree: 0, octave: 0 }],
  [-1, { degree: 0, octave: 0 }, { degree: 6, octave: -1 }],
])('transposeSteps by %i moves %j to %j', (degreeOffset, note, expectedNote) => {
  const pattern = buildPattern({ notes: [note] });

  expect(transposeSteps(pattern, degreeOffset, DEGREE_COUNT).steps[0]).toMatchObject(expectedNote);
});

test('transposeSteps keeps the degree of a step beyond the scale', () => {
  const pattern = buildPattern({ notes: [20, 1], stepCount: 2 });

  expect(listStepDegrees(transposeSteps(pattern, 1, DEGREE_COUNT))).toEqual([20, 2]);
});

test('transposeSteps moves no step if one would leave the octave range', () => {
  const pattern = buildPattern({ notes: [0, { degree: 6, octave: 2 }] });

  expect(transposeSteps(pattern, 1, DEGREE_COUNT)).toBe(pattern);
});
