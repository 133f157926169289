import {
  convertFieldToScreen,
  getFieldRadius,
  getZoomLevel,
  getZoomLevelIndex,
  placeLabels,
  projectDots,
  type Camera,
  type GalaxyDot,
  type MeasuredLabel,
  type PlacedLabel,
  type Viewport,
} from '@kleisma/core';
import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

import { drawDots, drawHighlights } from './draw-dots';
import { drawLabels } from './draw-labels';
import { drawSpokes, type Spoke } from './spokes';
import type { LabelGlyphs } from './use-label-font';

const RECORDER = Skia.PictureRecorder();

/** What the canvas shows. It changes with the draft, and not with the camera. */
export interface GalaxyScene {
  viewport: Viewport;
  dots: readonly GalaxyDot[];
  spokes: readonly Spoke[];
  /** Indexed like `dots`. */
  labels: readonly MeasuredLabel[];
  glyphs: LabelGlyphs;
  touchedCents: number;
}

/** The zoom and labels of the last recorded frame. */
export interface LabelLayout {
  zoom: number;
  labels: readonly PlacedLabel[];
}

interface FrameState {
  camera: Camera;
  /** From `useBackgroundPictures`. */
  backgrounds: readonly SkPicture[];
  /** Recording a frame updates it in place. */
  labelLayout: LabelLayout;
  highlightedCents: readonly number[];
  highlightIntensity: number;
}

function drawScene(canvas: SkCanvas, scene: GalaxyScene, state: FrameState): void {
  'worklet';
  const { camera, backgrounds, labelLayout, highlightedCents, highlightIntensity } = state;
  const fieldRadius = getFieldRadius(camera.zoom, scene.viewport);
  const root = convertFieldToScreen({ x: 0, y: 0 }, camera, scene.viewport);
  const screenDots = projectDots(scene.dots, camera, scene.viewport);

  canvas.save();
  canvas.translate(root.x, root.y);
  canvas.scale(fieldRadius, fieldRadius);
  canvas.drawPicture(backgrounds[Math.min(getZoomLevelIndex(camera.zoom), backgrounds.length - 1)]);
  canvas.restore();

  drawSpokes(canvas, scene.spokes, root, fieldRadius);
  drawDots(canvas, screenDots);
  if (highlightIntensity > 0) {
    const soundingDots = screenDots.filter(({ dot }) =>
      highlightedCents.includes(dot.degree.cents),
    );
    drawHighlights(canvas, soundingDots, highlightIntensity);
  }

  // When a zoom ends, labels return to their preferred sides.
  const hasZoomEnded =
    camera.zoom !== labelLayout.zoom && camera.zoom === getZoomLevel(camera.zoom);
  labelLayout.labels = placeLabels(screenDots, scene, hasZoomEnded ? [] : labelLayout.labels);
  labelLayout.zoom = camera.zoom;
  drawLabels(canvas, labelLayout.labels, scene.glyphs);
}

/** Records one frame. `scene` is `null`, and the frame empty, until the label font has loaded. */
export function recordFrame(scene: GalaxyScene | null, state: FrameState): SkPicture {
  'worklet';
  const canvas = RECORDER.beginRecording();
  if (scene !== null) drawScene(canvas, scene, state);
  return RECORDER.finishRecordingAsPicture();
}
