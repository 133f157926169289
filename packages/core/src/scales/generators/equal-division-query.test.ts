import fc from 'fast-check';

import { buildDegree } from '../../../test-support/builders';
import { formatEqualDivisionName } from './equal-division';
import { parseEqualDivisionQuery } from './equal-division-query';

test.each([
  '17edo',
  '17-TET',
  ' 17 EDO ',
  '17–et',
  '17ed2',
  'EDO 17',
  '\u06f1\u06f7edo',
  '17-tone equal temperament',
])('the query "%s" names 17 divisions of the octave', (query) => {
  expect(parseEqualDivisionQuery(query)).toEqual({
    divisionCount: 17,
    period: buildDegree([2, 1]),
  });
});

test.each([
  ['13ed3', [3, 1]],
  ['13 EDT', [3, 1]],
  ['13ed3/2', [3, 2]],
  ['13-ED(3/2)', [3, 2]],
  ['13edf', [3, 2]],
  ['13ed1400c', 1400],
])('the query "%s" has the period %j', (query, period) => {
  expect(parseEqualDivisionQuery(query).period).toEqual(buildDegree(period));
});

test.each(['', '17', 'edo', 'rast', '17ed', '1edo', '73edo', '5ed1', '5ed0', '5ed3/0', '5ed2/3'])(
  'the query "%s" names no equal division',
  (query) => {
    expect(parseEqualDivisionQuery(query)).toBeNull();
  },
);

test('the name of an equal division is a query for it', () => {
  const equalDivisions = fc.record({
    divisionCount: fc.integer({ min: 2, max: 72 }),
    period: fc.constantFrom([2, 1], [3, 1], [3, 2], [7, 3], 1400.5).map(buildDegree),
  });

  fc.assert(
    fc.property(equalDivisions, (equalDivision) => {
      expect(parseEqualDivisionQuery(formatEqualDivisionName(equalDivision))).toEqual(
        equalDivision,
      );
    }),
  );
});
