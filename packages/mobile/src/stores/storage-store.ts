import type { StudioWriter, UnreadableRecord } from '@kleisma/core';
import { createStore, type StoreApi } from 'zustand';

import { i18n } from '../locales/i18n';
import type { AppStores } from './app-stores';

export interface StorageState {
  unreadableRecords: readonly UnreadableRecord[];
  /** True from a failed write until the next successful one. */
  hasWriteFailed: boolean;
  /** Writes the unsaved changes now, and resolves to whether storage accepted them. */
  saveChanges: () => Promise<boolean>;
}

/** A toast marks the first failed write and the recovery, not each failure between them. */
export function createStorageStore(
  writer: StudioWriter,
  unreadableRecords: readonly UnreadableRecord[],
  { studioStore, toastStore }: AppStores,
): StoreApi<StorageState> {
  const { showToast } = toastStore.getState();
  return createStore<StorageState>((set, get) => ({
    unreadableRecords,
    hasWriteFailed: false,
    saveChanges: async () => {
      const isSaved = await writer.writeChanges(studioStore.getState());
      const { hasWriteFailed } = get();
      if (!isSaved && !hasWriteFailed) showToast(i18n.t('storage:write.failed'), 'error');
      if (isSaved && hasWriteFailed) showToast(i18n.t('storage:write.recovered'), 'success');
      set({ hasWriteFailed: !isSaved });
      return isSaved;
    },
  }));
}
