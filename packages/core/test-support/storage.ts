import { MemoryStorage } from '../../../dev/memory-storage';
import { createStudioWriter, loadStudioData } from '../src';
import { buildPattern, buildStudioData, type StudioFields } from './builders';
import { listStorageEntries } from './storage-entries';

export const DEFAULT_DATA = buildStudioData({ patterns: [buildPattern({ id: 'default' })] });

export function buildStorage(fields?: StudioFields) {
  return new MemoryStorage(listStorageEntries(fields));
}

/** Loads `storage` as a launch does, and returns the result with its writer. */
export async function openStorage(storage: MemoryStorage) {
  const loadResult = await loadStudioData(storage, DEFAULT_DATA);
  return { ...loadResult, ...createStudioWriter(storage, loadResult) };
}
