import { FX_RANGES } from './settings-constants';
import type { FxState } from './settings-schema';

/** Filter open, a little reverb, no delay. */
export const DEFAULT_FX: FxState = {
  cutoffHz: FX_RANGES.cutoffHz.max,
  resonance: 0,
  // Exactly the hall: a size between two rooms runs a second convolver.
  reverbSize: 0.5,
  reverbMix: 0.18,
  delayMs: 300,
  delayFeedback: 0,
};
