import { getSeededRandom } from '../common/random';
import type { PlaybackMode, StepLength } from './pattern-constants';

/** A note lasts this fraction of its step. */
export const NOTE_GATE_FRACTION = 0.9;

export const STEPS_PER_BEAT: Readonly<Record<StepLength, number>> = {
  '1/4': 1,
  '1/8': 2,
  '1/8T': 3,
  '1/16': 4,
  '1/16T': 6,
  '1/32': 8,
};

export type SequenceLayer = 'steps' | 'grid';

export interface SequenceNote {
  layer: SequenceLayer;
  centsAboveRoot: number;
  /** Distance from the root in degrees, counted across periods. */
  scaleStepIndex: number;
  velocity: number;
}

/** A pattern resolved to pitches. It is plain JSON, shared by playback, WAV and MIDI. */
export interface Sequence {
  /** One entry for each active step; `null` is a rest. */
  steps: (SequenceNote | null)[];
  /** One entry for each shown column. */
  gridColumns: SequenceNote[][];
  mode: PlaybackMode;
  stepLength: StepLength;
  tempoBpm: number;
  rootHz: number;
  randomSeed: number;
}

/** Returns the number of transport steps in one cycle of the steps layer. */
export function getStepCycleLength(sequence: Sequence): number {
  const stepCount = sequence.steps.length;
  return sequence.mode === 'pingpong' ? Math.max(1, 2 * stepCount - 2) : stepCount;
}

/** Returns the index into `sequence.steps` that plays at transport step `stepIndex`. */
export function getPatternStepIndex(sequence: Sequence, stepIndex: number): number {
  const stepCount = sequence.steps.length;
  const cycleLength = getStepCycleLength(sequence);
  const cycleOffset = stepIndex % cycleLength;
  switch (sequence.mode) {
    case 'forward':
      return cycleOffset;
    case 'reverse':
      return stepCount - 1 - cycleOffset;
    case 'pingpong':
      return cycleOffset < stepCount ? cycleOffset : cycleLength - cycleOffset;
    case 'random':
      return Math.floor(getSeededRandom(sequence.randomSeed, stepIndex) * stepCount);
  }
}

/** Returns the index into `sequence.gridColumns` that plays at transport step `stepIndex`. */
export function getGridColumnIndex(sequence: Sequence, stepIndex: number): number {
  return stepIndex % sequence.gridColumns.length;
}

/** Returns the notes of both layers that start at transport step `stepIndex`, counted from 0. */
export function getStepNotes(sequence: Sequence, stepIndex: number): readonly SequenceNote[] {
  const stepNote = sequence.steps[getPatternStepIndex(sequence, stepIndex)];
  const gridNotes = sequence.gridColumns[getGridColumnIndex(sequence, stepIndex)];
  return stepNote ? [stepNote, ...gridNotes] : gridNotes;
}

export function getStepDurationSeconds(sequence: Sequence): number {
  return 60 / sequence.tempoBpm / STEPS_PER_BEAT[sequence.stepLength];
}

/** Returns whether neither layer has a note. */
export function isSequenceSilent({ steps, gridColumns }: Sequence): boolean {
  return steps.every((note) => note === null) && gridColumns.every((notes) => notes.length === 0);
}
