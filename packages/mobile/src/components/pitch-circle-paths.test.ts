import { getBuiltInScale } from '@kleisma/core';

import { getPitchColor } from '../theme/pitch-color';
import { listDotPaths } from './pitch-circle-paths';

const RADIUS = 100;
const MAX_COLOR_COUNT = 24;
const LARGE_SCALE = getBuiltInScale('72-tet-chromatic');

test('each dot of a small scale has the exact colour of its pitch', () => {
  const scale = getBuiltInScale('19-tet-chromatic');

  const colors = listDotPaths(scale, RADIUS, MAX_COLOR_COUNT).map(({ color }) => color);

  expect(colors).toEqual(scale.degrees.map(({ cents }) => getPitchColor(cents)));
});

test('a large scale has one dot a degree', () => {
  const segments = listDotPaths(LARGE_SCALE, RADIUS, MAX_COLOR_COUNT).flatMap(({ path }) =>
    path.match(/M[^M]+/g),
  );

  expect(new Set(segments).size).toBe(72);
});

test('a large scale needs at most maxColorCount paths', () => {
  expect(listDotPaths(LARGE_SCALE, RADIUS, MAX_COLOR_COUNT)).toHaveLength(MAX_COLOR_COUNT);
});
