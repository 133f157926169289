import { clampToRange, isInRange, parseDecimal } from '../../common/numbers';
import type { Degree } from '../../scales/scale-schema';
import { ROOT_HZ_RANGE } from '../../settings/settings-constants';
import { convertRatioToCents, transposeFrequencyHz } from '../../tuning/cents';
import { sanitizeLine, type SourceLine } from './text-lines';

const MAX_NOTE_NAME_LENGTH = 20;
const DIRECTIVE_PATTERN = /^!\s*@ABL\s+(NOTE_NAMES|REFERENCE_PITCH)\b(.*)/;
const ARGUMENT_PATTERN = /"[^"]*"|\S+/g;

export interface AbletonDirectives {
  /** In file order, root first. An empty name is `null`. */
  noteNames: (string | null)[] | null;
  referenceRootHz: number | null;
  invalidDirectiveCount: number;
}

function parseNoteNames(args: readonly string[], pitchCount: number): (string | null)[] | null {
  if (args.length !== pitchCount) return null;
  return args.map((name) => sanitizeLine(name.replace(/^"|"$/g, ''), MAX_NOTE_NAME_LENGTH) || null);
}

/** Moves `rootHz` by the fewest periods that bring it into `ROOT_HZ_RANGE`, if any do. */
function moveIntoRootRange(rootHz: number, periodCents: number): number | null {
  const distanceCents = convertRatioToCents(clampToRange(rootHz, ROOT_HZ_RANGE), rootHz);
  const periodCount = Math.sign(distanceCents) * Math.ceil(Math.abs(distanceCents) / periodCents);
  const movedHz = transposeFrequencyHz(rootHz, periodCount * periodCents);
  return isInRange(movedHz, ROOT_HZ_RANGE) ? movedHz : null;
}

/**
 * The arguments are an octave number, a pitch index and a frequency. The octave number only names
 * the octave, and programs disagree on it, so it is not used.
 */
function parseReferenceRootHz(
  [, indexText = '', frequencyText = '']: readonly string[],
  pitches: readonly Degree[],
  periodCents: number,
): number | null {
  const pitch: Degree | undefined = pitches[Number(indexText)];
  const frequencyHz = parseDecimal(frequencyText);
  if (!pitch || frequencyHz === null || frequencyHz <= 0) return null;
  return moveIntoRootRange(transposeFrequencyHz(frequencyHz, -pitch.cents), periodCents);
}

/** Returns the arguments in `text` that precede a trailing comment, with their quotes. */
function splitArguments(text: string): string[] {
  const args = text.match(ARGUMENT_PATTERN) ?? [];
  const commentIndex = args.findIndex((argument) => argument.startsWith('!'));
  return commentIndex === -1 ? args : args.slice(0, commentIndex);
}

/** Reads the `! @ABL` comments of an .ascl file. `pitches` is in file order, root first. */
export function parseAbletonDirectives(
  commentLines: readonly SourceLine[],
  pitches: readonly Degree[],
  periodCents: number,
): AbletonDirectives {
  const directives: AbletonDirectives = {
    noteNames: null,
    referenceRootHz: null,
    invalidDirectiveCount: 0,
  };
  for (const line of commentLines) {
    const match = DIRECTIVE_PATTERN.exec(line.text);
    if (!match) continue;
    const [, directiveName, argumentText] = match;
    const args = splitArguments(argumentText);
    if (directiveName === 'NOTE_NAMES') {
      directives.noteNames = parseNoteNames(args, pitches.length);
      if (directives.noteNames === null) directives.invalidDirectiveCount += 1;
    } else {
      directives.referenceRootHz = parseReferenceRootHz(args, pitches, periodCents);
      if (directives.referenceRootHz === null) directives.invalidDirectiveCount += 1;
    }
  }
  return directives;
}
