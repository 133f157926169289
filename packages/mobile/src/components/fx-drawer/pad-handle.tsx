import type { FxPadId } from '@kleisma/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme/tokens';
import { convertPositionToPoint } from './pad-geometry';
import { usePadPosition } from './use-fx';

/** Returns a white circle centred on the pad's upper left corner. */
function createCircleStyle(radius: number, opacity: number): ViewStyle {
  return {
    position: 'absolute',
    top: -radius,
    left: -radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
    backgroundColor: COLORS.accent,
    opacity,
  };
}

const STYLES = StyleSheet.create({
  handle: createCircleStyle(10, 1),
  halo: createCircleStyle(16, 0.16),
  // Large enough to show around a fingertip.
  draggingHalo: createCircleStyle(28, 0.4),
});

interface PadHandleProps {
  padId: FxPadId;
  size: LayoutSize;
  isDragging: boolean;
}

export function PadHandle({ padId, size, isDragging }: PadHandleProps): ReactElement {
  const { x, y } = convertPositionToPoint(usePadPosition(padId), size);
  const positionStyle = { transform: [{ translateX: x }, { translateY: y }] };
  const haloStyle = isDragging
    ? [STYLES.draggingHalo, { backgroundColor: COLORS[`${padId}Effect`] }]
    : STYLES.halo;
  return (
    <>
      <View style={[haloStyle, positionStyle]} />
      <View style={[STYLES.handle, positionStyle]} />
    </>
  );
}
