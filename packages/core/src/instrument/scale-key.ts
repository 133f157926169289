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
