import { parseScalaPitch } from './parse-scala-pitch';

function parsePitch(text) {
  return parseScalaPitch({ lineNumber: 7, text });
}

test.each([
  ['386.3137', 386.314],
  ['350.', 350],
  ['.5', 0.5],
  ['-12.5', -12.5],
  ['140.0 cents ! Galimer', 140],
  ['100.0C#', 100],
  ['386,3137', 386.314],
  ['701,955', 701.955],
  ['700 cents', 700],
  ['700¢', 700],
  ['7/6 Eb', 266.871],
  ['3 / 2', 701.955],
  ['3/2\t701.955', 701.955],
  ['5/4!third', 386.314],
  ['3/4', -498.045],
  ['3', 1901.955],
  ['2 C', 1200],
  ['2 ! 1200.0', 1200],
  ['10460353203/8589934592', 341.055],
])('%j is %d cents', (text, expectedCents) => {
  expect(parsePitch(text).cents).toBeCloseTo(expectedCents, 3);
});

test('a ratio is reduced to lowest terms', () => {
  expect(parsePitch('10/8')).toMatchObject({ ratioNum: 5, ratioDen: 4 });
});

test('a ratio with terms above 2^53 keeps only its cents', () => {
  const pitch = parsePitch(`${3n ** 53n}/${2n ** 84n}`);

  expect(pitch).toMatchObject({ cents: expect.closeTo(3.615, 3), ratioNum: null, ratioDen: null });
});

test.each([
  ['third', 'invalidPitch'],
  ['-3/2', 'invalidPitch'],
  ['3/-2', 'invalidPitch'],
  ['3/0', 'invalidPitch'],
  ['0', 'invalidPitch'],
  ['3/', 'invalidPitch'],
  ['3//2', 'invalidPitch'],
  ['3/2/5', 'invalidPitch'],
  ['1.5/1', 'invalidPitch'],
  ['3/2.5', 'invalidPitch'],
  ['3:2', 'invalidPitch'],
  ['7\\12', 'invalidPitch'],
  ['7 \\ 12', 'invalidPitch'],
  ['1.2e3', 'invalidPitch'],
  ['1.200,5', 'invalidPitch'],
  ['12.34.5', 'invalidPitch'],
  ['1,200', 'ambiguousComma'],
  ['1,200.0', 'ambiguousComma'],
  ['999999.0', 'pitchOutOfRange'],
])('%j throws %s with its line', (text, code) => {
  expect(() => parsePitch(text)).toThrow(
    expect.objectContaining({ code, values: { lineNumber: 7, lineText: text } }),
  );
});

test('a ratio whose terms overflow is out of range, and is quoted in part', () => {
  const term = '9'.repeat(400);

  expect(() => parsePitch(`${term}/${term}`)).toThrow(
    expect.objectContaining({
      code: 'pitchOutOfRange',
      values: { lineNumber: 7, lineText: `${'9'.repeat(29)}…` },
    }),
  );
});
