import { DEGREE_COUNT_RANGE } from '../../common/limits';
import { createScalePitches, OCTAVE_PERIOD } from '../degrees';
import { normalizeDegrees } from '../normalize-degrees';
import { isSamePitch } from '../scale-pitches';
import type { Degree, ScalePitches } from '../scale-schema';
import type { PitchField, PitchForm } from './pitch-form';
import {
  formatPitchText,
  parsePeriodText,
  parsePitchText,
  PitchTextError,
  trimPitchText,
  tryParseText,
} from './pitch-text';

/** How one line was read. `pitch` is as typed, and `degree` is that pitch within the period. */
export type LineReading =
  | { kind: 'blank' }
  | { kind: 'error'; error: PitchTextError }
  | { kind: 'degree' | 'root' | 'period'; pitch: Degree }
  | { kind: 'reduced'; pitch: Degree; degree: Degree }
  | { kind: 'duplicate'; pitch: Degree; firstLineIndex: number };

/** The first reason why a form cannot be saved. */
export type PitchFormProblem =
  | { code: 'invalidPeriod'; error: PitchTextError }
  | { code: 'invalidLine'; error: PitchTextError; lineIndex: number }
  | { code: 'noPitches' }
  | { code: 'tooManyPitches'; degreeCount: number };

export interface PitchFormReading {
  period: Degree | PitchTextError;
  lineReadings: LineReading[];
  /** The pitches of the valid lines. While the period is invalid, they repeat at the octave. */
  pitches: ScalePitches;
  problem: PitchFormProblem | null;
}

/** A field whose number is unchanged has the exact value of its source, not the rounded one. */
function readField(
  { text, sourceDegree }: PitchField,
  parseText: (text: string) => Degree,
): Degree | PitchTextError {
  if (sourceDegree === null) return tryParseText(parseText, text);
  if (text.trim() === formatPitchText(sourceDegree)) return sourceDegree;

  const pitch = tryParseText(parseText, text);
  if (pitch instanceof PitchTextError) return pitch;
  const [numberText] = text.trim().split(/\s/);
  const isNumberUnchanged = numberText === formatPitchText({ ...sourceDegree, label: null });
  return isNumberUnchanged ? { ...sourceDegree, label: pitch.label } : pitch;
}

function readLine(line: PitchField, period: Degree | PitchTextError): LineReading {
  if (trimPitchText(line.text) === '') return { kind: 'blank' };
  const pitch = readField(line, parsePitchText);
  if (pitch instanceof PitchTextError) return { kind: 'error', error: pitch };
  if (period instanceof PitchTextError) return { kind: 'degree', pitch };
  if (isSamePitch(pitch.cents, period.cents)) return { kind: 'period', pitch };

  const { degrees, reducedCount, duplicateCount } = normalizeDegrees([pitch], period);
  if (duplicateCount > 0) return { kind: 'root', pitch };
  return reducedCount > 0
    ? { kind: 'reduced', pitch, degree: degrees[1] }
    : { kind: 'degree', pitch };
}

function getAddedDegree(reading: LineReading): Degree | null {
  if (reading.kind === 'reduced') return reading.degree;
  return reading.kind === 'degree' ? reading.pitch : null;
}

function markDuplicates(readings: LineReading[]): LineReading[] {
  const degrees = readings.map(getAddedDegree);
  return readings.map((reading, lineIndex) => {
    const degree = degrees[lineIndex];
    if (degree === null || !('pitch' in reading)) return reading;
    const firstLineIndex = degrees.findIndex(
      (other) => other && isSamePitch(other.cents, degree.cents),
    );
    return firstLineIndex < lineIndex
      ? { kind: 'duplicate', pitch: reading.pitch, firstLineIndex }
      : reading;
  });
}

function findProblem({
  period,
  lineReadings,
  pitches,
}: Omit<PitchFormReading, 'problem'>): PitchFormProblem | null {
  if (period instanceof PitchTextError) return { code: 'invalidPeriod', error: period };
  for (const [lineIndex, reading] of lineReadings.entries()) {
    if (reading.kind === 'error') return { code: 'invalidLine', error: reading.error, lineIndex };
  }
  const degreeCount = pitches.degrees.length;
  if (degreeCount < DEGREE_COUNT_RANGE.min) return { code: 'noPitches' };
  return degreeCount > DEGREE_COUNT_RANGE.max ? { code: 'tooManyPitches', degreeCount } : null;
}

export function readPitchForm(form: PitchForm): PitchFormReading {
  const period = readField(form.period, parsePeriodText);
  const lineReadings = markDuplicates(form.lines.map((line) => readLine(line, period)));

  const usablePeriod = period instanceof PitchTextError ? OCTAVE_PERIOD : period;
  const addedDegrees = lineReadings.flatMap((reading) => getAddedDegree(reading) ?? []);
  const upperDegrees = normalizeDegrees(addedDegrees, usablePeriod).degrees.slice(1);
  const pitches = createScalePitches([form.root, ...upperDegrees], usablePeriod);
  return { period, lineReadings, pitches, problem: findProblem({ period, lineReadings, pitches }) };
}
