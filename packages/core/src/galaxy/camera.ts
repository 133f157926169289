import { getOutermostDistance, getRootDistance, type Vector } from './field-geometry';
import { getNearestZoomLevel } from './zoom-levels';

const FIELD_RADIUS_FRACTION = 0.475;
const ZOOM_EXPONENT = 0.75;

/** In a smaller field the dots of 1× touch, because they keep their screen size. */
const MIN_FIELD_SIZE = 305;
/** At this multiple of the viewport's height, 1× crops only the rim of background points. */
const MAX_FIELD_OVERFLOW = 1.2;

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

/** Returns the side of the square that the field fills at 1×, in screen points. */
function getFieldSize({ width, height }: Viewport): number {
  'worklet';
  return Math.min(width, Math.max(height, Math.min(MIN_FIELD_SIZE, MAX_FIELD_OVERFLOW * height)));
}

/** Returns how many field units fit across the square that the field fills at 1×. */
export function getViewSpan(zoom: number): number {
  'worklet';
  return 1 / (FIELD_RADIUS_FRACTION * zoom ** ZOOM_EXPONENT);
}

/** Returns the length of one field unit, in screen points. */
export function getFieldRadius(zoom: number, viewport: Viewport): number {
  'worklet';
  return getFieldSize(viewport) / getViewSpan(zoom);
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
