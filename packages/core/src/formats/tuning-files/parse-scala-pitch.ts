import { createCentsDegree, createDegreeFromTerms } from '../../scales/degrees';
import type { Degree } from '../../scales/scale-schema';
import { OCTAVE_CENTS } from '../../tuning/cents';
import type { SourceLine } from './text-lines';
import { createLineError } from './tuning-file-error';

/** Keeps every frequency finite, also several periods from the root. */
const MAX_PITCH_CENTS = 100 * OCTAVE_CENTS;

// Scala ignores the text after a value. The lookaheads reject text that continues the number, so
// that `7\12`, `3:2` and `1.2e3` are errors instead of 7/1, 3/1 and 1.2 cents.
const DECIMAL_CENTS_PATTERN = /^[+-]?(?:\d+\.\d*|\.\d+|\d+,\d+)(?![\d./\\]|,\d|e[+-]?\d)/i;
const INTEGER_CENTS_PATTERN = /^[+-]?\d+(?=\s*(?:¢|cents?\b))/i;
const RATIO_PATTERN = /^\+?(\d+)\s*\/\s*(\d+)(?![\d./\\^*]|,\d)/;
const INTEGER_RATIO_PATTERN = /^\+?(\d+)(?:$|[!;#]|\s+[^\s/\\:^*])/;

/** `1,200` has a decimal comma in some locales and a thousands separator in others. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9],\d{3}(?!\d)/;

function parseCents(text: string): Degree | null {
  const match = DECIMAL_CENTS_PATTERN.exec(text) ?? INTEGER_CENTS_PATTERN.exec(text);
  return match && createCentsDegree(Number(match[0].replace(',', '.')));
}

function parseRatio(text: string): Degree | null {
  const match = RATIO_PATTERN.exec(text) ?? INTEGER_RATIO_PATTERN.exec(text);
  if (!match) return null;
  const numerator = Number(match[1]);
  const denominator = Number(match[2] ?? 1);
  if (numerator === 0 || denominator === 0) return null;
  return createDegreeFromTerms(numerator, denominator);
}

/**
 * Parses a pitch line: cents if the value has a decimal separator or the unit, otherwise a ratio.
 * The result can be below the root.
 *
 * @throws TuningFileError if `line` does not start with a valid pitch.
 */
export function parseScalaPitch(line: SourceLine): Degree {
  if (AMBIGUOUS_COMMA_PATTERN.test(line.text)) {
    throw createLineError('ambiguousComma', line, 'pitch must not have a thousands separator');
  }
  const pitch = parseCents(line.text) ?? parseRatio(line.text);
  if (!pitch) {
    throw createLineError('invalidPitch', line, 'pitch must be cents or a positive ratio');
  }
  if (Number.isNaN(pitch.cents) || Math.abs(pitch.cents) > MAX_PITCH_CENTS) {
    throw createLineError(
      'pitchOutOfRange',
      line,
      `pitch must be within ±${MAX_PITCH_CENTS} cents`,
    );
  }
  return pitch;
}
