export * from './key-value-storage';
export * from './load-studio-data';
export * from './storage-entries';
