import { listIndices } from '../../common/numbers';
import { OCTAVE_CENTS } from '../../tuning/cents';
import { createCentsDegree, createScalePitches, hasRatio, ROOT_DEGREE } from '../degrees';
import { isSamePitch } from '../scale-pitches';
import type { Degree, ScalePitches } from '../scale-schema';

export interface EqualDivision {
  divisionCount: number;
  period: Degree;
}

export function createEqualDivisionPitches({ divisionCount, period }: EqualDivision): ScalePitches {
  const degrees = listIndices(divisionCount).map((stepIndex) =>
    stepIndex === 0 ? ROOT_DEGREE : createCentsDegree((stepIndex * period.cents) / divisionCount),
  );
  return createScalePitches(degrees, period);
}

function formatPeriodSuffix(period: Degree): string {
  if (isSamePitch(period.cents, OCTAVE_CENTS)) return 'O';
  if (!hasRatio(period)) return `${Number(period.cents.toFixed(3))}¢`;
  return period.ratioDen === 1 ? `${period.ratioNum}` : `${period.ratioNum}/${period.ratioDen}`;
}

/** Returns the conventional abbreviation: `17-EDO`, `13-ED3`, `9-ED3/2` or `11-ED1400¢`. */
export function formatEqualDivisionName({ divisionCount, period }: EqualDivision): string {
  return `${divisionCount}-ED${formatPeriodSuffix(period)}`;
}
