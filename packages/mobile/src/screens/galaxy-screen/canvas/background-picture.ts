import {
  getComplexityDistance,
  getFieldPosition,
  getViewSpan,
  OCTAVE_CENTS,
  SEMITONE_CENTS,
} from '@kleisma/core';
import { BlendMode, Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { drawHiddenDots } from './draw-hidden-dots';
import { createHueRing } from './hue-ring';
import { createFillPaint, createStrokePaint } from './skia-resources';

const BOUNDS = { x: -2, y: -2, width: 4, height: 4 };
const GRID_COMPLEXITIES = [4, 8, 12];
/** As a fraction of the field's size on screen. */
const GRID_LINE_WIDTH = 0.0013;
/** The ring and the points fade as they fill the screen, so that the dots keep their contrast. */
const FADE_EXPONENTS = { hueRing: -0.3, points: -0.12 };
/** An opaque paint has GPU programs of its own, so the first zoom would have to compile others. */
const MAX_OPACITY = 0.99;

const HUE_RING = createHueRing();

const picturesByZoomLevel = new Map<number, SkPicture>();

/** Draws a circle for each of `GRID_COMPLEXITIES` and a line for each 12-TET semitone. */
function drawGrid(canvas: SkCanvas, zoomLevel: number): void {
  const paint = createStrokePaint(COLORS.accent, GRID_LINE_WIDTH * getViewSpan(zoomLevel), 0.1);
  for (const complexity of GRID_COMPLEXITIES) {
    canvas.drawCircle(0, 0, getComplexityDistance(complexity), paint);
  }
  for (let cents = 0; cents < OCTAVE_CENTS; cents += SEMITONE_CENTS) {
    const end = getFieldPosition(cents, 1);
    canvas.drawLine(0, 0, end.x, end.y, paint);
  }
}

function recordBackground(zoomLevel: number): SkPicture {
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording(BOUNDS);
  const ringOpacity = MAX_OPACITY * zoomLevel ** FADE_EXPONENTS.hueRing;
  canvas.drawVertices(HUE_RING, BlendMode.Modulate, createFillPaint(COLORS.accent, ringOpacity));
  drawHiddenDots(canvas, zoomLevel, MAX_OPACITY * zoomLevel ** FADE_EXPONENTS.points);
  drawGrid(canvas, zoomLevel);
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
