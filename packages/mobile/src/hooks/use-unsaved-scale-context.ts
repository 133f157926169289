import { createUserScale, type PitchContext, type ScalePitches } from '@kleisma/core';
import { useEffect, useId, useMemo } from 'react';

import { useServices, useStores } from './app-context';
import { usePitchContext } from './use-pitch-context';

/**
 * Returns how `pitches` would sound once saved as a fixed tuning. Their preview stops when they
 * change or the component unmounts, because nothing on screen could stop it afterwards.
 */
export function useUnsavedScaleContext(pitches: ScalePitches): PitchContext {
  const { audioEngine } = useServices();
  const { playbackStore } = useStores();
  const scaleId = useId();
  const scale = useMemo(() => {
    const content = { ...pitches, name: '', tradition: null, isFixedTuning: true };
    return createUserScale(content, scaleId, '');
  }, [pitches, scaleId]);

  useEffect(
    () => () => {
      if (playbackStore.getState().previewId !== scale.id) return;
      audioEngine.stopPreview();
      playbackStore.setState({ previewId: null });
    },
    [audioEngine, playbackStore, scale],
  );

  return usePitchContext(scale);
}
