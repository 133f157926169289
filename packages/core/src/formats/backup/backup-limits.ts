import { MAX_PATTERN_COUNT, MAX_USER_SCALE_COUNT } from '../../common/limits';
import { BackupError } from './backup-error';

const BYTES_PER_MB = 1_000_000;

/** Holds `MAX_USER_SCALE_COUNT` scales and `MAX_PATTERN_COUNT` patterns of the largest size. */
export const MAX_BACKUP_BYTES = 200 * BYTES_PER_MB;

/** Android writes a row above about 2 MB, and then cannot read it. */
export const MAX_RECORD_JSON_LENGTH = 400_000;

/** @throws BackupError if `sizeBytes` exceeds `MAX_BACKUP_BYTES`. */
export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_BACKUP_BYTES) return;
  throw new BackupError(
    'fileTooLarge',
    `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`,
    { sizeMb: Math.ceil(sizeBytes / BYTES_PER_MB), maxSizeMb: MAX_BACKUP_BYTES / BYTES_PER_MB },
  );
}

/** @throws BackupError if a library cannot hold `scaleCount` scales and `patternCount` patterns. */
export function assertRecordCounts(scaleCount: number, patternCount: number): void {
  if (scaleCount > MAX_USER_SCALE_COUNT) {
    throw new BackupError(
      'tooManyScales',
      `scaleCount must be at most ${MAX_USER_SCALE_COUNT}, received ${scaleCount}`,
      { scaleCount, maxScaleCount: MAX_USER_SCALE_COUNT },
    );
  }
  if (patternCount > MAX_PATTERN_COUNT) {
    throw new BackupError(
      'tooManyPatterns',
      `patternCount must be at most ${MAX_PATTERN_COUNT}, received ${patternCount}`,
      { patternCount, maxPatternCount: MAX_PATTERN_COUNT },
    );
  }
}
