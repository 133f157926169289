import fc from 'fast-check';

import { buildScale } from '../../test-support/builders';
import { BUILT_IN_SCALES, getBuiltInScale } from '../scales/built-in-scales';
import { getFrequencyHz, getSoundingCents } from './pitch-context';
import { TUNING_IDS } from './tuning-systems';

const TRITAVE_SCALE = buildScale({ pitches: [[7, 3]], period: [3, 1] });

test('degree 1 of 31-TET above 440 Hz is 449.949 Hz', () => {
  const context = { scale: getBuiltInScale('31-tet-chromatic'), tuningId: '31tet', rootHz: 440 };

  expect(getFrequencyHz(context, 1, 0)).toBeCloseTo(449.949, 3);
});

test.each([
  [0, 0, 90],
  [1, 0, 210],
  [0, 1, 270],
  [1, 1, 630],
  [0, -1, 30],
])('degree %d at offset %d of a 3/1 scale is %d Hz', (degreeIndex, octaveOffset, expectedHz) => {
  const context = { scale: TRITAVE_SCALE, tuningId: 'ji', rootHz: 90 };

  expect(getFrequencyHz(context, degreeIndex, octaveOffset)).toBeCloseTo(expectedHz, 9);
});

test('no tuning snaps the period', () => {
  const scaleArbitrary = fc.constantFrom(...BUILT_IN_SCALES);

  fc.assert(
    fc.property(scaleArbitrary, fc.constantFrom(...TUNING_IDS), (scale, tuningId) => {
      expect(getSoundingCents({ scale, tuningId, rootHz: 440 }, 0, 1)).toBe(scale.periodCents);
    }),
  );
});

test.each([-1, 2, 0.5, NaN])('degree index %d throws a typed error', (degreeIndex) => {
  const context = { scale: TRITAVE_SCALE, tuningId: 'ji', rootHz: 90 };

  expect(() => getFrequencyHz(context, degreeIndex, 0)).toThrow(
    expect.objectContaining({ code: 'degreeOutOfRange' }),
  );
});
