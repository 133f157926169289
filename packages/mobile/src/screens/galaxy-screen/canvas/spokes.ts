import type { GalaxyDot, Vector } from '@kleisma/core';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { getPitchColor } from '../../../theme/pitch-color';
import { createStrokePaint } from './skia-resources';

const SPOKE_OPACITY = 0.5;

/** The line from the root to a selected dot at `x` and `y`, which are in field units. */
export interface Spoke extends Vector {
  paint: SkPaint;
}

const paintsByHue = new Map<number, SkPaint>();

export function createSpoke({ x, y, hue, degree }: GalaxyDot): Spoke {
  const paint =
    paintsByHue.get(Math.round(hue)) ??
    createStrokePaint(getPitchColor(degree.cents), 1, SPOKE_OPACITY);
  paintsByHue.set(Math.round(hue), paint);
  return { x, y, paint };
}

export function drawSpokes(
  canvas: SkCanvas,
  spokes: readonly Spoke[],
  root: Vector,
  fieldRadius: number,
): void {
  'worklet';
  for (const { x, y, paint } of spokes) {
    canvas.drawLine(root.x, root.y, root.x + x * fieldRadius, root.y + y * fieldRadius, paint);
  }
}
