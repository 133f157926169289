import type { StudioData } from '../studio/studio-data';
import type { KeyValueStorage } from './key-value-storage';
import { collectUnreadableIds, readRecords, type UnreadableRecord } from './read-records';
import type { SavedRecords } from './record-changes';
import { repairReferences } from './repair-references';
import { createStorageKey, type SingletonKeys } from './storage-keys';

export interface LoadResult {
  data: StudioData;
  unreadableRecords: UnreadableRecord[];
  /** Differs from `data` by the defaults and repairs, which are written with the first edit. */
  savedRecords: SavedRecords;
  singletonKeys: SingletonKeys;
}

interface Singleton<Value> {
  record: Value | null;
  isUnreadable: boolean;
  writeKey: string;
}

/**
 * Selects the highest generation of the settings or the draft. If it is unreadable, changes are
 * written to the next generation, so they are saved without overwriting it.
 */
function selectSingleton<Value>(
  kind: keyof SingletonKeys,
  records: ReadonlyMap<string, Value>,
  unreadableRecords: readonly UnreadableRecord[],
): Singleton<Value> {
  const currentRecords = unreadableRecords.filter(({ reason }) => reason !== 'newerVersion');
  const unreadableIds = collectUnreadableIds(currentRecords, kind);
  const generations = [...records.keys(), ...unreadableIds].map(Number).filter(Number.isInteger);
  const generation = Math.max(1, ...generations);
  const isUnreadable = unreadableIds.has(String(generation));
  return {
    record: records.get(String(generation)) ?? null,
    isUnreadable,
    writeKey: createStorageKey(kind, isUnreadable ? generation + 1 : generation),
  };
}

/**
 * Loads every readable record and writes nothing. `defaults` supplies the settings, the draft and
 * the patterns if storage has no readable ones.
 *
 * @throws the storage's error if it can read nothing at all.
 */
export async function loadStudioData(
  storage: KeyValueStorage,
  defaults: StudioData,
): Promise<LoadResult> {
  const stored = await readRecords(storage);
  const { unreadableRecords } = stored;
  const settings = selectSingleton('settings', stored.settings, unreadableRecords);
  const draft = selectSingleton('draft', stored.drafts, unreadableRecords);
  const data = repairReferences(
    {
      userScales: stored.scales,
      patterns: stored.patterns.size > 0 ? stored.patterns : defaults.patterns,
      settings: settings.record ?? defaults.settings,
      draft: draft.record ?? defaults.draft,
    },
    collectUnreadableIds(unreadableRecords, 'scale'),
  );
  return {
    data,
    unreadableRecords,
    savedRecords: {
      userScales: stored.scales,
      patterns: stored.patterns,
      // An unedited default must not supersede a record that the next launch may be able to read.
      settings: settings.isUnreadable ? data.settings : settings.record,
      draft: draft.isUnreadable ? data.draft : draft.record,
    },
    singletonKeys: { settings: settings.writeKey, draft: draft.writeKey },
  };
}
