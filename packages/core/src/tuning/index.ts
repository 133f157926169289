export * from './auto-tuning';
export * from './cents';
export * from './note-names';
export * from './pitch-context';
export * from './pitch-hue';
export * from './snapping';
export * from './tuning-systems';
