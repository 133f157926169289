import type { StudioData } from '../studio/studio-data';
import type { KeyValueStorage } from './key-value-storage';
import type { LoadResult } from './load-studio-data';
import { listRecordChanges, type RecordChange } from './record-changes';

export interface StudioWriter {
  /**
   * Writes the records of `data` that storage does not hold yet, after any write in progress.
   * Resolves to `false` if storage refused, in which case the next call repeats those records.
   */
  writeChanges: (data: StudioData) => Promise<boolean>;
}

async function applyChanges(storage: KeyValueStorage, changes: RecordChange[]): Promise<void> {
  const removedKeys = changes.filter(([, record]) => record === null).map(([key]) => key);
  const entries = changes
    .filter(([, record]) => record !== null)
    .map(([key, record]) => [key, JSON.stringify(record)] as const);
  // Removals come first, so that deleting frees space when storage is full.
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
  if (entries.length > 0) await storage.multiSet(entries);
}

export function createStudioWriter(storage: KeyValueStorage, loadResult: LoadResult): StudioWriter {
  // A failed write may have stored any of its records, so all of its keys stay pending, including
  // those whose edit is undone afterwards.
  const pendingChanges = new Map<string, object | null>();
  let previousRecords = loadResult.savedRecords;
  let lastWrite = Promise.resolve(true);

  async function writePendingChanges(data: StudioData): Promise<boolean> {
    const changes = listRecordChanges(previousRecords, data, loadResult.singletonKeys);
    for (const [key, record] of changes) {
      // Deleting first moves the key to the end, after the records that it may now refer to.
      pendingChanges.delete(key);
      pendingChanges.set(key, record);
    }
    previousRecords = data;
    try {
      await applyChanges(storage, [...pendingChanges]);
    } catch {
      return false;
    }
    pendingChanges.clear();
    return true;
  }

  return {
    writeChanges: (data) => {
      lastWrite = lastWrite.then(() => writePendingChanges(data));
      return lastWrite;
    },
  };
}
