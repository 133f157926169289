import { OCTAVE_CENTS } from '../tuning/cents';
import { DENOMINATORS_PER_ZOOM } from './zoom-levels';

/** The complexity at distance 1. The most complex ratio, 127/64, is just below it. */
const MAX_COMPLEXITY = 13;
const DISTANCE_EXPONENT = 0.55;

/**
 * A position in field units or in screen points; y increases downward. The field is the unit disc,
 * with the root at the origin.
 */
export interface Vector {
  x: number;
  y: number;
}

/** Returns the distance from the root, in field units. */
export function getComplexityDistance(complexity: number): number {
  'worklet';
  return (complexity / MAX_COMPLEXITY) ** DISTANCE_EXPONENT;
}

/** Returns the distance of the most complex ratio that is visible at `zoom`. */
export function getOutermostDistance(zoom: number): number {
  'worklet';
  const denominator = DENOMINATORS_PER_ZOOM * zoom;
  return getComplexityDistance(Math.log2(denominator * (2 * denominator - 1)));
}

/** 0 cents is straight up, and an octave is one clockwise turn. */
export function getFieldPosition(cents: number, distance: number): Vector {
  'worklet';
  const angle = (2 * Math.PI * cents) / OCTAVE_CENTS;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

export function getRootDistance(position: Vector): number {
  'worklet';
  return Math.hypot(position.x, position.y);
}

/** Returns the direction of `position` from the root, from −600 to 600 cents. */
export function getDirectionCents(position: Vector): number {
  'worklet';
  return (OCTAVE_CENTS * Math.atan2(position.x, -position.y)) / (2 * Math.PI);
}
