import { createUnsavedScale, type PitchContext, type ScalePitches } from '@kleisma/core';
import { useEffect, useId, useMemo } from 'react';

import { useStores } from './app-context';
import { usePitchContext } from './use-pitch-context';

/**
 * Returns how `pitches` would sound once saved as a fixed tuning. Their preview stops when they
 * change or the component unmounts, because nothing on screen could stop it afterwards.
 */
export function useUnsavedScaleContext(pitches: ScalePitches): PitchContext {
  const { playbackStore } = useStores();
  const scaleId = useId();
  const scale = useMemo(() => createUnsavedScale(pitches, scaleId), [pitches, scaleId]);

  useEffect(
    () => () => {
      const { previewId, stopPreview } = playbackStore.getState();
      if (previewId === scale.id) stopPreview();
    },
    [playbackStore, scale],
  );

  return usePitchContext(scale);
}
