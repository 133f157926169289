import {
  createPitchContext,
  getActivePattern,
  getActiveScale,
  type StudioData,
} from '../studio/studio-data';
import { compileSequence } from './compile-sequence';
import type { Sequence } from './sequence';

/** Returns what the transport plays: the open pattern in the active scale, at the shared tempo. */
export function compileActiveSequence(data: StudioData): Sequence {
  const context = createPitchContext(getActiveScale(data), data.settings);
  return compileSequence(getActivePattern(data), context, data.settings.tempo);
}
