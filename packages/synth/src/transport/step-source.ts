import {
  getStepDurationSeconds,
  getStepNotes,
  transposeFrequencyHz,
  type NotePreview,
  type Sequence,
} from '@kleisma/core';

import type { Note } from '../voices/note-response';

/** What a transport plays: steps of equal length, each with any number of notes. */
export interface StepSource {
  stepSeconds: number;
  listNotes: (stepIndex: number) => Note[];
}

/** Steps from `stepCount` on are rests. */
export function createSequenceSource(sequence: Sequence, stepCount: number = Infinity): StepSource {
  return {
    stepSeconds: getStepDurationSeconds(sequence),
    listNotes: (stepIndex) => {
      if (stepIndex >= stepCount) return [];
      return getStepNotes(sequence, stepIndex).map(({ centsAboveRoot, velocity }) => ({
        frequencyHz: transposeFrequencyHz(sequence.rootHz, centsAboveRoot),
        velocity,
      }));
    },
  };
}

export function createPreviewSource({ frequenciesHz, noteMs, velocity }: NotePreview): StepSource {
  return {
    stepSeconds: noteMs / 1000,
    listNotes: (stepIndex) =>
      stepIndex < frequenciesHz.length ? [{ frequencyHz: frequenciesHz[stepIndex], velocity }] : [],
  };
}
