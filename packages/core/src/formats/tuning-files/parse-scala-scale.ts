import { DEGREE_COUNT_RANGE, PERIOD_CENTS_RANGE } from '../../common/limits';
import { isInRange } from '../../common/numbers';
import { createScalePitches, ROOT_DEGREE } from '../../scales/degrees';
import { normalizeDegrees } from '../../scales/normalize-degrees';
import type { Degree, ScalePitches } from '../../scales/scale-schema';
import { parseAbletonDirectives } from './parse-ableton-directives';
import { parseScalaPitch } from './parse-scala-pitch';
import { splitScalaSections, type ScalaSections } from './scala-sections';
import { sanitizeLine } from './text-lines';
import { createLineError, TuningFileError } from './tuning-file-error';

const MAX_DESCRIPTION_LENGTH = 500;

/** A longer list is rejected unparsed, although de-duplication might shorten it. */
const MAX_PITCH_LINE_COUNT = 2000;

const NUMBER_START_PATTERN = /^[+-]?\.?\d/;

/** A difference between a file and the scale read from it. */
export interface ScaleAdjustment {
  code: 'reduced' | 'reordered' | 'deduplicated' | 'extraPitches' | 'invalidDirectives';
  /** The number of pitches or lines affected; 1 for `reordered`. */
  count: number;
}

export interface ScalaScale extends ScalePitches {
  description: string;
  /** The root frequency that an .ascl file's reference pitch implies. */
  referenceRootHz: number | null;
  adjustments: ScaleAdjustment[];
}

function createDegreeCountError(degreeCount: number): TuningFileError {
  const { min, max } = DEGREE_COUNT_RANGE;
  return new TuningFileError(
    degreeCount < min ? 'tooFewDegrees' : 'tooManyDegrees',
    `degreeCount must be from ${min} to ${max}, received ${degreeCount}`,
    { degreeCount, min, max },
  );
}

/** Returns the listed pitches after the implicit root, and the last one as the period. */
function parsePitchList(sections: ScalaSections): { pitches: Degree[]; period: Degree } {
  const { countLine, pitchCount, bodyLines } = sections;
  if (pitchCount === 0) throw createDegreeCountError(1);
  const pitchLines = bodyLines.slice(0, pitchCount);
  if (pitchLines.length > MAX_PITCH_LINE_COUNT) throw createDegreeCountError(pitchLines.length);

  const listedPitches = pitchLines.map(parseScalaPitch);
  const listedCount = listedPitches.length;
  if (listedCount < pitchCount) {
    const requirement = `pitchCount must equal the ${listedCount} pitches listed`;
    throw createLineError('missingPitches', countLine, requirement, { pitchCount, listedCount });
  }

  const period = listedPitches[pitchCount - 1];
  if (!isInRange(period.cents, PERIOD_CENTS_RANGE)) {
    const { min, max } = PERIOD_CENTS_RANGE;
    const requirement = `period must be from ${min} to ${max} cents`;
    throw createLineError('invalidPeriod', pitchLines[pitchCount - 1], requirement, { min, max });
  }
  return { pitches: [ROOT_DEGREE, ...listedPitches.slice(0, -1)], period };
}

function countExtraPitches({ bodyLines, pitchCount }: ScalaSections): number {
  return bodyLines.slice(pitchCount).filter((line) => NUMBER_START_PATTERN.test(line.text)).length;
}

/**
 * Parses a Scala (.scl) or Ableton (.ascl) scale. Its pitches are reduced into the period, sorted
 * and de-duplicated; `adjustments` lists what that changed.
 *
 * @throws TuningFileError if `text` is malformed or its degree count is not from 2 to 72.
 * @example parseScalaScale('Fifth\n2\n3/2\n2/1').degrees // 0 and 701.955 cents
 */
export function parseScalaScale(text: string): ScalaScale {
  const sections = splitScalaSections(text);
  const { pitches, period } = parsePitchList(sections);
  const directives = parseAbletonDirectives(sections.commentLines, pitches, period.cents);
  const [root, ...otherPitches] =
    directives.noteNames?.map((label, index) => ({ ...pitches[index], label })) ?? pitches;

  const normalized = normalizeDegrees(otherPitches, period);
  const degrees = [root, ...normalized.degrees.slice(1)];
  if (!isInRange(degrees.length, DEGREE_COUNT_RANGE)) throw createDegreeCountError(degrees.length);

  const adjustments: ScaleAdjustment[] = [
    { code: 'reduced', count: normalized.reducedCount },
    { code: 'reordered', count: normalized.wasReordered ? 1 : 0 },
    { code: 'deduplicated', count: normalized.duplicateCount },
    { code: 'extraPitches', count: countExtraPitches(sections) },
    { code: 'invalidDirectives', count: directives.invalidDirectiveCount },
  ];
  return {
    ...createScalePitches(degrees, period),
    description: sanitizeLine(sections.description, MAX_DESCRIPTION_LENGTH),
    referenceRootHz: directives.referenceRootHz,
    adjustments: adjustments.filter((adjustment) => adjustment.count > 0),
  };
}
