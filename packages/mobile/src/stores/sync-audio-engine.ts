import {
  compileSequence,
  createPitchContext,
  getActivePattern,
  getActiveScale,
} from '@kleisma/core';

import type { AppServices } from '../services/app-services';
import type { AppStores } from './app-stores';

/** Keeps the audio engine in step with the stores. Returns the function that stops doing so. */
export function syncAudioEngine({ audioEngine }: AppServices, stores: AppStores): () => void {
  return stores.playbackStore.subscribe((state, previousState) => {
    if (!state.isSequencePlaying || previousState.isSequencePlaying) return;
    const data = stores.studioStore.getState();
    const context = createPitchContext(getActiveScale(data), data.settings);
    audioEngine.startSequence(
      compileSequence(getActivePattern(data), context, data.settings.tempo),
    );
  });
}
