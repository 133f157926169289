import { getPositiveModulo } from '../common/numbers';
import { OCTAVE_CENTS } from './cents';

/** Returns the hue of a pitch in degrees. Pitches an octave apart have the same hue. */
export function getPitchHue(cents: number): number {
  return (360 * getPositiveModulo(cents, OCTAVE_CENTS)) / OCTAVE_CENTS;
}
