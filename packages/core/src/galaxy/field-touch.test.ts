import { PHONE_VIEWPORT } from '../../test-support/galaxy';
import { convertFieldToScreen, convertScreenToField } from './camera';
import { moveFieldTouch, startFieldTouch } from './field-touch';

const CAMERA = { x: 0, y: 0.6, zoom: 4 };
const FINGER_Y = 300;

/** Each step lists the x coordinate of every finger. The first step is where they go down. */
function simulateTouch(...steps: number[][]) {
  const [startFingers, ...moves] = steps.map((step) => step.map((x) => ({ x, y: FINGER_Y })));
  return moves.reduce(
    ({ touch, camera }, fingers) => moveFieldTouch(touch, fingers, camera, PHONE_VIEWPORT),
    { touch: startFieldTouch(startFingers, CAMERA, PHONE_VIEWPORT), camera: CAMERA },
  );
}

test('a finger that moves less than 12 points is still a press', () => {
  expect(simulateTouch([100], [111])).toMatchObject({ touch: { kind: 'press' }, camera: CAMERA });
});

test('small moves add up to a pan', () => {
  expect(simulateTouch([100], [106], [112]).touch.kind).toBe('pan');
});

test('a pan moves the field with the finger', () => {
  const { camera } = simulateTouch([100], [120], [150]);

  expect(convertFieldToScreen(CAMERA, camera, PHONE_VIEWPORT).x).toBeCloseTo(195 + 30);
});

test('doubling the distance between two fingers doubles the zoom', () => {
  expect(simulateTouch([150, 250], [100, 300]).camera.zoom).toBe(8);
});

test('a pinch that also moves keeps the same position between the fingers', () => {
  const position = convertScreenToField({ x: 200, y: FINGER_Y }, CAMERA, PHONE_VIEWPORT);

  const { camera } = simulateTouch([150, 250], [150, 310]);

  expect(convertFieldToScreen(position, camera, PHONE_VIEWPORT).x).toBeCloseTo(230);
});

test('fingers that nearly coincide do not zoom', () => {
  expect(simulateTouch([200, 200], [195, 205]).camera.zoom).toBe(CAMERA.zoom);
});

test('lifting one of two fingers does not move the camera', () => {
  expect(simulateTouch([100, 300], [100]).camera).toEqual(CAMERA);
});
