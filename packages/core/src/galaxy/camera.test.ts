import fc from 'fast-check';

import { getIntervalDot, PHONE_VIEWPORT } from '../../test-support/galaxy';
import {
  clampCamera,
  convertFieldToScreen,
  convertScreenToField,
  flingCamera,
  INITIAL_CAMERA,
  panCamera,
} from './camera';
import { getOutermostDistance, getRootDistance } from './field-geometry';
import { INTERVAL_DOTS } from './galaxy-dots';
import { ZOOM_LEVELS } from './zoom-levels';

const ROOT_DOT = getIntervalDot('1/1');

test('the root starts at the centre of the viewport', () => {
  const point = convertFieldToScreen(ROOT_DOT, INITIAL_CAMERA, PHONE_VIEWPORT);

  expect(point).toEqual({ x: 195, y: 272.5 });
});

test('convertScreenToField inverts convertFieldToScreen', () => {
  const camera = { x: 0.2, y: -0.4, zoom: 5 };
  const point = convertFieldToScreen({ x: 0.3, y: -0.1 }, camera, PHONE_VIEWPORT);

  const position = convertScreenToField(point, camera, PHONE_VIEWPORT);

  expect(position).toEqual({ x: expect.closeTo(0.3), y: expect.closeTo(-0.1) });
});

test('a pan moves the field with the finger', () => {
  const camera = panCamera(INITIAL_CAMERA, { x: 30, y: -20 }, PHONE_VIEWPORT);

  const point = convertFieldToScreen(ROOT_DOT, camera, PHONE_VIEWPORT);
  expect(point).toEqual({ x: expect.closeTo(225), y: expect.closeTo(252.5) });
});

test('no pan leaves the field', () => {
  const offset = fc.integer({ min: -5000, max: 5000 });
  fc.assert(
    fc.property(fc.constantFrom(...ZOOM_LEVELS), offset, offset, (zoom, x, y) => {
      const camera = panCamera({ ...INITIAL_CAMERA, zoom }, { x, y }, PHONE_VIEWPORT);

      expect(getRootDistance(camera)).toBeLessThan(getOutermostDistance(zoom) + 1e-9);
    }),
  );
});

test.each(ZOOM_LEVELS)('at %d× the camera can centre every visible dot', (zoom) => {
  const errors = INTERVAL_DOTS.filter((dot) => dot.minZoom <= zoom).map(
    ({ x, y }) => getRootDistance({ x, y }) - getRootDistance(clampCamera({ x, y, zoom })),
  );

  expect(Math.max(...errors)).toBeCloseTo(0, 9);
});

test('a fling continues in the direction of the finger', () => {
  const camera = flingCamera({ ...INITIAL_CAMERA, zoom: 8 }, { x: 400, y: 0 }, PHONE_VIEWPORT);

  expect(convertFieldToScreen(ROOT_DOT, camera, PHONE_VIEWPORT).x).toBeCloseTo(295);
});

test('a fling that interrupted a zoom ends at a zoom level', () => {
  const camera = flingCamera({ ...INITIAL_CAMERA, zoom: 7.7 }, { x: 0, y: 0 }, PHONE_VIEWPORT);

  expect(camera.zoom).toBe(8);
});
