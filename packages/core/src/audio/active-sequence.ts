import { compileSequence } from '../patterns/compile-sequence';
import type { Sequence } from '../patterns/sequence';
import {
  createPitchContext,
  getActivePattern,
  getActiveScale,
  type StudioData,
} from '../studio/studio-data';

/** Compiles what the transport plays: the open pattern in the active scale. */
export function compileActiveSequence(data: StudioData): Sequence {
  const context = createPitchContext(getActiveScale(data), data.settings);
  return compileSequence(getActivePattern(data), context, data.settings.tempo);
}

/** Lists what `compileActiveSequence` reads. While each item is identical, so is its result. */
export function listSequenceInputs(data: StudioData): unknown[] {
  const { tuningMode, manualTuningId, rootHz, tempo } = data.settings;
  return [getActivePattern(data), getActiveScale(data), tuningMode, manualTuningId, rootHz, tempo];
}
