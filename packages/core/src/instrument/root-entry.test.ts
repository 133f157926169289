import fc from 'fast-check';

import { parseRootHz, ROOT_MIDI_NOTE_RANGE } from './root-entry';

test.each([
  ['440', 440],
  ['293,5', 293.5],
  [' 432 Hz ', 432],
  ['415hz', 415],
  ['440.', 440],
  ['20', 20],
  ['2000', 2000],
  ['261,626', 261.626],
  ['1,000', 1000],
  ['1 046,5', 1046.5],
  ['1.046,5', 1046.5],
  ['1,046.5', 1046.5],
  ['\u0661,\u0660\u0660\u0660', 1000],
])('"%s" is %d Hz', (text, expectedHz) => {
  expect(parseRootHz(text)).toBe(expectedHz);
});

test.each(['', 'Hz', 'A4', '4e2', '0x1b8', '44.0.1', 'Infinity'])(
  '"%s" is not a number',
  (text) => {
    expect(() => parseRootHz(text)).toThrow(expect.objectContaining({ code: 'rootNotANumber' }));
  },
);

test.each(['19.99', '2000.01', '0', '-440', '1.0465'])('"%s" is out of range', (text) => {
  expect(() => parseRootHz(text)).toThrow(expect.objectContaining({ code: 'rootOutOfRange' }));
});

test('a valid root parses to the same value with either decimal separator', () => {
  const rootHzArbitrary = fc.double({ min: 20, max: 2000, noNaN: true });

  fc.assert(
    fc.property(rootHzArbitrary, fc.constantFrom('.', ','), (rootHz, separator) => {
      expect(parseRootHz(String(rootHz).replace('.', separator))).toBe(rootHz);
    }),
  );
});

test('the notes that can be the root are E0 to B6', () => {
  expect(ROOT_MIDI_NOTE_RANGE).toEqual({ min: 16, max: 95 });
});
