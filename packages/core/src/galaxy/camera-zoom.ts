import { clampToRange } from '../common/numbers';
import {
  clampCamera,
  convertScreenToField,
  getFieldRadius,
  getViewSpan,
  INITIAL_CAMERA,
  type Camera,
  type Viewport,
} from './camera';
import {
  getDirectionCents,
  getFieldPosition,
  getOutermostDistance,
  getRootDistance,
  type Vector,
} from './field-geometry';
import { INTERVAL_DOTS } from './galaxy-dots';
import { countOnScreenDots } from './screen-dots';
import { getNearestZoomLevel, getZoomLevel, ZOOM_RANGE } from './zoom-levels';

// Each ratio that a zoom reveals lies outside the earlier ones, so a plain zoom on the centre would
// show only the root. These functions move the camera outward to the dense ring of the field.

/** Insets from the outermost visible ratio, as fractions of the viewport's shorter side. */
const DENSE_RING_INSET = 0.55;
const MAX_ANCHORED_INSET = 1;

const MIN_ON_SCREEN_DOT_COUNT = 6;
/** Where the dense ring is sparse, as around 0 cents, the camera tries these in order. */
const SEARCH_INSETS = [DENSE_RING_INSET, 0.45, 0.35, 0.25];
const SEARCH_TURNS_CENTS = [0, 25, -25, 50, -50, 100, -100, 200, -200, 400, -400, 600];
const ROOT_NEIGHBORHOOD_DISTANCE = 0.3;
const MIN_DIRECTED_DISTANCE = 0.01;
/** Down the screen, with 7/5 and 11/8 in view at 8×. */
const DEFAULT_DIRECTION_CENTS = 585;
/** Zooming out below this value returns the root to the centre. */
const RECENTER_ZOOM = 2;

export interface PinchUpdate {
  /** The factor by which the distance between the fingers changed since the last update. */
  scaleChange: number;
  focalPoint: Vector;
  /** From `findOutwardDirection` at the start of the pinch. */
  outwardDirectionCents: number | null;
}

function getInsetDistance(zoom: number, inset: number, viewport: Viewport): number {
  'worklet';
  const shorterSide = Math.min(viewport.width, viewport.height) / getFieldRadius(zoom, viewport);
  return Math.max(0, getOutermostDistance(zoom) - inset * shorterSide);
}

function getCameraDirectionCents(camera: Camera): number {
  'worklet';
  const isCentered = getRootDistance(camera) < MIN_DIRECTED_DISTANCE;
  return isCentered ? DEFAULT_DIRECTION_CENTS : getDirectionCents(camera);
}

function moveToDistance(camera: Camera, distance: number): Camera {
  'worklet';
  return { ...getFieldPosition(getCameraDirectionCents(camera), distance), zoom: camera.zoom };
}

/** Follows the dense ring in one direction. The camera's offset from that path decays. */
function zoomInOutward(
  camera: Camera,
  zoom: number,
  directionCents: number,
  viewport: Viewport,
): Camera {
  'worklet';
  const start = getFieldPosition(
    directionCents,
    getInsetDistance(camera.zoom, DENSE_RING_INSET, viewport),
  );
  const end = getFieldPosition(directionCents, getInsetDistance(zoom, DENSE_RING_INSET, viewport));
  const decay = (camera.zoom / zoom) ** 2;
  return { x: end.x + (camera.x - start.x) * decay, y: end.y + (camera.y - start.y) * decay, zoom };
}

/** Keeps `anchor` at its screen position until the view nears the empty centre or 1×. */
function zoomAtAnchor(camera: Camera, zoom: number, anchor: Vector, viewport: Viewport): Camera {
  'worklet';
  const spanRatio = getViewSpan(zoom) / getViewSpan(camera.zoom);
  const x = anchor.x + (camera.x - anchor.x) * spanRatio;
  const y = anchor.y + (camera.y - anchor.y) * spanRatio;

  if (zoom < camera.zoom) {
    const startZoom = Math.min(camera.zoom, RECENTER_ZOOM);
    const factor = Math.min(1, (zoom - ZOOM_RANGE.min) / (startZoom - ZOOM_RANGE.min));
    return { x: x * factor, y: y * factor, zoom };
  }

  // A camera that was panned inside the limit catches up gradually.
  const deficit =
    getInsetDistance(camera.zoom, MAX_ANCHORED_INSET, viewport) - getRootDistance(camera);
  const minDistance =
    getInsetDistance(zoom, MAX_ANCHORED_INSET, viewport) - Math.max(0, deficit) * spanRatio;
  const anchoredCamera = { x, y, zoom };
  return getRootDistance(anchoredCamera) < minDistance
    ? moveToDistance(anchoredCamera, minDistance)
    : anchoredCamera;
}

/** Returns the direction in which a pinch near the root leads, or `null` for any other pinch. */
export function findOutwardDirection(
  camera: Camera,
  focalPoint: Vector,
  viewport: Viewport,
): number | null {
  'worklet';
  const anchor = convertScreenToField(focalPoint, camera, viewport);
  const isNearRoot = getRootDistance(anchor) < ROOT_NEIGHBORHOOD_DISTANCE;
  return isNearRoot ? getCameraDirectionCents(camera) : null;
}

export function pinchCamera(camera: Camera, update: PinchUpdate, viewport: Viewport): Camera {
  'worklet';
  const zoom = clampToRange(camera.zoom * update.scaleChange, ZOOM_RANGE);
  if (update.outwardDirectionCents !== null && zoom > camera.zoom) {
    return clampCamera(zoomInOutward(camera, zoom, update.outwardDirectionCents, viewport));
  }
  const anchor = convertScreenToField(update.focalPoint, camera, viewport);
  return clampCamera(zoomAtAnchor(camera, zoom, anchor, viewport));
}

function hasEnoughDots(camera: Camera, viewport: Viewport): boolean {
  'worklet';
  return countOnScreenDots(INTERVAL_DOTS, camera, viewport) >= MIN_ON_SCREEN_DOT_COUNT;
}

/** Moves `camera` to the nearest part of the dense ring that has enough dots on screen. */
function moveToDenseRing(camera: Camera, viewport: Viewport): Camera {
  'worklet';
  const { zoom } = camera;
  const directionCents = getCameraDirectionCents(camera);
  const distances = SEARCH_INSETS.map((inset) => getInsetDistance(zoom, inset, viewport));
  const candidates = SEARCH_TURNS_CENTS.flatMap((turnCents) =>
    distances.map((distance) => ({
      ...getFieldPosition(directionCents + turnCents, distance),
      zoom,
    })),
  );
  return candidates.find((candidate) => hasEnoughDots(candidate, viewport)) ?? candidates[0];
}

/** Returns where the camera rests after a zoom: at a zoom level, with dots on screen. */
export function settleCamera(camera: Camera, viewport: Viewport): Camera {
  'worklet';
  const levelCamera = clampCamera({ ...camera, zoom: getNearestZoomLevel(camera.zoom) });
  if (levelCamera.zoom === ZOOM_RANGE.min) return INITIAL_CAMERA;
  return hasEnoughDots(levelCamera, viewport)
    ? levelCamera
    : moveToDenseRing(levelCamera, viewport);
}

/** Zooms to the next power of two in `direction`, toward the dense ring. */
export function stepCameraZoom(
  camera: Camera,
  direction: 'in' | 'out',
  viewport: Viewport,
): Camera {
  // Between two levels the previous step is still animating, and counts as complete.
  const isAtLevel = camera.zoom === getZoomLevel(camera.zoom);
  const exponent = isAtLevel ? Math.log2(camera.zoom) : Math.round(Math.log2(camera.zoom));
  const nextExponent = direction === 'in' ? Math.floor(exponent) + 1 : Math.ceil(exponent) - 1;
  const zoom = clampToRange(2 ** nextExponent, ZOOM_RANGE);
  const distances = [getRootDistance(camera), getInsetDistance(zoom, DENSE_RING_INSET, viewport)];
  const distance = direction === 'in' ? Math.max(...distances) : Math.min(...distances);
  return settleCamera(moveToDistance({ ...camera, zoom }, distance), viewport);
}
