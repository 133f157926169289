import { createCentsDegree } from '../degrees';
import type { ScalePitches } from '../scale-schema';

function listPeriodFractions({ degrees, periodCents }: ScalePitches): number[] {
  return degrees.map((degree) => degree.cents / periodCents);
}

/** Gives each of `otherFractions` its nearest partner when `fractions` has too few elements. */
function padFractions(fractions: number[], otherFractions: number[]): number[] {
  if (fractions.length >= otherFractions.length) return fractions;
  // The initial value 1 is the root, one period up.
  return otherFractions.map((other) =>
    fractions.reduce(
      (nearest, fraction) =>
        Math.abs(fraction - other) < Math.abs(nearest - other) ? fraction : nearest,
      1,
    ),
  );
}

function interpolateNumber(start: number, end: number, progress: number): number {
  return start + (end - start) * progress;
}

/**
 * Returns a function from `progress` (0 to 1) to the pitches to draw between `start` and `end`.
 * When the sizes differ, degrees split from or merge into their nearest neighbour, so a result may
 * hold duplicates and is not a valid scale.
 */
export function createPitchTransition(
  start: ScalePitches,
  end: ScalePitches,
): (progress: number) => ScalePitches {
  const startFractions = padFractions(listPeriodFractions(start), listPeriodFractions(end));
  const endFractions = padFractions(listPeriodFractions(end), startFractions);
  return (progress) => {
    const periodCents = interpolateNumber(start.periodCents, end.periodCents, progress);
    const degrees = startFractions.map((fraction, index) =>
      createCentsDegree(periodCents * interpolateNumber(fraction, endFractions[index], progress)),
    );
    return { degrees, periodCents };
  };
}
