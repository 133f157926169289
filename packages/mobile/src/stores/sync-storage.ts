import debounce from 'lodash.debounce';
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
  function saveChanges(): void {
    void storageStore.getState().saveChanges();
  }
  const scheduleSave = debounce(saveChanges, SAVE_DEBOUNCE_MS, { maxWait: MAX_SAVE_DELAY_MS });

  function flushChanges(): void {
    scheduleSave.cancel();
    saveChanges();
  }

  const unsubscribeStudio = studioStore.subscribe(scheduleSave);
  const appStateSubscription = AppState.addEventListener('change', flushChanges);

  return () => {
    unsubscribeStudio();
    appStateSubscription.remove();
    flushChanges();
  };
}
