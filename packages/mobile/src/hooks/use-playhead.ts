import { compileActiveSequence, type Sequence } from '@kleisma/core';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useServices, useStores } from './app-context';

/** The playhead's position while the transport is stopped. */
export const STOPPED_POSITION = -1;

/**
 * Returns the step or column that is sounding, as a shared value, so that it moves without a
 * render. `getPosition` maps the transport's step counter onto one layer.
 */
export function usePlayhead(
  getPosition: (sequence: Sequence, stepIndex: number) => number,
): SharedValue<number> {
  const { audioEngine } = useServices();
  const { studioStore, playbackStore } = useStores();
  const playhead = useSharedValue(STOPPED_POSITION);

  useEffect(() => {
    // Compiled at the first step after each change of the stored data.
    let sequence: Sequence | null = null;
    const unsubscribeFromStore = studioStore.subscribe(() => {
      sequence = null;
    });
    const unsubscribeFromEngine = audioEngine.subscribe((event) => {
      // A step event can still be in transit when the transport stops.
      if (event.type !== 'step' || !playbackStore.getState().isSequencePlaying) return;
      sequence ??= compileActiveSequence(studioStore.getState());
      playhead.set(getPosition(sequence, event.stepIndex));
    });
    return () => {
      unsubscribeFromStore();
      unsubscribeFromEngine();
    };
  }, [audioEngine, getPosition, playbackStore, playhead, studioStore]);

  useEffect(() => {
    return playbackStore.subscribe((state) => {
      if (!state.isSequencePlaying) playhead.set(STOPPED_POSITION);
    });
  }, [playbackStore, playhead]);

  return playhead;
}
