import { hasOnlyRatios, type ScalePitches, type TuningId } from '@kleisma/core';

import { i18n } from '../locales/i18n';

/** `ji` reads "JI" when every degree of `scale` has a ratio, otherwise "Exact". */
export function formatTuningName(tuningId: TuningId, scale: ScalePitches): string {
  const isExact = tuningId === 'ji' && !hasOnlyRatios(scale.degrees);
  return i18n.t(`tuningNames.${isExact ? 'exact' : tuningId}`);
}
