import { DEGREE_COUNT_RANGE } from '../../common/limits';
import { clampToRange, listIntegers, type NumberRange } from '../../common/numbers';
import { OCTAVE_CENTS } from '../../tuning/cents';
import { PITCH_TOLERANCE_CENTS } from '../scale-pitches';

export const GENERATOR_CENTS_RANGE = { min: 10, max: 1190 } as const;
export const GENERATOR_DIVISION_COUNT_RANGE = { min: 5, max: DEGREE_COUNT_RANGE.max } as const;

/** `stepCount` steps of `divisionCount`-EDO, written `7\12`. */
export interface StepGenerator {
  unit: 'steps';
  stepCount: number;
  divisionCount: number;
}

/** The interval that a moment-of-symmetry scale stacks. */
export type MosGenerator = { unit: 'cents'; cents: number } | StepGenerator;

export function createCentsGenerator(cents: number): MosGenerator {
  return { unit: 'cents', cents };
}

export function createStepGenerator(stepCount: number, divisionCount: number): StepGenerator {
  return { unit: 'steps', stepCount, divisionCount };
}

export function getGeneratorCents(generator: MosGenerator): number {
  return generator.unit === 'cents'
    ? generator.cents
    : (generator.stepCount * OCTAVE_CENTS) / generator.divisionCount;
}

export function getGeneratorStepCountRange(divisionCount: number): NumberRange {
  return { min: 1, max: divisionCount - 1 };
}

/** Returns the generator of `divisionCount`-EDO nearest to `cents`. */
export function roundGeneratorToDivision(cents: number, divisionCount: number): StepGenerator {
  const stepCount = Math.round((cents * divisionCount) / OCTAVE_CENTS);
  const stepCountRange = getGeneratorStepCountRange(divisionCount);
  return createStepGenerator(clampToRange(stepCount, stepCountRange), divisionCount);
}

/** Returns the step generator nearest to `cents`, in the smallest division that has it. */
export function findNearestStepGenerator(cents: number): StepGenerator {
  function getErrorCents(generator: StepGenerator): number {
    return Math.abs(getGeneratorCents(generator) - cents);
  }
  return listIntegers(GENERATOR_DIVISION_COUNT_RANGE)
    .map((divisionCount) => roundGeneratorToDivision(cents, divisionCount))
    .reduce((nearest, candidate) =>
      getErrorCents(candidate) < getErrorCents(nearest) - PITCH_TOLERANCE_CENTS
        ? candidate
        : nearest,
    );
}
