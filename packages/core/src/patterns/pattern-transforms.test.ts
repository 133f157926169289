import fc from 'fast-check';

import { patternArbitrary } from '../../test-support/arbitraries';
import { buildPattern } from '../../test-support/builders';
import { listLitCells } from '../../test-support/pattern-notes';
import { DEGREE_COUNT_RANGE } from '../common/limits';
import { patternSchema } from './pattern-schema';
import { PATTERN_TRANSFORMS } from './pattern-transforms';

const { steps: STEP_TRANSFORMS, grid: GRID_TRANSFORMS } = PATTERN_TRANSFORMS;
const TRANSFORM_IDS = Object.keys(STEP_TRANSFORMS);

/** Calls `checkProperty` with random values of `pattern`, `degreeCount` and `randomSeed`. */
function assertForAllInputs(checkProperty) {
  fc.assert(fc.property(patternArbitrary, fc.integer(DEGREE_COUNT_RANGE), fc.nat(), checkProperty));
}

describe.each(['steps', 'grid'])('on the %s layer', (layer) => {
  const transforms = PATTERN_TRANSFORMS[layer];

  test.each(TRANSFORM_IDS)('%s returns a pattern that the schema accepts', (transformId) => {
    assertForAllInputs((pattern, degreeCount, randomSeed) => {
      const result = transforms[transformId](pattern, degreeCount, randomSeed);

      expect(patternSchema.safeParse(result).error).toBeUndefined();
    });
  });

  test('shiftLeft reverts shiftRight', () => {
    assertForAllInputs((pattern, degreeCount) => {
      const shiftedPattern = transforms.shiftRight(pattern, degreeCount);

      expect(transforms.shiftLeft(shiftedPattern, degreeCount)).toEqual(pattern);
    });
  });

  test('transposeDown reverts transposeUp', () => {
    const pattern = buildPattern({ notes: [0, 6, null, 3], cells: [[6, 1]] });

    expect(transforms.transposeDown(transforms.transposeUp(pattern, 7), 7)).toEqual(pattern);
  });

  test('randomize gives another melody for another seed', () => {
    const pattern = buildPattern();

    expect(transforms.randomize(pattern, 7, 1)).not.toEqual(transforms.randomize(pattern, 7, 2));
  });
});

test.each(TRANSFORM_IDS)('%s keeps the cells of hidden rows and columns', (transformId) => {
  assertForAllInputs((pattern, degreeCount, randomSeed) => {
    const isHidden = ([degree, column]) => degree >= degreeCount || column >= pattern.launchColumns;

    const result = GRID_TRANSFORMS[transformId](pattern, degreeCount, randomSeed);

    expect(listLitCells(result).filter(isHidden)).toEqual(listLitCells(pattern).filter(isHidden));
  });
});

test('randomized steps stay within the scale', () => {
  assertForAllInputs((pattern, degreeCount, randomSeed) => {
    const { steps } = STEP_TRANSFORMS.randomize(pattern, degreeCount, randomSeed);

    const degrees = steps.slice(0, pattern.stepCount).map((step) => step.degree);
    expect(Math.max(...degrees)).toBeLessThan(degreeCount);
  });
});

test('randomize keeps the inactive steps', () => {
  assertForAllInputs((pattern, degreeCount, randomSeed) => {
    const { steps } = STEP_TRANSFORMS.randomize(pattern, degreeCount, randomSeed);

    expect(steps.slice(pattern.stepCount)).toEqual(pattern.steps.slice(pattern.stepCount));
  });
});

test('a randomized grid starts on the root', () => {
  assertForAllInputs((pattern, degreeCount, randomSeed) => {
    const result = GRID_TRANSFORMS.randomize(pattern, degreeCount, randomSeed);

    expect(listLitCells(result)).toContainEqual([0, 0]);
  });
});
