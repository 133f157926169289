import { SELECTION_RING, type GalaxyDot, type ScreenDot } from '@kleisma/core';
import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { createFillPaint, createStrokePaint, getHueColor } from './skia-resources';
import { addSprite, createSpriteBatch, drawSpriteBatch } from './sprite-batch';
import { GLOW_SCALE, type SpriteName } from './sprite-sheet';

const HIGHLIGHT = { margin: 22, opacity: 0.8, coreScale: 1.6 };
const MIN_SPECULAR_DOT_RADIUS = 5;

const ACCENT_COLOR = Skia.Color(COLORS.accent);
const DOT_PAINT = createFillPaint(COLORS.accent);
const HIGHLIGHT_PAINT = createFillPaint(COLORS.accent);
const RING_PAINT = createStrokePaint(COLORS.accent, SELECTION_RING.width);

function getSpriteName(dot: GalaxyDot): SpriteName {
  'worklet';
  if (dot.isDisabled) return 'disabledDot';
  if (dot.isMarker) return dot.isSelected ? 'selectedMarker' : 'marker';
  return dot.isSelected ? 'selectedDot' : 'dot';
}

export function drawDots(canvas: SkCanvas, screenDots: readonly ScreenDot[]): void {
  'worklet';
  const batch = createSpriteBatch();
  const selectedDots: ScreenDot[] = [];
  for (const screenDot of screenDots) {
    const { radius, dot } = screenDot;
    addSprite(batch, getSpriteName(dot), screenDot, radius, getHueColor(dot.hue));
    if (!dot.isDisabled && !dot.isMarker && radius >= MIN_SPECULAR_DOT_RADIUS) {
      addSprite(batch, 'specular', screenDot, radius, ACCENT_COLOR);
    }
    if (!dot.isSelected) continue;
    if (!dot.isMarker) selectedDots.push(screenDot);
    else addSprite(batch, 'markerRing', screenDot, radius + SELECTION_RING.offset, ACCENT_COLOR);
  }
  drawSpriteBatch(canvas, batch, DOT_PAINT);

  // Dots differ too much in size for a scaled sprite to keep the ring's width.
  for (const { x, y, radius } of selectedDots) {
    canvas.drawCircle(x, y, radius + SELECTION_RING.offset, RING_PAINT);
  }
}

/** Brightens the dots that are sounding. `intensity` is from 0 to 1. */
export function drawHighlights(
  canvas: SkCanvas,
  screenDots: readonly ScreenDot[],
  intensity: number,
): void {
  'worklet';
  const batch = createSpriteBatch();
  for (const screenDot of screenDots) {
    const { radius, dot } = screenDot;
    const glowRadius = radius * GLOW_SCALE + HIGHLIGHT.margin;
    addSprite(batch, 'glow', screenDot, glowRadius, getHueColor(dot.hue));
    addSprite(batch, 'glow', screenDot, radius * HIGHLIGHT.coreScale, ACCENT_COLOR);
  }
  HIGHLIGHT_PAINT.setAlphaf(HIGHLIGHT.opacity * intensity);
  drawSpriteBatch(canvas, batch, HIGHLIGHT_PAINT);
}
