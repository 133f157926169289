import isEqual from 'lodash.isequal';

import type { Scale } from '../scales/scale-schema';
import { upsertUserScales } from '../studio/scale-operations';
import { findScale, type StudioData } from '../studio/studio-data';
import { createDraftFromScale, hasUnsavedChanges } from './draft-operations';
import { findPatternConflict, type PatternConflict } from './pattern-conflict';
import { remapPatternByPitch } from './remap-pattern';

export interface ScaleEditOptions {
  /** Leaves the patterns unchanged if the degree count is, so that they play the new pitches. */
  keepsIndicesWhenSameCount: boolean;
}

export interface ScaleEditResult {
  data: StudioData;
  savedScale: Scale;
  conflict: PatternConflict | null;
}

/** Returns the scale that the draft was loaded from, or `null` for a new scale. */
export function findDraftSourceScale(data: StudioData): Scale | null {
  const { sourceScaleId } = data.draft;
  return sourceScaleId === null ? null : (findScale(data, sourceScaleId) ?? null);
}

/**
 * Replaces the user scale that has the id of `editedScale`, and remaps the patterns bound to it by
 * pitch. An edit that changes only `updatedAt` returns `data` itself, so nothing is written.
 */
export function applyScaleEdit(
  data: StudioData,
  editedScale: Scale,
  options: ScaleEditOptions = { keepsIndicesWhenSameCount: false },
): ScaleEditResult {
  const storedScale = data.userScales.get(editedScale.id);
  if (!storedScale) throw new RangeError(`editedScale.id "${editedScale.id}" is not in userScales`);
  if (isEqual({ ...editedScale, updatedAt: storedScale.updatedAt }, storedScale)) {
    return { data, savedScale: storedScale, conflict: null };
  }

  const keepsIndices =
    options.keepsIndicesWhenSameCount && editedScale.degrees.length === storedScale.degrees.length;
  const remaps = [...data.patterns.values()]
    .filter((pattern) => !keepsIndices && pattern.scaleId === editedScale.id)
    .map((original) => ({
      original,
      remapped: remapPatternByPitch(original, storedScale, editedScale),
    }));
  const patterns = new Map(data.patterns);
  for (const { original, remapped } of remaps) {
    if (!isEqual(remapped, original)) patterns.set(original.id, remapped);
  }

  const isDraftStale =
    data.draft.sourceScaleId === editedScale.id && !hasUnsavedChanges(data.draft, storedScale);
  const draft = isDraftStale ? createDraftFromScale(editedScale) : data.draft;
  return {
    data: { ...upsertUserScales(data, [editedScale]), patterns, draft },
    savedScale: editedScale,
    conflict: findPatternConflict(remaps, storedScale, editedScale, data.settings),
  };
}
