import { CoreError } from '../../common/core-error';
import { createScalePitches, getPeriodDegree, OCTAVE_PERIOD, ROOT_DEGREE } from '../degrees';
import type { Degree, ScalePitches } from '../scale-schema';
import { parsePastedScalaFile, splitPitchLines } from './pasted-text';
import { formatPitchText } from './pitch-text';

/** Enough for the largest scale, with as many comment lines again. */
const MAX_LINE_COUNT = 150;
const MAX_EDIT_LENGTH = 10_000;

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

export interface PitchFormEdit {
  form: PitchForm;
  /** The line on which the edited text ends. */
  cursorLineId: number;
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

function assertMaxSize(name: string, size: number, maxSize: number): void {
  if (size <= maxSize) return;
  throw new PitchFormError('textTooLong', `${name} must be at most ${maxSize}, received ${size}`);
}

/** Replaces one line with `fields`. An empty line after it is filled before any is inserted. */
function replaceLine(
  form: PitchForm,
  lineIndex: number,
  fields: readonly PitchField[],
): PitchFormEdit {
  const replacedCount = fields.length > 1 && form.lines[lineIndex + 1]?.text === '' ? 2 : 1;
  const nextLineId = getNextLineId(form.lines);
  const newLines = fields.map((field, index) => ({
    ...field,
    id: index < replacedCount ? form.lines[lineIndex + index].id : nextLineId + index,
  }));
  const lines = [...form.lines];
  lines.splice(lineIndex, replacedCount, ...newLines);
  if (lines.length > form.lines.length) assertMaxSize('lines.length', lines.length, MAX_LINE_COUNT);
  return { form: setLines(form, lines), cursorLineId: newLines[newLines.length - 1].id };
}

/**
 * Sets the text of a line. Text with line breaks, from Return or a paste, becomes several lines,
 * and a pasted Scala file also sets the period.
 *
 * @throws PitchFormError if `text` or the resulting form is too long.
 */
export function setPitchLineText(form: PitchForm, lineIndex: number, text: string): PitchFormEdit {
  assertMaxSize('text.length', text.length, MAX_EDIT_LENGTH);
  const filePitches = parsePastedScalaFile(text);
  if (filePitches) {
    const { lines, period } = createPitchForm(filePitches);
    return replaceLine({ ...form, period }, lineIndex, lines);
  }
  const { sourceDegree } = form.lines[lineIndex];
  const fields = splitPitchLines(text).map((lineText) => ({ text: lineText, sourceDegree }));
  return replaceLine(form, lineIndex, fields);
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
