import { createScalePreview, getPreviewDegreeIndex, type PitchContext } from '@kleisma/core';
import { useEffect, useState } from 'react';

import { useServices, useStores } from './app-context';
import { usePlayback } from './use-playback';

interface ScalePreviewControls {
  isPreviewing: boolean;
  togglePreview: () => void;
}

/** Plays `context.scale` up and down. The scale's id identifies the preview. */
export function useScalePreview(context: PitchContext): ScalePreviewControls {
  const { startPreview, stopPreview } = useStores().playbackStore.getState();
  const previewId = context.scale.id;
  const isPreviewing = usePlayback((state) => state.previewId === previewId);

  function togglePreview(): void {
    if (isPreviewing) stopPreview();
    else startPreview(createScalePreview(previewId, context));
  }

  return { isPreviewing, togglePreview };
}

/** Returns the degree that the preview of `context.scale` is sounding, or `null`. */
export function usePreviewDegreeIndex({ scale }: PitchContext): number | null {
  const { audioEngine } = useServices();
  const isPreviewing = usePlayback((state) => state.previewId === scale.id);
  const [noteIndex, setNoteIndex] = useState<number | null>(null);

  useEffect(() => {
    if (!isPreviewing) return undefined;
    const unsubscribe = audioEngine.subscribe((event) => {
      if (event.type === 'previewNote' && event.previewId === scale.id) {
        setNoteIndex(event.noteIndex);
      }
    });
    return () => {
      unsubscribe();
      setNoteIndex(null);
    };
  }, [audioEngine, isPreviewing, scale.id]);

  return noteIndex === null ? null : getPreviewDegreeIndex(scale.degrees.length, noteIndex);
}
