import { clampToRange } from '../common/numbers';
import { createRatioDegree } from '../scales/degrees';
import { findDegreeIndex, isSamePitch, isWithinPeriod } from '../scales/scale-pitches';
import type { Degree, ScalePitches } from '../scales/scale-schema';
import { OCTAVE_CENTS } from '../tuning/cents';
import { getPitchHue } from '../tuning/pitch-hue';
import { getComplexityDistance, getFieldPosition, type Vector } from './field-geometry';
import { getCentsBucketIndex, listIntervalPoints, type IntervalPoint } from './interval-points';
import { DENOMINATORS_PER_ZOOM, ZOOM_RANGE } from './zoom-levels';

/** The ring around a selected dot, in screen points. `offset` is from the dot's edge. */
export const SELECTION_RING = { offset: 3.5, width: 1.5 };

const MARKER_RADIUS_RANGE = { min: 2.5, max: 7 };
/** The markers of a scale share this radius, so that 72 evenly spaced ones fit at 1×. */
const TOTAL_MARKER_RADIUS = 180;
/** This distance is in view at 1× and where zooming in leads. */
const MARKER_DISTANCE = 0.82;
/** Separates a degree above the octave from a lower degree at the same angle. */
const UPPER_OCTAVE_MARKER_DISTANCE = 0.94;

/** A tappable pitch. `x` and `y` are in field units. */
export interface GalaxyDot extends Vector {
  degree: Degree;
  hue: number;
  /** In screen points, at every zoom. */
  radius: number;
  /** The zoom from which the dot is visible. */
  minZoom: number;
  /** True for a degree of the edited scale that matches no interval point. */
  isMarker: boolean;
  isSelected: boolean;
  /** True at or past the draft's period. */
  isDisabled: boolean;
}

export function getDotRadius(complexity: number): number {
  return Math.max(4, 24 - 2 * complexity);
}

function createIntervalDot(point: IntervalPoint): GalaxyDot {
  return {
    ...getFieldPosition(point.cents, getComplexityDistance(point.complexity)),
    degree: createRatioDegree(point.ratioNum, point.ratioDen),
    hue: point.hue,
    radius: getDotRadius(point.complexity),
    minZoom: point.ratioDen / DENOMINATORS_PER_ZOOM,
    isMarker: false,
    isSelected: false,
    isDisabled: false,
  };
}

function createMarker(degree: Degree, degreeCount: number): GalaxyDot {
  const distance = degree.cents < OCTAVE_CENTS ? MARKER_DISTANCE : UPPER_OCTAVE_MARKER_DISTANCE;
  return {
    ...getFieldPosition(degree.cents, distance),
    degree,
    hue: getPitchHue(degree.cents),
    radius: clampToRange(TOTAL_MARKER_RADIUS / degreeCount, MARKER_RADIUS_RANGE),
    minZoom: ZOOM_RANGE.min,
    isMarker: true,
    isSelected: false,
    isDisabled: false,
  };
}

/** The dot of every interval point, most consonant first. */
export const INTERVAL_DOTS: readonly GalaxyDot[] = listIntervalPoints(ZOOM_RANGE.max).map(
  createIntervalDot,
);

const INTERVAL_DOTS_BY_BUCKET_INDEX = new Map(
  INTERVAL_DOTS.map((dot) => [getCentsBucketIndex(dot.degree.cents), dot]),
);

function findIntervalDot(cents: number): GalaxyDot | null {
  const dot = INTERVAL_DOTS_BY_BUCKET_INDEX.get(getCentsBucketIndex(cents));
  return dot && isSamePitch(dot.degree.cents, cents) ? dot : null;
}

/**
 * Returns the dots of every zoom: the degrees of `draft` first, then the rest by consonance. The
 * degrees of `draft` and `sourceScale` are visible at any zoom, so a removed one can be put back.
 */
export function listGalaxyDots(draft: ScalePitches, sourceScale: ScalePitches | null): GalaxyDot[] {
  const removedDegrees =
    sourceScale?.degrees.filter((degree) => findDegreeIndex(draft, degree.cents) < 0) ?? [];
  const degrees = [...draft.degrees, ...removedDegrees];
  const remainingDots = new Set(INTERVAL_DOTS);
  const dots: GalaxyDot[] = [];

  for (const degree of degrees) {
    const dot = findIntervalDot(degree.cents) ?? createMarker(degree, degrees.length);
    const isSelected = !removedDegrees.includes(degree);
    remainingDots.delete(dot);
    dots.push({ ...dot, degree, minZoom: ZOOM_RANGE.min, isSelected });
  }
  for (const dot of remainingDots) {
    dots.push(isWithinPeriod(draft, dot.degree.cents) ? dot : { ...dot, isDisabled: true });
  }
  return dots;
}
