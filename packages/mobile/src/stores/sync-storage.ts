import { AppState } from 'react-native';

import type { LoadedStores } from './load-app-stores';

export const SAVE_DEBOUNCE_MS = 300;
/** Bounds the unsaved work during continuous edits, such as a drag on an FX pad. */
export const MAX_SAVE_DELAY_MS = 2000;

/**
 * Saves the studio data after each burst of edits and on each AppState change: the system may kill
 * an app that has left the foreground, and the user may return after freeing space. Returns the
 * function that saves once more and stops.
 */
export function syncStorage({ studioStore, storageStore }: LoadedStores): () => void {
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    clearTimeout(debounceTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
    void storageStore.getState().saveChanges();
  }

  const unsubscribeStudio = studioStore.subscribe(() => {
    clearTimeout(debounceTimer);
    debounceTimer = setTimeout(flushChanges, SAVE_DEBOUNCE_MS);
    maxDelayTimer ??= setTimeout(flushChanges, MAX_SAVE_DELAY_MS);
  });
  const appStateSubscription = AppState.addEventListener('change', flushChanges);

  return () => {
    unsubscribeStudio();
    appStateSubscription.remove();
    flushChanges();
  };
}
