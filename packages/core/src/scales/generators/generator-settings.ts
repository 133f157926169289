import { OCTAVE_PERIOD } from '../degrees';
import type { ScalePitches } from '../scale-schema';
import { createEqualDivisionPitches, type EqualDivision } from './equal-division';
import { createHarmonicSegmentPitches, type HarmonicSegment } from './harmonic-segment';
import { createMosPitches, resolveMosMode, type MosParameters } from './moment-of-symmetry';
import { MOS_PRESETS } from './mos-presets';
import { createProductSet, createProductSetPitches, type ProductSet } from './product-set';

export const TUNING_FAMILY_IDS = ['equalDivision', 'mos', 'harmonicSegment', 'productSet'] as const;

export type TuningFamilyId = (typeof TUNING_FAMILY_IDS)[number];

/** The selected family, and the parameters of every family, so that switching loses none. */
export interface GeneratorSettings {
  familyId: TuningFamilyId;
  equalDivision: EqualDivision;
  mos: MosParameters;
  harmonicSegment: HarmonicSegment;
  productSet: ProductSet;
}

export const DEFAULT_GENERATOR_SETTINGS: GeneratorSettings = {
  familyId: 'equalDivision',
  equalDivision: { divisionCount: 19, period: OCTAVE_PERIOD },
  mos: MOS_PRESETS.meantone,
  harmonicSegment: { seriesId: 'harmonic', firstHarmonic: 8, preferredNoteCount: null },
  productSet: createProductSet('hexany', [1, 3, 5, 7]),
};

export function generatePitches(settings: GeneratorSettings): ScalePitches {
  switch (settings.familyId) {
    case 'equalDivision':
      return createEqualDivisionPitches(settings.equalDivision);
    case 'mos':
      return createMosPitches(resolveMosMode(settings.mos));
    case 'harmonicSegment':
      return createHarmonicSegmentPitches(settings.harmonicSegment);
    case 'productSet':
      return createProductSetPitches(settings.productSet);
  }
}
