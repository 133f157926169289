import { TEST_TIMESTAMP } from '../../test-support/builders';
import { listLitCells } from '../../test-support/pattern-notes';
import { createExamplePattern } from './example-patterns';
import { EXAMPLE_IDS, EXAMPLE_SCORES } from './example-scores';
import { patternSchema } from './pattern-schema';

const FIELDS = { id: 'example', name: 'Example', updatedAt: TEST_TIMESTAMP };

describe.each(EXAMPLE_IDS)('the %s example', (exampleId) => {
  const pattern = createExamplePattern(exampleId, FIELDS);
  const { grid } = EXAMPLE_SCORES[exampleId];

  test('is a pattern that the schema accepts', () => {
    expect(patternSchema.safeParse(pattern).error).toBeUndefined();
  });

  test('shows every column of its score', () => {
    expect(grid.split(/ +/)).toHaveLength(pattern.launchColumns);
  });

  test('has a cell for every grid note of its score', () => {
    expect(listLitCells(pattern)).toHaveLength([...grid.matchAll(/\d+/g)].length);
  });
});

test('a negative distance in a melody is a degree of the octave below', () => {
  const [firstStep] = createExamplePattern('dastgah', FIELDS).steps;

  expect(firstStep).toEqual({ on: true, degree: 6, octave: -1, velocity: 118 });
});
