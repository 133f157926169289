import { sortByLatestUpdate } from '../common/record-order';
import { openPattern } from '../patterns/pattern-operations';
import type { Pattern } from '../patterns/pattern-schema';
import { FALLBACK_SCALE_ID } from '../scales/built-in-scales';
import { findScale, type StudioData } from '../studio/studio-data';

/** Binds `pattern` to `scaleId`, with the notice that its own scale is missing. */
export function rebindMissingScale(pattern: Pattern, scaleId: string): Pattern {
  return { ...pattern, scaleId, rebindNotice: { deletedScaleName: null } };
}

/**
 * Repairs references to records that an interrupted write left missing. A reference to one of
 * `unreadableScaleIds` is kept, so that it resolves again once that scale can be read.
 * `data.patterns` must not be empty. Records that need no repair keep their identity.
 */
export function repairReferences(
  data: StudioData,
  unreadableScaleIds: ReadonlySet<string>,
): StudioData {
  function isScaleMissing(scaleId: string): boolean {
    return findScale(data, scaleId) === undefined && !unreadableScaleIds.has(scaleId);
  }

  let { settings, draft } = data;
  if (!data.patterns.has(settings.activePatternId)) {
    const [latestPattern] = sortByLatestUpdate(data.patterns.values());
    settings = openPattern(data, latestPattern).settings;
  }
  if (isScaleMissing(settings.activeScaleId)) {
    settings = { ...settings, activeScaleId: FALLBACK_SCALE_ID };
  }
  if (draft.sourceScaleId !== null && isScaleMissing(draft.sourceScaleId)) {
    draft = { ...draft, sourceScaleId: null };
  }

  const patterns = new Map(data.patterns);
  for (const pattern of data.patterns.values()) {
    if (isScaleMissing(pattern.scaleId)) {
      patterns.set(pattern.id, rebindMissingScale(pattern, settings.activeScaleId));
    }
  }
  return { ...data, patterns, settings, draft };
}
