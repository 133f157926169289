import { hasRatio, type Degree } from '@kleisma/core';

/** @example formatCents(386.3137) // '386.3' */
export function formatCents(cents: number): string {
  return cents.toFixed(1);
}

/** @example formatCentsWithUnit(386.3137) // '386.3¢' */
export function formatCentsWithUnit(cents: number): string {
  return `${formatCents(cents)}¢`;
}

/** @example formatFrequencyHz(440) // '440.00' */
export function formatFrequencyHz(frequencyHz: number): string {
  return frequencyHz.toFixed(2);
}

/** Formats `value` with a plus or a typographic minus. A value that rounds to zero has no sign. */
export function formatSignedNumber(value: number, fractionDigitCount: number = 0): string {
  const magnitudeText = Math.abs(value).toFixed(fractionDigitCount);
  if (Number(magnitudeText) === 0) return magnitudeText;
  return `${value < 0 ? '−' : '+'}${magnitudeText}`;
}

/** Returns text such as `5/4`, or `null` for a degree that has no ratio. */
export function formatRatio(degree: Degree): string | null {
  return hasRatio(degree) ? `${degree.ratioNum}/${degree.ratioDen}` : null;
}

/** Returns the degree's ratio, or its cents if it has none: `5/4` or `350.0¢`. */
export function formatPitch(degree: Degree): string {
  return formatRatio(degree) ?? formatCentsWithUnit(degree.cents);
}
