export const OCTAVE_CENTS = 1200;
export const SEMITONE_CENTS = 100;

/** @example convertRatioToCents(3, 2) // 701.955… */
export function convertRatioToCents(numerator: number, denominator: number): number {
  return OCTAVE_CENTS * Math.log2(numerator / denominator);
}

/** Returns the frequency `cents` above `frequencyHz`. */
export function transposeFrequencyHz(frequencyHz: number, cents: number): number {
  return frequencyHz * 2 ** (cents / OCTAVE_CENTS);
}
