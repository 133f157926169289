import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Platform } from 'react-native';
import { Gesture, type ManualGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from './use-stable-callback';

/**
 * iOS leaves a manual gesture active when it cancels the touches, as at a sixth finger, and an
 * active gesture can block every other control. Android ends the gesture itself.
 */
const MUST_FAIL_AFTER_CANCEL = Platform.OS === 'ios';

/** `x` and `y` are relative to the gesture's view. An `id` is reused after its pointer lifts. */
export interface Pointer {
  id: number;
  x: number;
  y: number;
}

interface PointerHandlers {
  onPointerDown: (pointer: Pointer) => void;
  onPointerMove?: (pointer: Pointer) => void;
  onPointerUp?: (pointer: Pointer) => void;
  /** Called at least once when no pointer is left: after the last lift, a cancellation or a blur. */
  onPointersEnd?: () => void;
}

type PointerHandlerName = Exclude<keyof PointerHandlers, 'onPointersEnd'>;

/**
 * Returns a stable gesture that reports every pointer on its view to `handlers`, on the JavaScript
 * thread. The view must be outside any ScrollView, because Android's scrolling cancels gestures.
 */
export function usePointerTracking(
  handlers: PointerHandlers,
  testId: string = 'pointer-tracking',
): ManualGesture {
  const reportPointers = useStableCallback(
    (handlerName: PointerHandlerName, pointers: Pointer[]) => {
      for (const pointer of pointers) handlers[handlerName]?.(pointer);
    },
  );
  const reportEnd = useStableCallback(() => handlers.onPointersEnd?.());

  // The effect's cleanup runs on blur.
  useFocusEffect(useCallback(() => reportEnd, [reportEnd]));

  return useMemo(
    () =>
      Gesture.Manual()
        .withTestId(testId)
        .onTouchesDown((event, stateManager) => {
          'worklet';
          scheduleOnRN(reportPointers, 'onPointerDown', event.changedTouches);
          if (event.numberOfTouches === event.changedTouches.length) stateManager.activate();
        })
        .onTouchesMove((event) => {
          'worklet';
          scheduleOnRN(reportPointers, 'onPointerMove', event.changedTouches);
        })
        .onTouchesUp((event, stateManager) => {
          'worklet';
          scheduleOnRN(reportPointers, 'onPointerUp', event.changedTouches);
          if (event.numberOfTouches === 0) stateManager.end();
        })
        .onTouchesCancelled((_event, stateManager) => {
          'worklet';
          scheduleOnRN(reportEnd);
          if (MUST_FAIL_AFTER_CANCEL) stateManager.fail();
        })
        .onFinalize(() => {
          'worklet';
          scheduleOnRN(reportEnd);
        }),
    [reportEnd, reportPointers, testId],
  );
}
