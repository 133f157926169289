import { haveSamePitches, replaceScalePitches } from '../scale-pitches';
import type { Scale, ScalePitches } from '../scale-schema';

/**
 * Replaces the pitches of `scale` with typed ones. A changed pitch makes the scale a fixed tuning,
 * so that Auto plays what was typed.
 */
export function setTypedPitches(scale: Scale, pitches: ScalePitches): Scale {
  const isFixedTuning = scale.isFixedTuning || !haveSamePitches(scale, pitches);
  return { ...replaceScalePitches(scale, pitches), isFixedTuning };
}
