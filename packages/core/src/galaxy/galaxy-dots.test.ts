import { buildScale } from '../../test-support/builders';
import { buildDraft, getIntervalDot } from '../../test-support/galaxy';
import { getDirectionCents, getRootDistance } from './field-geometry';
import { listGalaxyDots } from './galaxy-dots';

test('the angle of a dot is its cents, clockwise from the top', () => {
  const { x, y } = getIntervalDot('5/4');

  expect((Math.atan2(x, -y) * 180) / Math.PI).toBeCloseTo(115.894);
});

test('a more complex ratio is farther from the root', () => {
  const distances = ['1/1', '3/2', '11/8'].map((ratio) => getRootDistance(getIntervalDot(ratio)));

  expect(distances).toEqual([0, expect.closeTo(0.411), expect.closeTo(0.681)]);
});

test.each([
  ['1/1', 24],
  ['3/2', 18.83],
  ['45/32', 4],
])('the dot of %s has radius %d', (ratio, expectedRadius) => {
  expect(getIntervalDot(ratio).radius).toBeCloseTo(expectedRadius);
});

test('a draft degree is selected and visible at 1×', () => {
  const dots = listGalaxyDots(buildDraft({ pitches: [[11, 8]] }), null);

  expect(dots[1]).toEqual({ ...getIntervalDot('11/8'), isSelected: true, minZoom: 1 });
});

test('a selected ratio has one dot', () => {
  expect(listGalaxyDots(buildDraft({ pitches: [[11, 8]] }), null)).toHaveLength(1030);
});

test('a degree in cents is a marker at its angle', () => {
  const [, marker] = listGalaxyDots(buildDraft({ pitches: [350] }), null);

  expect(marker.isMarker).toBe(true);
  expect(getDirectionCents(marker)).toBeCloseTo(350);
});

test('a ratio that has no dot is a marker', () => {
  expect(listGalaxyDots(buildDraft({ pitches: [[243, 128]] }), null)[1].isMarker).toBe(true);
});

test('markers an octave apart have different positions', () => {
  const draft = buildDraft({ pitches: [100, 1300], period: [3, 1] });

  const [, lowerMarker, upperMarker] = listGalaxyDots(draft, null);

  expect(getRootDistance(upperMarker)).toBeGreaterThan(getRootDistance(lowerMarker) + 0.1);
});

test('a degree removed from the edited scale keeps an unselected marker', () => {
  const dots = listGalaxyDots(buildDraft({ pitches: [] }), buildScale({ pitches: [350] }));

  expect(dots[1]).toMatchObject({ degree: { cents: 350 }, isMarker: true, isSelected: false });
});

test('dots at or past the period are disabled', () => {
  const dots = listGalaxyDots(buildDraft({ pitches: [], period: [3, 2] }), null);

  const disabledDots = dots.filter((dot) => dot.isDisabled && dot.minZoom <= 1);
  expect(disabledDots.map((dot) => Math.round(dot.degree.cents))).toEqual([702, 884, 969]);
});
