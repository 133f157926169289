import {
  countProductSetNotes,
  createRatioDegree,
  findMosPresetId,
  formatEqualDivisionName,
  getSegmentNoteCount,
  hasEqualSteps,
  OCTAVE_PERIOD,
  resolveMosMode,
  type EqualDivision,
  type GeneratorSettings,
  type HarmonicSegment,
  type MosGenerator,
  type MosParameters,
  type ProductSet,
} from '@kleisma/core';

import { formatCents } from '../../formatting/numbers';
import { formatPeriod } from '../../formatting/scale-summary';
import { i18n } from '../../locales/i18n';

const DIATONIC_SIGNATURE = '5L 2s';

/** From brightest to darkest. */
const DIATONIC_MODE_IDS = [
  'lydian',
  'ionian',
  'mixolydian',
  'dorian',
  'aeolian',
  'phrygian',
  'locrian',
] as const;

export interface TuningDescription {
  title: string;
  summary: string;
  /** The name in My Scales: the title, and whatever else identifies the tuning. */
  scaleName: string;
}

const t = i18n.getFixedT(null, ['explore', 'common']);

/** @example formatGeneratorCents(696.57843) // '696.578' */
export function formatGeneratorCents(cents: number): string {
  return String(Number(cents.toFixed(3)));
}

function formatGenerator(generator: MosGenerator): string {
  return generator.unit === 'cents'
    ? `${formatGeneratorCents(generator.cents)}¢`
    : `${generator.stepCount}\\${generator.divisionCount}`;
}

function formatSummary(noteCount: number, details: string[]): string {
  return [t('common:noteCount', { count: noteCount }), ...details].join(' · ');
}

function describeEqualDivision(equalDivision: EqualDivision): TuningDescription {
  const { divisionCount, period } = equalDivision;
  const title = formatEqualDivisionName(equalDivision);
  const stepSize = t('equalDivision.stepSize', {
    cents: formatCents(period.cents / divisionCount),
  });
  return { title, summary: formatSummary(divisionCount, [stepSize]), scaleName: title };
}

function describeMos(parameters: MosParameters): TuningDescription {
  const mode = resolveMosMode(parameters);
  const { noteCount, largeStepCount, modeIndex } = mode;
  if (hasEqualSteps(mode)) {
    return describeEqualDivision({ divisionCount: noteCount, period: OCTAVE_PERIOD });
  }

  const signature = `${largeStepCount}L ${noteCount - largeStepCount}s`;
  const modeName =
    signature === DIATONIC_SIGNATURE
      ? t(`mos.diatonicModes.${DIATONIC_MODE_IDS[modeIndex]}`)
      : t('modeName', { modeNumber: modeIndex + 1 });
  const presetId = findMosPresetId(parameters.generator);
  const title = presetId
    ? `${t(`mos.presets.${presetId}`)}[${noteCount}]`
    : `${signature} (${formatGenerator(parameters.generator)})`;
  const summary = formatSummary(noteCount, presetId ? [signature, modeName] : [modeName]);
  return { title, summary, scaleName: `${title} ${modeName}` };
}

function describeHarmonicSegment(segment: HarmonicSegment): TuningDescription {
  const noteCount = getSegmentNoteCount(segment);
  const first = segment.firstHarmonic;
  const last = first + noteCount;
  const title = t(`harmonicSegment.titles.${segment.seriesId}`, { first, last });
  const periodText = formatPeriod(createRatioDegree(last, first));
  return { title, summary: formatSummary(noteCount, [periodText]), scaleName: title };
}

function describeProductSet(productSet: ProductSet): TuningDescription {
  const { kindId, factors, modeIndex } = productSet;
  const title = t(`productSet.kinds.${kindId}`);
  const details = [factors.join('-')];
  if (modeIndex > 0) details.push(t('modeName', { modeNumber: modeIndex + 1 }));
  const summary = formatSummary(countProductSetNotes(productSet), details);
  return { title, summary, scaleName: [title, ...details].join(' ') };
}

export function describeTuning(settings: GeneratorSettings): TuningDescription {
  switch (settings.familyId) {
    case 'equalDivision':
      return describeEqualDivision(settings.equalDivision);
    case 'mos':
      return describeMos(settings.mos);
    case 'harmonicSegment':
      return describeHarmonicSegment(settings.harmonicSegment);
    case 'productSet':
      return describeProductSet(settings.productSet);
  }
}
