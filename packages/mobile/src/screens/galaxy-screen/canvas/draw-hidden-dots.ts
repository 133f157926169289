import {
  getViewSpan,
  INTERVAL_DOTS,
  listIndices,
  OCTAVE_CENTS,
  type GalaxyDot,
  type Vector,
} from '@kleisma/core';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  VertexMode,
  type SkCanvas,
  type SkVertices,
} from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { createFillPaint, getHueColor } from './skia-resources';
import { SPRITE_RADIUS, SPRITE_RECTS, SPRITE_SHEET, SPRITE_SIZE } from './sprite-sheet';

/** The radius of a hidden dot's point, as a fraction of the field's size on screen. */
const POINT_RADIUS_RANGE = { min: 0.004, max: 0.011 };
const SECTOR_CENTS = 50;

const DOTS_BY_SECTOR = listIndices(OCTAVE_CENTS / SECTOR_CENTS).map((sectorIndex) =>
  INTERVAL_DOTS.filter((dot) => Math.floor(dot.degree.cents / SECTOR_CENTS) === sectorIndex),
);

/** Returns the corners of the smallest triangle around a circle. */
function listTriangleCorners({ x, y }: Vector, radius: number): Vector[] {
  const halfSide = Math.sqrt(3) * radius;
  return [
    { x, y: y - 2 * radius },
    { x: x + halfSide, y: y + radius },
    { x: x - halfSide, y: y + radius },
  ];
}

const GLOW_CORNERS = listTriangleCorners(
  { x: SPRITE_RECTS.glow.x + SPRITE_SIZE / 2, y: SPRITE_SIZE / 2 },
  SPRITE_RADIUS,
);
const SPRITE_SHADER = SPRITE_SHEET.makeShaderOptions(
  TileMode.Clamp,
  TileMode.Clamp,
  FilterMode.Linear,
  MipmapMode.None,
);

/** Creates a triangle for each of `dots`. The less zoom a dot needs, the larger its point. */
function createPointMesh(dots: readonly GalaxyDot[], zoomLevel: number): SkVertices {
  const { min, max } = POINT_RADIUS_RANGE;
  const viewSpan = getViewSpan(zoomLevel);
  return Skia.MakeVertices(
    VertexMode.Triangles,
    dots.flatMap((dot) => listTriangleCorners(dot, (min + (max - min) / dot.minZoom) * viewSpan)),
    dots.flatMap(() => GLOW_CORNERS),
    dots.flatMap((dot) => GLOW_CORNERS.map(() => getHueColor(dot.hue))),
  );
}

/**
 * Draws a faint point for each dot beyond `zoomLevel`, in field units. Each sector is a mesh of its
 * own, which Skia skips while it is off screen.
 */
export function drawHiddenDots(canvas: SkCanvas, zoomLevel: number, opacity: number): void {
  const paint = createFillPaint(COLORS.accent, opacity);
  paint.setShader(SPRITE_SHADER);
  for (const sectorDots of DOTS_BY_SECTOR) {
    const hiddenDots = sectorDots.filter((dot) => dot.minZoom > zoomLevel);
    if (hiddenDots.length === 0) continue;
    const mesh = createPointMesh(hiddenDots, zoomLevel);
    canvas.drawVertices(mesh, BlendMode.Modulate, paint);
    mesh.dispose();
  }
}
