import {
  getStepNotes,
  NOTE_GATE_FRACTION,
  STEPS_PER_BEAT,
  type Sequence,
  type SequenceLayer,
} from '../../patterns/sequence';
import { encodeBigEndian } from '../bytes';
import { BEATS_PER_BAR, getExportLength } from '../sequence-export';
import {
  CHANNEL_EVENT_TYPES,
  encodeMidiFile,
  META_EVENT_TYPES,
  MidiTrack,
  TICKS_PER_BEAT,
} from './midi-encoding';
import { findMidiExportError } from './midi-export-error';
import { getChannelIndex, type MidiExportOptions, type MidiLayout } from './midi-layouts';
import { getMidiPitch, getRootMidiCents, type MidiPitch } from './midi-pitch';
import { appendMpeConfiguration, appendStandardBendRange } from './registered-parameters';

const MICROSECONDS_PER_MINUTE = 60_000_000;
const RELEASE_VELOCITY = 64;

/** Numerator, log2 of the denominator, MIDI clocks a click, 32nd notes a quarter note. */
const TIME_SIGNATURE_DATA = [BEATS_PER_BAR, 2, 24, 8];

interface MidiNote {
  track: MidiTrack;
  channelIndex: number;
  pitch: MidiPitch;
  velocity: number;
}

function createTempoTrack(tempoBpm: number): MidiTrack {
  const track = new MidiTrack('Tempo');
  const microsecondsPerBeat = Math.round(MICROSECONDS_PER_MINUTE / tempoBpm);
  track.appendMetaEvent(0, META_EVENT_TYPES.timeSignature, TIME_SIGNATURE_DATA);
  track.appendMetaEvent(0, META_EVENT_TYPES.tempo, encodeBigEndian(microsecondsPerBeat, 3));
  return track;
}

/** An MPE zone drives one instrument, so in that layout both layers share a track. */
function createLayerTracks(midiLayout: MidiLayout): Record<SequenceLayer, MidiTrack> {
  if (midiLayout !== 'mpe') return { steps: new MidiTrack('Steps'), grid: new MidiTrack('Grid') };
  const track = new MidiTrack('Steps and grid');
  appendMpeConfiguration(track);
  return { steps: track, grid: track };
}

function appendNoteStart(note: MidiNote, tick: number, midiLayout: MidiLayout): void {
  const { track, channelIndex, pitch, velocity } = note;
  if (midiLayout === 'standard') appendStandardBendRange(track, tick, channelIndex);
  if (midiLayout !== 'scaleSteps') {
    const bendStatus = CHANNEL_EVENT_TYPES.pitchBend + channelIndex;
    track.appendChannelEvent(tick, bendStatus, pitch.bendValue & 0x7f, pitch.bendValue >> 7);
  }
  const noteOnStatus = CHANNEL_EVENT_TYPES.noteOn + channelIndex;
  track.appendChannelEvent(tick, noteOnStatus, pitch.noteNumber, velocity);
}

/** The bend is not reset, so that the note's release stays in tune. */
function appendNoteEnd({ track, channelIndex, pitch }: MidiNote, tick: number): void {
  const noteOffStatus = CHANNEL_EVENT_TYPES.noteOff + channelIndex;
  track.appendChannelEvent(tick, noteOffStatus, pitch.noteNumber, RELEASE_VELOCITY);
}

/**
 * Writes `sequence` as a format 1 Standard MIDI File at 480 PPQ. Every track ends at the end of
 * the last repeat, so the clip loops in a DAW.
 *
 * @throws ExportError if `findMidiExportError` finds one.
 */
export function writeMidiFile(sequence: Sequence, options: MidiExportOptions): Uint8Array {
  const error = findMidiExportError(sequence, options);
  if (error) throw error;

  const { midiLayout, repeatCount } = options;
  const { stepCount } = getExportLength(sequence, repeatCount);
  const stepTicks = TICKS_PER_BEAT / STEPS_PER_BEAT[sequence.stepLength];
  const noteTicks = Math.round(stepTicks * NOTE_GATE_FRACTION);
  const rootMidiCents = getRootMidiCents(sequence.rootHz);
  const layerTracks = createLayerTracks(midiLayout);

  let writtenNoteCount = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const startTick = stepIndex * stepTicks;
    const notes = getStepNotes(sequence, stepIndex).map((note, noteIndex) => ({
      track: layerTracks[note.layer],
      channelIndex: getChannelIndex(midiLayout, note.layer, writtenNoteCount + noteIndex),
      pitch: getMidiPitch(note, rootMidiCents, midiLayout),
      velocity: note.velocity,
    }));
    for (const note of notes) appendNoteStart(note, startTick, midiLayout);
    for (const note of notes) appendNoteEnd(note, startTick + noteTicks);
    writtenNoteCount += notes.length;
  }

  const tracks = [createTempoTrack(sequence.tempoBpm), ...new Set(Object.values(layerTracks))];
  for (const track of tracks) {
    track.appendMetaEvent(stepCount * stepTicks, META_EVENT_TYPES.endOfTrack, []);
  }
  return encodeMidiFile(tracks);
}
