import { listIndices } from '../src';
import { buildPattern, buildScale } from './builders';

/** Builds `scaleCount` different scales of 12 degrees. */
export function buildScales(scaleCount: number) {
  return listIndices(scaleCount).map((scaleIndex) =>
    buildScale({
      id: `scale-${scaleIndex}`,
      name: `Scale ${scaleIndex}`,
      pitches: listIndices(11).map((index) => (index + 1) * 100 + Math.sin(scaleIndex + index)),
    }),
  );
}

/** Builds `patternCount` patterns with 32 notes and a grid of 12 rows. */
export function buildPatterns(patternCount: number) {
  return listIndices(patternCount).map((patternIndex) =>
    buildPattern({
      id: `pattern-${patternIndex}`,
      name: `Pattern ${patternIndex}`,
      notes: listIndices(32).map((stepIndex) => (patternIndex + stepIndex) % 12),
      cells: listIndices(12).map((index) => [index, index]),
    }),
  );
}
