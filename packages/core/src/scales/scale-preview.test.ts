import { buildScale } from '../../test-support/builders';
import { createScalePreview, getPreviewDegreeIndex } from './scale-preview';

test('a preview ascends to the period and descends to the root', () => {
  const context = { scale: buildScale({ pitches: [[3, 2]] }), tuningId: 'ji', rootHz: 100 };

  const { frequenciesHz } = createScalePreview('preview', context);

  expect(frequenciesHz.map(Math.round)).toEqual([100, 150, 200, 150, 100]);
});

test('the top note of a preview maps to degree 0', () => {
  const degreeIndices = [0, 1, 2, 3, 4, 5, 6].map((index) => getPreviewDegreeIndex(3, index));

  expect(degreeIndices).toEqual([0, 1, 2, 0, 2, 1, 0]);
});
