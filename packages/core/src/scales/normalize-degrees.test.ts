import fc from 'fast-check';

import { buildDegree } from '../../test-support/builders';
import { isInRange, PERIOD_CENTS_RANGE } from '../common';
import { createScalePitches, ROOT_DEGREE } from './degrees';
import { normalizeDegrees } from './normalize-degrees';
import { scalePitchesSchema } from './scale-schema';

function normalizeInOctave(...pitches) {
  return normalizeDegrees(pitches.map(buildDegree), buildDegree([2, 1]));
}

test('a ratio below 1/1 is reduced into the period as a ratio', () => {
  expect(normalizeInOctave([3, 4])).toMatchObject({
    degrees: [ROOT_DEGREE, buildDegree([3, 2])],
    reducedCount: 1,
  });
});

test('a pitch equal to the period duplicates the root', () => {
  expect(normalizeInOctave(1200)).toMatchObject({ degrees: [ROOT_DEGREE], duplicateCount: 1 });
});

test('descending pitches are sorted and reported', () => {
  expect(normalizeInOctave(700, 400)).toMatchObject({
    degrees: [ROOT_DEGREE, buildDegree(400), buildDegree(700)],
    wasReordered: true,
  });
});

test('a reduced ratio with an unsafe term keeps only its cents', () => {
  const { degrees } = normalizeInOctave([5, 3 ** 33 + 2 ** 51]);

  expect(degrees[1]).toMatchObject({ ratioNum: null, ratioDen: null });
});

test('any pitches and period normalize to valid scale pitches', () => {
  const termArbitrary = fc.integer({ min: 1, max: 5000 });
  const pitchArbitrary = fc
    .oneof(
      fc.double({ min: -9600, max: 9600, noNaN: true }),
      fc.tuple(termArbitrary, termArbitrary),
    )
    .map(buildDegree);
  const periodArbitrary = pitchArbitrary.filter((period) =>
    isInRange(period.cents, PERIOD_CENTS_RANGE),
  );

  fc.assert(
    fc.property(fc.array(pitchArbitrary), periodArbitrary, (pitches, period) => {
      const { degrees } = normalizeDegrees(pitches, period);

      expect(() => scalePitchesSchema.parse(createScalePitches(degrees, period))).not.toThrow();
    }),
  );
});
