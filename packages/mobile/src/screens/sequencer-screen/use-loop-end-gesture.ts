import { clampToRange, STEP_COUNT_RANGE } from '@kleisma/core';
import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useDragEdit } from '../../hooks/use-pattern';

const MIN_DRAG_DISTANCE = 8;

/** Returns a horizontal drag on the overview that ends the loop at the step under the pointer. */
export function useLoopEndGesture(stepWidth: number): PanGesture {
  const { applyDragEdit, endDragEdit } = useDragEdit();
  return useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
        .onUpdate(({ x }) => {
          const stepCount = clampToRange(Math.round(x / stepWidth), STEP_COUNT_RANGE);
          applyDragEdit((pattern) => ({ ...pattern, stepCount }));
        })
        .onFinalize(endDragEdit),
    [applyDragEdit, endDragEdit, stepWidth],
  );
}
