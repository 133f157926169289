import { createRatioDegree, createScalePitches, OCTAVE_PERIOD } from '../degrees';
import { normalizeDegrees } from '../normalize-degrees';
import { rotateScalePitches } from '../rotate-scale';
import type { ScalePitches } from '../scale-schema';

/** Even factors would only repeat these an octave higher. */
export const PRODUCT_SET_FACTORS: readonly number[] = [1, 3, 5, 7, 9, 11, 13, 15, 17, 19, 21, 23];

/** Each note of a set is the product of `subsetSize` of its `factorCount` factors. */
export const PRODUCT_SET_KINDS = {
  hexany: { subsetSize: 2, factorCount: 4 },
  pairDekany: { subsetSize: 2, factorCount: 5 },
  tripleDekany: { subsetSize: 3, factorCount: 5 },
  eikosany: { subsetSize: 3, factorCount: 6 },
} as const;

export type ProductSetKindId = keyof typeof PRODUCT_SET_KINDS;

export const PRODUCT_SET_KIND_IDS = Object.keys(PRODUCT_SET_KINDS) as ProductSetKindId[];

/** One of Erv Wilson's combination product sets. */
export interface ProductSet {
  kindId: ProductSetKindId;
  /** Ascending and distinct, as many as the kind's `factorCount`. */
  factors: readonly number[];
  /** The degree of mode 0 that becomes the root. Mode 0 starts on the smallest product. */
  modeIndex: number;
}

function listSubsetProducts(factors: readonly number[], subsetSize: number): number[] {
  if (subsetSize === 0) return [1];
  return factors.flatMap((factor, index) =>
    listSubsetProducts(factors.slice(index + 1), subsetSize - 1).map((product) => factor * product),
  );
}

function listProducts({ kindId, factors }: ProductSet): number[] {
  return listSubsetProducts(factors, PRODUCT_SET_KINDS[kindId].subsetSize);
}

/** Equal products, such as 1·15 and 3·5, are one note. */
export function countProductSetNotes(productSet: ProductSet): number {
  return new Set(listProducts(productSet)).size;
}

export function hasEqualProducts(productSet: ProductSet): boolean {
  return countProductSetNotes(productSet) < listProducts(productSet).length;
}

export function createProductSetPitches(productSet: ProductSet): ScalePitches {
  const [smallestProduct, ...otherProducts] = listProducts(productSet);
  const pitches = otherProducts.map((product) => createRatioDegree(product, smallestProduct));
  const { degrees } = normalizeDegrees(pitches, OCTAVE_PERIOD);
  return rotateScalePitches(createScalePitches(degrees, OCTAVE_PERIOD), productSet.modeIndex);
}

/** Creates the first mode of a set from as many of `candidateFactors` as `kindId` needs. */
export function createProductSet(
  kindId: ProductSetKindId,
  candidateFactors: readonly number[],
): ProductSet {
  const factors = candidateFactors.slice(0, PRODUCT_SET_KINDS[kindId].factorCount);
  return { kindId, factors: factors.sort((first, second) => first - second), modeIndex: 0 };
}

/** Changes the kind, dropping the largest factors or adding the smallest unused ones. */
export function setProductSetKind({ factors }: ProductSet, kindId: ProductSetKindId): ProductSet {
  const unusedFactors = PRODUCT_SET_FACTORS.filter((factor) => !factors.includes(factor));
  return createProductSet(kindId, [...factors, ...unusedFactors]);
}

/** Adds or removes `factor`, which changes the kind. Returns `null` if no kind has that count. */
export function toggleProductSetFactor(productSet: ProductSet, factor: number): ProductSet | null {
  const factors = productSet.factors.includes(factor)
    ? productSet.factors.filter((otherFactor) => otherFactor !== factor)
    : [...productSet.factors, factor];
  const kindId = PRODUCT_SET_KIND_IDS.find(
    (id) => PRODUCT_SET_KINDS[id].factorCount === factors.length,
  );
  return kindId === undefined ? null : createProductSet(kindId, factors);
}
