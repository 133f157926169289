import { getBuiltInScale } from '../scales/built-in-scales';
import { splitScaleStepIndex } from '../tuning/pitch-context';
import { createPattern } from './create-pattern';
import { EXAMPLE_SCORES, type ExampleId } from './example-scores';
import { replaceShownCells } from './grid-edits';
import type { Pattern } from './pattern-schema';

/** @example parseScoreLine('0+4 . 2') // [[0, 4], [], [2]] */
function parseScoreLine(line: string): number[][] {
  return line.split(/ +/).map((token) => (token === '.' ? [] : token.split('+').map(Number)));
}

export function createExamplePattern(
  exampleId: ExampleId,
  fields: Pick<Pattern, 'id' | 'name' | 'updatedAt'>,
): Pattern {
  const score = EXAMPLE_SCORES[exampleId];
  const degreeCount = getBuiltInScale(score.scaleId).degrees.length;
  const melody = parseScoreLine(score.melody);
  const columns = parseScoreLine(score.grid);
  const emptyPattern = createPattern({ ...fields, scaleId: score.scaleId });

  const steps = emptyPattern.steps.map((emptyStep, stepIndex) => {
    const degreeOffset = melody.at(stepIndex)?.at(0);
    if (degreeOffset === undefined) return emptyStep;
    return {
      on: true,
      ...splitScaleStepIndex(score.melodyOctave * degreeCount + degreeOffset, degreeCount),
      velocity: score.velocities[stepIndex % score.velocities.length],
    };
  });

  const melodyPattern: Pattern = {
    ...emptyPattern,
    mode: score.mode,
    stepLength: score.stepLength,
    stepCount: melody.length,
    steps,
    launchColumns: columns.length === 16 ? 16 : 8,
  };
  return replaceShownCells(melodyPattern, degreeCount, (degree, column) =>
    columns[column].includes(degree),
  );
}
