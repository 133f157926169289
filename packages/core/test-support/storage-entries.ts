import { listRecordChanges, type SavedRecords } from '../src/storage/record-changes';
import { createStorageKey, type SingletonKeys } from '../src/storage/storage-keys';
import { buildStudioData, type StudioFields } from './builders';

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

/** Returns the keys and JSON values that saving `fields` to empty storage writes. */
export function listStorageEntries(fields?: StudioFields): [string, string][] {
  const data = buildStudioData(fields);
  const changes = listRecordChanges(NO_SAVED_RECORDS, data, FIRST_SINGLETON_KEYS);
  return changes.map(([key, record]) => [key, JSON.stringify(record)]);
}
