import { DEGREE_COUNT_RANGE, PERIOD_CENTS_RANGE } from '../../common/limits';
import { convertToLatinDigits, isInRange } from '../../common/numbers';
import { createCentsDegree, createRatioDegree } from '../degrees';
import type { Degree } from '../scale-schema';
import type { EqualDivision } from './equal-division';
import { NAMED_PERIODS } from './periods';

const SEPARATOR_PATTERN = /[\s\-‐-―−()]/g;
const OCTAVE_SUFFIX_PATTERN = /^(edo|tet|et|(tone)?equal(temperament)?)$/;
const RATIO_SUFFIX_PATTERN = /^ed([1-9]\d{0,5})(?:\/([1-9]\d{0,5}))?$/;
const CENTS_SUFFIX_PATTERN = /^ed(\d+(?:\.\d+)?)[c¢]$/;

function parsePeriodSuffix(suffix: string): Degree | null {
  if (OCTAVE_SUFFIX_PATTERN.test(suffix)) return NAMED_PERIODS.octave;
  if (suffix === 'edt') return NAMED_PERIODS.tritave;
  if (suffix === 'edf') return NAMED_PERIODS.fifth;

  const ratioMatch = RATIO_SUFFIX_PATTERN.exec(suffix);
  if (ratioMatch) return createRatioDegree(Number(ratioMatch[1]), Number(ratioMatch[2] ?? 1));
  const centsMatch = CENTS_SUFFIX_PATTERN.exec(suffix);
  return centsMatch && createCentsDegree(Number(centsMatch[1]));
}

/**
 * Returns the equal division that a search query names, or `null` if it names none that fits in
 * a scale. It accepts `17edo`, `17-TET`, `EDO 17`, `13ed3`, `13edt`, `9ed3/2` and `9edf`.
 */
export function parseEqualDivisionQuery(query: string): EqualDivision | null {
  const compactQuery = convertToLatinDigits(query)
    .normalize('NFKC')
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^(edo|tet|et)(\d+)$/, '$2$1');
  const match = /^(\d+)(\D.*)$/.exec(compactQuery);
  if (!match) return null;

  const divisionCount = Number(match[1]);
  const period = parsePeriodSuffix(match[2]);
  const isValid =
    period !== null &&
    isInRange(period.cents, PERIOD_CENTS_RANGE) &&
    isInRange(divisionCount, DEGREE_COUNT_RANGE);
  return isValid ? { divisionCount, period } : null;
}
