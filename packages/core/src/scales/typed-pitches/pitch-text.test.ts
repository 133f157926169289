import fc from 'fast-check';

import { buildDegree } from '../../../test-support/builders';
import {
  formatPitchText,
  parsePeriodText,
  parsePitchText,
  PitchTextError,
  tryParseText,
} from './pitch-text';

const ratioTerms = fc.integer({ min: 1, max: 1_000_000 });
const anyCents = fc.double({ min: 0, max: 9600, noNaN: true });

test.each(['5/4', ' 5 / 4 ', '10/8', '5:4', '4:5', '5⁄4', '5/4,', '\uFEFF5/4\t', '5/4 ! third'])(
  '%j is the ratio 5/4',
  (text) => {
    expect(parsePitchText(text)).toEqual(buildDegree([5, 4]));
  },
);

test.each([
  ['386.3', 386.3],
  ['386,3', 386.3],
  ['701,955', 701.955],
  ['٣٨٦٫٣', 386.3],
  ['386', 386],
  ['10', 10],
  ['350.', 350],
  ['2.0', 2],
  ['0', 0],
  ['5¢', 5],
  ['5c', 5],
  ['386.3 cents', 386.3],
  ['−50', -50],
  ['7\\12', 700],
  ['-1\\24', -50],
])('%j is %d cents', (text, expectedCents) => {
  expect(parsePitchText(text)).toEqual(buildDegree(expectedCents));
});

test.each([
  ['5/4 E', 'E'],
  ['350 E half flat', 'E half flat'],
  ['100 C', 'C'],
  ['350¢ سيكاه', 'سيكاه'],
  ['3/2 "5"', '5'],
  ['3/2 “5”', '5'],
])('%j has the label %j', (text, expectedLabel) => {
  expect(parsePitchText(text).label).toBe(expectedLabel);
});

test.each([
  ['9', 'ambiguousInteger'],
  ['2 C', 'ambiguousInteger'],
  ['1,200', 'ambiguousComma'],
  ['5/0', 'invalidRatio'],
  ['0/4', 'invalidRatio'],
  ['-5/4', 'invalidRatio'],
  ['7\\0', 'zeroDivision'],
  ['440 Hz', 'frequency'],
  ['5/4 3/2', 'severalPitches'],
  ['5/4,3/2', 'severalPitches'],
  ['386, 3', 'severalPitches'],
  [`3/2 ${'a'.repeat(61)}`, 'labelTooLong'],
  ['99999', 'pitchOutOfRange'],
  ['', 'notAPitch'],
  ['fifth', 'notAPitch'],
  ['5/', 'notAPitch'],
  ['4:5:6', 'notAPitch'],
  ['1.5/1', 'notAPitch'],
  ['3/2.5', 'notAPitch'],
  ['1e3', 'notAPitch'],
  ['38o.3', 'notAPitch'],
  ['3/2 * 5/4', 'notAPitch'],
  ['7\\13 <3>', 'notAPitch'],
])('%j is refused as %s', (text, expectedCode) => {
  expect(tryParseText(parsePitchText, text).code).toBe(expectedCode);
});

test('a ratio whose terms exceed 2^53 keeps only its cents', () => {
  expect(parsePitchText('30000000000000000000/20000000000000000000')).toEqual({
    ...buildDegree(0),
    cents: expect.closeTo(701.955, 3),
  });
});

test('a single-digit period is a ratio', () => {
  expect(parsePeriodText('3')).toEqual(buildDegree([3, 1]));
});

test.each(['1/1', '2/3', '0', '9.9', '14401'])('the period %j is out of range', (text) => {
  expect(tryParseText(parsePeriodText, text).code).toBe('periodOutOfRange');
});

test('a formatted ratio parses to the same terms', () => {
  fc.assert(
    fc.property(ratioTerms, ratioTerms, (numerator, denominator) => {
      const degree = buildDegree([numerator, denominator]);

      const { ratioNum, ratioDen } = degree;
      expect(parsePitchText(formatPitchText(degree))).toMatchObject({ ratioNum, ratioDen });
    }),
  );
});

test('formatted cents parse to within 0.001 cent', () => {
  fc.assert(
    fc.property(anyCents, (cents) => {
      const parsedCents = parsePitchText(formatPitchText(buildDegree(cents))).cents;

      expect(Math.abs(parsedCents - cents)).toBeLessThan(0.001);
    }),
  );
});

test('a formatted label parses to the same label', () => {
  const labels = fc.oneof(fc.string({ minLength: 1 }), fc.constantFrom('c', 'Hz', '3/2', 'E♭'));

  fc.assert(
    fc.property(anyCents, labels, (cents, label) => {
      expect(parsePitchText(formatPitchText({ ...buildDegree(cents), label })).label).toBe(label);
    }),
    { numRuns: 1000 },
  );
});

test('a decimal comma gives the same pitch as a decimal point', () => {
  fc.assert(
    fc.property(anyCents, (cents) => {
      const text = cents.toFixed(2);

      expect(parsePitchText(text.replace('.', ','))).toEqual(parsePitchText(text));
    }),
  );
});

test('arbitrary text gives a finite pitch or a PitchTextError', () => {
  const pitchLikeText = fc.string({ unit: fc.constantFrom(...'0159/\\:., -c"!', '9'.repeat(400)) });

  fc.assert(
    fc.property(fc.oneof(pitchLikeText, fc.string({ unit: 'binary' })), (text) => {
      const result = tryParseText(parsePitchText, text);

      expect(result instanceof PitchTextError || Number.isFinite(result.cents)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
