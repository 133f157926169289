import { getPitchHue } from '@kleisma/core';

/** Opacity of a key or cell that is not sounding. */
export const RESTING_PITCH_OPACITY = 0.17;

/** Returns the colour that identifies a pitch on every screen. */
export function getPitchColor(cents: number, opacity: number = 1): string {
  return `hsla(${Math.round(getPitchHue(cents))}, 78%, 64%, ${opacity})`;
}

/** Returns a lighter pitch colour, which has 4.5:1 contrast on dark surfaces at every hue. */
export function getPitchTextColor(cents: number): string {
  return `hsl(${Math.round(getPitchHue(cents))}, 85%, 78%)`;
}
