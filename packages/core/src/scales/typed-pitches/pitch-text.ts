import { CoreError, type ErrorValues } from '../../common/core-error';
import { PERIOD_CENTS_RANGE } from '../../common/limits';
import { MAX_NAME_LENGTH } from '../../common/names';
import { convertToLatinDigits, isInRange, parseDecimal } from '../../common/numbers';
import { OCTAVE_CENTS } from '../../tuning/cents';
import { createCentsDegree, createDegreeFromTerms, hasRatio } from '../degrees';
import type { Degree } from '../scale-schema';

/** Twenty octaves in either direction. */
const PITCH_CENTS_RANGE = { min: -24_000, max: 24_000 };

const REQUIREMENTS = {
  notAPitch: 'be a ratio, cents or steps of an equal division',
  ambiguousInteger: 'not be a bare integer from 1 to 9',
  ambiguousComma: 'not have a comma that could be a thousands separator',
  invalidRatio: 'have ratio terms above 0',
  zeroDivision: 'have a division count above 0',
  frequency: 'be an interval, not a frequency',
  severalPitches: 'hold one pitch',
  labelTooLong: 'have a label of at most MAX_NAME_LENGTH characters',
  pitchOutOfRange: 'be within PITCH_CENTS_RANGE',
  periodOutOfRange: 'be within PERIOD_CENTS_RANGE',
};

type PitchTextErrorCode = keyof typeof REQUIREMENTS;

export class PitchTextError extends CoreError<PitchTextErrorCode> {
  constructor(code: PitchTextErrorCode, text: string, values: ErrorValues = {}) {
    super(code, `text must ${REQUIREMENTS[code]}, received "${text}"`, values);
  }
}

/** The characters at the start of a line that can belong to a pitch. */
const VALUE_PATTERN = /^[+-]?[\d.,]+(?:\s*[/:\\]\s*[+-]?\d+)?/;
const FRACTION_PATTERN = /^([+-]?\d+)\s*([/:\\])\s*([+-]?\d+)$/;
/** A capital C after a space is a note name. */
const CENTS_UNIT_PATTERN = /^(?:\s*(?:[cC]ents?|CENTS?|ct?|¢)|C)(?=\s|$)/;
const FREQUENCY_UNIT_PATTERN = /^\s*k?hz\b/i;
const NEXT_PITCH_PATTERN = /^[,;]?[\s,;]\s*[+-]?\.?\d/;
const LABEL_PATTERN = /^\s+(?:["“](.*)["”]|([^\d\s"“.,;:+\-*/\\^<=].*))$/;
/** A `!` starts a comment, as in Scala, unless it follows the opening quote of a label. */
const COMMENT_PATTERN = /^([^!"“]*)!.*$/;

function parseRatio(numerator: number, denominator: number, text: string): Degree {
  if (numerator <= 0 || denominator <= 0) throw new PitchTextError('invalidRatio', text);
  return createDegreeFromTerms(numerator, denominator);
}

function parseFraction([text, firstText, operator, secondText]: string[]): Degree {
  const [first, second] = [Number(firstText), Number(secondText)];
  if (operator === '/') return parseRatio(first, second, text);
  // Both 4:5 and 5:4 are customary for the ascending major third.
  if (operator === ':') return parseRatio(Math.max(first, second), Math.min(first, second), text);
  if (second <= 0) throw new PitchTextError('zeroDivision', text);
  return createCentsDegree((first * OCTAVE_CENTS) / second);
}

function parseCents(text: string, hasUnit: boolean): Degree {
  const cents = parseDecimal(text);
  if (cents === null) throw new PitchTextError('notAPitch', text);
  if (!hasUnit && /^0*[1-9]$/.test(text)) {
    throw new PitchTextError('ambiguousInteger', text, { integer: cents });
  }
  if (/^[1-9],\d{3}$/.test(text)) {
    const values = { integerText: text.replace(',', ''), decimalText: text.replace(',', '.') };
    throw new PitchTextError('ambiguousComma', text, values);
  }
  return createCentsDegree(cents);
}

function parseLabel(suffix: string, text: string): string | null {
  if (suffix === '') return null;
  if (FREQUENCY_UNIT_PATTERN.test(suffix)) throw new PitchTextError('frequency', text);
  const match = LABEL_PATTERN.exec(suffix);
  if (!match) throw new PitchTextError('notAPitch', text);
  const label = match[1] ?? match[2];
  if (Array.from(label).length > MAX_NAME_LENGTH) {
    throw new PitchTextError('labelTooLong', text, { maxLength: MAX_NAME_LENGTH });
  }
  return label || null;
}

/** Removes a `!` comment, a trailing list separator and the surrounding whitespace. */
export function trimPitchText(text: string): string {
  return text.replace(COMMENT_PATTERN, '$1').trim().replace(/[,;]$/, '').trimEnd();
}

/**
 * Parses one typed pitch, which a label may follow: a ratio (`5/4`, `4:5`), cents (`386.3`,
 * `386,3`, `386`, `5¢`) or steps of an equal division of the octave (`7\12`).
 *
 * @throws PitchTextError if `text` is not one unambiguous pitch.
 */
export function parsePitchText(text: string): Degree {
  const trimmedText = trimPitchText(text);
  const asciiText = convertToLatinDigits(trimmedText).replace(/^[−–]/, '-').replace('⁄', '/');
  const valueText = VALUE_PATTERN.exec(asciiText)?.[0];
  if (valueText === undefined) throw new PitchTextError('notAPitch', text);
  if (NEXT_PITCH_PATTERN.test(asciiText.slice(valueText.length))) {
    throw new PitchTextError('severalPitches', text);
  }

  const suffix = trimmedText.slice(valueText.length);
  const fractionMatch = FRACTION_PATTERN.exec(valueText);
  const labelSuffix = fractionMatch ? suffix : suffix.replace(CENTS_UNIT_PATTERN, '');
  const label = parseLabel(labelSuffix, text);
  const degree = fractionMatch
    ? parseFraction(fractionMatch)
    : parseCents(valueText, labelSuffix !== suffix);
  if (!isInRange(degree.cents, PITCH_CENTS_RANGE))
    throw new PitchTextError('pitchOutOfRange', text);
  return { ...degree, label };
}

/**
 * Parses a typed period. A single digit is a ratio, because it is too small a period in cents.
 *
 * @throws PitchTextError if `text` is not a pitch within `PERIOD_CENTS_RANGE`.
 */
export function parsePeriodText(text: string): Degree {
  const period = parsePitchText(text.trim().replace(/^[1-9]$/, '$&/1'));
  if (!isInRange(period.cents, PERIOD_CENTS_RANGE)) {
    throw new PitchTextError('periodOutOfRange', text, PERIOD_CENTS_RANGE);
  }
  return { ...period, label: null };
}

/** Returns the result of `parseText(text)`, or the PitchTextError that it throws. */
export function tryParseText(
  parseText: (text: string) => Degree,
  text: string,
): Degree | PitchTextError {
  try {
    return parseText(text);
  } catch (error) {
    if (error instanceof PitchTextError) return error;
    throw error;
  }
}

/** Returns text that `parsePitchText` reads as `degree`, with cents rounded to three decimals. */
export function formatPitchText(degree: Degree): string {
  const valueText = hasRatio(degree)
    ? `${degree.ratioNum}/${degree.ratioDen}`
    : degree.cents.toFixed(3).replace(/0{1,2}$/, '');
  if (degree.label === null) return valueText;

  const unquotedText = `${valueText} ${degree.label}`;
  const parsed = tryParseText(parsePitchText, unquotedText);
  const needsQuotes = parsed instanceof PitchTextError || parsed.label !== degree.label;
  return needsQuotes ? `${valueText} "${degree.label}"` : unquotedText;
}
