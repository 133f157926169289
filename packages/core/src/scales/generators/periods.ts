import { createRatioDegree } from '../degrees';

export const OCTAVE_PERIOD = createRatioDegree(2, 1);

/** The periods that can be chosen without typing. */
export const NAMED_PERIODS = {
  octave: OCTAVE_PERIOD,
  tritave: createRatioDegree(3, 1),
  fifth: createRatioDegree(3, 2),
} as const;

/** From a tenth of a semitone to eight octaves. */
export const TYPED_PERIOD_CENTS_RANGE = { min: 10, max: 9600 } as const;
