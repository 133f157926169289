import { clampToRange, UNIT_RANGE } from '@kleisma/core';

import type { LayoutSize } from '../../hooks/use-layout-size';

/** Keeps the handle inside the pad, and lets a finger reach the end of each axis. */
export const PAD_INSET = 16;

/** Fractions from 0 to 1, measured from the pad's lower left corner. */
export interface PadPosition {
  xFraction: number;
  yFraction: number;
}

export interface Point {
  x: number;
  y: number;
}

export function convertPointToPosition({ x, y }: Point, size: LayoutSize): PadPosition {
  return {
    xFraction: clampToRange((x - PAD_INSET) / (size.width - 2 * PAD_INSET), UNIT_RANGE),
    yFraction: clampToRange(1 - (y - PAD_INSET) / (size.height - 2 * PAD_INSET), UNIT_RANGE),
  };
}

export function convertPositionToPoint(position: PadPosition, size: LayoutSize): Point {
  return {
    x: PAD_INSET + position.xFraction * (size.width - 2 * PAD_INSET),
    y: PAD_INSET + (1 - position.yFraction) * (size.height - 2 * PAD_INSET),
  };
}

/** Returns how many of the two axes are at their minimum or maximum. */
export function countAxesAtLimit({ xFraction, yFraction }: PadPosition): number {
  return [xFraction, yFraction].filter((fraction) => fraction === 0 || fraction === 1).length;
}
