import { CoreError } from '../common/core-error';
import { MAX_PATTERN_COUNT } from '../common/limits';
import { collectNameKeys, createUniqueName, normalizeName } from '../common/names';
import { sortByLatestUpdate } from '../common/record-order';
import { updateSettings } from '../studio/settings-operations';
import { getActivePattern, type StudioData } from '../studio/studio-data';
import type { Pattern } from './pattern-schema';

export class PatternLimitError extends CoreError<'tooManyPatterns'> {}

/** Stores `pattern` under its id. */
export function upsertPattern(data: StudioData, pattern: Pattern): StudioData {
  return { ...data, patterns: new Map(data.patterns).set(pattern.id, pattern) };
}

/** Opens `pattern` and activates its scale. */
export function openPattern(data: StudioData, pattern: Pattern): StudioData {
  return updateSettings(data, { activePatternId: pattern.id, activeScaleId: pattern.scaleId });
}

/**
 * Inserts `pattern`, numbering its name if another pattern uses it.
 *
 * @throws PatternLimitError if `data` already holds `MAX_PATTERN_COUNT` patterns.
 */
export function addPattern(data: StudioData, pattern: Pattern): StudioData {
  if (data.patterns.size >= MAX_PATTERN_COUNT) {
    throw new PatternLimitError(
      'tooManyPatterns',
      `patterns.size must be below ${MAX_PATTERN_COUNT}, received ${data.patterns.size}`,
      { maxPatternCount: MAX_PATTERN_COUNT },
    );
  }
  const name = createUniqueName(pattern.name, collectNameKeys(data.patterns.values()));
  return upsertPattern(data, { ...pattern, name });
}

export function renamePattern(
  data: StudioData,
  pattern: Pattern,
  name: string,
  updatedAt: string,
): StudioData {
  return upsertPattern(data, { ...pattern, name: normalizeName(name), updatedAt });
}

/**
 * Deletes a pattern. If it was open, the most recently updated pattern opens. One pattern is always
 * open, so `fallbackPattern` replaces the last one.
 */
export function deletePattern(
  data: StudioData,
  patternId: string,
  fallbackPattern: Pattern,
): StudioData {
  const patterns = new Map(data.patterns);
  patterns.delete(patternId);
  if (patterns.size === 0) patterns.set(fallbackPattern.id, fallbackPattern);

  const wasOpen = data.settings.activePatternId === patternId;
  const nextData = { ...data, patterns };
  return wasOpen ? openPattern(nextData, sortByLatestUpdate(patterns.values())[0]) : nextData;
}

export function dismissRebindNotice(data: StudioData): StudioData {
  return upsertPattern(data, { ...getActivePattern(data), rebindNotice: null });
}
