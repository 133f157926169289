import fc from 'fast-check';

import { joinRatios, listStepCents } from '../../../test-support/pitch-lists';
import { listIndices } from '../../common/numbers';
import { getBuiltInScale } from '../built-in-scales';
import { hasOnlyRatios } from '../degrees';
import {
  countProductSetNotes,
  createProductSet,
  createProductSetPitches,
  hasEqualProducts,
  PRODUCT_SET_FACTORS,
  PRODUCT_SET_KIND_IDS,
  setProductSetKind,
  toggleProductSetFactor,
} from './product-set';

const HEXANY = createProductSet('hexany', [1, 3, 5, 7]);
const EIKOSANY = createProductSet('eikosany', [1, 3, 7, 9, 11, 15]);

const productSets = fc
  .tuple(
    fc.constantFrom(...PRODUCT_SET_KIND_IDS),
    fc.shuffledSubarray([...PRODUCT_SET_FACTORS], { minLength: 6 }),
    fc.nat(),
  )
  .map(([kindId, factors, anyIndex]) => {
    const productSet = createProductSet(kindId, factors);
    return { ...productSet, modeIndex: anyIndex % countProductSetNotes(productSet) };
  });

test('the 1-3-5-7 hexany has its published ratios', () => {
  expect(joinRatios(createProductSetPitches(HEXANY))).toBe('1/1 7/6 5/4 35/24 5/3 7/4');
});

test('the 1-3-5-7-11 dekany matches the built-in scale', () => {
  const pitches = createProductSetPitches(createProductSet('pairDekany', [1, 3, 5, 7, 11]));

  expect(joinRatios(pitches)).toBe(joinRatios(getBuiltInScale('dekany-1-3-5-7-11')));
});

test('one mode of the 1-3-7-9-11-15 eikosany matches the built-in scale', () => {
  const modes = listIndices(20).map((modeIndex) =>
    joinRatios(createProductSetPitches({ ...EIKOSANY, modeIndex })),
  );

  expect(modes).toContain(joinRatios(getBuiltInScale('eikosany-1-3-7-9-11-15')));
});

test.each([
  [[1, 3, 5, 15], true],
  [[1, 3, 5, 9], false],
])('hasEqualProducts of the hexany %j is %s', (factors, expected) => {
  expect(hasEqualProducts(createProductSet('hexany', factors))).toBe(expected);
});

test('a set has one degree for each distinct product', () => {
  fc.assert(
    fc.property(productSets, (productSet) => {
      const { degrees } = createProductSetPitches(productSet);

      expect(degrees).toHaveLength(countProductSetNotes(productSet));
    }),
  );
});

test('every degree of a set has a ratio', () => {
  fc.assert(
    fc.property(productSets, (productSet) => {
      expect(hasOnlyRatios(createProductSetPitches(productSet).degrees)).toBe(true);
    }),
  );
});

test('a mode rotates the steps of the first mode', () => {
  fc.assert(
    fc.property(productSets, (productSet) => {
      const steps = listStepCents(createProductSetPitches(productSet));

      const { modeIndex } = productSet;
      const firstSteps = listStepCents(createProductSetPitches({ ...productSet, modeIndex: 0 }));
      const expectedSteps = [...firstSteps.slice(modeIndex), ...firstSteps.slice(0, modeIndex)];
      expect(steps).toEqual(expectedSteps.map((cents) => expect.closeTo(cents, 6)));
    }),
  );
});

test('a smaller kind drops the largest factors', () => {
  expect(setProductSetKind(EIKOSANY, 'hexany').factors).toEqual([1, 3, 7, 9]);
});

test('a larger kind adds the smallest unused factors', () => {
  const hexany = createProductSet('hexany', [3, 5, 11, 13]);

  expect(setProductSetKind(hexany, 'eikosany').factors).toEqual([1, 3, 5, 7, 11, 13]);
});

test('a fifth factor turns a hexany into a dekany', () => {
  expect(toggleProductSetFactor(HEXANY, 11)).toEqual(
    createProductSet('pairDekany', [1, 3, 5, 7, 11]),
  );
});

test('a hexany cannot lose a factor', () => {
  expect(toggleProductSetFactor(HEXANY, 7)).toBeNull();
});

test('an eikosany cannot gain a factor', () => {
  expect(toggleProductSetFactor(EIKOSANY, 5)).toBeNull();
});
