import type { KeyValueStorage } from './key-value-storage';

/** AsyncStorage de-duplicates the keys of one `multiGet` in quadratic time. */
const READ_BATCH_SIZE = 200;

/** Never written. If reading it fails too, the fault is in the storage and not in a row. */
const PROBE_KEY = 'kleisma:probe';

type KeyValuePairs = Awaited<ReturnType<KeyValueStorage['multiGet']>>;

/**
 * One unreadable row rejects a whole `multiGet`, so a rejected batch is bisected. The halves are
 * read in sequence, because AsyncStorage merges concurrent reads into one.
 */
async function readBatch(storage: KeyValueStorage, keys: string[]): Promise<KeyValuePairs> {
  try {
    return await storage.multiGet(keys);
  } catch {
    if (keys.length === 1) {
      await storage.multiGet([PROBE_KEY]);
      return [];
    }
    const middleIndex = Math.ceil(keys.length / 2);
    const firstPairs = await readBatch(storage, keys.slice(0, middleIndex));
    const secondPairs = await readBatch(storage, keys.slice(middleIndex));
    return [...firstPairs, ...secondPairs];
  }
}

/**
 * Returns the value of each of `keys`. A key whose row cannot be read is absent from the result.
 *
 * @throws the storage's error if it can read nothing at all.
 */
export async function readValues(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<Map<string, string>> {
  const valuesByKey = new Map<string, string>();
  for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
    const pairs = await readBatch(storage, keys.slice(startIndex, startIndex + READ_BATCH_SIZE));
    for (const [key, value] of pairs) {
      if (typeof value === 'string') valuesByKey.set(key, value);
    }
  }
  return valuesByKey;
}
