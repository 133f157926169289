import type { NumberRange } from '@kleisma/core';
import Slider from '@react-native-community/slider';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE } from '../theme/tokens';
import { AppText } from './app-text';
import { ControlLabel } from './control-label';

interface SliderRowProps {
  label: string;
  value: number;
  range: NumberRange;
  step?: number;
  /** Defaults to `value`. */
  valueText?: string;
  unit?: string;
  helpText?: string;
  /** Replaces the visible label; `null` hides it. */
  leading?: ReactNode;
  /** Replaces the visible value. */
  trailing?: ReactNode;
  disabled?: boolean;
  className?: string;
  onChange: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
}

export function SliderRow({
  label,
  value,
  range,
  step = 1,
  valueText = String(value),
  unit,
  helpText,
  leading = <ControlLabel label={label} helpText={helpText} />,
  trailing,
  disabled = false,
  className = '',
  onChange,
  onSlidingStart,
  onSlidingComplete,
}: SliderRowProps): ReactElement {
  const activeColor = disabled ? COLORS.captionText : COLORS.accent;
  const unitSuffix = unit === undefined ? '' : ` ${unit}`;
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      {leading}
      <Slider
        aria-label={label}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        aria-valuetext={valueText + unitSuffix}
        style={{ flex: 1, height: MIN_TOUCH_SIZE }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        thumbSize={18}
        disabled={disabled}
        minimumTrackTintColor={activeColor}
        maximumTrackTintColor={COLORS.track}
        thumbTintColor={activeColor}
        onValueChange={onChange}
        onSlidingStart={onSlidingStart}
        onSlidingComplete={onSlidingComplete}
      />
      {trailing ?? (
        <AppText
          aria-hidden
          isTabular
          weight="medium"
          color={disabled ? 'captionText' : 'bodyText'}
          className={`text-right ${unit === undefined ? 'min-w-[32px]' : 'min-w-[60px]'}`}
        >
          {valueText}
          <AppText size="detail" color="detailText">
            {unitSuffix}
          </AppText>
        </AppText>
      )}
    </View>
  );
}
