import { DEGREE_COUNT_RANGE } from '../../common/limits';
import { listIndices } from '../../common/numbers';
import { OCTAVE_CENTS } from '../../tuning/cents';
import { createCentsDegree, createScalePitches, OCTAVE_PERIOD, ROOT_DEGREE } from '../degrees';
import { isSamePitch } from '../scale-pitches';
import type { ScalePitches } from '../scale-schema';
import { getGeneratorCents, type MosGenerator } from './mos-generator';

/** Sizes with a smaller step are not offered, because their notes sound like duplicates. */
const MIN_STEP_CENTS = 1;

/** The choices that define a moment-of-symmetry (MOS) scale, whose period is the octave. */
export interface MosParameters {
  generator: MosGenerator;
  /** The nearest valid size is used, so this choice survives a sweep of the generator. */
  preferredNoteCount: number;
  /** 0 is the brightest mode. An index beyond the last mode selects the last. */
  modeIndex: number;
}

/** A note count at which a chain of generators is a MOS, with the steps that it then has. */
export interface MosSize {
  noteCount: number;
  largeStepCount: number;
  largeStepCents: number;
  smallStepCents: number;
}

export interface MosMode extends MosSize {
  modeIndex: number;
}

/** The next size divides each large step into a small step and a remainder. */
function splitLargeSteps(size: MosSize): MosSize {
  const remainderCents = size.largeStepCents - size.smallStepCents;
  return {
    noteCount: size.noteCount + size.largeStepCount,
    largeStepCount: remainderCents > size.smallStepCents ? size.largeStepCount : size.noteCount,
    largeStepCents: Math.max(remainderCents, size.smallStepCents),
    smallStepCents: Math.min(remainderCents, size.smallStepCents),
  };
}

/**
 * Lists the valid sizes of `generator`, ascending. If the chain closes, the last size is the equal
 * division at which it does: 700 cents gives 2, 3, 5, 7 and 12 notes.
 */
export function listMosSizes(generator: MosGenerator): MosSize[] {
  const generatorCents = getGeneratorCents(generator);
  const sizes: MosSize[] = [];
  let size: MosSize = {
    noteCount: 2,
    largeStepCount: 1,
    largeStepCents: Math.max(generatorCents, OCTAVE_CENTS - generatorCents),
    smallStepCents: Math.min(generatorCents, OCTAVE_CENTS - generatorCents),
  };
  while (size.noteCount <= DEGREE_COUNT_RANGE.max && size.smallStepCents >= MIN_STEP_CENTS) {
    sizes.push(size);
    size = splitLargeSteps(size);
  }
  return sizes;
}

export function hasEqualSteps(size: MosSize): boolean {
  return isSamePitch(size.largeStepCents, size.smallStepCents);
}

export function countMosModes(size: MosSize): number {
  return hasEqualSteps(size) ? 1 : size.noteCount;
}

/** Returns the valid size and mode nearest to those in `parameters`. A tie takes the larger size. */
export function resolveMosMode(parameters: MosParameters): MosMode {
  function getDistance(size: MosSize): number {
    return Math.abs(size.noteCount - parameters.preferredNoteCount);
  }
  const size = listMosSizes(parameters.generator).reduce((nearest, candidate) =>
    getDistance(candidate) <= getDistance(nearest) ? candidate : nearest,
  );
  return { ...size, modeIndex: Math.min(parameters.modeIndex, countMosModes(size) - 1) };
}

/**
 * A MOS spreads its large steps as evenly as possible. The brightest mode rounds their running
 * count up and the darkest rounds it down; each mode between them lowers one more degree.
 */
function countLargeStepsBelow(mode: MosMode, degreeIndex: number): number {
  const roundingOffset = mode.noteCount - 1 - mode.modeIndex;
  return Math.floor((degreeIndex * mode.largeStepCount + roundingOffset) / mode.noteCount);
}

/** Returns the steps from the root upward, such as `LLsLLLs` for the major scale. */
export function getMosStepPattern(mode: MosMode): string {
  return listIndices(mode.noteCount)
    .map((index) =>
      countLargeStepsBelow(mode, index + 1) > countLargeStepsBelow(mode, index) ? 'L' : 's',
    )
    .join('');
}

export function createMosPitches(mode: MosMode): ScalePitches {
  const degrees = listIndices(mode.noteCount).map((degreeIndex) => {
    if (degreeIndex === 0) return ROOT_DEGREE;
    const largeCount = countLargeStepsBelow(mode, degreeIndex);
    const smallCount = degreeIndex - largeCount;
    return createCentsDegree(largeCount * mode.largeStepCents + smallCount * mode.smallStepCents);
  });
  return createScalePitches(degrees, OCTAVE_PERIOD);
}
