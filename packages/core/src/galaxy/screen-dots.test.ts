import { getIntervalDot, PHONE_VIEWPORT } from '../../test-support/galaxy';
import { INITIAL_CAMERA } from './camera';
import { INTERVAL_DOTS } from './galaxy-dots';
import { findTouchedDot, projectDots } from './screen-dots';

const LARGE_DOT = { x: 0, y: 0, radius: 20, dot: getIntervalDot('3/2'), dotIndex: 0 };
const SMALL_DOT = { x: 40, y: 0, radius: 4, dot: getIntervalDot('45/32'), dotIndex: 1 };

test('only the dots of the zoom level are projected', () => {
  expect(projectDots(INTERVAL_DOTS, INITIAL_CAMERA, PHONE_VIEWPORT)).toHaveLength(6);
});

test('a dot far outside the viewport is not projected', () => {
  const camera = { x: 0, y: 0.8, zoom: 16 };

  expect(projectDots([getIntervalDot('1/1')], camera, PHONE_VIEWPORT)).toEqual([]);
});

test('a dot has half its radius halfway to the zoom that reveals it', () => {
  const dot = getIntervalDot('6/5');

  const [screenDot] = projectDots([dot], { ...INITIAL_CAMERA, zoom: 1.125 }, PHONE_VIEWPORT);

  expect(screenDot.radius).toBeCloseTo(dot.radius / 2);
});

test('a tap reaches a dot up to 22 points from its edge', () => {
  expect(findTouchedDot([LARGE_DOT], { x: 0, y: 42 })).toBe(LARGE_DOT.dot);
  expect(findTouchedDot([LARGE_DOT], { x: 0, y: 43 })).toBeNull();
});

test('a tap between two dots takes the nearer edge, not the nearer centre', () => {
  expect(findTouchedDot([LARGE_DOT, SMALL_DOT], { x: 25, y: 0 })).toBe(LARGE_DOT.dot);
});

test('a small dot that lies on a large one can be tapped', () => {
  const screenDots = [LARGE_DOT, { ...SMALL_DOT, x: 10 }];

  expect(findTouchedDot(screenDots, { x: 9, y: 0 })).toBe(SMALL_DOT.dot);
});
