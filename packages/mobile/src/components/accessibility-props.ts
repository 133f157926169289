import type { NumberRange } from '@kleisma/core';
import type { ViewProps } from 'react-native';

const ACTIVATION_ACTIONS = [{ name: 'activate' }];
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader activate a View whose touches a gesture handles. */
export function getActivationProps(onActivate: () => void): ViewProps {
  return {
    accessible: true,
    // TalkBack sends the `activate` action; VoiceOver sends the tap event.
    accessibilityActions: ACTIVATION_ACTIONS,
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}

interface AdjustableOptions {
  label: string;
  /** An integer, as the native accessibility APIs require. */
  value: number;
  range: NumberRange;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
}

/** Returns the props that present a View to a screen reader as a slider. */
export function getAdjustableProps(options: AdjustableOptions): ViewProps {
  return {
    accessible: true,
    // iOS derives no adjustable trait from `role="slider"`.
    accessibilityRole: 'adjustable',
    'aria-label': options.label,
    'aria-valuemin': options.range.min,
    'aria-valuemax': options.range.max,
    'aria-valuenow': options.value,
    'aria-valuetext': options.valueText,
    accessibilityActions: ADJUSTMENT_ACTIONS,
    onAccessibilityAction: (event) =>
      options.onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
