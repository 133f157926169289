import { getZoomLevel, INITIAL_CAMERA, type Camera } from '@kleisma/core';
import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Returns the camera's zoom level. A pinch re-renders the caller only when the fingers lift. */
export function useZoomLevel(
  camera: SharedValue<Camera>,
  isPinching: SharedValue<boolean>,
): number {
  const [zoomLevel, setZoomLevel] = useState(INITIAL_CAMERA.zoom);
  useAnimatedReaction(
    () => (isPinching.get() ? null : getZoomLevel(camera.get().zoom)),
    (level, previousLevel) => {
      if (level !== null && level !== previousLevel) scheduleOnRN(setZoomLevel, level);
    },
  );
  return zoomLevel;
}
