import type { AudioEngine, KeyValueStorage } from '@kleisma/core';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedFile {
  fileName: string;
  /** Known before the content is read, so that an oversized file can be refused unread. */
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** `unknown` means that this build cannot read the state. */
export type SilentModeState = 'audible' | 'silent' | 'zeroVolume' | 'unknown';

export interface SilentModeMonitor {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe: (listener: (state: SilentModeState) => void) => () => void;
}

/** Everything that the app needs from the device. Each entry point passes its own set to `App`. */
export interface AppServices {
  audioEngine: AudioEngine;
  silentModeMonitor: SilentModeMonitor;
  /** Keeps the screen awake until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** Has calls and other apps interrupt the engine, until the returned function is called. */
  acquireAudioFocus: () => () => void;
  storage: KeyValueStorage;
  /** Opens the share sheet. It also resolves when the user cancels. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Opens the document picker. It resolves to an empty array when the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
  triggerHaptic: () => void;
  createId: () => string;
}
