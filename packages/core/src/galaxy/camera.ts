import { getOutermostDistance, getRootDistance, type Vector } from './field-geometry';
import { getNearestZoomLevel } from './zoom-levels';

const FIELD_RADIUS_FRACTION = 0.475;
const ZOOM_EXPONENT = 0.75;

/** A fling travels as far as its release velocity would in this time. */
const FLING_SECONDS = 0.25;

/** `x` and `y` are the field position at the centre of the viewport. */
export interface Camera extends Vector {
  zoom: number;
}

export interface Viewport {
  width: number;
  height: number;
}

export const INITIAL_CAMERA: Camera = { x: 0, y: 0, zoom: 1 };

/** Returns the length of the viewport's shorter side, in field units. */
export function getViewSpan(zoom: number): number {
  'worklet';
  return 1 / (FIELD_RADIUS_FRACTION * zoom ** ZOOM_EXPONENT);
}

/** Returns the length of one field unit, in screen points. */
export function getFieldRadius(zoom: number, viewport: Viewport): number {
  'worklet';
  return Math.min(viewport.width, viewport.height) / getViewSpan(zoom);
}

export function convertFieldToScreen(position: Vector, camera: Camera, viewport: Viewport): Vector {
  'worklet';
  const fieldRadius = getFieldRadius(camera.zoom, viewport);
  return {
    x: viewport.width / 2 + (position.x - camera.x) * fieldRadius,
    y: viewport.height / 2 + (position.y - camera.y) * fieldRadius,
  };
}

export function convertScreenToField(point: Vector, camera: Camera, viewport: Viewport): Vector {
  'worklet';
  const fieldRadius = getFieldRadius(camera.zoom, viewport);
  return {
    x: camera.x + (point.x - viewport.width / 2) / fieldRadius,
    y: camera.y + (point.y - viewport.height / 2) / fieldRadius,
  };
}

/** Keeps the centre of the view within the outermost visible ratio. */
export function clampCamera(camera: Camera): Camera {
  'worklet';
  const factor = Math.min(1, getOutermostDistance(camera.zoom) / getRootDistance(camera));
  return { x: camera.x * factor, y: camera.y * factor, zoom: camera.zoom };
}

/** Moves the field with a finger that moved by `translation` screen points. */
export function panCamera(camera: Camera, translation: Vector, viewport: Viewport): Camera {
  'worklet';
  const fieldRadius = getFieldRadius(camera.zoom, viewport);
  return clampCamera({
    x: camera.x - translation.x / fieldRadius,
    y: camera.y - translation.y / fieldRadius,
    zoom: camera.zoom,
  });
}

/** Returns where the camera stops after a pan released at `velocity` points a second. */
export function flingCamera(camera: Camera, velocity: Vector, viewport: Viewport): Camera {
  'worklet';
  const translation = { x: velocity.x * FLING_SECONDS, y: velocity.y * FLING_SECONDS };
  // The pan may have interrupted a zoom animation between two levels.
  return panCamera({ ...camera, zoom: getNearestZoomLevel(camera.zoom) }, translation, viewport);
}
