import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkRect,
} from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { createFillPaint, createStrokePaint } from './skia-resources';

/** The radius in pixels of each sprite's shape. Its glow extends beyond that. */
export const SPRITE_RADIUS = 54;
export const SPRITE_SIZE = 256;
export const GLOW_SCALE = 2.3;

const GLOW_MASK_SIZE = 96;
const GLOW_OPACITIES = { unselected: 0.42, selected: 0.6 };
const DISABLED_OPACITY = 0.22;
/** The offset and radius of a dot's specular spot, as fractions of the dot's radius. */
const SPECULAR = { offset: -0.24, radius: 0.85, opacity: 0.42 };
const MARKER_RING_WIDTH = 0.17;

const FILL_PAINT = createFillPaint(COLORS.accent);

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

const GLOW_MASK = createGlowMask();

function drawGlow(canvas: SkCanvas, radius: number, opacity: number): void {
  canvas.drawImageRectOptions(
    GLOW_MASK,
    { x: 0, y: 0, width: GLOW_MASK_SIZE, height: GLOW_MASK_SIZE },
    { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius },
    FilterMode.Linear,
    MipmapMode.None,
    createFillPaint(COLORS.accent, opacity),
  );
}

function drawDot(canvas: SkCanvas, glowOpacity: number): void {
  drawGlow(canvas, GLOW_SCALE, glowOpacity);
  canvas.drawCircle(0, 0, 1, FILL_PAINT);
}

function drawDiamond(canvas: SkCanvas, paint: SkPaint): void {
  const side = Math.SQRT2;
  canvas.rotate(45, 0, 0);
  canvas.drawRect({ x: -side / 2, y: -side / 2, width: side, height: side }, paint);
}

function drawMarker(canvas: SkCanvas, glowOpacity: number): void {
  drawGlow(canvas, GLOW_SCALE, glowOpacity);
  drawDiamond(canvas, FILL_PAINT);
}

/** Each draws a white shape of radius 1 around the origin. */
const SPRITE_PAINTERS = {
  glow: (canvas) => drawGlow(canvas, 1, 1),
  dot: (canvas) => drawDot(canvas, GLOW_OPACITIES.unselected),
  selectedDot: (canvas) => drawDot(canvas, GLOW_OPACITIES.selected),
  disabledDot: (canvas) =>
    canvas.drawCircle(0, 0, 1, createFillPaint(COLORS.accent, DISABLED_OPACITY)),
  specular: (canvas) => {
    canvas.translate(SPECULAR.offset, SPECULAR.offset);
    drawGlow(canvas, SPECULAR.radius, SPECULAR.opacity);
  },
  marker: (canvas) => drawMarker(canvas, GLOW_OPACITIES.unselected),
  selectedMarker: (canvas) => drawMarker(canvas, GLOW_OPACITIES.selected),
  markerRing: (canvas) => drawDiamond(canvas, createStrokePaint(COLORS.accent, MARKER_RING_WIDTH)),
} satisfies Record<string, (canvas: SkCanvas) => void>;

export type SpriteName = keyof typeof SPRITE_PAINTERS;

/** A raster image belongs to no GPU context, so any thread can draw it. */
function createSpriteSheet(): SkImage {
  const painters = Object.values(SPRITE_PAINTERS);
  const width = painters.length * SPRITE_SIZE;
  const surface = Skia.Surface.Make(width, SPRITE_SIZE);
  if (!surface) throw new Error(`Surface.Make rejected the size ${width}×${SPRITE_SIZE}`);
  const canvas = surface.getCanvas();
  painters.forEach((paintSprite, spriteIndex) => {
    canvas.save();
    canvas.translate((spriteIndex + 0.5) * SPRITE_SIZE, SPRITE_SIZE / 2);
    canvas.scale(SPRITE_RADIUS, SPRITE_RADIUS);
    paintSprite(canvas);
    canvas.restore();
  });
  const image = surface.makeImageSnapshot();
  surface.dispose();
  return image;
}

export const SPRITE_SHEET = createSpriteSheet();

export const SPRITE_RECTS: Record<string, SkRect> = Object.fromEntries(
  Object.keys(SPRITE_PAINTERS).map((spriteName, spriteIndex) => [
    spriteName,
    Skia.XYWHRect(spriteIndex * SPRITE_SIZE, 0, SPRITE_SIZE, SPRITE_SIZE),
  ]),
);
