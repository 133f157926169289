import { DEGREE_COUNT_RANGE } from '../../common/limits';
import { clampToRange, listIndices, type NumberRange } from '../../common/numbers';
import { createRatioDegree, createScalePitches } from '../degrees';
import type { ScalePitches } from '../scale-schema';

export const HARMONIC_SERIES_IDS = ['harmonic', 'subharmonic'] as const;

/** The octave above harmonic N has N notes, so this is also the range of a scale's size. */
export const FIRST_HARMONIC_RANGE = DEGREE_COUNT_RANGE;

/** A segment spans at most two octaves. */
const MAX_SPAN_RATIO = 4;

/** Consecutive members of a series. The scale repeats at the interval between its two ends. */
export interface HarmonicSegment {
  seriesId: (typeof HARMONIC_SERIES_IDS)[number];
  firstHarmonic: number;
  /** `null` ends the segment one octave from `firstHarmonic`. */
  preferredNoteCount: number | null;
}

export function getSegmentNoteCountRange(firstHarmonic: number): NumberRange {
  const maxNoteCount = firstHarmonic * MAX_SPAN_RATIO - firstHarmonic;
  return { min: DEGREE_COUNT_RANGE.min, max: Math.min(maxNoteCount, DEGREE_COUNT_RANGE.max) };
}

export function getSegmentNoteCount({
  firstHarmonic,
  preferredNoteCount,
}: HarmonicSegment): number {
  return clampToRange(preferredNoteCount ?? firstHarmonic, getSegmentNoteCountRange(firstHarmonic));
}

export function createHarmonicSegmentPitches(segment: HarmonicSegment): ScalePitches {
  const { seriesId, firstHarmonic } = segment;
  const noteCount = getSegmentNoteCount(segment);
  const lastHarmonic = firstHarmonic + noteCount;
  const degrees = listIndices(noteCount).map((degreeIndex) =>
    seriesId === 'harmonic'
      ? createRatioDegree(firstHarmonic + degreeIndex, firstHarmonic)
      : createRatioDegree(lastHarmonic, lastHarmonic - degreeIndex),
  );
  return createScalePitches(degrees, createRatioDegree(lastHarmonic, firstHarmonic));
}
