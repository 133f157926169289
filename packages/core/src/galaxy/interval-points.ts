import { clampToRange, getGreatestCommonDivisor } from '../common/numbers';
import { convertRatioToCents } from '../tuning/cents';
import { getPitchHue } from '../tuning/pitch-hue';
import { DENOMINATORS_PER_ZOOM, ZOOM_RANGE } from './zoom-levels';

const MERGE_DISTANCE_CENTS = 0.5;

const MAX_POINT_COUNT = 2000;

export interface IntervalPoint {
  ratioNum: number;
  ratioDen: number;
  cents: number;
  /** The Tenney height, log2(ratioNum · ratioDen). A lower value is more consonant. */
  complexity: number;
  hue: number;
}

/** Returns each reduced fraction in [1, 2) up to `maxDenominator`, least complex first. */
function listReducedRatios(maxDenominator: number): IntervalPoint[] {
  const points: IntervalPoint[] = [];
  for (let ratioDen = 1; ratioDen <= maxDenominator; ratioDen += 1) {
    for (let ratioNum = ratioDen; ratioNum < 2 * ratioDen; ratioNum += 1) {
      if (getGreatestCommonDivisor(ratioNum, ratioDen) > 1) continue;
      const cents = convertRatioToCents(ratioNum, ratioDen);
      const complexity = Math.log2(ratioNum * ratioDen);
      points.push({ ratioNum, ratioDen, cents, complexity, hue: getPitchHue(cents) });
    }
  }
  return points.sort((first, second) => first.complexity - second.complexity);
}

/** Points that survive merging have distinct bucket indices. */
export function getCentsBucketIndex(cents: number): number {
  return Math.round(cents / MERGE_DISTANCE_CENTS);
}

/** Drops each point that is within `MERGE_DISTANCE_CENTS` of an earlier point that was kept. */
function mergeClosePoints(points: readonly IntervalPoint[]): IntervalPoint[] {
  const pointsByBucketIndex = new Map<number, IntervalPoint>();
  for (const point of points) {
    const bucketIndex = getCentsBucketIndex(point.cents);
    const hasCloseNeighbor = [-1, 0, 1].some((offset) => {
      const neighbor = pointsByBucketIndex.get(bucketIndex + offset);
      return neighbor && Math.abs(neighbor.cents - point.cents) <= MERGE_DISTANCE_CENTS;
    });
    if (!hasCloseNeighbor) pointsByBucketIndex.set(bucketIndex, point);
  }
  return [...pointsByBucketIndex.values()];
}

// Of two close ratios the less complex has the smaller denominator, so one merge serves every zoom.
const ALL_POINTS = mergeClosePoints(listReducedRatios(DENOMINATORS_PER_ZOOM * ZOOM_RANGE.max));

/** Returns the intervals that are visible at `zoom`, most consonant first. */
export function listIntervalPoints(zoom: number): readonly IntervalPoint[] {
  const maxDenominator = DENOMINATORS_PER_ZOOM * clampToRange(zoom, ZOOM_RANGE);
  return ALL_POINTS.filter((point) => point.ratioDen <= maxDenominator).slice(0, MAX_POINT_COUNT);
}
