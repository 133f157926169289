import { isSamePitch, OCTAVE_CENTS, type Degree, type Scale } from '@kleisma/core';

import { i18n } from '../locales/i18n';
import { formatPitch } from './numbers';

/** @example formatScaleSummary(rast, '31-TET') // 'Arabic maqam · 7 notes · 31-TET' */
export function formatScaleSummary(
  scale: Pick<Scale, 'tradition' | 'degrees'>,
  detail: string,
): string {
  const summary = `${i18n.t('noteCount', { count: scale.degrees.length })} · ${detail}`;
  return scale.tradition === null ? summary : `${scale.tradition} · ${summary}`;
}

/** @example formatPeriod(createRatioDegree(3, 1)) // 'repeats at 3/1' */
export function formatPeriod(period: Degree): string {
  return isSamePitch(period.cents, OCTAVE_CENTS)
    ? i18n.t('library:detail.repeatsAtOctave')
    : i18n.t('library:detail.repeatsAt', { period: formatPitch(period) });
}
