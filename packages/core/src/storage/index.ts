export * from './key-value-storage';
export * from './load-studio-data';
export { UNREADABLE_REASONS, type UnreadableReason, type UnreadableRecord } from './read-records';
export { RECORD_KINDS } from './storage-keys';
export * from './storage-limits';
export * from './studio-writer';
