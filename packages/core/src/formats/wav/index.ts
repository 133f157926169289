export * from './wav-export-error';
export * from './write-wav-file';
