import { isInRange } from '../common/numbers';
import { getFrequencyHz, type PitchContext } from '../tuning/pitch-context';
import { PLAYABLE_HZ_RANGE } from './instrument-limits';

/** Identifies a playable key independently of its position on screen. */
export interface ScaleKey {
  degreeIndex: number;
  /** The number of periods above the root. */
  octaveOffset: number;
}

/** `null` stands for a position outside every key, and equals only itself. */
export function isSameKey(first: ScaleKey | null, second: ScaleKey | null): boolean {
  return first?.degreeIndex === second?.degreeIndex && first?.octaveOffset === second?.octaveOffset;
}

export function getKeyFrequencyHz(context: PitchContext, key: ScaleKey): number {
  return getFrequencyHz(context, key.degreeIndex, key.octaveOffset);
}

export function isKeyPlayable(context: PitchContext, key: ScaleKey): boolean {
  return isInRange(getKeyFrequencyHz(context, key), PLAYABLE_HZ_RANGE);
}
