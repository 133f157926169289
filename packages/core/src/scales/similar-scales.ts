import { BUILT_IN_SCALES } from './built-in-scales';
import type { Scale, ScalePitches } from './scale-schema';

const SIMILAR_SCALE_COUNT = 5;

export interface SimilarScale {
  scale: Scale;
  /** The mean distance from each pitch of either scale to the nearest pitch of the other. */
  distanceCents: number;
}

function listCentsThroughPeriod({ degrees, periodCents }: ScalePitches): number[] {
  return [...degrees.map((degree) => degree.cents), periodCents];
}

/** Both arrays ascend, so one pass finds the nearest target of every source. */
function sumNearestDistances(sourceCents: number[], targetCents: number[]): number {
  let totalCents = 0;
  let targetIndex = 0;
  for (const cents of sourceCents) {
    while (
      targetIndex + 1 < targetCents.length &&
      targetCents[targetIndex + 1] - cents < cents - targetCents[targetIndex]
    ) {
      targetIndex += 1;
    }
    totalCents += Math.abs(targetCents[targetIndex] - cents);
  }
  return totalCents;
}

/** Returns the five built-in scales nearest to `scale`, nearest first, without `scale` itself. */
export function findSimilarScales(scale: Scale): SimilarScale[] {
  const scaleCents = listCentsThroughPeriod(scale);
  return BUILT_IN_SCALES.filter((candidate) => candidate.id !== scale.id)
    .map((candidate) => {
      const candidateCents = listCentsThroughPeriod(candidate);
      const totalCents =
        sumNearestDistances(scaleCents, candidateCents) +
        sumNearestDistances(candidateCents, scaleCents);
      const pitchCount = scale.degrees.length + candidate.degrees.length;
      return { scale: candidate, distanceCents: totalCents / pitchCount };
    })
    .sort((first, second) => first.distanceCents - second.distanceCents)
    .slice(0, SIMILAR_SCALE_COUNT);
}
