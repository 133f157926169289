import fc from 'fast-check';

import { buildDegree } from '../../../test-support/builders';
import { listStepCents } from '../../../test-support/pitch-lists';
import { PERIOD_CENTS_RANGE } from '../../common/limits';
import { createEqualDivisionPitches, formatEqualDivisionName } from './equal-division';

test('degree 1 of 17-EDO is 70.588 cents', () => {
  const pitches = createEqualDivisionPitches({ divisionCount: 17, period: buildDegree([2, 1]) });

  expect(pitches.degrees[1].cents).toBeCloseTo(70.588, 3);
});

test('an equal division keeps the ratio of its period', () => {
  const pitches = createEqualDivisionPitches({ divisionCount: 13, period: buildDegree([3, 1]) });

  expect(pitches.periodRatio).toEqual({ ratioNum: 3, ratioDen: 1 });
});

test('every step of an equal division is the period divided by divisionCount', () => {
  const divisionCounts = fc.integer({ min: 2, max: 72 });
  const periods = fc.double({ ...PERIOD_CENTS_RANGE, noNaN: true }).map(buildDegree);

  fc.assert(
    fc.property(divisionCounts, periods, (divisionCount, period) => {
      const stepCents = listStepCents(createEqualDivisionPitches({ divisionCount, period }));

      const expectedStep = expect.closeTo(period.cents / divisionCount, 6);
      expect(stepCents).toEqual(new Array(divisionCount).fill(expectedStep));
    }),
  );
});

test.each([
  [[2, 1], '9-EDO'],
  [1200, '9-EDO'],
  [[3, 1], '9-ED3'],
  [[3, 2], '9-ED3/2'],
  [1400.25, '9-ED1400.25¢'],
])('nine divisions of %j are named %s', (period, expectedName) => {
  const name = formatEqualDivisionName({ divisionCount: 9, period: buildDegree(period) });

  expect(name).toBe(expectedName);
});
