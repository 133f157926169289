import fc from 'fast-check';

import {
  collectNameKeys,
  createNameAllocator,
  createUniqueName,
  findNameError,
  getNameKey,
} from './names';

test.each(['Hüseyni', ' hüseyni ', 'HÜSEYNI', 'Hu\u0308seyni'])('%j duplicates Hüseyni', (name) => {
  const usedNameKeys = collectNameKeys([{ id: 'first', name: 'Hüseyni' }]);

  expect(findNameError(name, usedNameKeys)).toBe('nameAlreadyUsed');
});

test('a record does not duplicate its own name', () => {
  const usedNameKeys = collectNameKeys([{ id: 'first', name: 'Rast' }], 'first');

  expect(findNameError('Rast', usedNameKeys)).toBeNull();
});

test('a name of only whitespace is empty', () => {
  expect(findNameError(' \t\n', new Set())).toBe('nameEmpty');
});

test.each([
  [60, null],
  [61, 'nameTooLong'],
])('a name of %d astral code points gives the error %s', (codePointCount, expectedCode) => {
  expect(findNameError('🎹'.repeat(codePointCount), new Set())).toBe(expectedCode);
});

test('createUniqueName appends the lowest unused number', () => {
  expect(createUniqueName('Rast', new Set(['rast', 'rast 2']))).toBe('Rast 3');
});

test('createUniqueName returns a valid name for any text that is not blank', () => {
  const textArbitrary = fc.string({ unit: 'grapheme', maxLength: 90, size: 'max' });

  fc.assert(
    fc.property(textArbitrary, (text) => {
      fc.pre(text.trim() !== '');
      const usedNameKeys = new Set([getNameKey(createUniqueName(text, new Set()))]);

      expect(findNameError(createUniqueName(text, usedNameKeys), usedNameKeys)).toBeNull();
    }),
  );
});

test('a name allocator skips the names of the records and its own earlier results', () => {
  const allocateName = createNameAllocator([{ id: 'first', name: 'Rast 2' }]);

  const names = ['Rast', 'Rast', 'RAST', 'Rast 3', 'Rast'].map(allocateName);

  expect(names).toEqual(['Rast', 'Rast 3', 'RAST 4', 'Rast 3 2', 'Rast 5']);
});
