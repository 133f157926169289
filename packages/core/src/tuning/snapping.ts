import type { ScalePitches } from '../scales/scale-schema';
import { TUNINGS, type TuningId } from './tuning-systems';

/** A smaller snap error rounds to 0.0 cents on screen and is not reported. */
export const MIN_REPORTED_ERROR_CENTS = 0.05;

/** Returns the cents that sound for `cents`: the nearest step of a temperament, unchanged in JI. */
export function snapCents(cents: number, tuningId: TuningId): number {
  const { stepCents } = TUNINGS[tuningId];
  return stepCents === null ? cents : Math.round(cents / stepCents) * stepCents;
}

/** Returns the largest distance by which `tuningId` moves a degree of `scale`. */
export function getMaxSnapErrorCents(scale: ScalePitches, tuningId: TuningId): number {
  return Math.max(
    ...scale.degrees.map((degree) => Math.abs(snapCents(degree.cents, tuningId) - degree.cents)),
  );
}
