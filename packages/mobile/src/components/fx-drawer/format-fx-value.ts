import { getReverbRoomId, type FxParameter } from '@kleisma/core';

import { i18n } from '../../locales/i18n';

/** @example formatFxValue('cutoffHz', 4200) // '4.2 kHz' */
export function formatFxValue(parameter: FxParameter, value: number): string {
  switch (parameter) {
    case 'cutoffHz':
      return value < 1000
        ? i18n.t('fx:units.hertz', { value: Math.round(value) })
        : i18n.t('fx:units.kilohertz', { value: (value / 1000).toFixed(1) });
    case 'delayMs':
      return i18n.t('fx:units.milliseconds', { value });
    case 'reverbSize':
      return i18n.t(`fx:rooms.${getReverbRoomId(value)}`);
    default:
      return i18n.t('fx:units.percent', { value: Math.round(value * 100) });
  }
}
