import type { StudioData } from '@kleisma/core';
import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '../services/app-services';
import { createDialogStore, type DialogState } from './dialog-store';
import { createExportFormStore, type ExportFormState } from './export-form-store';
import { createPatternHistoryStore, type PatternHistoryState } from './pattern-history-store';
import { createPlaybackStore, type PlaybackState } from './playback-store';
import { createToastStore, type ToastState } from './toast-store';

export interface AppStores {
  /** The stored data. It is changed only through core's pure operations. */
  studioStore: StoreApi<StudioData>;
  patternHistoryStore: StoreApi<PatternHistoryState>;
  playbackStore: StoreApi<PlaybackState>;
  toastStore: StoreApi<ToastState>;
  dialogStore: StoreApi<DialogState>;
  exportFormStore: StoreApi<ExportFormState>;
}

export function createAppStores(services: AppServices, studioData: StudioData): AppStores {
  const studioStore = createStore(() => studioData);
  return {
    studioStore,
    patternHistoryStore: createPatternHistoryStore(studioStore),
    playbackStore: createPlaybackStore(services.audioEngine),
    toastStore: createToastStore(),
    dialogStore: createDialogStore(),
    exportFormStore: createExportFormStore(),
  };
}
