import fc from 'fast-check';

import { listIndices } from '../../common/numbers';
import { scalePitchesSchema } from '../../scales/scale-schema';
import { parseScalaScale } from './parse-scala-scale';
import { TuningFileError } from './tuning-file-error';

const CLEAN_TEXT = '! triad.scl\n!\n5 limit triad\n 3\n!\n 5/4\n 700.0\n 2/1\n';

/** Returns the cents of the degrees and then of the period, to three decimals. */
function parseCents(text) {
  const { degrees, periodCents } = parseScalaScale(text);
  return [...degrees.map((degree) => degree.cents), periodCents].map((cents) =>
    Number(cents.toFixed(3)),
  );
}

function createScalaText(pitchTexts) {
  return ['Description', pitchTexts.length, ...pitchTexts].join('\n');
}

function createEqualStepsText(pitchCount) {
  return createScalaText(listIndices(pitchCount).map((index) => `${index + 1}.0`));
}

describe('valid files', () => {
  test.each([
    ['labels and an integer period', 't\n2\n7/6 Eb\n2 C', [0, 266.871, 1200]],
    ['an empty description', '! a.scl\n\n2\n3/2\n2/1', [0, 701.955, 1200]],
    ['an empty description and integer pitches', '\n2\n2\n3', [0, 1200, 1901.955]],
    ['an empty description and a labelled count', '\n2 notes\n3/2\n2/1', [0, 701.955, 1200]],
    ['a numeric description', '12\n2\n3/2\n2/1', [0, 701.955, 1200]],
    ['a tritave period', 't\r\n2\r\n7/3\r\n3/1\r\n', [0, 1466.871, 1901.955]],
  ])('a file with %s has the right pitches', (_, text, expectedCents) => {
    expect(parseCents(text)).toEqual(expectedCents);
  });

  test.each([
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['CRLF line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['tabs around every line', CLEAN_TEXT.replaceAll('\n', '\t\n\t')],
    ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00A0')],
    ['leading blank lines', `\n\n${CLEAN_TEXT}`],
    ['a blank line after every line', CLEAN_TEXT.replaceAll('\n', '\n\n')],
    ['trailing comments', CLEAN_TEXT.replace(/\d$/gm, '$& ! see p. 3/4')],
    ['text after the last pitch', `${CLEAN_TEXT}\nSent from my phone\n\u001A`],
  ])('%s gives the result of the clean file', (_, text) => {
    expect(parseScalaScale(text)).toEqual(parseScalaScale(CLEAN_TEXT));
  });

  test('the description and the ratios are kept', () => {
    expect(parseScalaScale(CLEAN_TEXT)).toMatchObject({
      description: '5 limit triad',
      degrees: [{ ratioNum: 1 }, { ratioNum: 5, ratioDen: 4 }, { ratioNum: null }],
      periodRatio: { ratioNum: 2, ratioDen: 1 },
      adjustments: [],
    });
  });

  test('72 degrees are accepted', () => {
    expect(parseScalaScale(createEqualStepsText(72)).degrees).toHaveLength(72);
  });
});

describe('adjustments', () => {
  test.each([
    ['reduced', 1, createScalaText(['3/4', '2/1']), [0, 701.955, 1200]],
    ['reordered', 1, createScalaText(['700.', '400.', '2/1']), [0, 400, 700, 1200]],
    ['deduplicated', 2, createScalaText(['1/1', '3/2', '6/4', '2/1']), [0, 701.955, 1200]],
    ['extraPitches', 1, 't\n2\n400.\n700.\n2/1', [0, 400, 700]],
  ])('%s is applied and reported', (code, count, text, expectedCents) => {
    expect(parseCents(text)).toEqual(expectedCents);
    expect(parseScalaScale(text).adjustments).toEqual([{ code, count }]);
  });
});

describe('invalid files', () => {
  test.each([
    ['an empty file', '', 'missingPitchCount', {}],
    ['only a description', '! a.scl\nt\n', 'missingPitchCount', {}],
    ['no count', '!\nt\n3/2\n2/1', 'invalidPitchCount', { lineNumber: 3, lineText: '3/2' }],
    ['a negative count', 't\n-2\n3/2\n2/1', 'invalidPitchCount', { lineNumber: 2 }],
    ['a word as a pitch', 't\r\n2\r\n!\r\nfifth\r\n2/1', 'invalidPitch', { lineNumber: 4 }],
    ['too few pitches', 't\n3\n3/2\n\n2/1', 'missingPitches', { lineNumber: 2, listedCount: 2 }],
    ['a unison period', 't\n2\n3/2\n1/1', 'invalidPeriod', { lineNumber: 4 }],
    ['a descending period', 't\n2\n3/4\n1/2', 'invalidPeriod', { lineText: '1/2' }],
    ['a period of 13 octaves', 't\n2\n3/2\n15600.0', 'invalidPeriod', { max: 14_400 }],
    ['a count of 0', 't\n0\n', 'tooFewDegrees', { degreeCount: 1 }],
    ['only a period', 't\n1\n78.0', 'tooFewDegrees', { degreeCount: 1 }],
    ['73 degrees', createEqualStepsText(73), 'tooManyDegrees', { degreeCount: 73 }],
    ['50,000 degrees', createEqualStepsText(50_000), 'tooManyDegrees', { degreeCount: 50_000 }],
    ['UTF-16 text', Buffer.from(CLEAN_TEXT, 'utf16le').toString(), 'notPlainText', {}],
  ])('%s is rejected with its cause', (_, text, code, values) => {
    expect(() => parseScalaScale(text)).toThrow(
      expect.objectContaining({ code, values: expect.objectContaining(values) }),
    );
  });
});

test('any text gives a valid scale or a TuningFileError', () => {
  const lineArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.stringMatching(/^-?\d{1,5}\.\d{0,9}$/) },
    { weight: 4, arbitrary: fc.stringMatching(/^\d{1,20}(\/\d{1,20})?$/) },
    fc.stringMatching(/^[\d/.,! e-]{0,8}$/),
    fc.stringMatching(/^! @ABL (NOTE_NAMES|REFERENCE_PITCH)( [\d".-]{1,5}){0,4}$/),
  );
  const nearlyValidTextArbitrary = fc
    .tuple(fc.nat(4), fc.array(lineArbitrary, { minLength: 3 }))
    .map(([pitchCount, lines]) => ['t', pitchCount, ...lines].join('\n'));

  function isScaleOrTypedError(text) {
    try {
      const scale = parseScalaScale(text);
      return scale.degrees.length >= 2 && scalePitchesSchema.safeParse(scale).success;
    } catch (error) {
      return error instanceof TuningFileError;
    }
  }

  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), nearlyValidTextArbitrary);
  fc.assert(fc.property(textArbitrary, isScaleOrTypedError), { numRuns: 3000 });
});
