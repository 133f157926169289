import type { Degree } from '@kleisma/core';

import { i18n } from '../locales/i18n';
import { formatCents, formatRatio } from './numbers';

/** Returns the degree's own label, else the common name of its ratio, else `null`. */
export function formatIntervalName(degree: Degree): string | null {
  if (degree.label) return degree.label;
  const ratioText = formatRatio(degree);
  if (ratioText === null) return null;
  return i18n.t(`galaxy:intervalNames.${ratioText}`, { defaultValue: '' }) || null;
}

/** @example formatSpokenInterval(createRatioDegree(3, 2)) // '3/2, 702.0 cents' */
export function formatSpokenInterval(degree: Degree): string {
  const centsText = i18n.t('galaxy:spokenCents', { cents: formatCents(degree.cents) });
  return [formatRatio(degree), centsText].filter(Boolean).join(', ');
}
