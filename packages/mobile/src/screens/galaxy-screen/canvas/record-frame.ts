import {
  convertFieldToScreen,
  getFieldRadius,
  projectDots,
  type Camera,
  type GalaxyDot,
  type PlacedLabel,
  type ScreenDot,
  type Viewport,
} from '@kleisma/core';
import { Skia, type SkCanvas, type SkFont, type SkPicture } from '@shopify/react-native-skia';

import { COLORS } from '../../../theme/tokens';
import { drawDots, drawHighlight, drawSpoke } from './draw-dots';
import { createFillPaint, createStrokePaint } from './skia-resources';

/** The baseline's distance from the top of a label, as a fraction of the font size. */
const BASELINE_FRACTION = 0.88;

const LABEL_PAINT = createFillPaint(COLORS.bodyText, 0.78);
const SELECTED_LABEL_PAINT = createFillPaint(COLORS.accent);
/** A selected dot can lie among background points, which would read as decimal points. */
const LABEL_OUTLINE_PAINT = createStrokePaint(COLORS.screenBackground, 4, 0.75);
const RECORDER = Skia.PictureRecorder();

/** What the canvas shows. It changes with the draft and the zoom level, not with each frame. */
export interface GalaxyScene {
  viewport: Viewport;
  background: SkPicture;
  dots: readonly GalaxyDot[];
  selectedDots: readonly GalaxyDot[];
  /** Indexed like `dots`. */
  labels: readonly (PlacedLabel | null)[];
  font: SkFont;
}

interface FrameState {
  camera: Camera;
  highlightedCents: readonly number[];
  highlightIntensity: number;
}

function drawLabels(canvas: SkCanvas, scene: GalaxyScene, screenDots: readonly ScreenDot[]): void {
  'worklet';
  const { font, labels, viewport } = scene;
  const baselineOffset = font.getSize() * BASELINE_FRACTION;
  for (const { x, y, dot, dotIndex } of screenDots) {
    const label = labels[dotIndex];
    if (label === null) continue;
    const left = x + label.left;
    // A label cut by the screen edge would read as another pitch: 617.5 as 17.5.
    if (left < 0 || left + label.width > viewport.width) continue;
    const baseline = y + label.top + baselineOffset;
    const paint = dot.isSelected ? SELECTED_LABEL_PAINT : LABEL_PAINT;
    if (dot.isSelected) canvas.drawText(label.text, left, baseline, LABEL_OUTLINE_PAINT, font);
    canvas.drawText(label.text, left, baseline, paint, font);
  }
}

function drawScene(canvas: SkCanvas, scene: GalaxyScene, state: FrameState): void {
  'worklet';
  const { camera, highlightedCents, highlightIntensity } = state;
  const fieldRadius = getFieldRadius(camera.zoom, scene.viewport);
  const root = convertFieldToScreen({ x: 0, y: 0 }, camera, scene.viewport);
  const screenDots = projectDots(scene.dots, camera, scene.viewport);

  canvas.save();
  canvas.translate(root.x, root.y);
  canvas.scale(fieldRadius, fieldRadius);
  canvas.drawPicture(scene.background);
  canvas.restore();

  for (const dot of scene.selectedDots) {
    drawSpoke(canvas, root, convertFieldToScreen(dot, camera, scene.viewport), dot.hue);
  }
  drawDots(canvas, screenDots);
  for (const screenDot of screenDots) {
    if (highlightIntensity > 0 && highlightedCents.includes(screenDot.dot.degree.cents)) {
      drawHighlight(canvas, screenDot, highlightIntensity);
    }
  }
  drawLabels(canvas, scene, screenDots);
}

/** Records one frame. `scene` is `null`, and the frame empty, until the label font has loaded. */
export function recordFrame(scene: GalaxyScene | null, state: FrameState): SkPicture {
  'worklet';
  const canvas = RECORDER.beginRecording();
  if (scene !== null) drawScene(canvas, scene, state);
  return RECORDER.finishRecordingAsPicture();
}
