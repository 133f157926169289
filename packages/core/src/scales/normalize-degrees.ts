import { createCentsDegree, createRatioDegree, hasRatio, ROOT_DEGREE } from './degrees';
import { PITCH_TOLERANCE_CENTS } from './scale-pitches';
import type { Degree } from './scale-schema';

/** A ratio moved by more periods than this cannot keep its terms below 2^53. */
const MAX_EXACT_PERIOD_COUNT = 106;

export interface NormalizedDegrees {
  /** Ascending and distinct, root included. The caller checks the count. */
  degrees: Degree[];
  reducedCount: number;
  duplicateCount: number;
  wasReordered: boolean;
}

function getBigIntDivisor(first: bigint, second: bigint): bigint {
  return second === 0n ? first : getBigIntDivisor(second, first % second);
}

/**
 * Moves `degree` by `intervalCount` times `interval`. The result has a ratio if both have one and
 * its terms are safe integers.
 */
export function transposeDegree(degree: Degree, interval: Degree, intervalCount: number): Degree {
  const { label } = degree;
  const centsDegree = {
    ...createCentsDegree(degree.cents + intervalCount * interval.cents),
    label,
  };
  const factorCount = Math.abs(intervalCount);
  if (!hasRatio(degree) || !hasRatio(interval) || factorCount > MAX_EXACT_PERIOD_COUNT) {
    return centsDegree;
  }

  let numerator = BigInt(degree.ratioNum);
  let denominator = BigInt(degree.ratioDen);
  for (let factorIndex = 0; factorIndex < factorCount; factorIndex += 1) {
    numerator *= BigInt(intervalCount > 0 ? interval.ratioNum : interval.ratioDen);
    denominator *= BigInt(intervalCount > 0 ? interval.ratioDen : interval.ratioNum);
  }
  const divisor = getBigIntDivisor(numerator, denominator);
  const terms = [Number(numerator / divisor), Number(denominator / divisor)] as const;
  return terms.every(Number.isSafeInteger)
    ? { ...createRatioDegree(...terms), label }
    : centsDegree;
}

function reduceIntoPeriod(degree: Degree, period: Degree): Degree {
  const periodCount = Math.floor((degree.cents + PITCH_TOLERANCE_CENTS) / period.cents);
  return periodCount === 0 ? degree : transposeDegree(degree, period, -periodCount);
}

/**
 * Turns arbitrary finite `pitches` into a scale's degrees: reduced into `period`, sorted and
 * de-duplicated, after the implicit root. `period` must be above 0 cents.
 */
export function normalizeDegrees(pitches: readonly Degree[], period: Degree): NormalizedDegrees {
  const reducedPitches = pitches.map((pitch) => reduceIntoPeriod(pitch, period));
  const sortedPitches = [...reducedPitches].sort((first, second) => first.cents - second.cents);

  const degrees = [ROOT_DEGREE];
  for (const pitch of sortedPitches) {
    const stepCents = pitch.cents - degrees[degrees.length - 1].cents;
    if (stepCents >= PITCH_TOLERANCE_CENTS && pitch.cents < period.cents) degrees.push(pitch);
  }

  return {
    degrees,
    reducedCount: reducedPitches.filter((pitch, index) => pitch !== pitches[index]).length,
    duplicateCount: pitches.length + 1 - degrees.length,
    wasReordered: sortedPitches.some((pitch, index) => pitch !== reducedPitches[index]),
  };
}
