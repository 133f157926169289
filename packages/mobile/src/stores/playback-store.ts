import type { AudioEngine, NotePreview } from '@kleisma/core';
import { createStore, type StoreApi } from 'zustand';

export interface PlaybackState {
  isSequencePlaying: boolean;
  isDroneOn: boolean;
  /** Set by the keyboard while Hold sustains at least one key. */
  hasLatchedNotes: boolean;
  /** The id of the scale preview that is playing. */
  previewId: string | null;
  /** Incremented whenever everything is silenced, so that owners of live notes can reset. */
  stopCount: number;
  /** The engine could not recover, and makes no sound until it is restarted. */
  hasEngineFailed: boolean;
  startSequence: () => void;
  startPreview: (preview: NotePreview) => void;
  stopPreview: () => void;
  stopAll: () => void;
  restartEngine: () => void;
}

/** Returns whether something sounds without a finger on the screen. */
export function isSoundingUnattended(state: PlaybackState): boolean {
  return (
    state.isSequencePlaying || state.isDroneOn || state.hasLatchedNotes || state.previewId !== null
  );
}

const SILENT_STATE = {
  isSequencePlaying: false,
  isDroneOn: false,
  hasLatchedNotes: false,
  previewId: null,
};

export function createPlaybackStore(audioEngine: AudioEngine): StoreApi<PlaybackState> {
  return createStore<PlaybackState>((set) => ({
    ...SILENT_STATE,
    stopCount: 0,
    hasEngineFailed: false,
    startSequence: () => set({ isSequencePlaying: true }),
    startPreview: (preview) => {
      audioEngine.startPreview(preview);
      set({ previewId: preview.previewId });
    },
    stopPreview: () => {
      audioEngine.stopPreview();
      set({ previewId: null });
    },
    stopAll: () => {
      set((state) => ({ ...SILENT_STATE, stopCount: state.stopCount + 1 }));
      audioEngine.stopAll();
    },
    restartEngine: () => {
      set({ hasEngineFailed: false });
      audioEngine.restartSynth();
    },
  }));
}
