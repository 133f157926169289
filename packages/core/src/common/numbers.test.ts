import { getPositiveModulo, parseDecimal } from './numbers';

test.each([
  ['293.5', 293.5],
  ['293,5', 293.5],
  [' 440 ', 440],
  ['350.', 350],
  ['-,5', -0.5],
  ['\u0664\u0664\u0660\u066b\u0665', 440.5],
  ['\u06f4\u06f3\u06f2', 432],
])('parseDecimal reads %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', '.', '1.2.3', '1e3', '0x10', 'Infinity'])('parseDecimal rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  [-1, 11],
  [-12, 0],
  [13, 1],
])('%d modulo 12 is %d', (value, expectedValue) => {
  expect(getPositiveModulo(value, 12)).toBe(expectedValue);
});
