import { MAX_USER_SCALE_COUNT } from '../../common/limits';
import { createNameAllocator } from '../../common/names';
import { haveSamePitches } from '../../scales/scale-pitches';
import type { Scale, ScalePitches } from '../../scales/scale-schema';
import { createUserScale, type ScaleContent } from '../../scales/user-scale';
import { upsertUserScales } from '../../studio/scale-operations';
import type { StudioData } from '../../studio/studio-data';
import type { ScaleAdjustment } from './parse-scala-scale';
import type { ParsedTuningFile, RefusedTuningFile, TuningFileReadResult } from './read-tuning-file';
import { TuningFileError } from './tuning-file-error';

export type ImportOutcome =
  | RefusedTuningFile
  /** An `adjusted` file was added too, with at least one adjustment. */
  | { status: 'added' | 'adjusted'; fileName: string; scale: Scale; adjustments: ScaleAdjustment[] }
  /** `scale` is the user scale that already has the file's content. */
  | { status: 'duplicate'; fileName: string; scale: Scale };

/** Scales grouped by `getPitchHash`, so that a duplicate is found without a scan of all scales. */
type PitchIndex = Map<string, Scale[]>;

function getPitchHash({ degrees }: ScalePitches): string {
  return degrees.map((degree) => Math.round(degree.cents * 100)).join();
}

function addToPitchIndex(pitchIndex: PitchIndex, scale: Scale): void {
  const pitchHash = getPitchHash(scale);
  const scales = pitchIndex.get(pitchHash);
  if (scales) scales.push(scale);
  else pitchIndex.set(pitchHash, [scale]);
}

/**
 * Equal pitches are not enough, because traditions share pitch sets under different names. The
 * description identifies an earlier import even after it was renamed or numbered. A scale that is
 * not a fixed tuning never matches, because Auto may move its degrees.
 */
function isDuplicate(scale: Scale, content: ScaleContent): boolean {
  return (
    scale.isFixedTuning &&
    (scale.reference === content.reference || scale.name === content.name) &&
    scale.referenceRootHz === content.referenceRootHz &&
    haveSamePitches(scale, content)
  );
}

function createScaleLimitError(): TuningFileError {
  const message = `userScales.size must be at most ${MAX_USER_SCALE_COUNT}`;
  return new TuningFileError('tooManyScales', message, { maxScaleCount: MAX_USER_SCALE_COUNT });
}

/**
 * Adds the parsed `files` to the user scales, numbering repeated names, skipping duplicates and
 * refusing those beyond the scale limit. `outcomes` has one entry for each file, in order.
 */
export function addImportedScales(
  data: StudioData,
  files: readonly TuningFileReadResult[],
  createId: () => string,
  createdAt: string,
): { data: StudioData; outcomes: ImportOutcome[] } {
  const allocateName = createNameAllocator(data.userScales.values());
  const pitchIndex: PitchIndex = new Map();
  for (const scale of data.userScales.values()) addToPitchIndex(pitchIndex, scale);
  const addedScales: Scale[] = [];

  function importFile({ fileName, content, adjustments }: ParsedTuningFile): ImportOutcome {
    const candidates = pitchIndex.get(getPitchHash(content));
    const duplicate = candidates?.find((candidate) => isDuplicate(candidate, content));
    if (duplicate) return { status: 'duplicate', fileName, scale: duplicate };
    if (data.userScales.size + addedScales.length >= MAX_USER_SCALE_COUNT) {
      return { status: 'refused', fileName, error: createScaleLimitError() };
    }

    const name = allocateName(content.name);
    const scale = createUserScale({ ...content, name }, createId(), createdAt);
    addToPitchIndex(pitchIndex, scale);
    addedScales.push(scale);
    return { status: adjustments.length > 0 ? 'adjusted' : 'added', fileName, scale, adjustments };
  }

  const outcomes = files.map((file) => (file.status === 'parsed' ? importFile(file) : file));
  return { data: addedScales.length > 0 ? upsertUserScales(data, addedScales) : data, outcomes };
}
