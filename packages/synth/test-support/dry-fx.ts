import { DEFAULT_FX } from '@kleisma/core';

/** Filter open, no reverb and no delay. */
export const DRY_FX = { ...DEFAULT_FX, reverbMix: 0 };
