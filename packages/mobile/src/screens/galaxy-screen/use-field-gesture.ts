import {
  flingCamera,
  getZoomLevel,
  moveFieldTouch,
  settleCamera,
  startFieldTouch,
  type Camera,
  type FieldTouch,
  type Vector,
  type Viewport,
} from '@kleisma/core';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { animateCamera } from './animate-camera';
import type { DotPress } from './use-dot-press';

interface FieldGestureOptions {
  camera: SharedValue<Camera>;
  isPinching: SharedValue<boolean>;
  viewport: Viewport;
  dotPress: DotPress;
}

/**
 * Returns the gesture that presses dots and moves `camera` on the UI thread. Each change of
 * `camera` records a picture, so one gesture pans and zooms together, at most once a frame. It
 * activates on any movement; `moveFieldTouch` distinguishes a press, a pan and a pinch.
 */
export function useFieldGesture(options: FieldGestureOptions): PanGesture {
  const { camera, isPinching, viewport } = options;
  const { startPress, releasePress, cancelPress } = options.dotPress;
  const activeTouch = useSharedValue<FieldTouch | null>(null);
  const pendingFingers = useSharedValue<Vector[] | null>(null);

  function applyPendingMove(): void {
    'worklet';
    const touch = activeTouch.get();
    const fingers = pendingFingers.get();
    pendingFingers.set(null);
    if (touch === null || fingers === null) return;
    const result = moveFieldTouch(touch, fingers, camera.get(), viewport);
    activeTouch.set(result.touch);
    if (touch.kind !== 'press') camera.set(result.camera);
    else if (result.touch.kind === 'pan') scheduleOnRN(cancelPress);
  }

  /**
   * Runs on cancellation as well as in `onFinalize`, which iOS 26 omits when it cancels fingers
   * that have not moved. A second call does nothing.
   */
  function endTouch(velocity: Vector): void {
    'worklet';
    const touch = activeTouch.get();
    if (touch === null) return;
    activeTouch.set(null);
    isPinching.set(false);
    if (touch.kind === 'pinch') {
      animateCamera(camera, settleCamera(camera.get(), viewport), 'move');
    } else if (touch.kind === 'pan') {
      animateCamera(camera, flingCamera(camera.get(), velocity, viewport), 'fling');
    } else {
      scheduleOnRN(cancelPress);
    }
  }

  return Gesture.Pan()
    .withTestId('galaxy-field')
    .minDistance(0)
    .onTouchesDown(({ allTouches }) => {
      applyPendingMove();
      // A touch stops momentum. A zoom animation continues, so that it ends at a level.
      const { zoom } = camera.get();
      if (zoom === getZoomLevel(zoom)) cancelAnimation(camera);

      const touch = startFieldTouch(allTouches, camera.get(), viewport);
      activeTouch.set(touch);
      isPinching.set(touch.kind === 'pinch');
      if (touch.kind === 'press') scheduleOnRN(startPress, allTouches[0]);
      else scheduleOnRN(cancelPress);
    })
    .onTouchesMove(({ allTouches }) => {
      if (pendingFingers.get() === null) requestAnimationFrame(applyPendingMove);
      pendingFingers.set(allTouches);
    })
    .onTouchesUp(() => {
      applyPendingMove();
      if (activeTouch.get()?.kind === 'press') scheduleOnRN(releasePress);
    })
    .onTouchesCancelled(() => endTouch({ x: 0, y: 0 }))
    .onFinalize(({ velocityX, velocityY }) => endTouch({ x: velocityX, y: velocityY }));
}
