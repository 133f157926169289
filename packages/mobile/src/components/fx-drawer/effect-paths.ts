import { listIndices, type FxPadId } from '@kleisma/core';

import type { LayoutSize } from '../../hooks/use-layout-size';
import { convertPositionToPoint, PAD_INSET, type PadPosition } from './pad-geometry';

/** The heights that the labels occupy above and below a drawing. */
const TOP_MARGIN = 54;
const BOTTOM_MARGIN = 28;
const GRID_SPACING = 22;
const REVERB_BAR_SPACING = 4;
const FILTER_SLOPE_WIDTH = 64;

/** Returns vertical bars `spacing` apart. `getLevel` returns each bar's height, from 0 to 1. */
function createBarPath(
  size: LayoutSize,
  spacing: number,
  getLevel: (barIndex: number, barCount: number) => number,
): string {
  const barCount = Math.floor((size.width - 2 * PAD_INSET) / spacing) + 1;
  const baselineY = size.height - BOTTOM_MARGIN;
  return listIndices(barCount)
    .map((barIndex) => {
      const barHeight = Math.round(getLevel(barIndex, barCount) * (baselineY - TOP_MARGIN));
      return `M${PAD_INSET + barIndex * spacing} ${baselineY}v${-Math.max(0.1, barHeight)}`;
    })
    .join('');
}

/** Returns very short segments, which round line caps draw as a grid of dots. */
export function createGridPath({ width, height }: LayoutSize): string {
  const columnCount = Math.round(width / GRID_SPACING);
  const rowCount = Math.round(height / GRID_SPACING);
  return listIndices(columnCount * rowCount)
    .map((dotIndex) => {
      const x = (((dotIndex % columnCount) + 0.5) * width) / columnCount;
      const y = ((Math.floor(dotIndex / columnCount) + 0.5) * height) / rowCount;
      return `M${Math.round(x)} ${Math.round(y)}h0.1`;
    })
    .join('');
}

/** Returns a low-pass response with its peak at the cutoff. The outline closes outside the pad. */
function createFilterPath(position: PadPosition, size: LayoutSize): string {
  const cutoffX = Math.round(convertPositionToPoint(position, size).x);
  const passbandY = Math.round(0.68 * size.height);
  const peakY = Math.round(passbandY - position.yFraction * (passbandY - PAD_INSET));
  const slopeStartX = cutoffX - FILTER_SLOPE_WIDTH;
  const slopeEndX = cutoffX + FILTER_SLOPE_WIDTH;
  const peakRadius = Math.round(FILTER_SLOPE_WIDTH * (0.45 - 0.3 * position.yFraction));
  const bottomY = size.height + PAD_INSET;
  return [
    `M${-FILTER_SLOPE_WIDTH} ${bottomY}V${passbandY}H${slopeStartX}`,
    `C${cutoffX - 20} ${passbandY} ${cutoffX - peakRadius} ${peakY} ${cutoffX} ${peakY}`,
    `S${cutoffX + 32} ${passbandY} ${slopeEndX} ${bottomY}Z`,
  ].join('');
}

/** Returns an impulse response whose length follows the size and whose level follows the mix. */
function createReverbPath({ xFraction, yFraction }: PadPosition, size: LayoutSize): string {
  const decayFraction = 0.08 + 0.6 * xFraction;
  const peakLevel = 0.1 + 0.9 * Math.sqrt(yFraction);
  return createBarPath(size, REVERB_BAR_SPACING, (barIndex, barCount) => {
    const irregularity = 0.75 + 0.25 * Math.cos(barIndex ** 2);
    return peakLevel * irregularity * Math.exp(-barIndex / barCount / decayFraction);
  });
}

/** Returns a note and its echoes, spaced by the time and decaying by the feedback. */
function createDelayPath({ xFraction, yFraction }: PadPosition, size: LayoutSize): string {
  const spacing = 9 + xFraction ** 2 * 0.35 * size.width;
  return createBarPath(size, spacing, (barIndex) => (0.9 * yFraction) ** barIndex);
}

const PATH_CREATORS = {
  filter: createFilterPath,
  reverb: createReverbPath,
  delay: createDelayPath,
};

export function createEffectPath(padId: FxPadId, position: PadPosition, size: LayoutSize): string {
  return PATH_CREATORS[padId](position, size);
}
