export const MAX_LIVE_NOTE_COUNT = 8;

/** The synth drops a note outside this range. */
export const PLAYABLE_HZ_RANGE = { min: 8, max: 20_000 } as const;
