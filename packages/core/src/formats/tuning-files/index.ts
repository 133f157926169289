export * from './add-imported-scales';
export * from './parse-scala-scale';
export * from './read-tuning-file';
export { TuningFileError } from './tuning-file-error';
export * from './write-tuning-file';
