export const PLAYBACK_MODES = ['forward', 'reverse', 'pingpong', 'random'] as const;
export const STEP_LENGTHS = ['1/4', '1/8', '1/8T', '1/16', '1/16T', '1/32'] as const;
export const LAUNCH_COLUMN_COUNTS = [8, 16] as const;

export type PlaybackMode = (typeof PLAYBACK_MODES)[number];
export type StepLength = (typeof STEP_LENGTHS)[number];

export const STEP_COUNT_RANGE = { min: 1, max: 32 } as const;
export const STEP_OCTAVE_RANGE = { min: -2, max: 2 } as const;
export const VELOCITY_RANGE = { min: 1, max: 127 } as const;
export const MAX_LAUNCH_COLUMN_COUNT = 16;

/** The velocity of new steps, grid notes and live notes. */
export const DEFAULT_VELOCITY = 100;
