export * from './pitch-form';
export * from './pitch-text';
export * from './read-pitch-form';
export * from './typed-scale';
