import type { PlaybackCommand, Sequence, SequenceNote } from '@kleisma/core';

const ROOT_HZ = 400;

export function buildNoteOn(freqHz: number, voiceId = 'key', velocity = 100): PlaybackCommand {
  return { type: 'noteOn', freqHz, velocity, voiceId };
}

export function buildNoteOff(voiceId = 'key'): PlaybackCommand {
  return { type: 'noteOff', voiceId };
}

export function buildGlide(freqHz: number, ms: number): PlaybackCommand {
  return { type: 'glideTo', voiceId: 'key', freqHz, ms };
}

function buildSequenceNote(layer: SequenceNote['layer'], frequencyHz: number): SequenceNote {
  const centsAboveRoot = 1200 * Math.log2(frequencyHz / ROOT_HZ);
  return { layer, centsAboveRoot, scaleStepIndex: 0, velocity: 100 };
}

/** Builds a sequence from frequencies; `null` is a rest. By default a step lasts 0.5 s. */
export function buildSequence({
  stepsHz = [null],
  columnsHz = [[]],
  ...fields
}: Partial<Sequence> & { stepsHz?: (number | null)[]; columnsHz?: number[][] } = {}): Sequence {
  return {
    steps: stepsHz.map((hz) => (hz === null ? null : buildSequenceNote('steps', hz))),
    gridColumns: columnsHz.map((column) => column.map((hz) => buildSequenceNote('grid', hz))),
    mode: 'forward',
    stepLength: '1/4',
    tempoBpm: 120,
    rootHz: ROOT_HZ,
    randomSeed: 1,
    ...fields,
  };
}
