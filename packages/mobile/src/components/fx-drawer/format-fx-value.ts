import { getReverbRoomId, type FxParameter } from '@kleisma/core';

import { i18n } from '../../locales/i18n';

/** Translated once, because a drag formats two values in every frame. */
const UNITS = {
  hertz: i18n.t('fx:units.hertz'),
  kilohertz: i18n.t('fx:units.kilohertz'),
  milliseconds: i18n.t('fx:units.milliseconds'),
  percent: i18n.t('fx:units.percent'),
};

/** @example formatFxValue('cutoffHz', 4200) // '4.2 kHz' */
export function formatFxValue(parameter: FxParameter, value: number): string {
  switch (parameter) {
    case 'cutoffHz':
      return value < 1000
        ? `${Math.round(value)} ${UNITS.hertz}`
        : `${(value / 1000).toFixed(1)} ${UNITS.kilohertz}`;
    case 'delayMs':
      return `${value} ${UNITS.milliseconds}`;
    case 'reverbSize':
      return i18n.t(`fx:rooms.${getReverbRoomId(value)}`);
    default:
      return `${Math.round(value * 100)}${UNITS.percent}`;
  }
}
