import fc from 'fast-check';

import { listIndices, MAX_RANDOM_SEED } from '../../common';
import { haveSamePitches } from '../scale-pitches';
import {
  DEFAULT_GENERATOR_SETTINGS,
  generatePitches,
  TUNING_FAMILY_IDS,
} from './generator-settings';
import { randomizeGeneratorSettings } from './random-tuning';

const seeds = fc.integer({ min: 0, max: MAX_RANDOM_SEED });

function randomizeDefaults(seed) {
  return randomizeGeneratorSettings(DEFAULT_GENERATOR_SETTINGS, seed);
}

test('a random tuning has 5 to 24 notes', () => {
  fc.assert(
    fc.property(seeds, (seed) => {
      const noteCount = generatePitches(randomizeDefaults(seed)).degrees.length;

      expect(noteCount).toBeGreaterThanOrEqual(5);
      expect(noteCount).toBeLessThanOrEqual(24);
    }),
  );
});

test('a random tuning differs from the current one, even when the seed repeats', () => {
  fc.assert(
    fc.property(seeds, (seed) => {
      const current = randomizeDefaults(seed);

      const next = randomizeGeneratorSettings(current, seed);

      expect(haveSamePitches(generatePitches(next), generatePitches(current))).toBe(false);
    }),
  );
});

test('random tunings come from every family', () => {
  const familyIds = listIndices(50).map((seed) => randomizeDefaults(seed).familyId);

  expect(new Set(familyIds)).toEqual(new Set(TUNING_FAMILY_IDS));
});
