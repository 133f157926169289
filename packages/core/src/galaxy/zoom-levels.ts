export const ZOOM_RANGE = { min: 1, max: 16 } as const;

/** A ratio is visible when its denominator is at most this times the zoom. */
export const DENOMINATORS_PER_ZOOM = 4;

/** The zoom values at which the camera comes to rest. */
export const ZOOM_LEVELS = [1, 1.25, 1.5, 1.75, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 10, 12, 14, 16];

/** Returns the highest level that is at most `zoom`. */
export function getZoomLevel(zoom: number): number {
  'worklet';
  return ZOOM_LEVELS.reduce((highestLevel, level) => (level <= zoom ? level : highestLevel));
}

/** Returns the index in `ZOOM_LEVELS` of the highest level that is at most `zoom`. */
export function getZoomLevelIndex(zoom: number): number {
  'worklet';
  return ZOOM_LEVELS.indexOf(getZoomLevel(zoom));
}

/** Returns the lowest level above `zoom`, or the maximum zoom. */
export function getNextZoomLevel(zoom: number): number {
  'worklet';
  return ZOOM_LEVELS.find((level) => level > zoom) ?? ZOOM_RANGE.max;
}

export function getNearestZoomLevel(zoom: number): number {
  'worklet';
  const lowerLevel = getZoomLevel(zoom);
  const upperLevel = getNextZoomLevel(zoom);
  return zoom - lowerLevel < upperLevel - zoom ? lowerLevel : upperLevel;
}
