import { getPositiveModulo } from '../common/numbers';
import { convertRatioToCents, SEMITONE_CENTS, transposeFrequencyHz } from './cents';

const A4_MIDI_NOTE = 69;
const A4_HZ = 440;

// prettier-ignore
export const PITCH_CLASS_NAMES = ['C', 'C♯', 'D', 'E♭', 'E', 'F', 'F♯', 'G', 'A♭', 'A', 'B♭', 'B'];

export interface NearestNote {
  midiNote: number;
  pitchClassName: string;
  /** Scientific pitch notation: middle C is in octave 4. */
  octaveNumber: number;
  /** From −50 to 50; positive when the frequency is above the note. */
  offsetCents: number;
}

/** Returns the fractional MIDI note number of `frequencyHz`. */
export function convertHzToMidiPitch(frequencyHz: number): number {
  return A4_MIDI_NOTE + convertRatioToCents(frequencyHz, A4_HZ) / SEMITONE_CENTS;
}

export function convertMidiPitchToHz(midiPitch: number): number {
  return transposeFrequencyHz(A4_HZ, (midiPitch - A4_MIDI_NOTE) * SEMITONE_CENTS);
}

/** Returns the 12-TET note (A4 = 440 Hz) nearest to `frequencyHz`. */
export function getNearestNote(frequencyHz: number): NearestNote {
  const midiPitch = convertHzToMidiPitch(frequencyHz);
  const midiNote = Math.round(midiPitch);
  return {
    midiNote,
    pitchClassName: PITCH_CLASS_NAMES[getPositiveModulo(midiNote, PITCH_CLASS_NAMES.length)],
    octaveNumber: Math.floor(midiNote / PITCH_CLASS_NAMES.length) - 1,
    offsetCents: (midiPitch - midiNote) * SEMITONE_CENTS,
  };
}
