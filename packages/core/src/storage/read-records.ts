import type * as z from 'zod';

import { draftSchema, type Draft } from '../drafts/draft-schema';
import type { Pattern } from '../patterns/pattern-schema';
import type { Scale } from '../scales/scale-schema';
import { settingsSchema, type Settings } from '../settings/settings-schema';
import type { KeyValueStorage } from './key-value-storage';
import { readValues } from './read-values';
import { compiledPatternSchema, compiledScaleSchema, parseJsonRecord } from './record-schemas';
import { parseStorageKey, type RecordKind, type StorageKeyParts } from './storage-keys';

export const UNREADABLE_REASONS = ['newerVersion', 'readFailed', 'invalid'] as const;

export type UnreadableReason = (typeof UNREADABLE_REASONS)[number];

/** A stored record that was not loaded. Its key is never written or removed. */
export interface UnreadableRecord extends Pick<StorageKeyParts, 'kind' | 'id'> {
  reason: UnreadableReason;
}

/** The valid records of each kind, by the id in their keys. */
interface StoredRecords {
  scales: Map<string, Scale>;
  patterns: Map<string, Pattern>;
  drafts: Map<string, Draft>;
  settings: Map<string, Settings>;
  unreadableRecords: UnreadableRecord[];
}

/** Reads and validates every record of the app. */
export async function readRecords(storage: KeyValueStorage): Promise<StoredRecords> {
  const allKeyParts = (await storage.getAllKeys()).flatMap((key) => parseStorageKey(key) ?? []);
  const currentKeyParts = allKeyParts.filter((parts) => !parts.isFromNewerVersion);
  const currentKeys = currentKeyParts.map((parts) => parts.key);
  const valuesByKey = await readValues(storage, currentKeys);
  const unreadableRecords = allKeyParts
    .filter((parts) => parts.isFromNewerVersion)
    .map(({ kind, id }): UnreadableRecord => ({ kind, id, reason: 'newerVersion' }));

  function parseRecords<Value extends object>(
    kind: RecordKind,
    schema: z.ZodType<Value>,
  ): Map<string, Value> {
    const records = new Map<string, Value>();
    for (const { key, id } of currentKeyParts.filter((parts) => parts.kind === kind)) {
      const json = valuesByKey.get(key);
      const record = json === undefined ? null : parseJsonRecord(json, schema);
      // An edit to a record whose id differs from its key would be written over another record.
      if (record === null || ('id' in record && record.id !== id)) {
        unreadableRecords.push({ kind, id, reason: json === undefined ? 'readFailed' : 'invalid' });
      } else {
        records.set(id, record);
      }
    }
    return records;
  }

  return {
    scales: parseRecords('scale', compiledScaleSchema),
    patterns: parseRecords('pattern', compiledPatternSchema),
    drafts: parseRecords('draft', draftSchema),
    settings: parseRecords('settings', settingsSchema),
    unreadableRecords,
  };
}

/** Returns the ids of the `records` of one kind. */
export function collectUnreadableIds(
  records: readonly UnreadableRecord[],
  kind: RecordKind,
): Set<string> {
  return new Set(records.filter((record) => record.kind === kind).map((record) => record.id));
}
