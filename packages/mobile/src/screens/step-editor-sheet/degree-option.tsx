import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/touchable';
import { formatCents } from '../../formatting/numbers';
import { getPitchColor, getPitchTextColor, RESTING_PITCH_OPACITY } from '../../theme/pitch-color';
import { COLORS } from '../../theme/tokens';

export const DEGREE_ROW_HEIGHT = 58;

interface DegreeOptionProps {
  degree: number;
  cents: number;
  columnCount: number;
  isSelected: boolean;
  onSelect: (degree: number) => void;
}

export function DegreeOption({
  degree,
  cents,
  columnCount,
  isSelected,
  onSelect,
}: DegreeOptionProps): ReactElement {
  const { t } = useTranslation('patterns');
  const centsText = formatCents(cents);
  const centsColor = isSelected ? COLORS.onAccent : getPitchTextColor(cents);
  return (
    <Touchable
      role="radio"
      aria-label={t('degreeLabel', { degree, cents: centsText })}
      aria-checked={isSelected}
      onPress={() => onSelect(degree)}
      className="p-0.5"
      // Rounded down, because widths that sum to just over 100% wrap one option early.
      style={{ width: `${Math.floor(1000 / columnCount) / 10}%`, height: DEGREE_ROW_HEIGHT }}
    >
      <View
        className="flex-1 items-center justify-center rounded-cell"
        style={{ backgroundColor: getPitchColor(cents, isSelected ? 1 : RESTING_PITCH_OPACITY) }}
      >
        <AppText size="heading" weight="semibold" color={isSelected ? 'onAccent' : 'bodyText'}>
          {degree}
        </AppText>
        <AppText size="caption" style={{ color: centsColor }}>
          {centsText}
        </AppText>
      </View>
    </Touchable>
  );
}
