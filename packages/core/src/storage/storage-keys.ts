/** A release that changes the shape of any record increments this. See docs/storage.md. */
const STORAGE_FORMAT_VERSION = 1;

const KEY_PATTERN = /^kleisma:v(\d+):([^:]+)(?::([^]+))?$/;

export const RECORD_KINDS = ['scale', 'pattern', 'draft', 'settings', 'other'] as const;

/** `other` is a kind that only a newer version knows. */
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface StorageKeyParts {
  key: string;
  kind: RecordKind;
  /** The id of a scale or pattern, or the generation of the settings or the draft. */
  id: string;
  isFromNewerVersion: boolean;
}

/** The keys that the two single-instance records are written to. */
export interface SingletonKeys {
  settings: string;
  draft: string;
}

/** @example createStorageKey('scale', 'a1') // 'kleisma:v1:scale:a1' */
export function createStorageKey(kind: RecordKind, id: string | number): string {
  return `kleisma:v${STORAGE_FORMAT_VERSION}:${kind}:${id}`;
}

/** Returns `null` for a key that does not belong to the app. */
export function parseStorageKey(key: string): StorageKeyParts | null {
  const match = KEY_PATTERN.exec(key);
  if (!match) return null;
  const [, versionText, kindText, id = ''] = match;
  const kind = RECORD_KINDS.find((knownKind) => knownKind === kindText) ?? 'other';
  const isFromNewerVersion = Number(versionText) > STORAGE_FORMAT_VERSION || kind === 'other';
  return { key, kind, id, isFromNewerVersion };
}
