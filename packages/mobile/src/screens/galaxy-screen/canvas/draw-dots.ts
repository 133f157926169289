import { SELECTION_RING, type ScreenDot, type Vector } from '@kleisma/core';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import {
  createFillPaint,
  createStrokePaint,
  getHueColor,
  GLOW_MASK,
  GLOW_MASK_RECT,
} from './skia-resources';

const GLOW_SCALE = 2.3;
const GLOW_OPACITIES = { unselected: 0.42, selected: 0.6 };
const HIGHLIGHT = { margin: 22, opacity: 0.8, coreScale: 1.6 };
const DISABLED_OPACITY = 0.22;
const SPOKE_OPACITY = 0.5;
/** The offset and radius of a dot's specular spot, as fractions of the dot's radius. */
const SPECULAR = { offset: 0.24, radius: 0.85 };
const MIN_SPECULAR_DOT_RADIUS = 5;

/** These two take the colour of each dot in turn. */
const HUE_FILL_PAINT = createFillPaint(COLORS.accent);
const HUE_STROKE_PAINT = createStrokePaint(COLORS.accent, 1);
const SPECULAR_PAINT = createFillPaint(COLORS.accent, 0.42);
const HIGHLIGHT_CORE_PAINT = createFillPaint(COLORS.accent);
const RING_PAINT = createStrokePaint(COLORS.accent, SELECTION_RING.width);

function applyHue(paint: SkPaint, hue: number, opacity: number): SkPaint {
  'worklet';
  paint.setColor(getHueColor(hue));
  if (opacity < 1) paint.setAlphaf(opacity);
  return paint;
}

function drawGlow(canvas: SkCanvas, x: number, y: number, radius: number, paint: SkPaint): void {
  'worklet';
  const bounds = { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
  canvas.drawImageRect(GLOW_MASK, GLOW_MASK_RECT, bounds, paint, true);
}

/** Draws a circle, or a diamond for a marker. */
function drawShape(canvas: SkCanvas, screenDot: ScreenDot, radius: number, paint: SkPaint): void {
  'worklet';
  const { x, y, dot } = screenDot;
  if (!dot.isMarker) {
    canvas.drawCircle(x, y, radius, paint);
    return;
  }
  const side = radius * Math.SQRT2;
  canvas.save();
  canvas.rotate(45, x, y);
  canvas.drawRect({ x: x - side / 2, y: y - side / 2, width: side, height: side }, paint);
  canvas.restore();
}

/** Draws the line from the root to a selected dot at `end`. */
export function drawSpoke(canvas: SkCanvas, root: Vector, end: Vector, hue: number): void {
  'worklet';
  canvas.drawLine(root.x, root.y, end.x, end.y, applyHue(HUE_STROKE_PAINT, hue, SPOKE_OPACITY));
}

/** Draws one layer of every dot at a time, so that the GPU batches each layer. */
export function drawDots(canvas: SkCanvas, screenDots: readonly ScreenDot[]): void {
  'worklet';
  for (const { x, y, radius, dot } of screenDots) {
    if (dot.isDisabled) continue;
    const opacity = dot.isSelected ? GLOW_OPACITIES.selected : GLOW_OPACITIES.unselected;
    drawGlow(canvas, x, y, radius * GLOW_SCALE, applyHue(HUE_FILL_PAINT, dot.hue, opacity));
  }
  for (const screenDot of screenDots) {
    const { hue, isDisabled } = screenDot.dot;
    const paint = applyHue(HUE_FILL_PAINT, hue, isDisabled ? DISABLED_OPACITY : 1);
    drawShape(canvas, screenDot, screenDot.radius, paint);
  }
  for (const { x, y, radius, dot } of screenDots) {
    if (dot.isDisabled || dot.isMarker || radius < MIN_SPECULAR_DOT_RADIUS) continue;
    const offset = radius * SPECULAR.offset;
    drawGlow(canvas, x - offset, y - offset, radius * SPECULAR.radius, SPECULAR_PAINT);
  }
  for (const screenDot of screenDots) {
    if (!screenDot.dot.isSelected) continue;
    drawShape(canvas, screenDot, screenDot.radius + SELECTION_RING.offset, RING_PAINT);
  }
}

/** Brightens a dot that is sounding. `intensity` is from 0 to 1. */
export function drawHighlight(canvas: SkCanvas, screenDot: ScreenDot, intensity: number): void {
  'worklet';
  const { x, y, radius, dot } = screenDot;
  const paint = applyHue(HUE_FILL_PAINT, dot.hue, HIGHLIGHT.opacity * intensity);
  drawGlow(canvas, x, y, radius * GLOW_SCALE + HIGHLIGHT.margin, paint);
  HIGHLIGHT_CORE_PAINT.setAlphaf(HIGHLIGHT.opacity * intensity);
  drawGlow(canvas, x, y, radius * HIGHLIGHT.coreScale, HIGHLIGHT_CORE_PAINT);
}
