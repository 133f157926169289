import { convertRatioToCents } from '@kleisma/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { getPitchColor, getPitchTextColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';

interface FactorToggleProps {
  factor: number;
  isSelected: boolean;
  onPress: () => void;
}

/** One cell of a six-column grid. A selected factor has the colour of its harmonic. */
export function FactorToggle({ factor, isSelected, onPress }: FactorToggleProps): ReactElement {
  const { t } = useTranslation('explore');
  const cents = convertRatioToCents(factor, 1);
  const selectedStyle = {
    backgroundColor: getPitchColor(cents, RESTING_PITCH_OPACITY),
    borderColor: getPitchColor(cents),
  };
  return (
    <Touchable
      role="checkbox"
      aria-label={t('productSet.factor', { factor })}
      aria-checked={isSelected}
      className="h-11 w-[16.66%] p-[3px]"
      onPress={onPress}
    >
      <View
        className="flex-1 items-center justify-center rounded-cell border-[1.5px] border-controlBackground bg-controlBackground"
        style={isSelected && selectedStyle}
      >
        <AppText
          weight={isSelected ? 'semibold' : 'medium'}
          color="detailText"
          style={isSelected && { color: getPitchTextColor(cents) }}
        >
          {factor}
        </AppText>
      </View>
    </Touchable>
  );
}
