import type { StudioData } from '../studio/studio-data';

export const SETTINGS_KEY = 'kleisma:v1:settings';
export const DRAFT_KEY = 'kleisma:v1:draft';
export const SCALE_KEY_PREFIX = 'kleisma:v1:scale:';
export const PATTERN_KEY_PREFIX = 'kleisma:v1:pattern:';

/** Returns the key and JSON value of every record of `data`. */
export function listStorageEntries(data: StudioData): [string, string][] {
  const records = new Map<string, unknown>([
    [SETTINGS_KEY, data.settings],
    [DRAFT_KEY, data.draft],
  ]);
  data.userScales.forEach((scale, id) => records.set(SCALE_KEY_PREFIX + id, scale));
  data.patterns.forEach((pattern, id) => records.set(PATTERN_KEY_PREFIX + id, pattern));
  return Array.from(records, ([key, record]) => [key, JSON.stringify(record)]);
}
