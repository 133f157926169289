import isEqual from 'lodash.isequal';

import { compileSequence } from '../patterns/compile-sequence';
import type { Pattern } from '../patterns/pattern-schema';
import type { Scale } from '../scales/scale-schema';
import { upsertUserScales } from '../studio/scale-operations';
import { createPitchContext, findScale, type StudioData } from '../studio/studio-data';
import { resolveTuningId } from '../tuning/auto-tuning';
import { createDraftFromScale, hasUnsavedChanges } from './draft-operations';
import { remapPatternByPitch } from './remap-pattern';

export interface ScaleEditOptions {
  /** Leaves the patterns unchanged if the degree count is, so that they play the new pitches. */
  keepsIndicesWhenSameCount: boolean;
}

/** Why patterns sound different after an edit. */
export interface PatternConflict {
  /** `removedNotes`: a note was turned off. `changedTuning`: Auto now snaps a note differently. */
  reason: 'removedNotes' | 'changedTuning';
  patternNames: string[];
}

export interface ScaleEditResult {
  data: StudioData;
  savedScale: Scale;
  conflict: PatternConflict | null;
}

interface PatternRemap {
  original: Pattern;
  remapped: Pattern;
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

function createConflict(
  reason: PatternConflict['reason'],
  remaps: readonly PatternRemap[],
): PatternConflict {
  return { reason, patternNames: remaps.map(({ original }) => original.name) };
}

function findPatternConflict(
  data: StudioData,
  storedScale: Scale,
  editedScale: Scale,
  remaps: readonly PatternRemap[],
): PatternConflict | null {
  const context = createPitchContext(editedScale, data.settings);
  const previousContext = { ...context, tuningId: resolveTuningId(storedScale, data.settings) };
  const { tempo } = data.settings;

  const reducedRemaps = remaps.filter(
    ({ original, remapped }) => countStoredNotes(remapped) < countStoredNotes(original),
  );
  if (reducedRemaps.length > 0) return createConflict('removedNotes', reducedRemaps);

  const retunedRemaps = remaps.filter(
    ({ remapped }) =>
      !isEqual(
        compileSequence(remapped, context, tempo),
        compileSequence(remapped, previousContext, tempo),
      ),
  );
  return retunedRemaps.length > 0 ? createConflict('changedTuning', retunedRemaps) : null;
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
    conflict: findPatternConflict(data, storedScale, editedScale, remaps),
  };
}
