import * as z from 'zod';

import { normalizeName } from '../../common/names';
import type { Pattern } from '../../patterns/pattern-schema';
import type { Scale } from '../../scales/scale-schema';
import { settingsSchema, type Settings } from '../../settings/settings-schema';
import {
  compiledPatternSchema,
  compiledScaleSchema,
  parseJsonRecord,
} from '../../storage/record-schemas';
import type { StudioData } from '../../studio/studio-data';
import { encodeText } from '../bytes';
import { BackupError } from './backup-error';
import { assertBackupSize, assertRecordCounts, MAX_RECORD_JSON_LENGTH } from './backup-limits';

const BACKUP_FORMAT = 'kleisma-backup';
const BACKUP_VERSION = 1;

/** An id becomes part of a storage key, so it is limited to what every platform stores intact. */
const ID_PATTERN = /^[\w-]+$/;

export interface Backup {
  createdAt: string;
  settings: Settings;
  scales: Scale[];
  patterns: Pattern[];
}

/** The fields that every version has. */
const headerSchema = z.looseObject({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

/** Elements are validated after the counts, so that a huge array is refused without a scan. */
const recordsSchema = z.custom<unknown[]>(Array.isArray);

const bodySchema = z.object({
  createdAt: z.iso.datetime(),
  settings: settingsSchema,
  scales: recordsSchema,
  patterns: recordsSchema,
});

/**
 * Returns the UTF-8 JSON of every user scale, every pattern and the settings.
 *
 * @throws BackupError if the file would be too large to restore.
 */
export function writeBackupFile(data: StudioData, createdAt: string): Uint8Array {
  const backup: Backup = {
    createdAt,
    settings: data.settings,
    scales: [...data.userScales.values()],
    patterns: [...data.patterns.values()],
  };
  const json = JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
  const bytes = encodeText(json);
  assertBackupSize(bytes.length);
  return bytes;
}

function parseBody(json: string): z.infer<typeof bodySchema> {
  const file = parseJsonRecord(json, headerSchema);
  // A truncated backup is not valid JSON, but still contains the format name.
  if (file === null && !json.includes(`"${BACKUP_FORMAT}"`)) {
    throw new BackupError('notBackup', `json must be an object with format "${BACKUP_FORMAT}"`);
  }
  if (file !== null && file.version > BACKUP_VERSION) {
    const message = `version must be at most ${BACKUP_VERSION}, received ${file.version}`;
    throw new BackupError('newerVersion', message);
  }
  const result = bodySchema.safeParse(file);
  if (!result.success) throw new BackupError('invalidFile', z.prettifyError(result.error));
  return result.data;
}

function isStorable(record: Scale | Pattern): boolean {
  return (
    ID_PATTERN.test(record.id) &&
    normalizeName(record.name) !== '' &&
    JSON.stringify(record).length <= MAX_RECORD_JSON_LENGTH
  );
}

function parseRecords<Item extends Scale | Pattern>(
  values: unknown[],
  schema: z.ZodType<Item>,
  errorCode: 'invalidScale' | 'invalidPattern',
): Item[] {
  const recordsById = new Map<string, Item>();
  values.forEach((value, index) => {
    const record = schema.safeParse(value).data;
    if (record === undefined || !isStorable(record) || recordsById.has(record.id)) {
      const message = `values[${index}] must be a valid record with a unique id`;
      throw new BackupError(errorCode, message, { recordNumber: index + 1 });
    }
    recordsById.set(record.id, record);
  });
  return [...recordsById.values()];
}

/** @throws BackupError unless the whole file is valid. */
export function parseBackupFile(bytes: Uint8Array): Backup {
  assertBackupSize(bytes.length);
  const body = parseBody(new TextDecoder().decode(bytes));
  assertRecordCounts(body.scales.length, body.patterns.length);
  return {
    ...body,
    scales: parseRecords(body.scales, compiledScaleSchema, 'invalidScale'),
    patterns: parseRecords(body.patterns, compiledPatternSchema, 'invalidPattern'),
  };
}
