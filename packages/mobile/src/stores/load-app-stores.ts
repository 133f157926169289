import {
  createPattern,
  createStudioData,
  createStudioWriter,
  DEFAULT_SCALE_ID,
  loadStudioData,
} from '@kleisma/core';
import type { StoreApi } from 'zustand';

import { i18n } from '../locales/i18n';
import type { AppServices } from '../services/app-services';
import { createAppStores, type AppStores } from './app-stores';
import { createStorageStore, type StorageState } from './storage-store';

export interface LoadedStores extends AppStores {
  storageStore: StoreApi<StorageState>;
}

/** Creates the stores from the stored data. It rejects if storage can read nothing at all. */
export async function loadAppStores(services: AppServices): Promise<LoadedStores> {
  const firstPattern = createPattern({
    id: services.createId(),
    name: i18n.t('firstPatternName'),
    scaleId: DEFAULT_SCALE_ID,
    updatedAt: new Date().toISOString(),
  });
  const loadResult = await loadStudioData(services.storage, createStudioData(firstPattern));
  const stores = createAppStores(services, loadResult.data);
  const writer = createStudioWriter(services.storage, loadResult);
  const storageStore = createStorageStore(writer, loadResult.unreadableRecords, stores);
  return { ...stores, storageStore };
}
