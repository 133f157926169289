import isEqual from 'lodash.isequal';

import { createNameAllocator, createUniqueName, MAX_NAME_LENGTH } from '../../common/names';

interface NamedRecord {
  id: string;
  name: string;
}

export interface RecordMerge<Item> {
  /** The backup's records that the library lacks, with unused ids and names. */
  addedRecords: Item[];
  /** How many of `addedRecords` are another version of a record in the library. */
  copyCount: number;
  /** How many of the backup's records the library already has. */
  skippedCount: number;
  /** The library id of each of the backup's records, by its id in the backup. */
  idsByBackupId: ReadonlyMap<string, string>;
}

const IGNORED_FIELDS = { id: '', name: '', createdAt: '', updatedAt: '', rebindNotice: null };
const NO_NAME_KEYS: ReadonlySet<string> = new Set();

/** Returns whether `name` is `backupName`, or the numbered form that a restore gives it. */
function isRestoredName(name: string, backupName: string): boolean {
  const fullName = createUniqueName(backupName, NO_NAME_KEYS);
  const baseName = name.replace(/ \d+$/, '');
  // Truncation for the suffix can also drop a trailing space.
  const isTruncated = baseName !== name && Array.from(name).length >= MAX_NAME_LENGTH - 1;
  return name === fullName || (isTruncated ? fullName.startsWith(baseName) : baseName === fullName);
}

function hasSameContent(record: NamedRecord, backupRecord: NamedRecord): boolean {
  return (
    (record.name === backupRecord.name || isRestoredName(record.name, backupRecord.name)) &&
    isEqual({ ...record, ...IGNORED_FIELDS }, { ...backupRecord, ...IGNORED_FIELDS })
  );
}

/**
 * Decides which of `backupRecords` to add to `records`. A record whose id has other content, or is
 * one of `reservedIds`, tries `<id>-copy-1`, `<id>-copy-2` and so on. Those ids are deterministic,
 * so a second restore finds the copies of the first.
 */
export function mergeRecords<Item extends NamedRecord>(
  records: ReadonlyMap<string, Item>,
  backupRecords: readonly Item[],
  reservedIds: Iterable<string>,
): RecordMerge<Item> {
  const usedIds = new Set([...records.keys(), ...reservedIds]);
  const allocateName = createNameAllocator(records.values());
  const idsByBackupId = new Map<string, string>();
  const addedRecords: Item[] = [];
  let copyCount = 0;

  function findUnusedOrMatchingId(backupRecord: Item): string {
    let id = backupRecord.id;
    for (let copyNumber = 1; usedIds.has(id); copyNumber += 1) {
      const record = records.get(id);
      if (record && hasSameContent(record, backupRecord)) break;
      id = `${backupRecord.id}-copy-${copyNumber}`;
    }
    return id;
  }

  for (const backupRecord of backupRecords) {
    const id = findUnusedOrMatchingId(backupRecord);
    idsByBackupId.set(backupRecord.id, id);
    if (records.has(id)) continue;

    addedRecords.push({ ...backupRecord, id, name: allocateName(backupRecord.name) });
    usedIds.add(id);
    if (records.has(backupRecord.id)) copyCount += 1;
  }

  const skippedCount = backupRecords.length - addedRecords.length;
  return { addedRecords, copyCount, skippedCount, idsByBackupId };
}
