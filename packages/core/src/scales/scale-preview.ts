import type { NotePreview } from '../audio/audio-engine';
import { clampToRange, listIndices } from '../common/numbers';
import { DEFAULT_VELOCITY } from '../patterns/pattern-constants';
import { getFrequencyHz, splitScaleStepIndex, type PitchContext } from '../tuning/pitch-context';

const TARGET_DURATION_MS = 5000;
const NOTE_MS_RANGE = { min: 90, max: 260 };

/** A preview ascends to the period and descends to the root without repeating the top note. */
function getPreviewScaleStep(degreeCount: number, noteIndex: number): number {
  return degreeCount - Math.abs(degreeCount - noteIndex);
}

/** Returns the degree that sounds at `noteIndex`. The top note is degree 0, one period up. */
export function getPreviewDegreeIndex(degreeCount: number, noteIndex: number): number {
  return getPreviewScaleStep(degreeCount, noteIndex) % degreeCount;
}

/** Creates the up-and-down preview of `context.scale`. A larger scale plays faster. */
export function createScalePreview(previewId: string, context: PitchContext): NotePreview {
  const degreeCount = context.scale.degrees.length;
  const frequenciesHz = listIndices(2 * degreeCount + 1).map((noteIndex) => {
    const scaleStepIndex = getPreviewScaleStep(degreeCount, noteIndex);
    const { degree, octave } = splitScaleStepIndex(scaleStepIndex, degreeCount);
    return getFrequencyHz(context, degree, octave);
  });
  const noteMs = clampToRange(TARGET_DURATION_MS / frequenciesHz.length, NOTE_MS_RANGE);
  return { previewId, frequenciesHz, noteMs: Math.round(noteMs), velocity: DEFAULT_VELOCITY };
}
