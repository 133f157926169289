import { DEFAULT_VELOCITY } from '@kleisma/core';
import { useCallback } from 'react';

import { useServices } from './app-context';

const AUDITION_MS = 450;

let auditionCount = 0;

/** Returns a stable function that plays one short note. */
export function useAudition(): (frequencyHz: number, velocity?: number) => void {
  const { audioEngine } = useServices();
  return useCallback(
    (frequencyHz, velocity = DEFAULT_VELOCITY) => {
      auditionCount += 1;
      const voiceId = `audition-${auditionCount}`;
      audioEngine.noteOn(frequencyHz, velocity, voiceId);
      setTimeout(() => audioEngine.noteOff(voiceId), AUDITION_MS);
    },
    [audioEngine],
  );
}
