import { compileSequence, getBuiltInScale, type PitchContext } from '../src';
import { buildPattern } from './builders';

/** Compiles a pattern. The defaults are 12-TET chromatic, unsnapped, on 261.63 Hz at 120 BPM. */
export function buildPatternSequence(
  patternFields: Parameters<typeof buildPattern>[0],
  { tempoBpm = 120, ...contextFields }: Partial<PitchContext> & { tempoBpm?: number } = {},
) {
  const scale = getBuiltInScale('12-tet-chromatic');
  const context: PitchContext = { scale, tuningId: 'ji', rootHz: 261.63, ...contextFields };
  return compileSequence(buildPattern(patternFields), context, tempoBpm);
}
