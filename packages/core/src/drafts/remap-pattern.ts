import { DEGREE_COUNT_RANGE } from '../common/limits';
import { isInRange, listIndices } from '../common/numbers';
import { MAX_LAUNCH_COLUMN_COUNT, STEP_OCTAVE_RANGE } from '../patterns/pattern-constants';
import type { Pattern, Step } from '../patterns/pattern-schema';
import { findDegreeIndex, PITCH_TOLERANCE_CENTS } from '../scales/scale-pitches';
import type { ScalePitches } from '../scales/scale-schema';

type NotePosition = Pick<Step, 'degree' | 'octave'>;

/**
 * Returns the position in `edited` of the pitch at `position` in `original`, or `null` if `edited`
 * lacks that pitch. An out-of-range position stays out of range, so that it stays silent.
 */
function remapPosition(
  position: NotePosition,
  original: ScalePitches,
  edited: ScalePitches,
): NotePosition | null {
  if (position.degree >= original.degrees.length) {
    const degree = position.degree + Math.max(0, edited.degrees.length - original.degrees.length);
    return degree < DEGREE_COUNT_RANGE.max ? { degree, octave: position.octave } : null;
  }

  const cents = original.degrees[position.degree].cents + position.octave * original.periodCents;
  const octave = Math.floor((cents + PITCH_TOLERANCE_CENTS) / edited.periodCents);
  const degree = findDegreeIndex(edited, cents - octave * edited.periodCents);
  return degree >= 0 && isInRange(octave, STEP_OCTAVE_RANGE) ? { degree, octave } : null;
}

function remapLaunchGrid(
  launchGrid: boolean[][],
  original: ScalePitches,
  edited: ScalePitches,
): boolean[][] {
  const rowsByDegree = new Map<number, boolean[]>();
  launchGrid.forEach((row, degree) => {
    const position = remapPosition({ degree, octave: 0 }, original, edited);
    if (position?.octave === 0 && row.includes(true)) rowsByDegree.set(position.degree, row);
  });
  const rowCount = Math.max(-1, ...rowsByDegree.keys()) + 1;
  return listIndices(rowCount).map(
    (degree) => rowsByDegree.get(degree) ?? new Array<boolean>(MAX_LAUNCH_COLUMN_COUNT).fill(false),
  );
}

/**
 * Rewrites the degree indices of `pattern` so that each note has the same pitch in `edited` as in
 * `original`. A note whose pitch is not in `edited` is turned off.
 */
export function remapPatternByPitch(
  pattern: Pattern,
  original: ScalePitches,
  edited: ScalePitches,
): Pattern {
  const steps = pattern.steps.map((step) => {
    const position = remapPosition(step, original, edited);
    return position ? { ...step, ...position } : { ...step, on: false, degree: 0 };
  });
  return { ...pattern, steps, launchGrid: remapLaunchGrid(pattern.launchGrid, original, edited) };
}
