import type { Scale } from '@kleisma/core';

import { i18n } from '../locales/i18n';

/** @example formatScaleSummary(rast, '31-TET') // 'Arabic maqam · 7 notes · 31-TET' */
export function formatScaleSummary(
  scale: Pick<Scale, 'tradition' | 'degrees'>,
  detail: string,
): string {
  const summary = `${i18n.t('noteCount', { count: scale.degrees.length })} · ${detail}`;
  return scale.tradition === null ? summary : `${scale.tradition} · ${summary}`;
}
