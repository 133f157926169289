import { listIndices, OCTAVE_CENTS } from '@kleisma/core';
import {
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkColor,
  type SkPaint,
} from '@shopify/react-native-skia';

import { getPitchColor } from '../../../theme/pitch-color';

const HUE_COUNT = 360;

const COLORS_BY_HUE = listIndices(HUE_COUNT).map((hue) =>
  Skia.Color(getPitchColor((hue * OCTAVE_CENTS) / HUE_COUNT)),
);

/** Returns the pitch colour of `hue` without parsing or allocating. */
export function getHueColor(hue: number): SkColor {
  'worklet';
  return COLORS_BY_HUE[Math.round(hue) % HUE_COUNT];
}

export function createFillPaint(color: string, opacity: number = 1): SkPaint {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(
  color: string,
  strokeWidth: number,
  opacity: number = 1,
): SkPaint {
  const paint = createFillPaint(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}
