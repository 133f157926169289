export * from './backup-error';
export * from './backup-file';
export { assertBackupSize, MAX_BACKUP_BYTES } from './backup-limits';
export type { RecordMerge } from './merge-records';
export * from './restore-plan';
