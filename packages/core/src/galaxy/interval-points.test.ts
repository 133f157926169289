import { listIntervalPoints } from './interval-points';

function listRatios(zoom: number) {
  return listIntervalPoints(zoom).map((point) => `${point.ratioNum}/${point.ratioDen}`);
}

test('1× shows the reduced ratios with a denominator up to 4, most consonant first', () => {
  expect(listRatios(1)).toEqual(['1/1', '3/2', '4/3', '5/3', '5/4', '7/4']);
});

test.each([
  [2, 22],
  [4, 80],
  [8, 324],
  [16, 1030],
])('%d× shows %d points', (zoom, expectedCount) => {
  expect(listIntervalPoints(zoom)).toHaveLength(expectedCount);
});

test('a ratio appears when 4 · zoom reaches its denominator', () => {
  expect(listRatios(1.99)).not.toContain('11/8');
  expect(listRatios(2)).toContain('11/8');
});

test('a zoom outside 1× to 16× is clamped', () => {
  expect(listIntervalPoints(0)).toEqual(listIntervalPoints(1));
  expect(listIntervalPoints(100)).toEqual(listIntervalPoints(16));
});

test('a point has its cents, Tenney height and hue', () => {
  expect(listIntervalPoints(1)[1]).toEqual({
    ratioNum: 3,
    ratioDen: 2,
    cents: expect.closeTo(701.955, 3),
    complexity: expect.closeTo(2.585, 3),
    hue: expect.closeTo(210.587, 3),
  });
});

test('no two points are within 0.5 cent', () => {
  const centsValues = listIntervalPoints(16)
    .map((point) => point.cents)
    .sort((first, second) => first - second);

  const gaps = centsValues.slice(1).map((cents, index) => cents - centsValues[index]);

  expect(Math.min(...gaps)).toBeGreaterThan(0.5);
});

test('merging keeps the less complex of two close ratios', () => {
  // They are 0.497 cent apart.
  expect(listRatios(16)).toContain('59/58');
  expect(listRatios(16)).not.toContain('60/59');
});
