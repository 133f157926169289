import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AccessibleSlider, type AccessibleSliderProps } from './accessible-slider';
import { AppText } from './app-text';
import { ControlLabel } from './control-label';

interface SliderRowProps extends Omit<AccessibleSliderProps, 'valueText'> {
  unit?: string;
  helpText?: string;
  /** Replaces the visible label; `null` hides it. */
  leading?: ReactNode;
  /** Replaces the visible value. */
  trailing?: ReactNode;
  className?: string;
}

export function SliderRow({
  label,
  unit,
  helpText,
  leading = <ControlLabel label={label} helpText={helpText} />,
  trailing,
  className = '',
  ...sliderProps
}: SliderRowProps): ReactElement {
  const { value, disabled } = sliderProps;
  const unitSuffix = unit === undefined ? '' : ` ${unit}`;
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      {leading}
      <AccessibleSlider label={label} valueText={`${value}${unitSuffix}`} {...sliderProps} />
      {trailing ?? (
        <AppText
          aria-hidden
          isTabular
          weight="medium"
          color={disabled ? 'captionText' : 'bodyText'}
          className={`text-right ${unit === undefined ? 'min-w-[32px]' : 'min-w-[60px]'}`}
        >
          {value}
          <AppText size="detail" color="detailText">
            {unitSuffix}
          </AppText>
        </AppText>
      )}
    </View>
  );
}
