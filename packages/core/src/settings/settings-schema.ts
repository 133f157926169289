import * as z from 'zod';

import { createIntegerSchema, createNumberSchema } from '../common/range-schemas';
import { TUNING_IDS } from '../tuning/tuning-systems';
import {
  FX_RANGES,
  GLIDE_MS_RANGE,
  OCTAVE_COUNT_RANGE,
  OCTAVE_SHIFT_RANGE,
  ROOT_HZ_RANGE,
  SOUND_IDS,
  TEMPO_BPM_RANGE,
  UNIT_RANGE,
} from './settings-constants';

const fxStateSchema = z.object({
  cutoffHz: createNumberSchema(FX_RANGES.cutoffHz),
  resonance: createNumberSchema(FX_RANGES.resonance),
  reverbSize: createNumberSchema(FX_RANGES.reverbSize),
  reverbMix: createNumberSchema(FX_RANGES.reverbMix),
  delayMs: createIntegerSchema(FX_RANGES.delayMs),
  delayFeedback: createNumberSchema(FX_RANGES.delayFeedback),
});

export type FxState = z.infer<typeof fxStateSchema>;

export const settingsSchema = z.object({
  activeScaleId: z.string().min(1),
  activePatternId: z.string().min(1),
  tuningMode: z.enum(['auto', 'manual']),
  manualTuningId: z.enum(TUNING_IDS).nullable(),
  rootHz: createNumberSchema(ROOT_HZ_RANGE),
  sound: z.enum(SOUND_IDS),
  glideOn: z.boolean(),
  glideMs: createIntegerSchema(GLIDE_MS_RANGE),
  tempo: createIntegerSchema(TEMPO_BPM_RANGE),
  fx: fxStateSchema,
  octaveCount: createIntegerSchema(OCTAVE_COUNT_RANGE),
  octaveShift: createIntegerSchema(OCTAVE_SHIFT_RANGE),
  masterVolume: createNumberSchema(UNIT_RANGE),
  hapticsOn: z.boolean(),
  isGalaxyHintDismissed: z.boolean(),
  /** The banner about unreadable records returns when their count exceeds this. */
  dismissedUnreadableCount: z.int().nonnegative(),
});

export type Settings = z.infer<typeof settingsSchema>;
