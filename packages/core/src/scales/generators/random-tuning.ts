import { isInRange } from '../../common/numbers';
import { createRandomSource, pickInteger, type RandomSource } from '../../common/random';
import { OCTAVE_CENTS } from '../../tuning/cents';
import { haveSamePitches } from '../scale-pitches';
import type { EqualDivision } from './equal-division';
import { generatePitches, TUNING_FAMILY_IDS, type GeneratorSettings } from './generator-settings';
import { HARMONIC_SERIES_IDS, type HarmonicSegment } from './harmonic-segment';
import type { MosParameters } from './moment-of-symmetry';
import { createStepGenerator, getGeneratorStepCountRange } from './mos-generator';
import { MOS_PRESETS } from './mos-presets';
import { NAMED_PERIODS } from './periods';
import {
  createProductSet,
  PRODUCT_SET_FACTORS,
  PRODUCT_SET_KIND_IDS,
  type ProductSet,
} from './product-set';

/** Enough notes for a melody, and few enough to play by hand. */
const RANDOM_NOTE_COUNT_RANGE = { min: 5, max: 24 } as const;

const MOS_DIVISION_COUNT_RANGE = { min: 13, max: 31 };
const MOS_NOTE_COUNT_RANGE = { min: 5, max: 12 };
const RANDOM_FIRST_HARMONIC_RANGE = { min: 5, max: 16 };
const MAX_FACTOR = 15;

function pickElement<Element>(getRandom: RandomSource, elements: readonly Element[]): Element {
  return elements[Math.floor(getRandom() * elements.length)];
}

function pickEqualDivision(getRandom: RandomSource): EqualDivision {
  const period = pickElement(getRandom, Object.values(NAMED_PERIODS));
  const stepsPerOctave = pickInteger(getRandom, RANDOM_NOTE_COUNT_RANGE);
  return { divisionCount: Math.round((stepsPerOctave * period.cents) / OCTAVE_CENTS), period };
}

function pickMos(getRandom: RandomSource): MosParameters {
  const divisionCount = pickInteger(getRandom, MOS_DIVISION_COUNT_RANGE);
  const stepCount = pickInteger(getRandom, getGeneratorStepCountRange(divisionCount));
  const preset = pickElement(getRandom, Object.values(MOS_PRESETS));
  const generators = [preset.generator, createStepGenerator(stepCount, divisionCount)];
  const preferredNoteCount = pickInteger(getRandom, MOS_NOTE_COUNT_RANGE);
  return {
    generator: pickElement(getRandom, generators),
    preferredNoteCount,
    modeIndex: pickInteger(getRandom, { min: 0, max: preferredNoteCount - 1 }),
  };
}

function pickHarmonicSegment(getRandom: RandomSource): HarmonicSegment {
  return {
    seriesId: pickElement(getRandom, HARMONIC_SERIES_IDS),
    firstHarmonic: pickInteger(getRandom, RANDOM_FIRST_HARMONIC_RANGE),
    preferredNoteCount: null,
  };
}

function pickProductSet(getRandom: RandomSource): ProductSet {
  const shuffledFactors = PRODUCT_SET_FACTORS.filter((factor) => factor <= MAX_FACTOR)
    .map((factor) => ({ factor, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ factor }) => factor);
  return createProductSet(pickElement(getRandom, PRODUCT_SET_KIND_IDS), shuffledFactors);
}

const PARAMETER_PICKERS = {
  equalDivision: pickEqualDivision,
  mos: pickMos,
  harmonicSegment: pickHarmonicSegment,
  productSet: pickProductSet,
};

/** Selects a random tuning that differs from the current one. Other families keep their values. */
export function randomizeGeneratorSettings(
  settings: GeneratorSettings,
  seed: number,
): GeneratorSettings {
  const getRandom = createRandomSource(seed);

  const currentPitches = generatePitches(settings);
  while (true) {
    const familyId = pickElement(getRandom, TUNING_FAMILY_IDS);
    const candidate = { ...settings, familyId, [familyId]: PARAMETER_PICKERS[familyId](getRandom) };
    const pitches = generatePitches(candidate);
    const hasUsableSize = isInRange(pitches.degrees.length, RANDOM_NOTE_COUNT_RANGE);
    if (hasUsableSize && !haveSamePitches(pitches, currentPitches)) return candidate;
  }
}
