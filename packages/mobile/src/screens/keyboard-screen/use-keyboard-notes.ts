import type { PitchContext } from '@kleisma/core';
import { useEffect } from 'react';

import { useStores } from '../../hooks/app-context';
import { useLiveNotes } from '../../hooks/use-live-notes';
import { useSetting } from '../../hooks/use-studio';
import type { LiveNotes } from '../../stores/live-notes';

/** Returns live notes with Glide and Hold, and tells the header whether any of them is latched. */
export function useKeyboardNotes(
  context: PitchContext,
  bandOffsets: readonly number[],
  isHoldOn: boolean,
): LiveNotes {
  const { playbackStore } = useStores();
  const isGlideOn = useSetting('glideOn');
  const glideMs = useSetting('glideMs');
  const liveNotes = useLiveNotes(context, { glideMs: isGlideOn ? glideMs : null, isHoldOn });

  useEffect(
    () =>
      liveNotes.store.subscribe(({ soundingNotes }) => {
        const hasLatchedNotes = soundingNotes.some((note) => note.isLatched);
        if (hasLatchedNotes !== playbackStore.getState().hasLatchedNotes) {
          playbackStore.setState({ hasLatchedNotes });
        }
      }),
    [liveNotes, playbackStore],
  );

  // A latched note whose key has left the keyboard could not be tapped to release it.
  useEffect(
    () => liveNotes.releaseNotes((note) => !bandOffsets.includes(note.key.octaveOffset)),
    [liveNotes, bandOffsets],
  );

  return liveNotes;
}
