import {
  findOutwardDirection,
  flingCamera,
  getZoomLevel,
  panCamera,
  pinchCamera,
  settleCamera,
  type Camera,
  type Viewport,
} from '@kleisma/core';
import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { animateCamera } from './animate-camera';

const MIN_PAN_DISTANCE = 10;

/** Returns the pan and pinch gestures, which move `camera` on the UI thread. */
export function useCameraGesture(camera: SharedValue<Camera>, viewport: Viewport): ComposedGesture {
  const outwardDirectionCents = useSharedValue<number | null>(null);
  const hasPinched = useSharedValue(false);

  return useMemo(() => {
    const panGesture = Gesture.Pan()
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .onBegin(() => {
        hasPinched.set(false);
        // A touch stops momentum. A zoom animation continues, so that it ends at a level.
        const { zoom } = camera.get();
        if (zoom === getZoomLevel(zoom)) cancelAnimation(camera);
      })
      .onChange((event) => {
        camera.set(panCamera(camera.get(), { x: event.changeX, y: event.changeY }, viewport));
      })
      .onEnd((event) => {
        const velocity = { x: event.velocityX, y: event.velocityY };
        if (hasPinched.get()) animateCamera(camera, settleCamera(camera.get(), viewport), 'move');
        else animateCamera(camera, flingCamera(camera.get(), velocity, viewport), 'fling');
      });

    const pinchGesture = Gesture.Pinch()
      .withTestId('galaxy-pinch')
      .onStart((event) => {
        const focalPoint = { x: event.focalX, y: event.focalY };
        hasPinched.set(true);
        outwardDirectionCents.set(findOutwardDirection(camera.get(), focalPoint, viewport));
      })
      .onChange((event) => {
        const update = {
          scaleChange: event.scaleChange,
          focalPoint: { x: event.focalX, y: event.focalY },
          outwardDirectionCents: outwardDirectionCents.get(),
        };
        camera.set(pinchCamera(camera.get(), update, viewport));
      })
      .onEnd(() => animateCamera(camera, settleCamera(camera.get(), viewport), 'move'));

    return Gesture.Simultaneous(panGesture, pinchGesture);
  }, [camera, hasPinched, outwardDirectionCents, viewport]);
}
