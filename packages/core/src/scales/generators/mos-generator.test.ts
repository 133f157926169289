import {
  createStepGenerator,
  findNearestStepGenerator,
  roundGeneratorToDivision,
} from './mos-generator';

test('a pure fifth rounds to 11 steps of 19-EDO', () => {
  expect(roundGeneratorToDivision(701.955, 19)).toEqual(createStepGenerator(11, 19));
});

test.each([
  [10, 1],
  [1190, 4],
])('%d cents rounds to neither the unison nor the octave of 5-EDO', (cents, expectedStepCount) => {
  expect(roundGeneratorToDivision(cents, 5).stepCount).toBe(expectedStepCount);
});

test('the step generator nearest to a quarter-comma fifth is 18 steps of 31-EDO', () => {
  expect(findNearestStepGenerator(696.578)).toEqual(createStepGenerator(18, 31));
});

test('equally near step generators resolve to the smallest division', () => {
  expect(findNearestStepGenerator(700)).toEqual(createStepGenerator(7, 12));
});
