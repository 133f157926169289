import fc from 'fast-check';

import { GALAXY_VIEWPORTS, PHONE_VIEWPORT } from '../../test-support/galaxy';
import { toggleDraftDegree } from '../drafts/draft-operations';
import { EMPTY_DRAFT } from '../drafts/draft-schema';
import { getFieldRadius } from './camera';
import { INTERVAL_DOTS, listGalaxyDots } from './galaxy-dots';
import { placeLabels } from './place-labels';
import { getZoomLevel } from './zoom-levels';

const LABEL = { text: '702.0', width: 34, height: 12 };
const OPTIONS = {
  zoomLevel: 1,
  viewport: PHONE_VIEWPORT,
  touchedCents: 0,
  measureLabel: () => LABEL,
};
const TOP_WHEN_BELOW = 7;

const layoutArbitrary = fc.record({
  zoom: fc.integer({ min: 100, max: 1600 }).map((value) => value / 100),
  viewport: fc.constantFrom(...GALAXY_VIEWPORTS),
  selectedDots: fc.array(fc.constantFrom(...INTERVAL_DOTS), { maxLength: 30 }),
});

/** Returns the label rectangles and dot circles on screen at any `zoom`, also between levels. */
function createLayout({ zoom, viewport, selectedDots }) {
  const draft = selectedDots.reduce(
    (currentDraft, dot) => toggleDraftDegree(currentDraft, dot.degree, null),
    EMPTY_DRAFT,
  );
  const dots = listGalaxyDots(draft, null);
  const zoomLevel = getZoomLevel(zoom);
  const fieldRadius = getFieldRadius(zoom, viewport);
  const circles = dots.map((dot) => ({ ...dot, x: dot.x * fieldRadius, y: dot.y * fieldRadius }));
  const rectangles = placeLabels(dots, { ...OPTIONS, zoomLevel, viewport }).flatMap(
    (label, index) =>
      label ? [{ x: circles[index].x + label.left, y: circles[index].y + label.top }] : [],
  );
  return { rectangles, circles: circles.filter((circle) => circle.minZoom <= zoomLevel) };
}

/** Builds dots of radius 5 at the given offsets from the root, in screen points at 1×. */
function buildDots(offsets: [number, number][]) {
  const fieldRadius = getFieldRadius(1, PHONE_VIEWPORT);
  return offsets.map(([x, y], index) => ({
    ...INTERVAL_DOTS[index],
    x: x / fieldRadius,
    y: y / fieldRadius,
    radius: 5,
  }));
}

test('labels never overlap each other', () => {
  const { abs } = Math;
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const { rectangles } = createLayout(layout);

      const overlappingRectangles = rectangles.filter((first) =>
        rectangles.some(
          (second) =>
            first !== second &&
            abs(first.x - second.x) < LABEL.width &&
            abs(first.y - second.y) < LABEL.height,
        ),
      );

      expect(overlappingRectangles).toEqual([]);
    }),
  );
});

test('labels never cover a dot', () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const { rectangles, circles } = createLayout(layout);

      const coveredCircles = circles.filter(({ x, y, radius }) =>
        rectangles.some(
          (label) =>
            x + radius > label.x &&
            x - radius < label.x + LABEL.width &&
            y + radius > label.y &&
            y - radius < label.y + LABEL.height,
        ),
      );

      expect(coveredCircles).toEqual([]);
    }),
  );
});

test.each(GALAXY_VIEWPORTS)('all six dots are labelled at 1× on $width×$height', (viewport) => {
  const labels = placeLabels(INTERVAL_DOTS, { ...OPTIONS, viewport });

  expect(labels.filter(Boolean)).toHaveLength(6);
});

// prettier-ignore
test.each([
  ['below', [], { left: -17, top: TOP_WHEN_BELOW }],
  ['above', [[0, 16]], { left: -17, top: -19 }],
  ['right', [[0, 16], [0, -16]], { left: 9.5, top: -6 }],
  ['left', [[0, 16], [0, -16], [30, 0]], { left: -43.5, top: -6 }],
])('a label goes %s when the preferred sides are taken', (_side, obstacles, expectedOffset) => {
  const [label] = placeLabels(buildDots([[0, 0], ...obstacles]), OPTIONS);

  expect(label).toMatchObject(expectedOffset);
});

test('the touched dot is labelled before a more consonant neighbour', () => {
  const dots = buildDots([
    [0, 0],
    [20, 0],
  ]);

  const labels = placeLabels(dots, { ...OPTIONS, touchedCents: dots[1].degree.cents });

  expect(labels[1].top).toBe(TOP_WHEN_BELOW);
});
