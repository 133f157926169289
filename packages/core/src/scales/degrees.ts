import { getGreatestCommonDivisor } from '../common/numbers';
import { convertRatioToCents } from '../tuning/cents';
import type { Degree, ScalePitches } from './scale-schema';

export const ROOT_DEGREE: Degree = { cents: 0, ratioNum: 1, ratioDen: 1, label: null };

export const OCTAVE_PERIOD = createRatioDegree(2, 1);

export type RatioDegree = Degree & { ratioNum: number; ratioDen: number };

/** Returns the degree of `numerator / denominator`, with the ratio in lowest terms. */
export function createRatioDegree(numerator: number, denominator: number): RatioDegree {
  const divisor = getGreatestCommonDivisor(numerator, denominator);
  return {
    cents: convertRatioToCents(numerator, denominator),
    ratioNum: numerator / divisor,
    ratioDen: denominator / divisor,
    label: null,
  };
}

export function createCentsDegree(cents: number): Degree {
  return { cents, ratioNum: null, ratioDen: null, label: null };
}

/** Returns the degree of a parsed ratio. With a term above 2^53 it keeps only its cents. */
export function createDegreeFromTerms(numerator: number, denominator: number): Degree {
  return Number.isSafeInteger(numerator) && Number.isSafeInteger(denominator)
    ? createRatioDegree(numerator, denominator)
    : createCentsDegree(convertRatioToCents(numerator, denominator));
}

export function hasRatio(degree: Degree): degree is RatioDegree {
  return degree.ratioNum !== null && degree.ratioDen !== null;
}

/** Returns whether every degree above the root has a ratio. The root is always 1/1. */
export function hasOnlyRatios(degrees: readonly Degree[]): boolean {
  return degrees.slice(1).every(hasRatio);
}

/** Combines ascending `degrees`, root included, with the interval at which they repeat. */
export function createScalePitches(degrees: Degree[], period: Degree): ScalePitches {
  if (!hasRatio(period)) return { degrees, periodCents: period.cents };
  const { cents, ratioNum, ratioDen } = period;
  return { degrees, periodCents: cents, periodRatio: { ratioNum, ratioDen } };
}

/** Returns the period of `pitches` as a degree, with its ratio if it has one. */
export function getPeriodDegree(pitches: ScalePitches): Degree {
  return { ...createCentsDegree(pitches.periodCents), ...pitches.periodRatio };
}
