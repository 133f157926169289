import fc from 'fast-check';

import { joinRatios, listStepCents } from '../../../test-support/pitch-lists';
import { scalePitchesSchema } from '../scale-schema';
import {
  createHarmonicSegmentPitches,
  FIRST_HARMONIC_RANGE,
  HARMONIC_SERIES_IDS,
} from './harmonic-segment';

const firstHarmonics = fc.integer(FIRST_HARMONIC_RANGE);
const noteCounts = fc.option(fc.integer({ min: 2, max: 72 }));

function createSegment(seriesId, firstHarmonic, preferredNoteCount = null) {
  return createHarmonicSegmentPitches({ seriesId, firstHarmonic, preferredNoteCount });
}

test('harmonics 8 to 16 are the overtone scale', () => {
  expect(joinRatios(createSegment('harmonic', 8))).toBe('1/1 9/8 5/4 11/8 3/2 13/8 7/4 15/8');
});

test('subharmonics 16 to 8 are the undertone scale', () => {
  expect(joinRatios(createSegment('subharmonic', 8))).toBe(
    '1/1 16/15 8/7 16/13 4/3 16/11 8/5 16/9',
  );
});

test('a segment repeats at the interval between its ends', () => {
  expect(createSegment('harmonic', 4, 8).periodRatio).toEqual({ ratioNum: 3, ratioDen: 1 });
});

test('a segment spans at most two octaves', () => {
  expect(createSegment('harmonic', 3, 72).periodCents).toBe(2400);
});

test('a subharmonic segment has the steps of the harmonic segment in reverse', () => {
  fc.assert(
    fc.property(firstHarmonics, noteCounts, (firstHarmonic, noteCount) => {
      const steps = listStepCents(createSegment('subharmonic', firstHarmonic, noteCount));

      const harmonicSteps = listStepCents(createSegment('harmonic', firstHarmonic, noteCount));
      expect(steps).toEqual(harmonicSteps.reverse().map((cents) => expect.closeTo(cents, 6)));
    }),
  );
});

test('any segment gives valid pitches', () => {
  const seriesIds = fc.constantFrom(...HARMONIC_SERIES_IDS);

  fc.assert(
    fc.property(seriesIds, firstHarmonics, noteCounts, (seriesId, firstHarmonic, noteCount) => {
      const pitches = createSegment(seriesId, firstHarmonic, noteCount);

      expect(scalePitchesSchema.safeParse(pitches).error).toBeUndefined();
    }),
  );
});
