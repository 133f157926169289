export const MAX_USER_SCALE_COUNT = 10_000;
export const MAX_PATTERN_COUNT = 2_000;
export const DEGREE_COUNT_RANGE = { min: 2, max: 72 } as const;
