import { listIndices } from '../../common/numbers';
import { getPeriodDegree, hasRatio } from '../../scales/degrees';
import { isSamePitch } from '../../scales/scale-pitches';
import type { Degree } from '../../scales/scale-schema';
import { getNearestNote } from '../../tuning/note-names';
import { getFrequencyHz, getSoundingCents, type PitchContext } from '../../tuning/pitch-context';
import { MIDI_NOTE_RANGE, ROOT_MIDI_NOTE } from '../midi/midi-layouts';
import { sanitizeLine } from './text-lines';

/** The largest ratio term that the Scala format requires a reader to support. */
const MAX_RATIO_TERM = 2 ** 31 - 1;
const FRACTION_DIGIT_COUNT = 6;

function formatPitch(degree: Degree, soundingCents: number): string {
  const isRatioWritten =
    hasRatio(degree) &&
    isSamePitch(degree.cents, soundingCents) &&
    Math.max(degree.ratioNum, degree.ratioDen) <= MAX_RATIO_TERM;
  return isRatioWritten
    ? `${degree.ratioNum}/${degree.ratioDen}`
    : soundingCents.toFixed(FRACTION_DIGIT_COUNT);
}

/** Lists an .scl file. Degrees that snap to one pitch keep a line each, and so a key each. */
export function listScalaLines(context: PitchContext, fileName: string): string[] {
  const { scale } = context;
  // A leading `!` would turn the description into a comment and shift every later line.
  const description = sanitizeLine(scale.name).replace(/^[! ]+/, '') || fileName;
  const pitchTexts = [
    ...scale.degrees.map((degree, index) => formatPitch(degree, getSoundingCents(context, index))),
    formatPitch(getPeriodDegree(scale), scale.periodCents),
  ];
  const pitchLines = pitchTexts.slice(1).map((pitchText) => ` ${pitchText}`);
  return [`! ${fileName}`, '!', description, ` ${pitchLines.length}`, '!', ...pitchLines];
}

/** Lists a .kbm file that puts the root on `ROOT_MIDI_NOTE` and each degree on the next key. */
export function listKeyboardMappingLines(context: PitchContext, fileName: string): string[] {
  const degreeCount = context.scale.degrees.length;
  const fields = [
    ['Map size', degreeCount],
    ['First MIDI note to retune', MIDI_NOTE_RANGE.min],
    ['Last MIDI note to retune', MIDI_NOTE_RANGE.max],
    ['MIDI note of degree 0', ROOT_MIDI_NOTE],
    ['Reference MIDI note', ROOT_MIDI_NOTE],
    ['Reference frequency in Hz', context.rootHz.toFixed(FRACTION_DIGIT_COUNT)],
    ['Degree of the formal octave', degreeCount],
  ];
  return [
    `! ${fileName}`,
    ...fields.flatMap(([fieldName, value]) => [`! ${fieldName}`, String(value)]),
    '! Degree of each key',
    ...listIndices(degreeCount).map(String),
  ];
}

/** Returns the degree's label, or else its nearest 12-TET note with the offset: `E-14¢`. */
function getNoteName(context: PitchContext, degreeIndex: number): string {
  const label = sanitizeLine(context.scale.degrees[degreeIndex].label ?? '');
  if (label !== '') return label.replace(/"/g, "'");

  const { pitchClassName, offsetCents } = getNearestNote(getFrequencyHz(context, degreeIndex, 0));
  const roundedCents = Math.round(offsetCents);
  if (roundedCents === 0) return pitchClassName;
  return `${pitchClassName}${roundedCents > 0 ? '+' : ''}${roundedCents}¢`;
}

/** Lists an .ascl file: an .scl file followed by the note names and the root frequency. */
export function listAbletonLines(context: PitchContext, fileName: string): string[] {
  const { scale, rootHz } = context;
  const noteNames = scale.degrees.map((_, degreeIndex) => `"${getNoteName(context, degreeIndex)}"`);
  // Live calls middle C "C3", one octave below scientific pitch notation.
  const octaveNumber = getNearestNote(rootHz).octaveNumber - 1;
  return [
    ...listScalaLines(context, fileName),
    '!',
    `! @ABL NOTE_NAMES ${noteNames.join(' ')}`,
    `! @ABL REFERENCE_PITCH ${octaveNumber} 0 ${rootHz.toFixed(FRACTION_DIGIT_COUNT)}`,
  ];
}
