import * as z from 'zod';

import { DEGREE_COUNT_RANGE, PERIOD_CENTS_RANGE } from '../common/limits';
import { createNumberSchema } from '../common/range-schemas';

const degreeSchema = z.object({
  cents: z.number().nonnegative(),
  ratioNum: z.int().positive().nullable(),
  ratioDen: z.int().positive().nullable(),
  label: z.string().nullable(),
});

export type Degree = z.infer<typeof degreeSchema>;

function isAscendingWithinPeriod(pitches: { degrees: Degree[]; periodCents: number }): boolean {
  const { degrees, periodCents } = pitches;
  return degrees.every((degree, index) =>
    index === 0
      ? degree.cents === 0
      : degree.cents > degrees[index - 1].cents && degree.cents < periodCents,
  );
}

/** The fields that define pitches. A draft has them too, and may hold the root alone. */
export const scalePitchesSchema = z
  .object({
    degrees: z.array(degreeSchema).min(1).max(DEGREE_COUNT_RANGE.max),
    periodCents: createNumberSchema(PERIOD_CENTS_RANGE),
    periodRatio: z
      .object({ ratioNum: z.int().positive(), ratioDen: z.int().positive() })
      .optional(),
  })
  .refine(isAscendingWithinPeriod, 'degrees must ascend from 0 cents to less than periodCents');

export type ScalePitches = z.infer<typeof scalePitchesSchema>;

export const scaleSchema = scalePitchesSchema.safeExtend({
  id: z.string().min(1),
  name: z.string().min(1),
  tradition: z.string().nullable(),
  builtIn: z.boolean(),
  degrees: scalePitchesSchema.shape.degrees.min(DEGREE_COUNT_RANGE.min),
  /** True for a scale that is itself a tuning, whose degrees Auto never moves. */
  isFixedTuning: z.boolean(),
  aliases: z.array(z.string()).optional(),
  region: z.string().optional(),
  /** The citation of a built-in scale, or the description line of an imported file. */
  reference: z.string().optional(),
  /** The root frequency that an imported file's reference pitch implies. */
  referenceRootHz: z.number().positive().optional(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Scale = z.infer<typeof scaleSchema>;
