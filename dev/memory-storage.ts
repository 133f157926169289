import type { KeyValueStorage } from '@kleisma/core';

/** A KeyValueStorage for tests, backed by a Map. It can be set to throw. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  /** Every key that was set or removed, in order. */
  readonly writtenKeys: string[] = [];
  /** A `multiGet` that includes one of these rejects, as Android does for an oversized row. */
  readonly unreadableKeys = new Set<string>();
  shouldFailReads = false;
  shouldFailWrites = false;
  /** Writes fail once `writtenKeys` has this length. Like iOS, a batch can stop part-way. */
  maxWriteCount = Infinity;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => {
      if (this.shouldFailReads || this.unreadableKeys.has(key)) {
        throw new Error(`Simulated read failure for key "${key}"`);
      }
      return [key, this.entries.get(key) ?? null];
    });
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of entries) {
      this.recordWrite(key);
      this.entries.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.recordWrite(key);
      this.entries.delete(key);
    }
  }

  private recordWrite(key: string): void {
    if (this.shouldFailWrites || this.writtenKeys.length >= this.maxWriteCount) {
      throw new Error(`Simulated write failure for key "${key}"`);
    }
    this.writtenKeys.push(key);
  }
}
