import type { NumberRange } from './numbers';

export const MAX_RANDOM_SEED = 0xffffffff;

/**
 * Returns element `index` of the pseudo-random stream `seed`, uniform in [0, 1). It is a hash, so
 * any element can be read without generating the elements before it.
 */
export function getSeededRandom(seed: number, index: number): number {
  let hash = (seed + Math.imul(index + 1, 0x9e3779b9)) | 0;
  hash = Math.imul(hash ^ (hash >>> 16), 0x21f0aaad);
  hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
  return ((hash ^ (hash >>> 15)) >>> 0) / (MAX_RANDOM_SEED + 1);
}

/** Returns the next element of a pseudo-random stream, in [0, 1). */
export type RandomSource = () => number;

export function createRandomSource(seed: number): RandomSource {
  let drawCount = 0;
  return () => {
    drawCount += 1;
    return getSeededRandom(seed, drawCount);
  };
}

export function pickInteger(getRandom: RandomSource, { min, max }: NumberRange): number {
  return min + Math.floor(getRandom() * (max - min + 1));
}

export function createRandomSeed(): number {
  return Math.floor(Math.random() * MAX_RANDOM_SEED);
}
