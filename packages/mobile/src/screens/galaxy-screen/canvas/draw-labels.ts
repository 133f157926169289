import type { PlacedLabel } from '@kleisma/core';
import type { SkCanvas, SkPaint, SkPoint } from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { createFillPaint, createStrokePaint } from './skia-resources';
import type { LabelGlyphs } from './use-label-font';

/** The baseline's distance from the top of a label, as a fraction of the font size. */
const BASELINE_FRACTION = 0.88;

const LABEL_PAINTS = [createFillPaint(COLORS.bodyText, 0.78)];
const SELECTED_LABEL_PAINTS = [
  // A selected dot can lie among background points, which would read as decimal points.
  createStrokePaint(COLORS.screenBackground, 4, 0.75),
  createFillPaint(COLORS.accent),
];

/** Draws all of `labels` with one call to Skia for each of `paints`. */
function drawGlyphRun(
  canvas: SkCanvas,
  labels: readonly PlacedLabel[],
  { font, fontSize, glyphsByCharacter }: LabelGlyphs,
  paints: readonly SkPaint[],
): void {
  'worklet';
  if (labels.length === 0) return;
  const glyphIds: number[] = [];
  const positions: SkPoint[] = [];
  for (const { text, left, top } of labels) {
    let x = left;
    for (const character of text) {
      const glyph = glyphsByCharacter[character];
      glyphIds.push(glyph.id);
      positions.push({ x, y: top });
      x += glyph.width;
    }
  }
  for (const paint of paints) {
    canvas.drawGlyphs(glyphIds, positions, 0, fontSize * BASELINE_FRACTION, font, paint);
  }
}

export function drawLabels(
  canvas: SkCanvas,
  labels: readonly PlacedLabel[],
  glyphs: LabelGlyphs,
): void {
  'worklet';
  const unselectedLabels = labels.filter(({ dot }) => !dot.isSelected);
  const selectedLabels = labels.filter(({ dot }) => dot.isSelected);
  drawGlyphRun(canvas, unselectedLabels, glyphs, LABEL_PAINTS);
  drawGlyphRun(canvas, selectedLabels, glyphs, SELECTED_LABEL_PAINTS);
}
