export const SOUND_IDS = ['sine', 'organ', 'pad', 'jazzPiano'] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export const ROOT_HZ_RANGE = { min: 20, max: 2000 } as const;
export const GLIDE_MS_RANGE = { min: 0, max: 1000 } as const;
export const TEMPO_BPM_RANGE = { min: 40, max: 240 } as const;
export const OCTAVE_COUNT_RANGE = { min: 2, max: 4 } as const;
export const OCTAVE_SHIFT_RANGE = { min: -3, max: 3 } as const;
export const UNIT_RANGE = { min: 0, max: 1 } as const;

export const FX_RANGES = {
  cutoffHz: { min: 80, max: 18_000 },
  resonance: UNIT_RANGE,
  reverbSize: UNIT_RANGE,
  reverbMix: UNIT_RANGE,
  delayMs: { min: 20, max: 1500 },
  delayFeedback: { min: 0, max: 0.9 },
} as const;
