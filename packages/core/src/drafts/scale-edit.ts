import isEqual from 'lodash.isequal';

import type { Pattern } from '../patterns/pattern-schema';
import type { Scale } from '../scales/scale-schema';
import { upsertUserScales } from '../studio/scale-operations';
import { findScale, type StudioData } from '../studio/studio-data';
import { createDraftFromScale, hasUnsavedChanges } from './draft-operations';
import { remapPatternByPitch } from './remap-pattern';

export interface ScaleEditOptions {
  /** Leaves the patterns unchanged if the degree count is, so that they play the new pitches. */
  keepsIndicesWhenSameCount: boolean;
}

export interface ScaleEditResult {
  data: StudioData;
  savedScale: Scale;
  /** The names of the patterns in which a note was turned off because its pitch was removed. */
  affectedPatternNames: string[];
}

/** Returns the scale that the draft was loaded from, or `null` for a new scale. */
export function findDraftSourceScale(data: StudioData): Scale | null {
  const { sourceScaleId } = data.draft;
  return sourceScaleId === null ? null : (findScale(data, sourceScaleId) ?? null);
}

/** Counts inactive steps and hidden cells too, because the user can bring them back. */
function countStoredNotes(pattern: Pattern): number {
  const stepNoteCount = pattern.steps.filter((step) => step.on).length;
  return stepNoteCount + pattern.launchGrid.flat().filter(Boolean).length;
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
    return { data, savedScale: storedScale, affectedPatternNames: [] };
  }

  const keepsIndices =
    options.keepsIndicesWhenSameCount && editedScale.degrees.length === storedScale.degrees.length;
  const patterns = new Map(data.patterns);
  const affectedPatternNames: string[] = [];
  for (const pattern of data.patterns.values()) {
    if (keepsIndices || pattern.scaleId !== editedScale.id) continue;
    const remappedPattern = remapPatternByPitch(pattern, storedScale, editedScale);
    if (!isEqual(remappedPattern, pattern)) patterns.set(pattern.id, remappedPattern);
    if (countStoredNotes(remappedPattern) < countStoredNotes(pattern)) {
      affectedPatternNames.push(pattern.name);
    }
  }

  const isDraftStale =
    data.draft.sourceScaleId === editedScale.id && !hasUnsavedChanges(data.draft, storedScale);
  const draft = isDraftStale ? createDraftFromScale(editedScale) : data.draft;
  return {
    data: { ...upsertUserScales(data, [editedScale]), patterns, draft },
    savedScale: editedScale,
    affectedPatternNames,
  };
}
