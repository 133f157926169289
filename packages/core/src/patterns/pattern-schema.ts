import * as z from 'zod';

import { DEGREE_COUNT_RANGE } from '../common/limits';
import { MAX_RANDOM_SEED } from '../common/random';
import { createIntegerSchema } from '../common/range-schemas';
import {
  LAUNCH_COLUMN_COUNTS,
  MAX_LAUNCH_COLUMN_COUNT,
  PLAYBACK_MODES,
  STEP_COUNT_RANGE,
  STEP_LENGTHS,
  STEP_OCTAVE_RANGE,
  VELOCITY_RANGE,
} from './pattern-constants';

const stepSchema = z.object({
  on: z.boolean(),
  degree: createIntegerSchema({ min: 0, max: DEGREE_COUNT_RANGE.max - 1 }),
  octave: createIntegerSchema(STEP_OCTAVE_RANGE),
  velocity: createIntegerSchema(VELOCITY_RANGE),
});

export type Step = z.infer<typeof stepSchema>;

export const patternSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  scaleId: z.string().min(1),
  mode: z.enum(PLAYBACK_MODES),
  stepCount: createIntegerSchema(STEP_COUNT_RANGE),
  stepLength: z.enum(STEP_LENGTHS),
  steps: z.array(stepSchema).length(STEP_COUNT_RANGE.max),
  /** Indexed by degree, then column. A row that is absent has every cell off. */
  launchGrid: z
    .array(z.array(z.boolean()).length(MAX_LAUNCH_COLUMN_COUNT))
    .max(DEGREE_COUNT_RANGE.max),
  launchColumns: z.literal(LAUNCH_COLUMN_COUNTS),
  /** Determines the step order in random mode, so that an export matches playback. */
  randomSeed: createIntegerSchema({ min: 0, max: MAX_RANDOM_SEED }),
  /** Set when the pattern's scale was deleted; `deletedScaleName` is `null` if it is unknown. */
  rebindNotice: z.object({ deletedScaleName: z.string().nullable() }).nullable(),
  updatedAt: z.string(),
});

export type Pattern = z.infer<typeof patternSchema>;
