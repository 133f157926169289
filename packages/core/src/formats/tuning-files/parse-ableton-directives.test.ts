import { parseScalaScale } from './parse-scala-scale';

/** The pitches are out of order, so that file indices differ from degree indices. */
function parseWithDirective(directive) {
  return parseScalaScale(`Triad\n3\n3/2\n5/4\n2/1\n${directive}`);
}

const PLAIN_SCALE = parseWithDirective('');

test.each([
  ['the root', '3 0 261.6256', 261.6256],
  ['another pitch, counted in file order', '3 1 440', 293.3333],
  ['a frequency with a decimal comma and a comment', '4 0 293,5 ! D', 293.5],
  ['a root above the root range, moved down by periods', '8 0 8800', 1100],
  ['a root below the root range, moved up by periods', '-2 0 8', 32],
])('REFERENCE_PITCH can name %s', (_, argumentText, expectedHz) => {
  const scale = parseWithDirective(`! @ABL REFERENCE_PITCH ${argumentText}`);

  expect(scale.referenceRootHz).toBeCloseTo(expectedHz, 3);
});

test('note names follow their pitches when the degrees are sorted', () => {
  const { degrees } = parseWithDirective('! @ABL NOTE_NAMES C "G " "E low♭"');

  expect(degrees.map((degree) => degree.label)).toEqual(['C', 'E low♭', 'G']);
});

test('a second exclamation mark disables a directive', () => {
  const scale = parseWithDirective('!! @ABL REFERENCE_PITCH 3 0 440');

  expect(scale).toEqual(PLAIN_SCALE);
});

test.each([
  'REFERENCE_PITCH 3 3 440',
  'REFERENCE_PITCH 3 0 -440',
  'REFERENCE_PITCH 3 0',
  'NOTE_NAMES C G',
])('the invalid directive %s is reported and changes nothing', (directive) => {
  expect(parseWithDirective(`! @ABL ${directive}`)).toEqual({
    ...PLAIN_SCALE,
    adjustments: [...PLAIN_SCALE.adjustments, { code: 'invalidDirectives', count: 1 }],
  });
});
