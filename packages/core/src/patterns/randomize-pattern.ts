import { createRandomSource, pickInteger } from '../common/random';
import { splitScaleStepIndex } from '../tuning/pitch-context';
import { replaceShownCells } from './grid-edits';
import type { Pattern, Step } from './pattern-schema';
import { STEPS_PER_BEAT } from './sequence';

const OFFBEAT_NOTE_PROBABILITY = 0.6;
const BEAT_VELOCITY_RANGE = { min: 96, max: 116 };
const OFFBEAT_VELOCITY_RANGE = { min: 64, max: 95 };

/** The largest leap between two notes, as a fraction of the scale's degrees. */
const MAX_LEAP_FRACTION = 0.25;

interface MelodyOptions {
  stepCount: number;
  stepsPerBeat: number;
  degreeCount: number;
  randomSeed: number;
}

/** Generates a random walk within one period that starts on the root and accents each beat. */
function generateMelody(options: MelodyOptions): Step[] {
  const { stepCount, stepsPerBeat, degreeCount, randomSeed } = options;
  const maxLeap = Math.ceil(degreeCount * MAX_LEAP_FRACTION);
  const getRandom = createRandomSource(randomSeed);

  const steps: Step[] = [];
  let scaleStepIndex = 0;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const isOnBeat = stepIndex % stepsPerBeat === 0;
    steps.push({
      on: isOnBeat || getRandom() < OFFBEAT_NOTE_PROBABILITY,
      ...splitScaleStepIndex(scaleStepIndex, degreeCount),
      velocity: pickInteger(getRandom, isOnBeat ? BEAT_VELOCITY_RANGE : OFFBEAT_VELOCITY_RANGE),
    });
    scaleStepIndex = pickInteger(getRandom, {
      min: Math.max(0, scaleStepIndex - maxLeap),
      max: Math.min(degreeCount, scaleStepIndex + maxLeap),
    });
  }
  return steps;
}

/** Replaces the active steps with a random melody in a scale of `degreeCount` degrees. */
export function randomizeSteps(pattern: Pattern, degreeCount: number, randomSeed: number): Pattern {
  const { stepCount } = pattern;
  const stepsPerBeat = STEPS_PER_BEAT[pattern.stepLength];
  const melody = generateMelody({ stepCount, stepsPerBeat, degreeCount, randomSeed });
  return { ...pattern, steps: [...melody, ...pattern.steps.slice(stepCount)] };
}

/** Replaces the shown cells with a random melody in a scale of `degreeCount` degrees. */
export function randomizeGrid(pattern: Pattern, degreeCount: number, randomSeed: number): Pattern {
  const stepCount = pattern.launchColumns;
  const stepsPerBeat = STEPS_PER_BEAT[pattern.stepLength];
  const melody = generateMelody({ stepCount, stepsPerBeat, degreeCount, randomSeed });
  return replaceShownCells(
    pattern,
    degreeCount,
    (degree, column) => melody[column].on && melody[column].degree === degree,
  );
}
