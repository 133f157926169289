import { CoreError } from '../common/core-error';
import { getPositiveModulo } from '../common/numbers';
import type { Scale } from '../scales/scale-schema';
import { transposeFrequencyHz } from './cents';
import { snapCents } from './snapping';
import type { TuningId } from './tuning-systems';

/** Everything that determines the frequency of a degree. */
export interface PitchContext {
  scale: Scale;
  tuningId: TuningId;
  rootHz: number;
}

class PitchError extends CoreError<'degreeOutOfRange'> {}

/**
 * Returns the cents above the root at which a degree sounds. `octaveOffset` moves by the scale's
 * period, which is never snapped.
 */
export function getSoundingCents(
  context: PitchContext,
  degreeIndex: number,
  octaveOffset: number = 0,
): number {
  const { degrees, periodCents } = context.scale;
  const degree = degrees[degreeIndex];
  if (degree === undefined) {
    throw new PitchError(
      'degreeOutOfRange',
      `degreeIndex must be an integer from 0 to ${degrees.length - 1}, received ${degreeIndex}`,
      { degreeIndex, degreeCount: degrees.length },
    );
  }
  return snapCents(degree.cents, context.tuningId) + octaveOffset * periodCents;
}

export function getFrequencyHz(
  context: PitchContext,
  degreeIndex: number,
  octaveOffset: number,
): number {
  return transposeFrequencyHz(context.rootHz, getSoundingCents(context, degreeIndex, octaveOffset));
}

/** Returns the degree and octave that lie `scaleStepIndex` degrees above the root. */
export function splitScaleStepIndex(
  scaleStepIndex: number,
  degreeCount: number,
): { degree: number; octave: number } {
  return {
    degree: getPositiveModulo(scaleStepIndex, degreeCount),
    octave: Math.floor(scaleStepIndex / degreeCount),
  };
}
