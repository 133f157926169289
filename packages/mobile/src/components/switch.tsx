import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useHelpProps } from '../hooks/use-help-props';
import { COLORS, TRANSITION_MS } from '../theme/tokens';
import { Touchable } from './touchable';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 18;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  helpText?: string;
  onChange: (isOn: boolean) => void;
}

export function Switch({ label, isOn, helpText, onChange }: SwitchProps): ReactElement {
  const helpProps = useHelpProps(helpText);
  const thumbPositionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  const thumbStyle = {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: isOn ? COLORS.onAccent : COLORS.detailText,
  };
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={9}
      onPress={() => onChange(!isOn)}
      className={`h-[26px] w-[44px] justify-center rounded-full px-[3px] ${isOn ? 'bg-accent' : 'bg-track'}`}
      {...helpProps}
    >
      <Animated.View style={[thumbStyle, thumbPositionStyle]} />
    </Touchable>
  );
}
