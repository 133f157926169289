import { buildScale } from '../../../test-support/builders';
import { createPitchTransition } from './pitch-transition';

function listHalfwayCents(startPitches, endPitches) {
  const getPitches = createPitchTransition(
    buildScale({ pitches: startPitches }),
    buildScale({ pitches: endPitches }),
  );
  return getPitches(0.5).degrees.map((degree) => Math.round(degree.cents));
}

test('degrees of scales with the same size move index by index', () => {
  expect(listHalfwayCents([100, 200], [300, 1000])).toEqual([0, 200, 600]);
});

test('an added degree starts from its nearest neighbour', () => {
  expect(listHalfwayCents([700], [500, 700])).toEqual([0, 600, 700]);
});

test('a removed degree ends on its nearest neighbour', () => {
  expect(listHalfwayCents([200, 700], [700])).toEqual([0, 100, 700]);
});

test('a degree added below the period starts from the period', () => {
  expect(listHalfwayCents([300], [300, 1100])).toEqual([0, 300, 1150]);
});
