export * from './fx-pads';
export * from './instrument-limits';
export * from './key-layout';
export * from './live-voice-driver';
export * from './note-state';
export * from './root-entry';
export * from './scale-key';
