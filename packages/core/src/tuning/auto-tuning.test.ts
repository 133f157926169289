import fc from 'fast-check';

import { buildScale } from '../../test-support/builders';
import { BUILT_IN_SCALES, getBuiltInScale } from '../scales/built-in-scales';
import { resolveTuningId, selectAutoTuning } from './auto-tuning';
import { getMaxSnapErrorCents } from './snapping';

test('Auto selects the first temperament within 5 cents', () => {
  expect(selectAutoTuning(buildScale({ pitches: [[3, 2]] }))).toBe('12tet');
});

test('Auto accepts an error of exactly 5 cents', () => {
  expect(selectAutoTuning(buildScale({ pitches: [695] }))).toBe('12tet');
});

test('Auto ranks JI above 53-TET when every degree has a ratio', () => {
  const scale = buildScale({
    pitches: [
      [5, 4],
      [3, 2],
      [7, 4],
    ],
  });

  expect(selectAutoTuning(scale)).toBe('ji');
});

test.each([
  ['maqam-rast', '31tet'],
  ['arabic-quarter-tone-scale', '53tet'],
])('Auto selects the temperament with the lowest error for %s', (scaleId, expectedTuningId) => {
  expect(selectAutoTuning(getBuiltInScale(scaleId))).toBe(expectedTuningId);
});

test.each([12, 19, 22, 31, 53])('Auto recognizes %d-TET chromatic', (divisionCount) => {
  const scale = getBuiltInScale(`${divisionCount}-tet-chromatic`);

  expect(selectAutoTuning(scale)).toBe(`${divisionCount}tet`);
});

test('Auto moves no degree of a fixed tuning by more than 0.01 cent', () => {
  fc.assert(
    fc.property(fc.constantFrom(...BUILT_IN_SCALES), (builtInScale) => {
      const scale = { ...builtInScale, isFixedTuning: true };

      expect(getMaxSnapErrorCents(scale, selectAutoTuning(scale))).toBeLessThanOrEqual(0.01);
    }),
  );
});

test('a manual override applies to a fixed tuning', () => {
  const scale = getBuiltInScale('31-tet-chromatic');

  expect(resolveTuningId(scale, { tuningMode: 'manual', manualTuningId: '19tet' })).toBe('19tet');
});
