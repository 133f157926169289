import type { PitchTextError } from '@kleisma/core';

import { i18n } from '../locales/i18n';

export function formatPitchTextError({ code, values }: PitchTextError): string {
  return i18n.t(`typePitches:errors.${code}`, values);
}
