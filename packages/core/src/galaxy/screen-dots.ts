import { convertFieldToScreen, getFieldRadius, type Camera, type Viewport } from './camera';
import type { Vector } from './field-geometry';
import type { GalaxyDot } from './galaxy-dots';
import { getNextZoomLevel, getZoomLevel } from './zoom-levels';

const MAX_TAP_EDGE_DISTANCE = 22;

/** A dot this many radii outside the viewport can still reach into it with its glow or ring. */
const CULLING_MARGIN_RADII = 3;

/** A dot as it is drawn. `x`, `y` and `radius` are in screen points. */
export interface ScreenDot extends Vector {
  radius: number;
  dot: GalaxyDot;
  /** The index of `dot` in the projected list. */
  dotIndex: number;
}

/**
 * Returns the dots in or near the viewport. Between two zoom levels, a dot of the upper level
 * grows from nothing and has its full radius at its `minZoom`.
 */
export function projectDots(
  dots: readonly GalaxyDot[],
  camera: Camera,
  viewport: Viewport,
): ScreenDot[] {
  'worklet';
  const { zoom } = camera;
  const zoomLevel = getZoomLevel(zoom);
  const upperLevel = zoom === zoomLevel ? zoomLevel : getNextZoomLevel(zoom);
  const fieldRadius = getFieldRadius(zoom, viewport);
  const root = convertFieldToScreen({ x: 0, y: 0 }, camera, viewport);

  const screenDots: ScreenDot[] = [];
  for (let dotIndex = 0; dotIndex < dots.length; dotIndex += 1) {
    const dot = dots[dotIndex];
    if (dot.minZoom > upperLevel) continue;
    const x = root.x + dot.x * fieldRadius;
    const y = root.y + dot.y * fieldRadius;
    const margin = CULLING_MARGIN_RADII * dot.radius;
    if (x < -margin || x > viewport.width + margin) continue;
    if (y < -margin || y > viewport.height + margin) continue;
    const growth = dot.minZoom <= zoom ? 1 : (zoom - zoomLevel) / (dot.minZoom - zoomLevel);
    screenDots.push({ x, y, radius: dot.radius * growth, dot, dotIndex });
  }
  return screenDots;
}

export function isOnScreen({ x, y }: Vector, viewport: Viewport): boolean {
  'worklet';
  return x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
}

/** Counts the visible dots whose centre is inside the viewport. */
export function countOnScreenDots(
  dots: readonly GalaxyDot[],
  camera: Camera,
  viewport: Viewport,
): number {
  'worklet';
  return projectDots(dots, camera, viewport).filter((dot) => isOnScreen(dot, viewport)).length;
}

/** Returns the dot whose edge is nearest to `point`, or `null` if none is near enough to tap. */
export function findTouchedDot(screenDots: readonly ScreenDot[], point: Vector): GalaxyDot | null {
  const candidates = screenDots
    .map(({ x, y, radius, dot }) => {
      const centerDistance = Math.hypot(x - point.x, y - point.y);
      return { dot, centerDistance, edgeDistance: Math.max(0, centerDistance - radius) };
    })
    .filter(({ edgeDistance }) => edgeDistance <= MAX_TAP_EDGE_DISTANCE)
    .sort(
      (first, second) =>
        first.edgeDistance - second.edgeDistance || first.centerDistance - second.centerDistance,
    );
  return candidates[0]?.dot ?? null;
}
