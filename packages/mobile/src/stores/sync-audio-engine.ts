import type { AudioEngine, AudioEngineEvent } from '@kleisma/core';

import type { AppServices } from '../services/app-services';
import type { AppStores } from './app-stores';
import { getEngineState, sendEngineState, type EngineState } from './engine-state';
import { isSoundingUnattended } from './playback-store';

function syncEngineState(
  audioEngine: AudioEngine,
  { studioStore, playbackStore }: AppStores,
): () => void {
  let sentState: EngineState | null = null;

  function sendChanges(): void {
    const state = getEngineState(studioStore.getState(), playbackStore.getState());
    sendEngineState(audioEngine, state, sentState);
    sentState = state;
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    const { previewId, stopAll } = playbackStore.getState();
    switch (event.type) {
      case 'ready':
        // A preview that was started before this event never reached the synth.
        playbackStore.setState({ hasEngineFailed: false, previewId: null });
        sentState = null;
        return sendChanges();
      case 'interrupted':
        return stopAll();
      case 'failed':
        return playbackStore.setState({ hasEngineFailed: true });
      case 'previewEnd':
        if (event.previewId === previewId) playbackStore.setState({ previewId: null });
    }
  }

  sendChanges();
  return combineCleanups([
    studioStore.subscribe(sendChanges),
    playbackStore.subscribe(sendChanges),
    audioEngine.subscribe(handleEngineEvent),
  ]);
}

/** Holds the resource that `acquireResource` returns for as long as something sounds unattended. */
function holdResourceWhileSounding(
  acquireResource: () => () => void,
  { playbackStore }: AppStores,
): () => void {
  let releaseResource: (() => void) | null = null;

  return playbackStore.subscribe(() => {
    if (isSoundingUnattended(playbackStore.getState())) {
      releaseResource ??= acquireResource();
    } else {
      releaseResource?.();
      releaseResource = null;
    }
  });
}

function combineCleanups(cleanups: (() => void)[]): () => void {
  return () => cleanups.forEach((runCleanup) => runCleanup());
}

/** Synchronizes the audio engine and the stores. Returns the function that stops doing so. */
export function syncAudioEngine(services: AppServices, stores: AppStores): () => void {
  return combineCleanups([
    // Without the app, nothing could stop the sound. This also releases what is held below.
    stores.playbackStore.getState().stopAll,
    syncEngineState(services.audioEngine, stores),
    holdResourceWhileSounding(services.acquireWakeLock, stores),
    holdResourceWhileSounding(services.acquireAudioFocus, stores),
  ]);
}
