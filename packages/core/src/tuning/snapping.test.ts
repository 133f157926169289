import fc from 'fast-check';

import { getBuiltInScale } from '../scales/built-in-scales';
import { getMaxSnapErrorCents, snapCents } from './snapping';
import { TEMPERAMENT_IDS, TUNINGS } from './tuning-systems';

const centsArbitrary = fc.integer({ min: 0, max: 2_400_000 }).map((value) => value / 1000);
const temperamentArbitrary = fc.constantFrom(...TEMPERAMENT_IDS);

test('snapping moves a pitch by at most half a step', () => {
  fc.assert(
    fc.property(centsArbitrary, temperamentArbitrary, (cents, tuningId) => {
      const errorCents = Math.abs(snapCents(cents, tuningId) - cents);

      expect(errorCents).toBeLessThanOrEqual(TUNINGS[tuningId].stepCents / 2 + 1e-9);
    }),
  );
});

test('a snapped pitch is a whole number of steps', () => {
  fc.assert(
    fc.property(centsArbitrary, temperamentArbitrary, (cents, tuningId) => {
      const stepCount = snapCents(cents, tuningId) / TUNINGS[tuningId].stepCents;

      expect(stepCount).toBeCloseTo(Math.round(stepCount), 9);
    }),
  );
});

test('JI leaves a pitch unchanged', () => {
  expect(snapCents(386.3137, 'ji')).toBe(386.3137);
});

test('31-TET moves Maqam Rast by at most 9.677 cents', () => {
  expect(getMaxSnapErrorCents(getBuiltInScale('maqam-rast'), '31tet')).toBeCloseTo(9.677, 3);
});
