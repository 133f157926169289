import { clampToRange, type NumberRange } from '@kleisma/core';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE } from '../theme/tokens';
import { getAdjustableProps } from './accessibility-props';

/** A screen reader crosses the range in at most this many adjustments. */
const MAX_ADJUSTMENT_COUNT = 20;

/**
 * Slider applies `style` to a wrapper and forwards its other props to the native view. Without the
 * height as a prop too, Android's view accepts touches only within the height of its default thumb.
 */
const TOUCH_HEIGHT = { minHeight: MIN_TOUCH_SIZE };

export interface AccessibleSliderProps {
  label: string;
  value: number;
  valueText: string;
  range: NumberRange;
  step?: number;
  disabled?: boolean;
  onChange: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
}

/**
 * The platform's slider, over integers. A screen reader uses the enclosing View instead, because
 * the native slider ignores `aria-*` props and VoiceOver cannot adjust it.
 */
export function AccessibleSlider({
  label,
  value,
  valueText,
  range,
  step = 1,
  disabled = false,
  onChange,
  onSlidingStart,
  onSlidingComplete,
}: AccessibleSliderProps): ReactElement {
  const activeColor = disabled ? COLORS.captionText : COLORS.accent;

  function adjustValue(direction: 1 | -1): void {
    if (disabled) return;
    const stepCount = Math.ceil((range.max - range.min) / step / MAX_ADJUSTMENT_COUNT);
    const nextValue = clampToRange(value + direction * stepCount * step, range);
    onChange(nextValue);
    onSlidingComplete?.(nextValue);
  }

  return (
    <View
      aria-disabled={disabled}
      className="flex-1"
      {...getAdjustableProps({ label, value, valueText, range, onAdjust: adjustValue })}
    >
      <View aria-hidden>
        <Slider
          {...TOUCH_HEIGHT}
          style={TOUCH_HEIGHT}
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
          onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
          onSlidingStart={onSlidingStart}
          onSlidingComplete={(sliderValue) => onSlidingComplete?.(Math.round(sliderValue))}
        />
      </View>
    </View>
  );
}
