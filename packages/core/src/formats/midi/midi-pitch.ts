import { clampToRange } from '../../common/numbers';
import type { SequenceNote } from '../../patterns/sequence';
import { SEMITONE_CENTS } from '../../tuning/cents';
import { getNearestNote } from '../../tuning/note-names';
import { BEND_RANGE_SEMITONES, ROOT_MIDI_NOTE, type MidiLayout } from './midi-layouts';

const BEND_CENTER = 8192;
const BEND_VALUE_RANGE = { min: 0, max: 16_383 };

/** A root typed with two decimals, such as 261.63 Hz for C4, is this close to its 12-TET note. */
const ROOT_TOLERANCE_CENTS = 0.05;
const TIE_TOLERANCE_CENTS = 1e-6;

export interface MidiPitch {
  noteNumber: number;
  /** The 14-bit pitch bend. */
  bendValue: number;
}

/** Returns the root in cents above MIDI note 0. */
export function getRootMidiCents(rootHz: number): number {
  const { midiNote, offsetCents } = getNearestNote(rootHz);
  const isOnNote = Math.abs(offsetCents) <= ROOT_TOLERANCE_CENTS;
  return midiNote * SEMITONE_CENTS + (isOnNote ? 0 : offsetCents);
}

/** Returns the key and bend of `note`. A pitch halfway between two keys takes the lower key. */
export function getMidiPitch(
  note: SequenceNote,
  rootMidiCents: number,
  midiLayout: MidiLayout,
): MidiPitch {
  if (midiLayout === 'scaleSteps') {
    return { noteNumber: ROOT_MIDI_NOTE + note.scaleStepIndex, bendValue: BEND_CENTER };
  }
  const midiCents = rootMidiCents + note.centsAboveRoot;
  const noteNumber = Math.round((midiCents - TIE_TOLERANCE_CENTS) / SEMITONE_CENTS);
  const deviationCents = midiCents - noteNumber * SEMITONE_CENTS;
  const bendRangeCents = BEND_RANGE_SEMITONES[midiLayout] * SEMITONE_CENTS;
  const bendValue = BEND_CENTER + Math.round((deviationCents / bendRangeCents) * BEND_CENTER);
  return { noteNumber, bendValue: clampToRange(bendValue, BEND_VALUE_RANGE) };
}
