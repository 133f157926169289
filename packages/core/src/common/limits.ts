export const MAX_USER_SCALE_COUNT = 10_000;
export const MAX_PATTERN_COUNT = 2_000;
export const DEGREE_COUNT_RANGE = { min: 2, max: 72 } as const;

/** From a tenth of a semitone to twelve octaves. */
export const PERIOD_CENTS_RANGE = { min: 10, max: 14_400 } as const;
