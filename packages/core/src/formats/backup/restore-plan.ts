import isEqual from 'lodash.isequal';

import { MAX_PATTERN_COUNT } from '../../common/limits';
import { createEmptySteps } from '../../patterns/create-pattern';
import { deletePattern } from '../../patterns/pattern-operations';
import type { Pattern } from '../../patterns/pattern-schema';
import { BUILT_IN_SCALES_BY_ID, FALLBACK_SCALE_ID } from '../../scales/built-in-scales';
import type { Scale } from '../../scales/scale-schema';
import type { Settings } from '../../settings/settings-schema';
import { collectUnreadableIds, type UnreadableRecord } from '../../storage/read-records';
import { rebindMissingScale } from '../../storage/repair-references';
import { upsertUserScales } from '../../studio/scale-operations';
import { getActivePattern, type StudioData } from '../../studio/studio-data';
import type { Backup } from './backup-file';
import { assertRecordCounts } from './backup-limits';
import { mergeRecords, type RecordMerge } from './merge-records';

/** What restoring a backup would add. Every reference in it is already a library id. */
export interface RestorePlan {
  backupCreatedAt: string;
  scales: RecordMerge<Scale>;
  patterns: RecordMerge<Pattern>;
  settings: Settings;
}

export interface RestoreOptions {
  includesSettings: boolean;
}

/**
 * A library cannot have fewer patterns than one empty one. That placeholder does not count against
 * the limit, or a backup of `MAX_PATTERN_COUNT` patterns could never be restored.
 */
function hasOnlyPlaceholderPattern(data: StudioData): boolean {
  const { steps, launchGrid } = getActivePattern(data);
  const isEmpty = isEqual(steps, createEmptySteps()) && !launchGrid.flat().includes(true);
  return data.patterns.size === 1 && isEmpty;
}

/** Returns the ids that the backup's patterns refer to and that none of its scales has. */
function listExternalScaleIds({ scales, patterns }: Backup): string[] {
  const scaleIds = new Set(scales.map((scale) => scale.id));
  return patterns.map((pattern) => pattern.scaleId).filter((scaleId) => !scaleIds.has(scaleId));
}

/**
 * Compares `backup` with `data`. No added record takes the id of one of `unreadableRecords`.
 *
 * @throws BackupError if the result would exceed the scale or pattern limit.
 */
export function createRestorePlan(
  data: StudioData,
  backup: Backup,
  unreadableRecords: readonly UnreadableRecord[],
): RestorePlan {
  const reservedScaleIds = new Set([
    ...BUILT_IN_SCALES_BY_ID.keys(),
    ...collectUnreadableIds(unreadableRecords, 'scale'),
  ]);
  const scales = mergeRecords<Scale>(
    data.userScales,
    backup.scales.map((scale) => ({ ...scale, builtIn: false })),
    [...reservedScaleIds, ...listExternalScaleIds(backup)],
  );

  function findLibraryScaleId(scaleId: string): string | null {
    const isInLibrary = reservedScaleIds.has(scaleId) || data.userScales.has(scaleId);
    return scales.idsByBackupId.get(scaleId) ?? (isInLibrary ? scaleId : null);
  }

  const backupPatterns = backup.patterns.map((pattern) => {
    const scaleId = findLibraryScaleId(pattern.scaleId);
    if (scaleId === null) return rebindMissingScale(pattern, FALLBACK_SCALE_ID);
    return { ...pattern, scaleId };
  });
  const reservedPatternIds = collectUnreadableIds(unreadableRecords, 'pattern');
  const patterns = mergeRecords(data.patterns, backupPatterns, reservedPatternIds);

  const keptPatternCount = hasOnlyPlaceholderPattern(data) ? 0 : data.patterns.size;
  assertRecordCounts(
    data.userScales.size + scales.addedRecords.length,
    keptPatternCount + patterns.addedRecords.length,
  );

  const { activeScaleId, activePatternId } = backup.settings;
  const settings = {
    ...backup.settings,
    activeScaleId: findLibraryScaleId(activeScaleId) ?? FALLBACK_SCALE_ID,
    activePatternId: patterns.idsByBackupId.get(activePatternId) ?? data.settings.activePatternId,
    // This field describes the device's storage, not a preference.
    dismissedUnreadableCount: data.settings.dismissedUnreadableCount,
  };
  return { backupCreatedAt: backup.createdAt, scales, patterns, settings };
}

/** Adds the records of `plan` to the `data` that it was created from. */
export function applyRestorePlan(
  data: StudioData,
  plan: RestorePlan,
  options: RestoreOptions,
): StudioData {
  const patterns = new Map(data.patterns);
  for (const pattern of plan.patterns.addedRecords) patterns.set(pattern.id, pattern);
  const settings = options.includesSettings ? plan.settings : data.settings;
  const restoredData = { ...upsertUserScales(data, plan.scales.addedRecords), patterns, settings };

  if (patterns.size > MAX_PATTERN_COUNT && hasOnlyPlaceholderPattern(data)) {
    const placeholderPattern = getActivePattern(data);
    return deletePattern(restoredData, placeholderPattern.id, placeholderPattern);
  }
  return restoredData;
}
