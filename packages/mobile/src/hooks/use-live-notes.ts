import { isSameKey, LiveVoiceDriver, type PitchContext, type ScaleKey } from '@kleisma/core';
import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createLiveNotes, type LiveNoteOptions, type LiveNotes } from '../stores/live-notes';
import { useServices } from './app-context';
import { usePlayback } from './use-playback';
import { useSetting } from './use-studio';

type PerformanceOptions = Partial<Pick<LiveNoteOptions, 'glideMs' | 'isHoldOn'>>;

/**
 * Returns a stable player for the keys of `context`. Sounding notes follow the root, the tuning and
 * the sound. They end when the scale changes, playback is stopped, the component unmounts or the
 * engine steals their voice.
 */
export function useLiveNotes(
  context: PitchContext,
  { glideMs = null, isHoldOn = false }: PerformanceOptions = {},
): LiveNotes {
  const { audioEngine } = useServices();
  const sound = useSetting('sound');
  const stopCount = usePlayback((state) => state.stopCount);
  const voiceIdPrefix = useId();
  const [liveNotes] = useState(() => {
    const driver = new LiveVoiceDriver(audioEngine, voiceIdPrefix);
    return createLiveNotes(driver, { context, sound, glideMs, isHoldOn });
  });

  // A layout effect, so that no touch on a new scale's keys is played in the previous scale.
  useLayoutEffect(
    () => liveNotes.setOptions({ context, sound, glideMs, isHoldOn }),
    [liveNotes, context, sound, glideMs, isHoldOn],
  );
  // The cleanup runs after each stop and on unmount.
  useEffect(() => liveNotes.releaseAll, [liveNotes, stopCount]);
  useEffect(() => audioEngine.subscribe(liveNotes.handleEngineEvent), [audioEngine, liveNotes]);

  return liveNotes;
}

export function useIsKeySounding(liveNotes: LiveNotes, key: ScaleKey): boolean {
  return useStore(liveNotes.store, (state) =>
    state.soundingNotes.some((note) => isSameKey(note.key, key)),
  );
}
