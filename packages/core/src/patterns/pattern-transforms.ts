import { clearGrid, shiftGrid, transposeGrid } from './grid-edits';
import type { Pattern } from './pattern-schema';
import { randomizeGrid, randomizeSteps } from './randomize-pattern';
import type { SequenceLayer } from './sequence';
import { clearSteps, shiftSteps, transposeSteps } from './step-edits';

export type PatternTransformId =
  'shiftLeft' | 'shiftRight' | 'transposeDown' | 'transposeUp' | 'randomize' | 'clear';

type PatternTransform = (pattern: Pattern, degreeCount: number, randomSeed: number) => Pattern;

/** The edits that change a whole layer. */
export const PATTERN_TRANSFORMS: Record<
  SequenceLayer,
  Record<PatternTransformId, PatternTransform>
> = {
  steps: {
    shiftLeft: (pattern) => shiftSteps(pattern, -1),
    shiftRight: (pattern) => shiftSteps(pattern, 1),
    transposeDown: (pattern, degreeCount) => transposeSteps(pattern, -1, degreeCount),
    transposeUp: (pattern, degreeCount) => transposeSteps(pattern, 1, degreeCount),
    randomize: randomizeSteps,
    clear: clearSteps,
  },
  grid: {
    shiftLeft: (pattern, degreeCount) => shiftGrid(pattern, -1, degreeCount),
    shiftRight: (pattern, degreeCount) => shiftGrid(pattern, 1, degreeCount),
    transposeDown: (pattern, degreeCount) => transposeGrid(pattern, -1, degreeCount),
    transposeUp: (pattern, degreeCount) => transposeGrid(pattern, 1, degreeCount),
    randomize: randomizeGrid,
    clear: clearGrid,
  },
};
