import { DEFAULT_VELOCITY, STEP_COUNT_RANGE } from './pattern-constants';
import type { Pattern, Step } from './pattern-schema';

export function createEmptySteps(): Step[] {
  return Array.from({ length: STEP_COUNT_RANGE.max }, () => ({
    on: false,
    degree: 0,
    octave: 0,
    velocity: DEFAULT_VELOCITY,
  }));
}

/** Creates a pattern with 16 active steps, all off, and an empty grid. */
export function createPattern(
  fields: Pick<Pattern, 'id' | 'name' | 'scaleId' | 'updatedAt'>,
): Pattern {
  return {
    ...fields,
    mode: 'forward',
    stepCount: 16,
    stepLength: '1/16',
    steps: createEmptySteps(),
    launchGrid: [],
    launchColumns: 8,
    randomSeed: 1,
    rebindNotice: null,
  };
}
