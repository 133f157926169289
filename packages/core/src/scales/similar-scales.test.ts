import { buildScale } from '../../test-support/builders';
import { getBuiltInScale } from './built-in-scales';
import { findSimilarScales } from './similar-scales';

test('the five similar scales exclude the scale itself', () => {
  const similarScales = findSimilarScales(getBuiltInScale('maqam-rast'));

  expect(similarScales.filter(({ scale }) => scale.id !== 'maqam-rast')).toHaveLength(5);
});

test('one of seven degrees moved by 7 cents is a mean distance of 1 cent', () => {
  const scale = buildScale({ pitches: [200, 343, 500, 700, 900, 1050] });

  expect(findSimilarScales(scale)[0]).toMatchObject({
    scale: { id: 'maqam-rast' },
    distanceCents: 1,
  });
});
