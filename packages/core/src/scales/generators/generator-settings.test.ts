import { DEGREE_COUNT_RANGE } from '../../common';
import { listIntegers } from '../../common/numbers';
import {
  createProductSet,
  createStepGenerator,
  DEFAULT_GENERATOR_SETTINGS,
  FIRST_HARMONIC_RANGE,
  generatePitches,
  GENERATOR_DIVISION_COUNT_RANGE,
  getGeneratorStepCountRange,
  getSegmentNoteCountRange,
  HARMONIC_SERIES_IDS,
  listMosSizes,
  NAMED_PERIODS,
  PRODUCT_SET_FACTORS,
  PRODUCT_SET_KINDS,
} from '.';

// Each list is built from the ranges and options that the controls of Explore tunings receive.

function listSubsets(elements, subsetSize) {
  if (subsetSize === 0) return [[]];
  return elements.flatMap((element, index) =>
    listSubsets(elements.slice(index + 1), subsetSize - 1).map((subset) => [element, ...subset]),
  );
}

function listEqualDivisions() {
  return Object.values(NAMED_PERIODS).flatMap((period) =>
    listIntegers(DEGREE_COUNT_RANGE).map((divisionCount) => ({ divisionCount, period })),
  );
}

function listMosScales() {
  const generators = listIntegers(GENERATOR_DIVISION_COUNT_RANGE).flatMap((divisionCount) =>
    listIntegers(getGeneratorStepCountRange(divisionCount)).map((stepCount) =>
      createStepGenerator(stepCount, divisionCount),
    ),
  );
  return generators.flatMap((generator) =>
    listMosSizes(generator).map((size) => ({
      generator,
      preferredNoteCount: size.noteCount,
      modeIndex: 0,
    })),
  );
}

function listHarmonicSegments() {
  return listIntegers(FIRST_HARMONIC_RANGE).flatMap((firstHarmonic) =>
    listIntegers(getSegmentNoteCountRange(firstHarmonic)).flatMap((preferredNoteCount) =>
      HARMONIC_SERIES_IDS.map((seriesId) => ({ seriesId, firstHarmonic, preferredNoteCount })),
    ),
  );
}

function listProductSets() {
  return Object.entries(PRODUCT_SET_KINDS).flatMap(([kindId, { factorCount }]) =>
    listSubsets(PRODUCT_SET_FACTORS, factorCount).map((factors) =>
      createProductSet(kindId, factors),
    ),
  );
}

/** Pitch sets that agree to the nearest cent have the same key. */
function getPitchSetKey({ degrees, periodCents }) {
  return [...degrees.map((degree) => degree.cents), periodCents]
    .map((cents) => Math.round(cents + 1e-6))
    .join(' ');
}

test('the discrete choices give at least 5,000 distinct pitch sets, without counting modes', () => {
  const choicesByFamilyId = {
    equalDivision: listEqualDivisions(),
    mos: listMosScales(),
    harmonicSegment: listHarmonicSegments(),
    productSet: listProductSets(),
  };

  const keys = Object.entries(choicesByFamilyId).flatMap(([familyId, choices]) =>
    choices.map((choice) =>
      getPitchSetKey(
        generatePitches({ ...DEFAULT_GENERATOR_SETTINGS, familyId, [familyId]: choice }),
      ),
    ),
  );

  expect(new Set(keys).size).toBeGreaterThanOrEqual(5000);
});
