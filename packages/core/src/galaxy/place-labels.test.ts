import fc from 'fast-check';

import { GALAXY_VIEWPORTS, PHONE_VIEWPORT } from '../../test-support/galaxy';
import { toggleDraftDegree } from '../drafts/draft-operations';
import { EMPTY_DRAFT } from '../drafts/draft-schema';
import { clampCamera, INITIAL_CAMERA } from './camera';
import { INTERVAL_DOTS, listGalaxyDots } from './galaxy-dots';
import { placeLabels } from './place-labels';
import { projectDots } from './screen-dots';

const LABEL = { text: '702.0', width: 30, height: 12 };
const OPTIONS = {
  viewport: PHONE_VIEWPORT,
  touchedCents: 0,
  labels: INTERVAL_DOTS.map(() => LABEL),
};

/** The label positions of a dot at (100, 100). */
const BELOW = { left: 85, top: 107 };
const ABOVE = { left: 85, top: 81 };
const RIGHT = { left: 109, top: 94 };
const LEFT = { left: 61, top: 94 };

const zoomArbitrary = fc.integer({ min: 100, max: 1600 }).map((value) => value / 100);
const layoutArbitrary = fc.record({
  centerDot: fc.constantFrom(...INTERVAL_DOTS),
  zooms: fc.tuple(zoomArbitrary, zoomArbitrary),
  viewport: fc.constantFrom(...GALAXY_VIEWPORTS),
  selectedDots: fc.array(fc.constantFrom(...INTERVAL_DOTS), { maxLength: 30 }),
});

/** Returns the dots and labels of the second of two frames, which have one of `zooms` each. */
function createLayout({ centerDot, zooms, viewport, selectedDots }) {
  const draft = selectedDots.reduce(
    (currentDraft, dot) => toggleDraftDegree(currentDraft, dot.degree, null),
    EMPTY_DRAFT,
  );
  const [previousDots, screenDots] = zooms.map((zoom) =>
    projectDots(listGalaxyDots(draft, null), clampCamera({ ...centerDot, zoom }), viewport),
  );
  const options = { ...OPTIONS, viewport };
  const previousLabels = placeLabels(previousDots, options, []);
  return { screenDots, labels: placeLabels(screenDots, options, previousLabels) };
}

/** Builds dots of radius 5 at the given screen positions, most consonant first. */
function buildDots(...positions: number[][]) {
  return positions.map(([x, y], dotIndex) => {
    return { x, y, radius: 5, dot: { ...INTERVAL_DOTS[dotIndex], radius: 5 }, dotIndex };
  });
}

function getDistanceToLabel({ x, y }, { left, top }) {
  return Math.hypot(
    Math.max(0, left - x, x - left - LABEL.width),
    Math.max(0, top - y, y - top - LABEL.height),
  );
}

test('labels never overlap each other', () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const { labels } = createLayout(layout);

      const overlappingLabels = labels.filter((first) =>
        labels.some(
          (second) =>
            first !== second &&
            Math.abs(first.left - second.left) < LABEL.width &&
            Math.abs(first.top - second.top) < LABEL.height,
        ),
      );

      expect(overlappingLabels).toEqual([]);
    }),
  );
});

test('labels never cover a dot', () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const { screenDots, labels } = createLayout(layout);

      const coveredDots = screenDots.filter((screenDot) =>
        labels.some((label) => getDistanceToLabel(screenDot, label) < screenDot.radius),
      );

      expect(coveredDots).toEqual([]);
    }),
  );
});

test('the screen edge never cuts a label', () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const { width, height } = layout.viewport;

      const cutLabels = createLayout(layout).labels.filter(
        ({ left, top }) =>
          left < 0 || top < 0 || left + LABEL.width > width || top + LABEL.height > height,
      );

      expect(cutLabels).toEqual([]);
    }),
  );
});

test.each(GALAXY_VIEWPORTS)('all six dots are labelled at 1× on $width×$height', (viewport) => {
  const screenDots = projectDots(INTERVAL_DOTS, INITIAL_CAMERA, viewport);

  expect(placeLabels(screenDots, { ...OPTIONS, viewport }, [])).toHaveLength(6);
});

// prettier-ignore
test.each([
  ['below', [], BELOW],
  ['above', [[100, 116]], ABOVE],
  ['right', [[100, 116], [100, 84]], RIGHT],
  ['left', [[100, 116], [100, 84], [130, 100]], LEFT],
])('a label goes %s when the preferred sides are taken', (_side, obstacles, expectedPosition) => {
  const [label] = placeLabels(buildDots([100, 100], ...obstacles), OPTIONS, []);

  expect(label).toMatchObject(expectedPosition);
});

test('a label below a dot at the screen edge shifts onto the screen', () => {
  const [label] = placeLabels(buildDots([4, 100]), OPTIONS, []);

  expect(label).toMatchObject({ left: 2, top: BELOW.top });
});

test('a label goes left when the right side is off screen', () => {
  const options = { ...OPTIONS, viewport: { width: 110, height: 200 } };

  const [label] = placeLabels(buildDots([100, 100], [100, 116], [100, 84]), options, []);

  expect(label).toMatchObject(LEFT);
});

test('a label keeps its side when a preferred side becomes free', () => {
  const previousLabels = placeLabels(buildDots([100, 100], [100, 116]), OPTIONS, []);

  const [label] = placeLabels(buildDots([100, 100]), OPTIONS, previousLabels);

  expect(label).toMatchObject(ABOVE);
});

test('the touched dot is labelled before a more consonant neighbour', () => {
  const screenDots = buildDots([80, 100], [100, 100]);
  const { dot } = screenDots[1];

  const [label] = placeLabels(screenDots, { ...OPTIONS, touchedCents: dot.degree.cents }, []);

  expect(label).toMatchObject({ dot, ...BELOW });
});
