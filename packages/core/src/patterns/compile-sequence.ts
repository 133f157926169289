import { listIndices } from '../common/numbers';
import { getSoundingCents, type PitchContext } from '../tuning/pitch-context';
import { DEFAULT_VELOCITY } from './pattern-constants';
import type { Pattern, Step } from './pattern-schema';
import type { Sequence, SequenceLayer, SequenceNote } from './sequence';
import { isStepPlayable } from './step-edits';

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

function compileSteps(pattern: Pattern, context: PitchContext): Sequence['steps'] {
  const degreeCount = context.scale.degrees.length;
  return pattern.steps
    .slice(0, pattern.stepCount)
    .map((step) =>
      isStepPlayable(step, degreeCount) ? createSequenceNote(context, 'steps', step) : null,
    );
}

function compileGrid(pattern: Pattern, context: PitchContext): Sequence['gridColumns'] {
  const rowCount = Math.min(context.scale.degrees.length, pattern.launchGrid.length);
  const gridDegrees = listIndices(rowCount);
  return listIndices(pattern.launchColumns).map((columnIndex) =>
    gridDegrees
      .filter((degree) => pattern.launchGrid[degree][columnIndex])
      .map((degree) =>
        createSequenceNote(context, 'grid', { degree, octave: 0, velocity: DEFAULT_VELOCITY }),
      ),
  );
}

/** Resolves `pattern` in `context`. Steps and grid rows beyond the scale's size are silent. */
export function compileSequence(
  pattern: Pattern,
  context: PitchContext,
  tempoBpm: number,
): Sequence {
  const steps = compileSteps(pattern, context);
  const gridColumns = compileGrid(pattern, context);
  const { mode, stepLength, randomSeed } = pattern;
  return { steps, gridColumns, mode, stepLength, tempoBpm, rootHz: context.rootHz, randomSeed };
}

/** Returns the notes of each active step, or of each shown grid column. */
export function compileLayer(
  pattern: Pattern,
  context: PitchContext,
  layer: SequenceLayer,
): SequenceNote[][] {
  if (layer === 'grid') return compileGrid(pattern, context);
  return compileSteps(pattern, context).map((note) => (note ? [note] : []));
}
