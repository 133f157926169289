import type { FxPadId } from '@kleisma/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { COLORS } from '../../theme/tokens';
import { convertPositionToPoint } from './pad-geometry';
import { usePadPosition } from './use-fx';

const CROSSHAIR_OPACITY = 0.16;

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
  draggingHalo: createCenteredStyle(56, 56, 0.4),
});

interface PadHandleProps {
  padId: FxPadId;
  size: LayoutSize;
  isDragging: boolean;
}

const HandleShapes = memo(function HandleShapes({
  padId,
  size,
  isDragging,
  hasHorizontalLine,
}: PadHandleProps & { hasHorizontalLine: boolean }): ReactElement {
  const draggingHaloStyle = [STYLES.draggingHalo, { backgroundColor: COLORS[`${padId}Effect`] }];
  return (
    <>
      {hasHorizontalLine && (
        <View style={createCenteredStyle(2 * size.width, 1, CROSSHAIR_OPACITY)} />
      )}
      <View style={createCenteredStyle(1, 2 * size.height, CROSSHAIR_OPACITY)} />
      <View style={isDragging ? draggingHaloStyle : STYLES.halo} />
      <View style={STYLES.handle} />
    </>
  );
});

/** The handle and its crosshair. A drag changes only the transform of their parent. */
export function PadHandle(props: PadHandleProps): ReactElement {
  const position = usePadPosition(props.padId);
  const { x, y } = convertPositionToPoint(position, props.size);
  // At either end of the vertical axis, the line would strike through the labels.
  const hasHorizontalLine = position.yFraction > 0 && position.yFraction < 1;
  return (
    <View style={[STYLES.origin, { transform: [{ translateX: x }, { translateY: y }] }]}>
      <HandleShapes {...props} hasHorizontalLine={hasHorizontalLine} />
    </View>
  );
}
