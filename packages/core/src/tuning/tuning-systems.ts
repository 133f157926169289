import { OCTAVE_CENTS } from './cents';

export const TEMPERAMENT_IDS = ['12tet', '19tet', '22tet', '31tet', '53tet'] as const;
export const TUNING_IDS = [...TEMPERAMENT_IDS, 'ji'] as const;

export type TuningId = (typeof TUNING_IDS)[number];

export interface Tuning {
  id: TuningId;
  /** `null` for `ji`, which plays each degree's own cents. */
  stepCents: number | null;
}

export const TUNINGS: Readonly<Record<TuningId, Tuning>> = {
  '12tet': { id: '12tet', stepCents: OCTAVE_CENTS / 12 },
  '19tet': { id: '19tet', stepCents: OCTAVE_CENTS / 19 },
  '22tet': { id: '22tet', stepCents: OCTAVE_CENTS / 22 },
  '31tet': { id: '31tet', stepCents: OCTAVE_CENTS / 31 },
  '53tet': { id: '53tet', stepCents: OCTAVE_CENTS / 53 },
  ji: { id: 'ji', stepCents: null },
};
