import { BUILT_IN_SCALES, BUILT_IN_SCALES_BY_ID, getBuiltInScale } from './built-in-scales';
import { scaleSchema } from './scale-schema';

test('there are 315 built-in scales with distinct ids', () => {
  expect([BUILT_IN_SCALES.length, BUILT_IN_SCALES_BY_ID.size]).toEqual([315, 315]);
});

test('every built-in scale satisfies the scale schema', () => {
  const invalidScales = BUILT_IN_SCALES.filter((scale) => !scaleSchema.safeParse(scale).success);

  expect(invalidScales).toEqual([]);
});

test('a pitch written in cents keeps its value', () => {
  const { degrees } = getBuiltInScale('maqam-rast');

  expect(degrees.map((degree) => degree.cents)).toEqual([0, 200, 350, 500, 700, 900, 1050]);
});

test('a period written as a ratio keeps the ratio', () => {
  expect(getBuiltInScale('bohlen-pierce-just')).toMatchObject({
    periodCents: expect.closeTo(1901.955, 3),
    periodRatio: { ratioNum: 3, ratioDen: 1 },
  });
});

test.each([
  ['quarter-comma-meantone', true],
  ['maqam-rast', false],
])('isFixedTuning of %s is %s', (scaleId, expectedValue) => {
  expect(getBuiltInScale(scaleId).isFixedTuning).toBe(expectedValue);
});
