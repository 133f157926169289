import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getSoundingSurfaceStyle } from '../../components/pattern/sounding-style';

interface CellGlowProps {
  cents: number;
  columnIndex: number;
  borderRadius: number;
  playhead: SharedValue<number>;
}

/** Covers a lit cell while the playhead is on its column. */
export function CellGlow({
  cents,
  columnIndex,
  borderRadius,
  playhead,
}: CellGlowProps): ReactElement {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: playhead.get() === columnIndex ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[{ flex: 1, borderRadius }, getSoundingSurfaceStyle(cents), opacityStyle]}
    />
  );
}
