import { CoreError } from '../../common/core-error';
import { createScalePitches, getPeriodDegree, ROOT_DEGREE } from '../degrees';
import { OCTAVE_PERIOD } from '../generators/periods';
import type { Degree, ScalePitches } from '../scale-schema';
import { formatPitchText, parsePitchText, PitchTextError, tryParseText } from './pitch-text';

/** Enough for the largest scale, with as many comment lines again. */
const MAX_LINE_COUNT = 150;
const MAX_EDIT_LENGTH = 10_000;
/** Two numbers on a line could be one mistyped number, such as `386, 3`. */
const MIN_LIST_ITEM_COUNT = 3;

const LINE_BREAK_PATTERN = /\r\n|[\r\n\u2028\u2029]/;

export class PitchFormError extends CoreError<'textTooLong'> {}

export interface PitchField {
  text: string;
  /** The stored degree that the field was filled from. It keeps the digits that `text` rounds. */
  sourceDegree: Degree | null;
}

export interface PitchLine extends PitchField {
  id: number;
}

/** The text of a scale being typed. Its last line is always blank, ready for the next pitch. */
export interface PitchForm {
  root: Degree;
  lines: readonly PitchLine[];
  period: PitchField;
}

function isBlank(text: string): boolean {
  return text.trim() === '';
}

function getNextLineId(lines: readonly PitchLine[]): number {
  return Math.max(0, ...lines.map((line) => line.id + 1));
}

function setLines(form: PitchForm, lines: readonly PitchLine[]): PitchForm {
  if (lines.length > 0 && isBlank(lines[lines.length - 1].text)) return { ...form, lines };
  return { ...form, lines: [...lines, { id: getNextLineId(lines), text: '', sourceDegree: null }] };
}

function createField(sourceDegree: Degree): PitchField {
  return { text: formatPitchText(sourceDegree), sourceDegree };
}

export function createPitchForm(
  pitches: ScalePitches = createScalePitches([ROOT_DEGREE], OCTAVE_PERIOD),
): PitchForm {
  const [root, ...upperDegrees] = pitches.degrees;
  const lines = upperDegrees.map((degree, id) => ({ id, ...createField(degree) }));
  return setLines({ root, lines, period: createField(getPeriodDegree(pitches)) }, lines);
}

/** Splits a list such as `9/8, 5/4, 3/2` or `204 386 702`. Any other text stays one line. */
function splitPitchList(text: string): string[] {
  // Next to a slash or a decimal point, a comma without a space cannot be a decimal comma.
  const separatorPattern = /^\S*[./\\]\S*$/.test(text.trim()) ? /[,;]/ : /,?\s+|;\s*/;
  const items = text.split(separatorPattern).filter((item) => !isBlank(item));
  const isList =
    items.length >= MIN_LIST_ITEM_COUNT &&
    items.every((item) => !(tryParseText(parsePitchText, item) instanceof PitchTextError));
  return isList ? items : [text];
}

/** Drops blank lines, except the first and last: Return at either end of a line adds one. */
function splitLines(text: string): string[] {
  return text
    .split(LINE_BREAK_PATTERN)
    .filter((part, index, parts) => index === 0 || index === parts.length - 1 || !isBlank(part))
    .flatMap(splitPitchList);
}

/**
 * Sets the text of a line. Text with line breaks, from Return or a paste, becomes several lines.
 * `cursorLineId` is the last of them.
 *
 * @throws PitchFormError if `text` or the resulting form is too long.
 */
export function setPitchLineText(
  form: PitchForm,
  lineIndex: number,
  text: string,
): { form: PitchForm; cursorLineId: number } {
  if (text.length > MAX_EDIT_LENGTH) {
    const message = `text.length must be at most ${MAX_EDIT_LENGTH}, received ${text.length}`;
    throw new PitchFormError('textTooLong', message);
  }
  const [firstText, ...addedTexts] = splitLines(text);
  const lineCount = form.lines.length + addedTexts.length;
  if (addedTexts.length > 0 && lineCount > MAX_LINE_COUNT) {
    const message = `lineCount must be at most ${MAX_LINE_COUNT}, received ${lineCount}`;
    throw new PitchFormError('textTooLong', message);
  }

  const firstAddedId = getNextLineId(form.lines);
  const followingLines = form.lines.slice(lineIndex + 1);
  const reusesNextLine = addedTexts.length > 0 && followingLines[0]?.text === '';
  const addedLines = addedTexts.map((addedText, index) => ({
    id: index === 0 && reusesNextLine ? followingLines[0].id : firstAddedId + index,
    text: addedText,
    sourceDegree: form.lines[lineIndex].sourceDegree,
  }));
  const lines = [
    ...form.lines.slice(0, lineIndex),
    { ...form.lines[lineIndex], text: firstText },
    ...addedLines,
    ...followingLines.slice(reusesNextLine ? 1 : 0),
  ];
  return { form: setLines(form, lines), cursorLineId: lines[lineIndex + addedLines.length].id };
}

export function removePitchLine(form: PitchForm, lineIndex: number): PitchForm {
  const lines = form.lines.filter((_, index) => index !== lineIndex);
  return setLines(form, lines);
}

export function setPeriodText(form: PitchForm, text: string): PitchForm {
  return { ...form, period: { ...form.period, text } };
}

function joinFormText({ period, lines }: PitchForm): string {
  const lineTexts = lines.map((line) => line.text.trim()).filter((text) => text !== '');
  return [period.text.trim(), ...lineTexts].join('\n');
}

/** Compares what the user typed, ignoring blank lines and surrounding whitespace. */
export function haveSameFormText(first: PitchForm, second: PitchForm): boolean {
  return joinFormText(first) === joinFormText(second);
}
