import {
  getComplexityDistance,
  getFieldPosition,
  getViewSpan,
  INTERVAL_DOTS,
  OCTAVE_CENTS,
  SEMITONE_CENTS,
  type GalaxyDot,
} from '@kleisma/core';
import {
  BlendMode,
  Skia,
  type SkCanvas,
  type SkPicture,
  type SkRSXform,
} from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { createHueRing } from './hue-ring';
import {
  createFillPaint,
  createStrokePaint,
  getHueColor,
  GLOW_MASK,
  GLOW_MASK_RECT,
} from './skia-resources';

const BOUNDS = { x: -2, y: -2, width: 4, height: 4 };
const GRID_COMPLEXITIES = [4, 8, 12];
/** The diameter of a hidden dot's point, as a fraction of the viewport's shorter side. */
const POINT_SIZE_RANGE = { min: 0.008, max: 0.022 };
/** The ring and the points fade as they fill the screen, so that the dots keep their contrast. */
const FADE_EXPONENTS = { hueRing: -0.3, points: -0.12 };

const HUE_RING = createHueRing();
const GRID_PAINT = createStrokePaint(COLORS.accent, 0, 0.1);

const picturesByZoomLevel = new Map<number, SkPicture>();

/** Draws a circle for each of `GRID_COMPLEXITIES` and a line for each 12-TET semitone. */
function drawGrid(canvas: SkCanvas): void {
  for (const complexity of GRID_COMPLEXITIES) {
    canvas.drawCircle(0, 0, getComplexityDistance(complexity), GRID_PAINT);
  }
  for (let cents = 0; cents < OCTAVE_CENTS; cents += SEMITONE_CENTS) {
    const end = getFieldPosition(cents, 1);
    canvas.drawLine(0, 0, end.x, end.y, GRID_PAINT);
  }
}

/** The less zoom a dot needs, the larger its point. */
function getPointTransform(dot: GalaxyDot, zoomLevel: number): SkRSXform {
  const { min, max } = POINT_SIZE_RANGE;
  const size = (min + (max - min) / dot.minZoom) * getViewSpan(zoomLevel);
  return Skia.RSXform(size / GLOW_MASK_RECT.width, 0, dot.x - size / 2, dot.y - size / 2);
}

function drawHiddenDots(canvas: SkCanvas, zoomLevel: number): void {
  const hiddenDots = INTERVAL_DOTS.filter((dot) => dot.minZoom > zoomLevel);
  if (hiddenDots.length === 0) return;
  canvas.drawAtlas(
    GLOW_MASK,
    hiddenDots.map(() => GLOW_MASK_RECT),
    hiddenDots.map((dot) => getPointTransform(dot, zoomLevel)),
    createFillPaint(COLORS.accent, zoomLevel ** FADE_EXPONENTS.points),
    BlendMode.Modulate,
    hiddenDots.map((dot) => getHueColor(dot.hue)),
  );
}

function recordBackground(zoomLevel: number): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(BOUNDS);
  const ringPaint = createFillPaint(COLORS.accent, zoomLevel ** FADE_EXPONENTS.hueRing);
  canvas.drawVertices(HUE_RING, BlendMode.Modulate, ringPaint);
  drawGrid(canvas);
  drawHiddenDots(canvas, zoomLevel);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Returns everything behind the dots, in field units. It is recorded once for each level. */
export function getBackgroundPicture(zoomLevel: number): SkPicture {
  const picture = picturesByZoomLevel.get(zoomLevel) ?? recordBackground(zoomLevel);
  picturesByZoomLevel.set(zoomLevel, picture);
  return picture;
}
