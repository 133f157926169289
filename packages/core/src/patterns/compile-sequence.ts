import { listIndices } from '../common/numbers';
import { getSoundingCents, type PitchContext } from '../tuning/pitch-context';
import { DEFAULT_VELOCITY } from './pattern-constants';
import type { Pattern, Step } from './pattern-schema';
import type { Sequence, SequenceLayer, SequenceNote } from './sequence';

function createSequenceNote(
  context: PitchContext,
  layer: SequenceLayer,
  { degree, octave, velocity }: Omit<Step, 'on'>,
): SequenceNote {
  return {
    layer,
    centsAboveRoot: getSoundingCents(context, degree, octave),
    scaleStepIndex: degree + octave * context.scale.degrees.length,
    velocity,
  };
}

/** Resolves `pattern` in `context`. Steps and grid rows beyond the scale's size are silent. */
export function compileSequence(
  pattern: Pattern,
  context: PitchContext,
  tempoBpm: number,
): Sequence {
  const degreeCount = context.scale.degrees.length;
  const steps = pattern.steps
    .slice(0, pattern.stepCount)
    .map((step) =>
      step.on && step.degree < degreeCount ? createSequenceNote(context, 'steps', step) : null,
    );

  const gridDegrees = listIndices(Math.min(degreeCount, pattern.launchGrid.length));
  const gridColumns = listIndices(pattern.launchColumns).map((columnIndex) =>
    gridDegrees
      .filter((degree) => pattern.launchGrid[degree][columnIndex])
      .map((degree) =>
        createSequenceNote(context, 'grid', { degree, octave: 0, velocity: DEFAULT_VELOCITY }),
      ),
  );

  const { mode, stepLength, randomSeed } = pattern;
  return { steps, gridColumns, mode, stepLength, tempoBpm, rootHz: context.rootHz, randomSeed };
}
