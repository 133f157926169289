import { buildPattern, buildScale } from '../../test-support/builders';
import { compileSequence } from './compile-sequence';

const CONTEXT = {
  scale: buildScale({ pitches: [390, 710], period: 1900 }),
  tuningId: 'ji',
  rootHz: 220,
};

function compilePattern(patternFields, context = CONTEXT) {
  return compileSequence(buildPattern(patternFields), context, 100);
}

test('a step resolves to its pitch, with its octave counted in periods', () => {
  const { steps } = compilePattern({ notes: [{ degree: 2, octave: -1, velocity: 64 }] });

  expect(steps[0]).toEqual({
    layer: 'steps',
    centsAboveRoot: 710 - 1900,
    scaleStepIndex: -1,
    velocity: 64,
  });
});

test('a step is snapped to the tuning', () => {
  const { steps } = compilePattern({ notes: [1] }, { ...CONTEXT, tuningId: '12tet' });

  expect(steps[0].centsAboveRoot).toBe(400);
});

test('a step that is off is a rest', () => {
  expect(compilePattern({ notes: [{ on: false, degree: 1 }], stepCount: 1 }).steps).toEqual([null]);
});

test('a step beyond the scale is a rest', () => {
  expect(compilePattern({ notes: [3], stepCount: 1 }).steps).toEqual([null]);
});

test('steps after stepCount are omitted', () => {
  expect(compilePattern({ notes: [0, 1, 2], stepCount: 2 }).steps).toHaveLength(2);
});

test('a grid cell resolves to its degree at velocity 100', () => {
  const { gridColumns } = compilePattern({ cells: [[1, 3]] });

  expect(gridColumns[3]).toEqual([
    { layer: 'grid', centsAboveRoot: 390, scaleStepIndex: 1, velocity: 100 },
  ]);
});

test.each([
  ['row', [3, 0]],
  ['column', [0, 8]],
])('a cell in a hidden %s is silent', (_, cell) => {
  expect(compilePattern({ cells: [cell], launchColumns: 8 }).gridColumns.flat()).toEqual([]);
});
