import type { PlaybackMode, StepLength } from './pattern-constants';

export const EXAMPLE_IDS = ['maqam', 'raga', 'gamelan', 'dastgah', 'triads', 'overtones'] as const;

export type ExampleId = (typeof EXAMPLE_IDS)[number];

export interface ExampleScore {
  scaleId: string;
  tempoBpm: number;
  mode: PlaybackMode;
  stepLength: StepLength;
  /** One token a step: a distance in degrees from the root of `melodyOctave`, or `.` for a rest. */
  melody: string;
  melodyOctave: number;
  /** Repeats along the melody. */
  velocities: number[];
  /** One token a column, 8 or 16 in all: degrees joined by `+`, or `.` for none. */
  grid: string;
}

export const EXAMPLE_SCORES: Record<ExampleId, ExampleScore> = {
  // Rises from the lower fifth, rests on the neutral third and descends, over root and fifth.
  maqam: {
    scaleId: 'maqam-rast',
    tempoBpm: 96,
    mode: 'forward',
    stepLength: '1/8',
    melody: '0 . -3 -2 -1 0 1 2   . 1 2 3 4 . 5 4   4 5 6 7 . 6 5 4   3 2 3 1 2 1 0 .',
    melodyOctave: 0,
    velocities: [118, 80, 92, 112, 96, 82, 108, 88],
    grid: '0 . . . 4 . . .',
  },
  // The ascent omits Sa and Pa, and the cadence is Pa Re. The grid is the tanpura.
  raga: {
    scaleId: 'raga-yaman',
    tempoBpm: 104,
    mode: 'forward',
    stepLength: '1/8',
    melody: '-1 1 2 . 3 5 6 .   7 . 6 5 4 . 3 2   3 5 6 8 7 6 5 4   1 . 2 1 -1 1 0 .',
    melodyOctave: 1,
    velocities: [114, 88, 106, 84],
    grid: '4 . 0 . 0 . 0 .',
  },
  // The grid interlocks three-note figures. The steps double each fourth note, after a gong.
  gamelan: {
    scaleId: 'pelog-selisir-peliatan',
    tempoBpm: 92,
    mode: 'forward',
    stepLength: '1/16',
    melody: '-5 . . . 1 . . .   3 . . . 2 . . .   3 . . . 1 . 0 .   -2 . -1 . 2 . 3 .',
    melodyOctave: -1,
    velocities: [124, 100, 108, 100],
    grid: '0+3 1 2 0+3 1 2 0+3 1   3 2 1+4 3 2 1+4 3 2',
  },
  // A dance in 6/8 that circles the neutral second and closes from the degree below the root.
  dastgah: {
    scaleId: 'dastgah-e-shur',
    tempoBpm: 88,
    mode: 'forward',
    stepLength: '1/8T',
    melody: '-1 0 1 2 . 1   2 . 3 2 1 .   3 . 4 3 2 1   2 1 -1 0 . -7',
    melodyOctave: 0,
    velocities: [118, 78, 96, 108, 88, 82],
    grid: '. . . . . . . .',
  },
  // I, vi, IV and V: the four chords are beatless in this scale.
  triads: {
    scaleId: 'just-major',
    tempoBpm: 72,
    mode: 'forward',
    stepLength: '1/8',
    melody: '2 1 0 . -2 . 0 2   3 2 0 . 1 . . .   4 3 2 . 5 4 2 .   3 2 0 -2 -1 . 1 .',
    melodyOctave: 1,
    velocities: [120, 96, 108, 92],
    grid: '0+2+4 . 2+4 . 0+2+5 . 2+5 .   0+3+5 . 3+5 . 1+4+6 . 4+6 1',
  },
  // Sweeps harmonics 8 to 18 and back over 4:5:6:7 chords.
  overtones: {
    scaleId: 'harmonic-series-8-16',
    tempoBpm: 100,
    mode: 'pingpong',
    stepLength: '1/16',
    melody: '0 1 2 3 4 5 6 7 8',
    melodyOctave: 1,
    velocities: [104, 66, 84, 70],
    grid: '0+4 . . 2+6 . . 0+4 .   0+2+4+6 . . 2+6 . . 4+6 .',
  },
};
