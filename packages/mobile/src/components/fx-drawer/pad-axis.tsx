import {
  convertFractionToFxValue,
  convertFxValueToFraction,
  PERCENT_RANGE,
  type FxPadId,
  type FxParameter,
} from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAdjustableProps } from '../accessibility-props';
import { AppText } from '../app-text';
import { Icon, type IconName } from '../icon';
import { formatFxValue } from './format-fx-value';
import { useDebouncedFxValue } from './use-debounced-fx-value';
import { useUpdateFx } from './use-update-fx';

const ADJUSTMENT_FRACTION = 0.05;

interface PadAxisProps {
  padId: FxPadId;
  parameter: FxParameter;
  icon: IconName;
}

/** The name of one axis of a pad, which a screen reader adjusts as a slider. */
export function PadAxis({ padId, parameter, icon }: PadAxisProps): ReactElement {
  const { t } = useTranslation('fx');
  const updateFx = useUpdateFx();
  const { value, flushValue } = useDebouncedFxValue(parameter);
  const fraction = convertFxValueToFraction(parameter, value);
  const parameterName = t(`parameters.${parameter}`);
  const percent = Math.round(fraction * PERCENT_RANGE.max);
  const valueText = formatFxValue(parameter, value);
  const adjustableProps = getAdjustableProps({
    label: t('axisLabel', { padName: t(`pads.${padId}`), parameterName }),
    value: percent,
    range: PERCENT_RANGE,
    // A room's name covers several adjustments, so the percentage is spoken with it.
    valueText: parameter === 'reverbSize' ? t('roomSize', { room: valueText, percent }) : valueText,
    onAdjust: (direction) => {
      const nextFraction = fraction + direction * ADJUSTMENT_FRACTION;
      updateFx({ [parameter]: convertFractionToFxValue(parameter, nextFraction) });
      flushValue();
    },
  });

  return (
    <View className="flex-row items-center gap-0.5" {...adjustableProps}>
      <AppText size="caption" color="detailText">
        {parameterName}
      </AppText>
      <Icon name={icon} size={11} color="detailText" />
    </View>
  );
}
