import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

export interface DialogState {
  /** What the Dialog route renders. It holds callbacks, which route params must not. */
  dialog: ReactElement | null;
}

export function createDialogStore(): StoreApi<DialogState> {
  return createStore<DialogState>(() => ({ dialog: null }));
}
