import { createStore, type StoreApi } from 'zustand';

const MIN_TOAST_MS = 3000;
const READING_MS_PER_CHARACTER = 60;

export type ToastTone = 'info' | 'success' | 'error';

export interface ToastState {
  toast: { message: string; tone: ToastTone } | null;
  /** Replaces the current toast. A longer message stays longer. */
  showToast: (message: string, tone?: ToastTone) => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  let dismissTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<ToastState>((set, get) => ({
    toast: null,
    showToast: (message, tone = 'info') => {
      clearTimeout(dismissTimer);
      const durationMs = Math.max(MIN_TOAST_MS, message.length * READING_MS_PER_CHARACTER);
      dismissTimer = setTimeout(get().dismissToast, durationMs);
      set({ toast: { message, tone } });
    },
    dismissToast: () => {
      clearTimeout(dismissTimer);
      set({ toast: null });
    },
  }));
}
