import { haveSamePitches } from '../scale-pitches';
import type { Scale, ScalePitches } from '../scale-schema';

/**
 * Returns the first of `scales` that plays `pitches` exactly. A scale that is not a fixed tuning
 * does not count, because Auto may move its degrees.
 */
export function findSavedTuning(scales: Iterable<Scale>, pitches: ScalePitches): Scale | null {
  for (const scale of scales) {
    if (scale.isFixedTuning && haveSamePitches(scale, pitches)) return scale;
  }
  return null;
}
