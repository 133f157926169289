import { convertFractionToFxValue, FX_PAD_AXES, type FxPadId } from '@kleisma/core';
import { useRef } from 'react';
import type { ManualGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useHaptic } from '../../hooks/use-haptic';
import type { LayoutSize } from '../../hooks/use-layout-size';
import { usePointerTracking, type Pointer } from '../../hooks/use-pointer-tracking';
import { convertPointToPosition, countAxesAtLimit } from './pad-geometry';
import { useUpdateFx } from './use-update-fx';

/**
 * Sets a pad's two values from the newest pointer on it. A haptic marks the touch and each arrival
 * at the end of an axis.
 */
export function usePadDrag(
  padId: FxPadId,
  size: LayoutSize | null,
): { gesture: ManualGesture; isDragging: SharedValue<boolean> } {
  const updateFx = useUpdateFx();
  const triggerHaptic = useHaptic();
  const isDragging = useSharedValue(false);
  const dragRef = useRef<{ pointerId: number; limitCount: number } | null>(null);

  function moveHandle(pointer: Pointer): void {
    if (size === null) return;
    const axes = FX_PAD_AXES[padId];
    const position = convertPointToPosition(pointer, size);
    updateFx({
      [axes.x]: convertFractionToFxValue(axes.x, position.xFraction),
      [axes.y]: convertFractionToFxValue(axes.y, position.yFraction),
    });

    const limitCount = countAxesAtLimit(position);
    if (dragRef.current === null || limitCount > dragRef.current.limitCount) triggerHaptic();
    dragRef.current = { pointerId: pointer.id, limitCount };
  }

  const gesture = usePointerTracking(
    {
      onPointerDown: (pointer) => {
        moveHandle(pointer);
        isDragging.set(true);
      },
      onPointerMove: (pointer) => {
        if (pointer.id === dragRef.current?.pointerId) moveHandle(pointer);
      },
      onPointersEnd: () => {
        dragRef.current = null;
        isDragging.set(false);
      },
    },
    `${padId}-pad`,
  );

  return { gesture, isDragging };
}
