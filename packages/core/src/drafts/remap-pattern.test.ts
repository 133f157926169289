import fc from 'fast-check';

import { buildPattern, buildScale } from '../../test-support/builders';
import { listIndices } from '../common/numbers';
import { compileSequence } from '../patterns/compile-sequence';
import { patternSchema } from '../patterns/pattern-schema';
import { remapPatternByPitch } from './remap-pattern';

const CANDIDATE_CENTS = listIndices(71).map((index) => 16.3 * (index + 1));
const TRIAD = buildScale({ pitches: [400, 700] });

const patternArbitrary = fc
  .record({
    notes: fc.array(fc.record({ degree: fc.nat(71), octave: fc.integer({ min: -2, max: 2 }) })),
    cells: fc.array(fc.tuple(fc.nat(71), fc.nat(7))),
  })
  .map(buildPattern);
const pitchesArbitrary = fc.subarray(CANDIDATE_CENTS, { minLength: 1 });

function listSoundingCents(pattern, scale) {
  const sequence = compileSequence(pattern, { scale, tuningId: 'ji', rootHz: 440 }, 100);
  return {
    steps: sequence.steps.map((note) => note?.centsAboveRoot),
    grid: sequence.gridColumns.map((notes) => notes.map((note) => note.centsAboveRoot)),
  };
}

test('adding degrees changes no melody', () => {
  fc.assert(
    fc.property(patternArbitrary, pitchesArbitrary, pitchesArbitrary, (pattern, pitches, added) => {
      const original = buildScale({ pitches });
      const edited = buildScale({
        pitches: CANDIDATE_CENTS.filter((cents) => [...pitches, ...added].includes(cents)),
      });

      const remapped = remapPatternByPitch(pattern, original, edited);

      expect(listSoundingCents(remapped, edited)).toEqual(listSoundingCents(pattern, original));
    }),
  );
});

test('any edit gives a pattern that can be stored', () => {
  const scaleArbitrary = pitchesArbitrary.map((pitches) => buildScale({ pitches }));
  fc.assert(
    fc.property(patternArbitrary, scaleArbitrary, scaleArbitrary, (pattern, original, edited) => {
      const remapped = remapPatternByPitch(pattern, original, edited);

      expect(patternSchema.parse(remapped)).toEqual(remapped);
    }),
  );
});

test('a step on a removed degree is turned off', () => {
  const pattern = buildPattern({ notes: [1, 2] });

  const { steps } = remapPatternByPitch(pattern, TRIAD, buildScale({ pitches: [700] }));

  expect(steps.slice(0, 2)).toMatchObject([{ on: false }, { on: true, degree: 1 }]);
});

test('the grid row of a removed degree is dropped', () => {
  const pattern = buildPattern({ cells: [[1, 0]] });

  const { launchGrid } = remapPatternByPitch(pattern, TRIAD, buildScale({ pitches: [700] }));

  expect(launchGrid).toEqual([]);
});

test('an out-of-range step keeps its degree when the scale shrinks', () => {
  const pattern = buildPattern({ notes: [9] });

  const { steps } = remapPatternByPitch(pattern, TRIAD, buildScale({ pitches: [700] }));

  expect(steps[0]).toEqual(pattern.steps[0]);
});

test('a step keeps its pitch when the period changes', () => {
  const pattern = buildPattern({ notes: [{ degree: 1, octave: 1 }] });
  const edited = buildScale({ pitches: [400, 700, 1600], period: [3, 1] });

  const { steps } = remapPatternByPitch(pattern, TRIAD, edited);

  expect(steps[0]).toMatchObject({ on: true, degree: 3, octave: 0 });
});
