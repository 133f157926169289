export * from './fx-pads';
export * from './key-layout';
export * from './live-voice-driver';
export * from './note-state';
export * from './scale-key';
