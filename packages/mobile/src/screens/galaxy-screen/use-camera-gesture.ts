import {
  findOutwardDirection,
  flingCamera,
  getZoomLevel,
  panCamera,
  pinchCamera,
  settleCamera,
  type Camera,
  type Vector,
  type Viewport,
} from '@kleisma/core';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { animateCamera } from './animate-camera';

export const MIN_PAN_DISTANCE = 12;

function getCentroid(points: readonly Vector[]): Vector {
  'worklet';
  return {
    x: points.reduce((mean, point) => mean + point.x / points.length, 0),
    y: points.reduce((mean, point) => mean + point.y / points.length, 0),
  };
}

/** Returns the pan and pinch gestures, which move `camera` on the UI thread. */
export function useCameraGesture(camera: SharedValue<Camera>, viewport: Viewport): ComposedGesture {
  const outwardDirectionCents = useSharedValue<number | null>(null);
  // A pinch event's own focal point is not relative to the view on every platform; touches are.
  const focalPoint = useSharedValue({ x: viewport.width / 2, y: viewport.height / 2 });
  const hasPinched = useSharedValue(false);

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
    .onTouchesDown((event) => focalPoint.set(getCentroid(event.allTouches)))
    .onTouchesMove((event) => focalPoint.set(getCentroid(event.allTouches)))
    .onStart(() => {
      hasPinched.set(true);
      outwardDirectionCents.set(findOutwardDirection(camera.get(), focalPoint.get(), viewport));
    })
    .onChange((event) => {
      const update = {
        scaleChange: event.scaleChange,
        focalPoint: focalPoint.get(),
        outwardDirectionCents: outwardDirectionCents.get(),
      };
      camera.set(pinchCamera(camera.get(), update, viewport));
    })
    .onEnd(() => animateCamera(camera, settleCamera(camera.get(), viewport), 'move'));

  return Gesture.Simultaneous(panGesture, pinchGesture);
}
