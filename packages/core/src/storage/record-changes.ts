import type { Draft } from '../drafts/draft-schema';
import type { Settings } from '../settings/settings-schema';
import type { StudioData } from '../studio/studio-data';
import { createStorageKey, type RecordKind, type SingletonKeys } from './storage-keys';

/** The records that need no write. `null` stands for a record that storage does not hold yet. */
export interface SavedRecords extends Pick<StudioData, 'userScales' | 'patterns'> {
  readonly settings: Settings | null;
  readonly draft: Draft | null;
}

/** A storage key and its new record, or `null` if the key is to be removed. */
export type RecordChange = [key: string, record: object | null];

function listCollectionChanges(
  kind: RecordKind,
  savedRecords: ReadonlyMap<string, object>,
  records: ReadonlyMap<string, object>,
): RecordChange[] {
  if (savedRecords === records) return [];
  const changes: RecordChange[] = [];
  records.forEach((record, id) => {
    if (savedRecords.get(id) !== record) changes.push([createStorageKey(kind, id), record]);
  });
  savedRecords.forEach((_record, id) => {
    if (!records.has(id)) changes.push([createStorageKey(kind, id), null]);
  });
  return changes;
}

/**
 * Compares records by reference. Each record is listed before the records that can refer to it, so
 * a write that stops part-way leaves no reference to a record that was never written.
 */
export function listRecordChanges(
  saved: SavedRecords,
  data: StudioData,
  singletonKeys: SingletonKeys,
): RecordChange[] {
  const changes = [
    ...listCollectionChanges('scale', saved.userScales, data.userScales),
    ...listCollectionChanges('pattern', saved.patterns, data.patterns),
  ];
  if (saved.draft !== data.draft) changes.push([singletonKeys.draft, data.draft]);
  if (saved.settings !== data.settings) changes.push([singletonKeys.settings, data.settings]);
  return changes;
}
