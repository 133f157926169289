import type { Pattern } from '../patterns/pattern-schema';
import { FALLBACK_SCALE_ID } from '../scales/built-in-scales';
import { findScale, type StudioData } from '../studio/studio-data';

function findLatestPattern(patterns: Iterable<Pattern>): Pattern {
  return Array.from(patterns).reduce((latest, pattern) =>
    pattern.updatedAt > latest.updatedAt ? pattern : latest,
  );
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
  if (isScaleMissing(settings.activeScaleId)) {
    settings = { ...settings, activeScaleId: FALLBACK_SCALE_ID };
  }
  if (!data.patterns.has(settings.activePatternId)) {
    settings = { ...settings, activePatternId: findLatestPattern(data.patterns.values()).id };
  }
  if (draft.sourceScaleId !== null && isScaleMissing(draft.sourceScaleId)) {
    draft = { ...draft, sourceScaleId: null };
  }

  const patterns = new Map(data.patterns);
  for (const pattern of data.patterns.values()) {
    if (!isScaleMissing(pattern.scaleId)) continue;
    patterns.set(pattern.id, {
      ...pattern,
      scaleId: settings.activeScaleId,
      rebindNotice: { deletedScaleName: null },
    });
  }
  return { ...data, patterns, settings, draft };
}
