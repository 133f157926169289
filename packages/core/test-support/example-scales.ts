import { buildScale } from './builders';

export const TRIAD_SCALE = buildScale({
  name: 'Triad',
  pitches: [
    [5, 4],
    [3, 2],
  ],
  isFixedTuning: true,
});

export const SEPTIMAL_SCALE = buildScale({
  id: 'septimal',
  name: 'Septimal',
  pitches: [
    [5, 4],
    [3, 2],
    [7, 4],
  ],
});
