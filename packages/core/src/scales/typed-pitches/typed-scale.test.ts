import { buildDegree, buildScale } from '../../../test-support/builders';
import { createScalePitches, ROOT_DEGREE } from '../degrees';
import { setTypedPitches } from './typed-scale';

const GALAXY_SCALE = buildScale({ pitches: [[3, 2]], isFixedTuning: false });

function retypeScale(pitch, period) {
  const pitches = createScalePitches([ROOT_DEGREE, buildDegree(pitch)], buildDegree(period));
  return setTypedPitches(GALAXY_SCALE, pitches);
}

test('a changed pitch makes the scale a fixed tuning', () => {
  expect(retypeScale(703, [2, 1]).isFixedTuning).toBe(true);
});

test('unchanged pitches leave the scale as it was', () => {
  expect(retypeScale([3, 2], [2, 1])).toStrictEqual(GALAXY_SCALE);
});

test('a period typed in cents drops the ratio of the previous period', () => {
  expect(retypeScale([3, 2], 1210)).not.toHaveProperty('periodRatio');
});
