import * as z from 'zod';

import { createScalePitches, OCTAVE_PERIOD, ROOT_DEGREE } from '../scales/degrees';
import { scalePitchesSchema } from '../scales/scale-schema';

export const draftSchema = scalePitchesSchema.safeExtend({
  /** The scale that the draft was loaded from, or `null` for a new scale. */
  sourceScaleId: z.string().min(1).nullable(),
});

/** The scale being built in Galaxy. */
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = {
  ...createScalePitches([ROOT_DEGREE], OCTAVE_PERIOD),
  sourceScaleId: null,
};
