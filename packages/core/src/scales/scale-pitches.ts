import { createScalePitches, getPeriodDegree } from './degrees';
import type { Scale, ScalePitches } from './scale-schema';

/** Pitches closer than this are one pitch. It absorbs floating-point and six-decimal rounding. */
export const PITCH_TOLERANCE_CENTS = 1e-5;

export function isSamePitch(firstCents: number, secondCents: number): boolean {
  return Math.abs(firstCents - secondCents) < PITCH_TOLERANCE_CENTS;
}

export function haveSamePitches(first: ScalePitches, second: ScalePitches): boolean {
  return (
    first.degrees.length === second.degrees.length &&
    isSamePitch(first.periodCents, second.periodCents) &&
    first.degrees.every((degree, index) => isSamePitch(degree.cents, second.degrees[index].cents))
  );
}

/** Returns the index of the degree at `cents`, or -1. */
export function findDegreeIndex(pitches: ScalePitches, cents: number): number {
  return pitches.degrees.findIndex((degree) => isSamePitch(degree.cents, cents));
}

export function isWithinPeriod(pitches: ScalePitches, cents: number): boolean {
  return cents < pitches.periodCents - PITCH_TOLERANCE_CENTS;
}

/** Returns the degrees and period of a draft or scale, without its other fields. */
export function pickScalePitches(pitches: ScalePitches): ScalePitches {
  return createScalePitches(pitches.degrees, getPeriodDegree(pitches));
}

/** Returns `scale` with the degrees and period of `pitches`. */
export function replaceScalePitches(scale: Scale, pitches: ScalePitches): Scale {
  const { periodRatio, ...otherFields } = scale;
  return { ...otherFields, ...pickScalePitches(pitches) };
}
