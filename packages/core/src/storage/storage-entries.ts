import type { StudioData } from '../studio/studio-data';
import { listRecordChanges, type SavedRecords } from './record-changes';
import { createStorageKey, type SingletonKeys } from './storage-keys';

const NO_SAVED_RECORDS: SavedRecords = {
  userScales: new Map(),
  patterns: new Map(),
  settings: null,
  draft: null,
};

const FIRST_SINGLETON_KEYS: SingletonKeys = {
  settings: createStorageKey('settings', 1),
  draft: createStorageKey('draft', 1),
};

/** Returns the keys and JSON values that saving `data` to empty storage writes. */
export function listStorageEntries(data: StudioData): [string, string][] {
  const changes = listRecordChanges(NO_SAVED_RECORDS, data, FIRST_SINGLETON_KEYS);
  return changes.map(([key, record]) => [key, JSON.stringify(record)]);
}
