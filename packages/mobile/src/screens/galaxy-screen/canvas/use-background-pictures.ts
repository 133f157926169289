import { ZOOM_LEVELS, ZOOM_RANGE } from '@kleisma/core';
import type { SkPicture } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { getBackgroundPicture } from './background-picture';

/** Leaves the JS thread free for touches and rendering between two recordings. */
const RECORDING_INTERVAL_MS = 16;

/**
 * Returns the backgrounds that are recorded so far, indexed like `ZOOM_LEVELS`. The first is ready
 * at once and the others follow one at a time, so that neither startup nor a zoom waits for them.
 */
export function useBackgroundPictures(): SharedValue<SkPicture[]> {
  const pictures = useSharedValue([getBackgroundPicture(ZOOM_RANGE.min)]);

  useEffect(() => {
    let levelCount = 1;
    const timer = setInterval(() => {
      levelCount += 1;
      pictures.set(ZOOM_LEVELS.slice(0, levelCount).map(getBackgroundPicture));
      if (levelCount === ZOOM_LEVELS.length) clearInterval(timer);
    }, RECORDING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pictures]);

  return pictures;
}
