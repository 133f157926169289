import { getZoomLevel, INITIAL_CAMERA, type Camera } from '@kleisma/core';
import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the camera's zoom level. The caller re-renders when the level changes, not per frame. */
export function useZoomLevel(camera: SharedValue<Camera>): number {
  const [zoomLevel, setZoomLevel] = useState(INITIAL_CAMERA.zoom);
  useAnimatedReaction(
    () => getZoomLevel(camera.get().zoom),
    (level, previousLevel) => {
      if (level !== previousLevel) scheduleOnRN(setZoomLevel, level);
    },
  );
  return zoomLevel;
}
