import { listIndices, OCTAVE_CENTS, SEMITONE_CENTS, type ScalePitches } from '@kleisma/core';

import { getCirclePoint } from '../theme/circle-point';
import { getPitchColor } from '../theme/pitch-color';

const MAX_TICK_COUNT = 48;

export interface DotPath {
  color: string;
  path: string;
}

function formatCirclePoint(turnFraction: number, radius: number): string {
  const { x, y } = getCirclePoint(turnFraction, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns a mark at each semitone, or only at the root when `periodCents` has too many. */
export function createTickPath(periodCents: number, radius: number): string {
  const tickCount = Math.ceil(periodCents / SEMITONE_CENTS);
  return listIndices(tickCount <= MAX_TICK_COUNT ? tickCount : 1)
    .map((tickIndex) => {
      const turnFraction = (tickIndex * SEMITONE_CENTS) / periodCents;
      const start = formatCirclePoint(turnFraction, radius - 4);
      return `M${start}L${formatCirclePoint(turnFraction, radius + 4)}`;
    })
    .join('');
}

export function formatPolygonPoints(
  { degrees, periodCents }: ScalePitches,
  radius: number,
): string {
  return degrees.map(({ cents }) => formatCirclePoint(cents / periodCents, radius)).join(' ');
}

/**
 * Returns one path a colour; round line caps draw its very short segments as dots. Each path is an
 * SVG element, so above `maxColorCount` degrees, neighbouring dots share a colour.
 */
export function listDotPaths(
  { degrees, periodCents }: ScalePitches,
  radius: number,
  maxColorCount: number,
): DotPath[] {
  const hasExactColors = degrees.length <= maxColorCount;
  const colorStepCents = OCTAVE_CENTS / maxColorCount;
  const pathsByColor = new Map<string, string>();
  for (const { cents } of degrees) {
    const roundedCents = Math.round(cents / colorStepCents) * colorStepCents;
    const color = getPitchColor(hasExactColors ? cents : roundedCents);
    const segment = `M${formatCirclePoint(cents / periodCents, radius)}h0.05`;
    pathsByColor.set(color, `${pathsByColor.get(color) ?? ''}${segment}`);
  }
  return Array.from(pathsByColor, ([color, path]) => ({ color, path }));
}
