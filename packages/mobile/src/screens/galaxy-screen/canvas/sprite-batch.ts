import type { Vector } from '@kleisma/core';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkColor,
  type SkPaint,
  type SkRect,
  type SkRSXform,
} from '@shopify/react-native-skia';

import {
  SPRITE_RADIUS,
  SPRITE_RECTS,
  SPRITE_SHEET,
  SPRITE_SIZE,
  type SpriteName,
} from './sprite-sheet';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Sprites that are drawn in order with one call to Skia, and by the GPU in one batch. */
export interface SpriteBatch {
  rects: SkRect[];
  transforms: SkRSXform[];
  colors: SkColor[];
}

export function createSpriteBatch(): SpriteBatch {
  'worklet';
  return { rects: [], transforms: [], colors: [] };
}

export function addSprite(
  batch: SpriteBatch,
  spriteName: SpriteName,
  center: Vector,
  radius: number,
  color: SkColor,
): void {
  'worklet';
  const scale = radius / SPRITE_RADIUS;
  const halfSize = (scale * SPRITE_SIZE) / 2;
  batch.rects.push(SPRITE_RECTS[spriteName]);
  batch.transforms.push(Skia.RSXform(scale, 0, center.x - halfSize, center.y - halfSize));
  batch.colors.push(color);
}

/** Only the opacity of `paint` applies. */
export function drawSpriteBatch(canvas: SkCanvas, batch: SpriteBatch, paint: SkPaint): void {
  'worklet';
  const { rects, transforms, colors } = batch;
  if (rects.length === 0) return;
  canvas.drawAtlas(SPRITE_SHEET, rects, transforms, paint, BlendMode.Modulate, colors, SAMPLING);
}
