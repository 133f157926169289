import fc from 'fast-check';

import { GALAXY_VIEWPORTS, getIntervalDot, PHONE_VIEWPORT } from '../../test-support/galaxy';
import { listIndices } from '../common/numbers';
import { clampCamera, convertFieldToScreen, INITIAL_CAMERA } from './camera';
import { findOutwardDirection, pinchCamera, settleCamera, stepCameraZoom } from './camera-zoom';
import { getDirectionCents, getFieldPosition } from './field-geometry';
import { INTERVAL_DOTS } from './galaxy-dots';
import { countOnScreenDots } from './screen-dots';
import { ZOOM_LEVELS } from './zoom-levels';

const CENTER = { x: PHONE_VIEWPORT.width / 2, y: PHONE_VIEWPORT.height / 2 };
const UPDATE_COUNT = 30;

const fractionArbitrary = fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000);
const viewportArbitrary = fc.constantFrom(...GALAXY_VIEWPORTS);
const cameraArbitrary = fc
  .tuple(fractionArbitrary, fractionArbitrary, fc.constantFrom(...ZOOM_LEVELS))
  .map(([x, y, zoom]) => clampCamera({ x: 2 * x - 1, y: 2 * y - 1, zoom }));

/** Returns the camera just before the fingers lift. */
function simulatePinch(startCamera, focalPoint, scale, viewport = PHONE_VIEWPORT) {
  const outwardDirectionCents = findOutwardDirection(startCamera, focalPoint, viewport);
  const update = { scaleChange: scale ** (1 / UPDATE_COUNT), focalPoint, outwardDirectionCents };
  let camera = startCamera;
  for (let updateIndex = 0; updateIndex < UPDATE_COUNT; updateIndex += 1) {
    camera = pinchCamera(camera, update, viewport);
  }
  return camera;
}

test('a pinch from any camera and focal point ends with dots on screen', () => {
  const pinchArbitrary = fc.record({
    viewport: viewportArbitrary,
    startCamera: fc.oneof(fc.constant(INITIAL_CAMERA), cameraArbitrary),
    xFraction: fractionArbitrary,
    yFraction: fractionArbitrary,
    scale: fractionArbitrary.map((fraction) => 2 ** (6 * fraction - 2)),
  });
  fc.assert(
    fc.property(pinchArbitrary, ({ viewport, startCamera, xFraction, yFraction, scale }) => {
      const focalPoint = { x: xFraction * viewport.width, y: yFraction * viewport.height };

      const camera = settleCamera(
        simulatePinch(startCamera, focalPoint, scale, viewport),
        viewport,
      );

      expect(countOnScreenDots(INTERVAL_DOTS, camera, viewport)).toBeGreaterThanOrEqual(6);
    }),
    { numRuns: 1000 },
  );
});

test('a zoom button ends with dots on screen from any camera', () => {
  const directionArbitrary = fc.constantFrom('in', 'out');
  fc.assert(
    fc.property(
      viewportArbitrary,
      cameraArbitrary,
      directionArbitrary,
      (viewport, start, direction) => {
        const camera = stepCameraZoom(start, direction, viewport);

        expect(countOnScreenDots(INTERVAL_DOTS, camera, viewport)).toBeGreaterThanOrEqual(6);
      },
    ),
    { numRuns: 1000 },
  );
});

test.each(GALAXY_VIEWPORTS)(
  'every level and direction settles with six dots on $width×$height',
  (viewport) => {
    const cameras = ZOOM_LEVELS.flatMap((zoom) =>
      listIndices(120).map((index) => ({ ...getFieldPosition(10 * index, 0.05), zoom })),
    );

    const sparseCameras = cameras.filter(
      (camera) => countOnScreenDots(INTERVAL_DOTS, settleCamera(camera, viewport), viewport) < 6,
    );

    expect(sparseCameras).toEqual([]);
  },
);

test('a pinch on a dot keeps that dot under the fingers', () => {
  const dot = getIntervalDot('7/4');
  const focalPoint = convertFieldToScreen(dot, INITIAL_CAMERA, PHONE_VIEWPORT);

  const camera = simulatePinch(INITIAL_CAMERA, focalPoint, 6);

  expect(convertFieldToScreen(dot, camera, PHONE_VIEWPORT)).toEqual({
    x: expect.closeTo(focalPoint.x),
    y: expect.closeTo(focalPoint.y),
  });
});

test('a pinch near the root to 8× brings 11/8 into view', () => {
  const camera = simulatePinch(INITIAL_CAMERA, { x: CENTER.x - 20, y: CENTER.y - 30 }, 8);

  expect(countOnScreenDots([getIntervalDot('11/8')], camera, PHONE_VIEWPORT)).toBe(1);
});

test('a small pinch after panning inward does not make the camera jump', () => {
  const camera = simulatePinch({ x: 0.35, y: 0, zoom: 14 }, CENTER, 1.01);

  expect(camera.x).toBeCloseTo(0.35, 1);
});

test('a pinch stops at 16×', () => {
  expect(simulatePinch(INITIAL_CAMERA, CENTER, 40).zoom).toBe(16);
});

test('pinching out to 1× returns the root to the centre', () => {
  const camera = simulatePinch({ x: 0.5, y: 0.5, zoom: 8 }, { x: 20, y: 40 }, 0.05);

  expect(camera).toEqual(INITIAL_CAMERA);
});

test('the camera settles at the nearest zoom level', () => {
  expect(settleCamera({ x: 0, y: 0.7, zoom: 8.6 }, PHONE_VIEWPORT)).toEqual({
    x: 0,
    y: 0.7,
    zoom: 8,
  });
});

test.each([
  [1, 'in', 2],
  [5, 'in', 8],
  [5, 'out', 4],
  [16, 'out', 8],
])('from %d× the zoom-%s button leads to %d×', (zoom, direction, expectedZoom) => {
  const camera = stepCameraZoom({ ...INITIAL_CAMERA, zoom }, direction, PHONE_VIEWPORT);

  expect(camera.zoom).toBe(expectedZoom);
});

test('a second press during the animation to 2× leads to 4×', () => {
  expect(stepCameraZoom({ ...INITIAL_CAMERA, zoom: 1.8 }, 'in', PHONE_VIEWPORT).zoom).toBe(4);
});

test('the zoom-in button keeps the direction of the camera', () => {
  const camera = stepCameraZoom({ x: 0.2, y: 0, zoom: 4 }, 'in', PHONE_VIEWPORT);

  expect(getDirectionCents(camera)).toBeCloseTo(300);
});
