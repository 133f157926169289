import type { FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme/tokens';
import type { PadDisplay } from './use-pad-display';

const CROSSHAIR_OPACITY = 0.16;
const DRAGGING_HALO_OPACITY = 0.4;

/** Returns a white, rounded shape centred on its parent's origin. */
function createCenteredStyle(width: number, height: number, opacity: number): ViewStyle {
  return {
    position: 'absolute',
    left: -width / 2,
    top: -height / 2,
    width,
    height,
    borderRadius: Math.min(width, height) / 2,
    backgroundColor: COLORS.accent,
    opacity,
  };
}

const STYLES = StyleSheet.create({
  origin: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  handle: createCenteredStyle(20, 20, 1),
  halo: createCenteredStyle(32, 32, 0.16),
  // Large enough to show around a fingertip.
  draggingHalo: createCenteredStyle(56, 56, 0),
});

interface PadHandleProps {
  padId: FxPadId;
  size: LayoutSize;
  display: SharedValue<PadDisplay>;
  isDragging: SharedValue<boolean>;
}

/** The handle and its crosshair. */
export function PadHandle({ padId, size, display, isDragging }: PadHandleProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = display.get().handlePoint;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const horizontalLineStyle = useAnimatedStyle(() => ({
    opacity: display.get().hasHorizontalLine ? CROSSHAIR_OPACITY : 0,
  }));
  const draggingHaloStyle = useAnimatedStyle(() => ({
    opacity: isDragging.get() ? DRAGGING_HALO_OPACITY : 0,
  }));
  const effectColorStyle = { backgroundColor: COLORS[`${padId}Effect`] };
  return (
    <Animated.View style={[STYLES.origin, positionStyle]}>
      <Animated.View style={[createCenteredStyle(2 * size.width, 1, 0), horizontalLineStyle]} />
      <View style={createCenteredStyle(1, 2 * size.height, CROSSHAIR_OPACITY)} />
      <Animated.View style={[STYLES.draggingHalo, effectColorStyle, draggingHaloStyle]} />
      <View style={STYLES.halo} />
      <View style={STYLES.handle} />
    </Animated.View>
  );
}
