import { createRatioDegree, OCTAVE_PERIOD } from '../degrees';
import { isSamePitch } from '../scale-pitches';
import type { Degree } from '../scale-schema';

/** The periods that can be chosen without typing. */
export const NAMED_PERIODS = {
  octave: OCTAVE_PERIOD,
  tritave: createRatioDegree(3, 1),
  fifth: createRatioDegree(3, 2),
} as const;

type NamedPeriodId = keyof typeof NAMED_PERIODS;

export const NAMED_PERIOD_IDS = Object.keys(NAMED_PERIODS) as NamedPeriodId[];

export function findNamedPeriodId(period: Degree): NamedPeriodId | null {
  return NAMED_PERIOD_IDS.find((id) => isSamePitch(NAMED_PERIODS[id].cents, period.cents)) ?? null;
}
