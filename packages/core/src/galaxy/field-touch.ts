import { panCamera, type Camera, type Viewport } from './camera';
import { findOutwardDirection, pinchCamera } from './camera-zoom';
import type { Vector } from './field-geometry';

const MIN_PAN_DISTANCE = 12;
/** Below a fingertip's width, a small error in the span would be a large change of zoom. */
const MIN_PINCH_SPAN = 32;

/** The fingers on the field, from the first one down to the last one up. */
export interface FieldTouch {
  /** A press becomes a pan when it moves, and either becomes a pinch with a second finger. */
  kind: 'press' | 'pan' | 'pinch';
  /** The screen positions that the camera has followed so far. */
  fingers: readonly Vector[];
  /** From `findOutwardDirection` when the last finger went down. */
  outwardDirectionCents: number | null;
}

function getDistance(first: Vector, second: Vector): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function getCentroid(fingers: readonly Vector[]): Vector {
  'worklet';
  return {
    x: fingers.reduce((sum, finger) => sum + finger.x, 0) / fingers.length,
    y: fingers.reduce((sum, finger) => sum + finger.y, 0) / fingers.length,
  };
}

/** Returns twice the mean distance from the centroid: for two fingers, the distance between them. */
function getSpan(fingers: readonly Vector[]): number {
  'worklet';
  const centroid = getCentroid(fingers);
  const totalDistance = fingers.reduce((sum, finger) => sum + getDistance(finger, centroid), 0);
  return Math.max(MIN_PINCH_SPAN, (2 * totalDistance) / fingers.length);
}

/** Returns the touch after a finger goes down. `fingers` includes those that were down already. */
export function startFieldTouch(
  fingers: readonly Vector[],
  camera: Camera,
  viewport: Viewport,
): FieldTouch {
  'worklet';
  return {
    kind: fingers.length > 1 ? 'pinch' : 'press',
    fingers,
    outwardDirectionCents: findOutwardDirection(camera, getCentroid(fingers), viewport),
  };
}

/** Returns `touch` and `camera` after the fingers have moved to `fingers`. */
export function moveFieldTouch(
  touch: FieldTouch,
  fingers: readonly Vector[],
  camera: Camera,
  viewport: Viewport,
): { touch: FieldTouch; camera: Camera } {
  'worklet';
  const movedTouch = { ...touch, fingers };
  // A lifted finger changes the centroid and the span without any movement.
  if (fingers.length !== touch.fingers.length) return { touch: movedTouch, camera };

  const start = getCentroid(touch.fingers);
  const end = getCentroid(fingers);
  if (touch.kind === 'press') {
    const isPan = getDistance(start, end) >= MIN_PAN_DISTANCE;
    return { touch: isPan ? { ...movedTouch, kind: 'pan' } : touch, camera };
  }

  const pannedCamera = panCamera(camera, { x: end.x - start.x, y: end.y - start.y }, viewport);
  if (fingers.length === 1) return { touch: movedTouch, camera: pannedCamera };
  const update = {
    scaleChange: getSpan(fingers) / getSpan(touch.fingers),
    focalPoint: end,
    outwardDirectionCents: touch.outwardDirectionCents,
  };
  return { touch: movedTouch, camera: pinchCamera(pannedCamera, update, viewport) };
}
