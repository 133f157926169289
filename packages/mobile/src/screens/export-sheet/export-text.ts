import type { ExportError, ExportLength } from '@kleisma/core';

import { i18n } from '../../locales/i18n';

const SECONDS_PER_MINUTE = 60;
const NO_BREAK_SPACE = '\u00a0';

/** Returns text such as `9.6 seconds` or `6 min 24 s`. */
function formatDuration(durationSeconds: number): string {
  const wholeSeconds = Math.round(durationSeconds);
  if (wholeSeconds < SECONDS_PER_MINUTE) {
    return i18n.t('export:secondCount', { count: Number(durationSeconds.toPrecision(2)) });
  }
  return i18n.t('export:minutesAndSeconds', {
    minutes: Math.floor(wholeSeconds / SECONDS_PER_MINUTE),
    seconds: wholeSeconds % SECONDS_PER_MINUTE,
  });
}

/** Returns text such as `8 bars · 19 seconds · 92 notes`. A fractional bar count is omitted. */
export function formatExportLength({ barCount, durationSeconds, noteCount }: ExportLength): string {
  const parts = [formatDuration(durationSeconds), i18n.t('noteCount', { count: noteCount })];
  if (Number.isInteger(barCount)) parts.unshift(i18n.t('export:barCount', { count: barCount }));
  return parts.map((part) => part.replace(/ /g, NO_BREAK_SPACE)).join(' · ');
}

export function formatExportError(error: ExportError, length: ExportLength): string {
  const duration = formatDuration(length.durationSeconds);
  return i18n.t(`export:errors.${error.code}`, { ...error.values, duration });
}
