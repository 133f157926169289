import fc from 'fast-check';

import { buildDegree, buildScale } from '../../test-support/builders';
import { BUILT_IN_SCALES, getBuiltInScale } from './built-in-scales';
import { rotateScalePitches } from './rotate-scale';
import { haveSamePitches } from './scale-pitches';

test('rotation measures every degree from the new root', () => {
  const { degrees } = rotateScalePitches(getBuiltInScale('maqam-rast'), 2);

  expect(degrees.map((degree) => degree.cents)).toEqual([0, 150, 350, 550, 700, 850, 1050]);
});

test('rotation keeps ratios exact', () => {
  const { degrees } = rotateScalePitches(buildScale({ pitches: [[7, 3]], period: [3, 1] }), 1);

  expect(degrees[1]).toEqual(buildDegree([9, 7]));
});

test('rotating back to the old root restores the pitches', () => {
  fc.assert(
    fc.property(fc.constantFrom(...BUILT_IN_SCALES), fc.nat(), (scale, offset) => {
      const degreeCount = scale.degrees.length;
      const rootIndex = 1 + (offset % (degreeCount - 1));
      const mode = rotateScalePitches(scale, rootIndex);

      expect(haveSamePitches(rotateScalePitches(mode, degreeCount - rootIndex), scale)).toBe(true);
    }),
  );
});
