import { CoreError } from '../common/core-error';
import { isInRange } from '../common/numbers';
import {
  getStepCycleLength,
  getStepDurationSeconds,
  getStepNotes,
  STEPS_PER_BEAT,
  type Sequence,
} from '../patterns/sequence';

export const REPEAT_COUNT_RANGE = { min: 1, max: 16 } as const;
export const BEATS_PER_BAR = 4;

export class ExportError extends CoreError<
  | 'invalidRepeatCount'
  | 'nothingToExport'
  | 'stepOutOfRange'
  | 'columnOutOfRange'
  | 'tooManyNotes'
  | 'audioTooLong'
> {}

export interface ExportLength {
  /** The number of transport steps. It is 0 when neither layer has a note. */
  stepCount: number;
  noteCount: number;
  /** It can be fractional. */
  barCount: number;
  durationSeconds: number;
}

/** One repeat is the longer cycle of the layers that have notes. */
function getRepeatStepCount(sequence: Sequence): number {
  const hasStepNotes = sequence.steps.some((note) => note !== null);
  const hasGridNotes = sequence.gridColumns.some((notes) => notes.length > 0);
  return Math.max(
    hasStepNotes ? getStepCycleLength(sequence) : 0,
    hasGridNotes ? sequence.gridColumns.length : 0,
  );
}

/**
 * Returns the length of an export. `repeatCount` sets only the total: no layer restarts.
 *
 * @throws ExportError if `repeatCount` is not an integer in `REPEAT_COUNT_RANGE`.
 */
export function getExportLength(sequence: Sequence, repeatCount: number): ExportLength {
  if (!Number.isInteger(repeatCount) || !isInRange(repeatCount, REPEAT_COUNT_RANGE)) {
    const { min, max } = REPEAT_COUNT_RANGE;
    throw new ExportError(
      'invalidRepeatCount',
      `repeatCount must be an integer from ${min} to ${max}, received ${repeatCount}`,
      { repeatCount, min, max },
    );
  }

  const stepCount = getRepeatStepCount(sequence) * repeatCount;
  let noteCount = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    noteCount += getStepNotes(sequence, stepIndex).length;
  }
  return {
    stepCount,
    noteCount,
    barCount: stepCount / STEPS_PER_BEAT[sequence.stepLength] / BEATS_PER_BAR,
    durationSeconds: stepCount * getStepDurationSeconds(sequence),
  };
}

/** A sequence that has notes can still export none, when random order picks only rests. */
export function findEmptyExportError(length: ExportLength): ExportError | null {
  return length.noteCount === 0
    ? new ExportError('nothingToExport', 'noteCount must be at least 1, received 0')
    : null;
}
