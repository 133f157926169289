import { buildScale } from '../../../test-support/builders';
import { findSavedTuning } from './saved-tuning';

const PITCHES = buildScale({ pitches: [400, 702] });

test('a fixed tuning with the same pitches is found under any name', () => {
  const scale = buildScale({ name: 'Renamed', pitches: [400, 702], isFixedTuning: true });

  expect(findSavedTuning([scale], PITCHES)).toBe(scale);
});

test('a scale that Auto may snap is not a saved tuning', () => {
  const scale = buildScale({ pitches: [400, 702], isFixedTuning: false });

  expect(findSavedTuning([scale], PITCHES)).toBeNull();
});

test('the same degrees in another period are a different tuning', () => {
  const scale = buildScale({ pitches: [400, 702], period: [3, 1], isFixedTuning: true });

  expect(findSavedTuning([scale], PITCHES)).toBeNull();
});
