import fc from 'fast-check';

import { createSafeFileName } from './file-names';

test.each([
  ['a plain name', 'Evening taqsim', 'Evening taqsim.mid'],
  ['path segments', '../a/b', 'a b.mid'],
  ['Windows separators', 'C:\\songs\\a?*', 'C songs a.mid'],
  ['emoji beside text', '🎹 Rast ❤️', 'Rast.mid'],
  ['only emoji', '👩‍🎤', 'Fallback.mid'],
  ['an empty name', '  ', 'Fallback.mid'],
  ['the extension', 'x.mid', 'x.mid'],
  ['the extension in upper case', 'x.MID', 'x.mid'],
  ['only the extension', '.mid', 'Fallback.mid'],
  ['a line break', 'a\r\nb', 'a b.mid'],
  ['non-Latin letters', 'Hüseyni راست राग', 'Hüseyni راست राग.mid'],
  ['accidentals and apostrophes', 'Wendy’s C# & E♭', 'Wendy’s C# & E♭.mid'],
  ['a Windows device name', 'aux', '_aux.mid'],
  ['300 characters', 'a'.repeat(300), `${'a'.repeat(60)}.mid`],
])('createSafeFileName handles %s', (_, typedName, expected) => {
  expect(createSafeFileName(typedName, 'mid', 'Fallback')).toBe(expected);
});

test('any text gives one visible path segment of at most 255 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), (typedName) => {
      const fileName = createSafeFileName(typedName, 'ascl', 'Fallback');

      expect(fileName).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}]+\.ascl$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
  );
});
