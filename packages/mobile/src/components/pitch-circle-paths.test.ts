import { getBuiltInScale } from '@kleisma/core';

import { getPitchColor } from '../theme/pitch-color';
import { listDotPaths, MAX_DOT_COLOR_COUNT } from './pitch-circle-paths';

const LARGE_SCALE = getBuiltInScale('72-tet-chromatic');

test('each dot of a small scale has the exact colour of its pitch', () => {
  const scale = getBuiltInScale('19-tet-chromatic');

  const colors = listDotPaths(scale, 100).map(({ color }) => color);

  expect(colors).toEqual(scale.degrees.map(({ cents }) => getPitchColor(cents)));
});

test('a large scale has one dot a degree', () => {
  const segments = listDotPaths(LARGE_SCALE, 100).flatMap(({ path }) => path.match(/M[^M]+/g));

  expect(new Set(segments).size).toBe(72);
});

test('a large scale needs at most MAX_DOT_COLOR_COUNT paths', () => {
  expect(listDotPaths(LARGE_SCALE, 100)).toHaveLength(MAX_DOT_COLOR_COUNT);
});
