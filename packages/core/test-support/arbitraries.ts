import fc from 'fast-check';

import {
  BUILT_IN_SCALES,
  createScalePitches,
  LAUNCH_COLUMN_COUNTS,
  normalizeDegrees,
  PLAYBACK_MODES,
  STEP_COUNT_RANGE,
  STEP_LENGTHS,
  STEP_OCTAVE_RANGE,
  TUNING_IDS,
  VELOCITY_RANGE,
} from '../src';
import { buildDegree, buildPattern, buildScale } from './builders';

/** Integers are used because `fc.double` clusters near zero. */
function createDecimalArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 997, max: max * 997 }).map((value) => value / 997);
}

const ratioTermArbitrary = fc.integer({ min: 1, max: 99 });

const pitchArbitrary = fc
  .oneof(createDecimalArbitrary(1, 2400), fc.tuple(ratioTermArbitrary, ratioTermArbitrary))
  .map(buildDegree);

const periodArbitrary = fc
  .oneof(createDecimalArbitrary(300, 2400), fc.constantFrom<[number, number]>([2, 1], [3, 1]))
  .map(buildDegree);

const userScaleArbitrary = fc
  .tuple(fc.array(pitchArbitrary, { maxLength: 71, size: 'max' }), periodArbitrary)
  .map(([pitches, period]) => ({
    ...buildScale({ period: period.cents }),
    ...createScalePitches(normalizeDegrees(pitches, period).degrees, period),
  }))
  .filter((scale) => scale.degrees.length >= 2);

/** A built-in or random scale, in any tuning, on any root. */
export const pitchContextArbitrary = fc.record({
  scale: fc.oneof(fc.constantFrom(...BUILT_IN_SCALES), userScaleArbitrary),
  tuningId: fc.constantFrom(...TUNING_IDS),
  rootHz: fc.oneof(fc.constant(261.63), createDecimalArbitrary(20, 2000)),
});

const degreeIndexArbitrary = fc.oneof(fc.nat(6), fc.nat(71));

const stepArbitrary = fc.record({
  degree: degreeIndexArbitrary,
  octave: fc.integer(STEP_OCTAVE_RANGE),
  velocity: fc.integer(VELOCITY_RANGE),
});

export const patternArbitrary = fc
  .record({
    notes: fc.array(fc.option(stepArbitrary), { maxLength: 32, size: 'max' }),
    cells: fc.array(fc.tuple(degreeIndexArbitrary, fc.nat(15)), { maxLength: 60, size: 'max' }),
    mode: fc.constantFrom(...PLAYBACK_MODES),
    stepCount: fc.integer(STEP_COUNT_RANGE),
    stepLength: fc.constantFrom(...STEP_LENGTHS),
    launchColumns: fc.constantFrom(...LAUNCH_COLUMN_COUNTS),
    randomSeed: fc.nat(),
  })
  .map(buildPattern);
