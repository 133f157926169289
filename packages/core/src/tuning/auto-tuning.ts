import { hasOnlyRatios } from '../scales/degrees';
import type { Scale } from '../scales/scale-schema';
import type { Settings } from '../settings/settings-schema';
import { getMaxSnapErrorCents } from './snapping';
import { TEMPERAMENT_IDS, type TuningId } from './tuning-systems';

const MAX_FIT_ERROR_CENTS = 5;
const MAX_FIXED_TUNING_ERROR_CENTS = 0.01;

/**
 * Returns the tuning that Auto uses for `scale`.
 *
 * A fixed tuning is never moved: it gets a temperament only if it already matches one. Any other
 * scale gets the first of 12, 19, 22 and 31-TET within 5 cents, else JI if every degree has a
 * ratio, else the temperament with the lowest error.
 */
export function selectAutoTuning(scale: Scale): TuningId {
  const fits = TEMPERAMENT_IDS.map((tuningId) => ({
    tuningId,
    errorCents: getMaxSnapErrorCents(scale, tuningId),
  }));
  if (scale.isFixedTuning) {
    return fits.find((fit) => fit.errorCents <= MAX_FIXED_TUNING_ERROR_CENTS)?.tuningId ?? 'ji';
  }

  const firstFit = fits.find(
    (fit) => fit.tuningId !== '53tet' && fit.errorCents <= MAX_FIT_ERROR_CENTS,
  );
  if (firstFit) return firstFit.tuningId;
  if (hasOnlyRatios(scale.degrees)) return 'ji';
  return fits.reduce((best, fit) => (fit.errorCents < best.errorCents ? fit : best)).tuningId;
}

export type TuningSelection = Pick<Settings, 'tuningMode' | 'manualTuningId'>;

/** Returns the manual override if there is one, otherwise the Auto tuning of `scale`. */
export function resolveTuningId(scale: Scale, selection: TuningSelection): TuningId {
  return selection.tuningMode === 'manual' && selection.manualTuningId !== null
    ? selection.manualTuningId
    : selectAutoTuning(scale);
}
