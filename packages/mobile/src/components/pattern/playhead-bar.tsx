import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { STOPPED_POSITION } from '../../hooks/use-playhead';
import { RADII } from '../../theme/tokens';

const STYLES = StyleSheet.create({
  bar: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});

interface PlayheadBarProps {
  playhead: SharedValue<number>;
  /** The left edge of the first step or column. */
  left: number;
  /** The width of one step or column. */
  width: number;
}

/** A translucent bar of its parent's height on the step or column that is sounding. */
export function PlayheadBar({ playhead, left, width }: PlayheadBarProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    opacity: playhead.get() === STOPPED_POSITION ? 0 : 1,
    transform: [{ translateX: playhead.get() * width }],
  }));
  return (
    <Animated.View testID="playhead-bar" style={[STYLES.bar, { left, width }, positionStyle]}>
      <View
        className="flex-1 bg-accent/[0.12]"
        style={{ borderRadius: Math.min(RADII.key, width / 3) }}
      />
    </Animated.View>
  );
}
