import type { KeyValueStorage } from '@kleisma/core';

/** A KeyValueStorage for tests, backed by a Map. It can be set to throw. */
export class MemoryStorage implements KeyValueStorage {
  readonly entries: Map<string, string>;
  shouldFailWrites = false;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.entries = new Map(entries);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.entries.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.entries.get(key) ?? null]);
  }

  async multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
    this.assertWritable();
    for (const [key, value] of entries) this.entries.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    this.assertWritable();
    for (const key of keys) this.entries.delete(key);
  }

  private assertWritable(): void {
    if (this.shouldFailWrites) throw new Error('Write failed because shouldFailWrites is true');
  }
}
