import fc from 'fast-check';

import { listStepCents } from '../../../test-support/pitch-lists';
import { getPositiveModulo, listIndices, listIntegers } from '../../common/numbers';
import { scalePitchesSchema } from '../scale-schema';
import {
  countMosModes,
  createMosPitches,
  getMosStepPattern,
  hasEqualSteps,
  listMosSizes,
  resolveMosMode,
} from './moment-of-symmetry';
import { createCentsGenerator, createStepGenerator, GENERATOR_CENTS_RANGE } from './mos-generator';

/** Whole cents keep the reference calculations below exact. */
const wholeCents = fc.integer(GENERATOR_CENTS_RANGE);
const noteCounts = fc.integer({ min: 2, max: 72 });
const modeIndices = fc.nat(71);

function resolveMode(cents, preferredNoteCount, modeIndex = 0) {
  return resolveMosMode({ generator: createCentsGenerator(cents), preferredNoteCount, modeIndex });
}

function listNoteCounts(generator) {
  return listMosSizes(generator).map((size) => size.noteCount);
}

function listModeCents(mode) {
  return createMosPitches(mode).degrees.map((degree) => degree.cents);
}

/** Stacks `noteCount` generators, `downCount` of them below the root. */
function stackGenerator(cents, noteCount, downCount = 0) {
  return listIndices(noteCount)
    .map((index) => getPositiveModulo((index - downCount) * cents, 1200))
    .sort((first, second) => first - second);
}

/** Returns whether each link of the chain, the closing one included, spans as many scale steps. */
function isWellFormed(cents, noteCount) {
  const chain = stackGenerator(cents, noteCount);
  const degreeIndices = listIndices(noteCount).map((index) =>
    chain.indexOf((index * cents) % 1200),
  );
  return (
    new Set(chain).size === noteCount &&
    degreeIndices.every(
      (degreeIndex, index) => degreeIndex === (index * degreeIndices[1]) % noteCount,
    )
  );
}

test.each([
  [701.955, [2, 3, 5, 7, 12, 17, 29, 41, 53]],
  [696.578, [2, 3, 5, 7, 12, 19, 31, 50]],
  [600, [2]],
])('a generator of %d cents has the sizes %j', (cents, expectedNoteCounts) => {
  expect(listNoteCounts(createCentsGenerator(cents))).toEqual(expectedNoteCounts);
});

test('the sizes of a step generator end at its equal division', () => {
  expect(listNoteCounts(createStepGenerator(18, 31))).toEqual([2, 3, 5, 7, 12, 19, 31]);
});

test('a size whose small step is under one cent is not offered', () => {
  expect(listNoteCounts(createCentsGenerator(700.01))).toEqual([2, 3, 5, 7, 12]);
});

test('the sizes are exactly the chain lengths that are well-formed', () => {
  fc.assert(
    fc.property(wholeCents, (cents) => {
      const expectedNoteCounts = listIntegers({ min: 2, max: 72 }).filter((noteCount) =>
        isWellFormed(cents, noteCount),
      );

      expect(listNoteCounts(createCentsGenerator(cents))).toEqual(expectedNoteCounts);
    }),
  );
});

test('the diatonic modes run from Lydian to Locrian', () => {
  const patterns = listIndices(7).map((index) => getMosStepPattern(resolveMode(700, 7, index)));

  expect(patterns.join(' ')).toBe('LLLsLLs LLsLLLs LLsLLsL LsLLLsL LsLLsLL sLLLsLL sLLsLLL');
});

test('every mode is an unbroken chain of generators through the root', () => {
  fc.assert(
    fc.property(wholeCents, noteCounts, modeIndices, (cents, noteCount, modeIndex) => {
      const mode = resolveMode(cents, noteCount, modeIndex);

      const chains = listIndices(mode.noteCount).map((downCount) =>
        stackGenerator(cents, mode.noteCount, downCount),
      );
      expect(chains).toContainEqual(listModeCents(mode));
    }),
  );
});

test('the next mode lowers one degree by the difference between the steps', () => {
  fc.assert(
    fc.property(wholeCents, noteCounts, modeIndices, (cents, noteCount, anyIndex) => {
      const size = resolveMode(cents, noteCount);
      fc.pre(!hasEqualSteps(size));
      const modeIndex = anyIndex % (size.noteCount - 1);

      const darkerCents = listModeCents({ ...size, modeIndex: modeIndex + 1 });
      const differences = listModeCents({ ...size, modeIndex })
        .map((degreeCents, index) => degreeCents - darkerCents[index])
        .filter((difference) => difference !== 0);
      expect(differences).toEqual([size.largeStepCents - size.smallStepCents]);
    }),
  );
});

test('the step pattern describes the pitches', () => {
  fc.assert(
    fc.property(wholeCents, noteCounts, modeIndices, (cents, noteCount, modeIndex) => {
      const mode = resolveMode(cents, noteCount, modeIndex);

      const expectedSteps = [...getMosStepPattern(mode)].map((letter) =>
        letter === 'L' ? mode.largeStepCents : mode.smallStepCents,
      );
      expect(listStepCents(createMosPitches(mode))).toEqual(expectedSteps);
    }),
  );
});

test('any generator, size and mode give valid pitches', () => {
  const anyCents = fc.double({ ...GENERATOR_CENTS_RANGE, noNaN: true });

  fc.assert(
    fc.property(anyCents, noteCounts, modeIndices, (cents, noteCount, modeIndex) => {
      const pitches = createMosPitches(resolveMode(cents, noteCount, modeIndex));

      expect(scalePitchesSchema.safeParse(pitches).error).toBeUndefined();
    }),
  );
});

test('an invalid size resolves to the nearest valid size', () => {
  expect(resolveMode(700, 8).noteCount).toBe(7);
});

test('a mode index beyond the size resolves to the darkest mode', () => {
  expect(resolveMode(700, 5, 6).modeIndex).toBe(4);
});

test('a size with equal steps has one mode', () => {
  expect(countMosModes(resolveMode(700, 12))).toBe(1);
});
