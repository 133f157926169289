import { listIndices } from '../../common/numbers';
import { SEMITONE_CENTS } from '../../tuning/cents';
import { convertHzToMidiPitch, convertMidiPitchToHz } from '../../tuning/note-names';
import {
  getSoundingCents,
  splitScaleStepIndex,
  type PitchContext,
} from '../../tuning/pitch-context';
import { MIDI_NOTE_RANGE, ROOT_MIDI_NOTE } from '../midi/midi-layouts';
import { sanitizeLine } from './text-lines';

/** Up to 60 code points, ending at a word if possible. In UTF-8 they fit the 255-byte line. */
const COMMENT_LINE_PATTERN = /\S.{0,59}(?= |$)|\S{60}/gu;

function listCommentLines(text: string): string[] {
  return (sanitizeLine(text).match(COMMENT_LINE_PATTERN) ?? []).map((line) => `; ${line}`);
}

/** Returns the pitch of the key `noteNumber` in cents above 12-TET MIDI note 0. */
function getKeyCents(context: PitchContext, noteNumber: number): number {
  const degreeCount = context.scale.degrees.length;
  const { degree, octave } = splitScaleStepIndex(noteNumber - ROOT_MIDI_NOTE, degreeCount);
  const rootCents = convertHzToMidiPitch(context.rootHz) * SEMITONE_CENTS;
  return rootCents + getSoundingCents(context, degree, octave);
}

/**
 * Lists a version 1 AnaMark .tun file. It has all 128 keys in both tables and no formulas, which
 * some synthesizers misread.
 */
export function listAnaMarkLines(context: PitchContext): string[] {
  const keyCents = listIndices(MIDI_NOTE_RANGE.max + 1).map((noteNumber) =>
    getKeyCents(context, noteNumber),
  );
  return [
    ...listCommentLines(context.scale.name),
    ...listCommentLines(context.scale.reference ?? ''),
    '',
    '[Tuning]',
    ...keyCents.map((cents, noteNumber) => `note ${noteNumber}=${Math.round(cents)}`),
    '',
    '[Exact Tuning]',
    `BaseFreq=${convertMidiPitchToHz(0).toFixed(10)}`,
    ...keyCents.map((cents, noteNumber) => `note ${noteNumber}=${cents.toFixed(6)}`),
  ];
}
