import { listIndices, OCTAVE_CENTS } from '@kleisma/core';
import {
  AlphaType,
  ColorType,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkColor,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';

import { getPitchColor } from '../../../theme/pitch-color';

const HUE_COUNT = 360;
const GLOW_MASK_SIZE = 96;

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

/** A `strokeWidth` of 0 is one device pixel under any transform. */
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

function createGlowMask(): SkImage {
  const size = GLOW_MASK_SIZE;
  const opacities = new Uint8Array(size * size).map((_, pixelIndex) => {
    const x = (2 * (pixelIndex % size) + 1) / size - 1;
    const y = (2 * Math.floor(pixelIndex / size) + 1) / size - 1;
    return 255 * Math.max(0, 1 - x * x - y * y) ** 3;
  });
  const image = Skia.Image.MakeImage(
    { width: size, height: size, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul },
    Skia.Data.fromBytes(opacities),
    size,
  );
  if (!image) throw new Error(`MakeImage rejected a ${size}×${size} Alpha_8 image`);
  return image;
}

/**
 * A soft disc that takes the colour of its paint. The GPU draws any number of them in one batch,
 * whereas a blur or a gradient costs a draw call for each dot.
 */
export const GLOW_MASK = createGlowMask();
export const GLOW_MASK_RECT = { x: 0, y: 0, width: GLOW_MASK_SIZE, height: GLOW_MASK_SIZE };
