export * from './audio-engine';
export * from './synth-messages';
