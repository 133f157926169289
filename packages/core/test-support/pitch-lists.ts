import type { ScalePitches } from '../src';

/** Lists the distance from each degree to the next. The last step ends on the period. */
export function listStepCents({ degrees, periodCents }: ScalePitches) {
  return degrees.map((degree, index) => (degrees[index + 1]?.cents ?? periodCents) - degree.cents);
}

/** Returns the ratios of all degrees as one string, such as `1/1 5/4 3/2`. */
export function joinRatios({ degrees }: ScalePitches) {
  return degrees.map((degree) => `${degree.ratioNum}/${degree.ratioDen}`).join(' ');
}
