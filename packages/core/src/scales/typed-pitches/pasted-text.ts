import { parseScalaScale } from '../../formats/tuning-files/parse-scala-scale';
import { TuningFileError } from '../../formats/tuning-files/tuning-file-error';
import type { ScalePitches } from '../scale-schema';
import { parsePitchText, PitchTextError, tryParseText } from './pitch-text';

/** Two numbers on a line could be one mistyped number, such as `386, 3`. */
const MIN_LIST_ITEM_COUNT = 3;

const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;

/** A comment, or a description with a letter in it. */
const SCALA_FIRST_LINE_PATTERN = /^(?:!|.*\p{L})/u;

/** Splits a list such as `9/8, 5/4, 3/2` or `204 386 702`. Any other text stays one line. */
function splitPitchList(text: string): string[] {
  // In `9/8,5/4,3/2` or `203.9,386.3,702.0`, a comma cannot be a decimal comma.
  const isCompactList = !/[\s;]/.test(text.trim()) && /[./\\]/.test(text);
  const items = text.split(isCompactList ? ',' : /,?\s+|;/).filter((item) => item.trim() !== '');
  const isList =
    items.length >= MIN_LIST_ITEM_COUNT &&
    items.every((item) => !(tryParseText(parsePitchText, item) instanceof PitchTextError));
  return isList ? items : [text];
}

/** Drops blank lines, except the first and last: Return at either end of a line adds one. */
export function splitPitchLines(text: string): string[] {
  const parts = text.split(LINE_BREAK_PATTERN);
  return parts
    .filter((part, index) => index === 0 || index === parts.length - 1 || part.trim() !== '')
    .flatMap(splitPitchList);
}

/**
 * Returns the pitches of `text` if it is a whole Scala file, otherwise `null`. Read line by line,
 * the file's pitch count would be taken for cents.
 */
export function parsePastedScalaFile(text: string): ScalePitches | null {
  if (!SCALA_FIRST_LINE_PATTERN.test(text.trimStart())) return null;
  try {
    const scale = parseScalaScale(text);
    // A list of cents such as `0`, `17`, `33` parses too, with its second line as the count.
    const hasExtraPitches = scale.adjustments.some(({ code }) => code === 'extraPitches');
    return hasExtraPitches ? null : scale;
  } catch (error) {
    if (error instanceof TuningFileError) return null;
    throw error;
  }
}
