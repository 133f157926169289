export * from './active-sequence';
export * from './audio-engine';
export * from './synth-messages';
