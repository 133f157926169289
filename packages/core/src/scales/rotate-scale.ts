import { createScalePitches, getPeriodDegree } from './degrees';
import { normalizeDegrees, transposeDegree } from './normalize-degrees';
import type { ScalePitches } from './scale-schema';

/** Returns the mode of `pitches` whose root is the degree at `rootIndex`. Labels move with it. */
export function rotateScalePitches(pitches: ScalePitches, rootIndex: number): ScalePitches {
  const newRoot = pitches.degrees[rootIndex];
  const period = getPeriodDegree(pitches);
  const transposedDegrees = pitches.degrees
    .filter((degree) => degree !== newRoot)
    .map((degree) => transposeDegree(degree, newRoot, -1));
  const [root, ...upperDegrees] = normalizeDegrees(transposedDegrees, period).degrees;
  return createScalePitches([{ ...root, label: newRoot.label }, ...upperDegrees], period);
}
