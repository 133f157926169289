import {
  DEGREE_COUNT_RANGE,
  FX_RANGES,
  GLIDE_MS_RANGE,
  MAX_LAUNCH_COLUMN_COUNT,
  PLAYBACK_MODES,
  ROOT_HZ_RANGE,
  SOUND_IDS,
  STEP_COUNT_RANGE,
  STEP_LENGTHS,
  TEMPO_BPM_RANGE,
  UNIT_RANGE,
  VELOCITY_RANGE,
  type FxState,
  type NotePreview,
  type RenderRequest,
  type Sequence,
  type SequenceNote,
  type SynthCommand,
} from '@kleisma/core';

import {
  createArrayGuard,
  createEnumGuard,
  createNullableGuard,
  createObjectGuard,
  createRangeGuard,
  isFiniteNumber,
  isString,
  type FieldGuards,
} from './type-guards';

const PREVIEW_NOTE_MS_RANGE = { min: 20, max: 10_000 };
const PREVIEW_NOTE_COUNT_RANGE = { min: 1, max: 1000 };
/** Five minutes of the shortest steps at the fastest tempo is 9,600 steps. */
const RENDER_STEP_COUNT_RANGE = { min: 1, max: 10_000 };

const isVelocity = createRangeGuard(VELOCITY_RANGE);
const isSoundId = createEnumGuard(SOUND_IDS);

const isFxState = createObjectGuard<FxState>({
  cutoffHz: createRangeGuard(FX_RANGES.cutoffHz),
  resonance: createRangeGuard(FX_RANGES.resonance),
  reverbSize: createRangeGuard(FX_RANGES.reverbSize),
  reverbMix: createRangeGuard(FX_RANGES.reverbMix),
  delayMs: createRangeGuard(FX_RANGES.delayMs),
  delayFeedback: createRangeGuard(FX_RANGES.delayFeedback),
});

const isSequenceNote = createObjectGuard<SequenceNote>({
  layer: createEnumGuard(['steps', 'grid']),
  centsAboveRoot: isFiniteNumber,
  scaleStepIndex: isFiniteNumber,
  velocity: isVelocity,
});

const isGridColumn = createArrayGuard(isSequenceNote, { min: 0, max: DEGREE_COUNT_RANGE.max });

const isSequence = createObjectGuard<Sequence>({
  steps: createArrayGuard(createNullableGuard(isSequenceNote), STEP_COUNT_RANGE),
  gridColumns: createArrayGuard(isGridColumn, { min: 1, max: MAX_LAUNCH_COLUMN_COUNT }),
  mode: createEnumGuard(PLAYBACK_MODES),
  stepLength: createEnumGuard(STEP_LENGTHS),
  tempoBpm: createRangeGuard(TEMPO_BPM_RANGE),
  rootHz: createRangeGuard(ROOT_HZ_RANGE),
  randomSeed: isFiniteNumber,
});

const isNotePreview = createObjectGuard<NotePreview>({
  previewId: isString,
  frequenciesHz: createArrayGuard(isFiniteNumber, PREVIEW_NOTE_COUNT_RANGE),
  noteMs: createRangeGuard(PREVIEW_NOTE_MS_RANGE),
  velocity: isVelocity,
});

const isRenderRequest = createObjectGuard<RenderRequest>({
  sequence: isSequence,
  stepCount: createRangeGuard(RENDER_STEP_COUNT_RANGE),
  sound: isSoundId,
  fx: isFxState,
});

const FIELD_GUARDS_BY_TYPE: {
  [Command in SynthCommand as Command['type']]: FieldGuards<Omit<Command, 'type'>>;
} = {
  noteOn: { freqHz: isFiniteNumber, velocity: isVelocity, voiceId: isString },
  noteOff: { voiceId: isString },
  glideTo: { voiceId: isString, freqHz: isFiniteNumber, ms: createRangeGuard(GLIDE_MS_RANGE) },
  setFx: { fx: isFxState },
  setSound: { sound: isSoundId },
  stopAll: {},
  setMasterVolume: { volume: createRangeGuard(UNIT_RANGE) },
  setDrone: { freqHz: createNullableGuard(isFiniteNumber) },
  startPreview: { preview: isNotePreview },
  stopPreview: {},
  startSequence: { sequence: isSequence },
  updateSequence: { sequence: isSequence },
  stopSequence: {},
  startRender: { renderId: isFiniteNumber, request: isRenderRequest },
  readRenderChunk: { renderId: isFiniteNumber },
  cancelRender: { renderId: isFiniteNumber },
  openAudio: {},
  closeAudio: {},
};

const COMMAND_GUARDS = Object.entries(FIELD_GUARDS_BY_TYPE).map(([type, fieldGuards]) =>
  createObjectGuard<{ type: string }>({ type: createEnumGuard([type]), ...fieldGuards }),
);

function isSynthCommand(value: unknown): value is SynthCommand {
  return COMMAND_GUARDS.some((isCommand) => isCommand(value));
}

/** Returns `null` unless `data` is the JSON text of a valid command. */
export function parseCommand(data: unknown): SynthCommand | null {
  if (!isString(data)) return null;
  try {
    const value: unknown = JSON.parse(data);
    return isSynthCommand(value) ? value : null;
  } catch {
    return null;
  }
}
