/** Inclusive bounds. */
export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export const PERCENT_RANGE = { min: 0, max: 100 } as const;

export function clampToRange(value: number, range: NumberRange): number {
  'worklet';
  return Math.min(range.max, Math.max(range.min, value));
}

export function isInRange(value: number, range: NumberRange): boolean {
  'worklet';
  return value >= range.min && value <= range.max;
}

/** Returns `value` modulo `modulus`, in [0, modulus) for a negative `value` too. */
export function getPositiveModulo(value: number, modulus: number): number {
  'worklet';
  const remainder = value % modulus;
  return remainder < 0 ? (remainder + modulus) % modulus : Math.abs(remainder);
}

export function getGreatestCommonDivisor(first: number, second: number): number {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

/** Returns `[0, 1, …, length - 1]`. */
export function listIndices(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns `[min, min + 1, …, max]`. */
export function listIntegers({ min, max }: NumberRange): number[] {
  return listIndices(max - min + 1).map((index) => min + index);
}

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Replaces the Arabic and Persian digits and separator, which those regions' keypads type. */
export function convertToLatinDigits(text: string): string {
  // Both digit blocks start at a multiple of 16.
  return text
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.');
}

/** Parses a number with a decimal point or a decimal comma. Returns `null` for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = convertToLatinDigits(text).trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}
