import { compileSequence } from '../patterns/compile-sequence';
import type { Pattern } from '../patterns/pattern-schema';
import type { Scale } from '../scales/scale-schema';
import type { Settings } from '../settings/settings-schema';
import { createPitchContext } from '../studio/studio-data';
import { resolveTuningId } from '../tuning/auto-tuning';
import type { PitchContext } from '../tuning/pitch-context';

/** Galaxy also treats pitches this close as one. */
const MAX_IGNORED_SHIFT_CENTS = 0.5;

/** Why patterns sound different after a scale edit. */
export interface PatternConflict {
  /** `removedNotes`: a note was turned off. `changedTuning`: Auto now snaps a note differently. */
  reason: 'removedNotes' | 'changedTuning';
  patternNames: string[];
}

interface PatternRemap {
  original: Pattern;
  remapped: Pattern;
}

/** Counts inactive steps and hidden cells too, because the user can bring them back. */
function countStoredNotes(pattern: Pattern): number {
  const stepNoteCount = pattern.steps.filter((step) => step.on).length;
  return stepNoteCount + pattern.launchGrid.flat().filter(Boolean).length;
}

function listSoundingCents(pattern: Pattern, context: PitchContext, tempoBpm: number): number[] {
  const { steps, gridColumns } = compileSequence(pattern, context, tempoBpm);
  return [...steps, ...gridColumns.flat()].flatMap((note) => note?.centsAboveRoot ?? []);
}

export function findPatternConflict(
  remaps: readonly PatternRemap[],
  storedScale: Scale,
  editedScale: Scale,
  settings: Settings,
): PatternConflict | null {
  const context = createPitchContext(editedScale, settings);
  const previousContext = { ...context, tuningId: resolveTuningId(storedScale, settings) };

  function hasRemovedNote({ original, remapped }: PatternRemap): boolean {
    return countStoredNotes(remapped) < countStoredNotes(original);
  }

  function hasShiftedNote({ remapped }: PatternRemap): boolean {
    const previousCents = listSoundingCents(remapped, previousContext, settings.tempo);
    return listSoundingCents(remapped, context, settings.tempo).some(
      (cents, index) => Math.abs(cents - previousCents[index]) > MAX_IGNORED_SHIFT_CENTS,
    );
  }

  const reason = remaps.some(hasRemovedNote) ? 'removedNotes' : 'changedTuning';
  const patternNames = remaps
    .filter(reason === 'removedNotes' ? hasRemovedNote : hasShiftedNote)
    .map(({ original }) => original.name);
  return patternNames.length > 0 ? { reason, patternNames } : null;
}
