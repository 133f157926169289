import fc from 'fast-check';

import { buildBackupBytes } from '../../../test-support/backups';
import { buildPattern, buildScale } from '../../../test-support/builders';
import VERSION_1_FILE from '../../../test-support/fixtures/backup-v1.json';
import { buildPatterns, buildScales } from '../../../test-support/large-library';
import { BackupError } from './backup-error';
import { parseBackupFile } from './backup-file';
import { MAX_BACKUP_BYTES, MAX_RECORD_JSON_LENGTH } from './backup-limits';

function parseText(text) {
  return parseBackupFile(new TextEncoder().encode(text));
}

function parseEditedFile(changes) {
  return parseText(JSON.stringify({ ...VERSION_1_FILE, ...changes }));
}

function matchError(code, values = {}) {
  return expect.objectContaining({ code, values: expect.objectContaining(values) });
}

test('format version 1 opens whole', () => {
  const { createdAt, settings, scales, patterns } = VERSION_1_FILE;

  expect(parseEditedFile({})).toMatchObject({ createdAt, settings, scales, patterns });
});

test('a written backup parses to the same scales, patterns and settings', () => {
  const fields = {
    scales: [...buildScales(3), buildScale({ name: 'Hüseyni 🎹 "مقام"' })],
    patterns: buildPatterns(3),
    settings: { tempo: 77 },
  };

  expect(parseBackupFile(buildBackupBytes(fields))).toMatchObject(fields);
});

test('a backup saved by an editor with a byte order mark and CRLF parses the same', () => {
  const text = `\uFEFF${JSON.stringify(VERSION_1_FILE, null, 2).replaceAll('\n', '\r\n')}`;

  expect(parseText(text)).toEqual(parseEditedFile({}));
});

test.each(['', '! rast.scl\nRast\n1\n2/1', '[]', '{"format":"other","version":1}'])(
  '%j is refused as not being a backup',
  (text) => {
    expect(() => parseText(text)).toThrow(matchError('notBackup'));
  },
);

test('a truncated backup is refused as invalid', () => {
  const text = JSON.stringify(VERSION_1_FILE).slice(0, 500);

  expect(() => parseText(text)).toThrow(matchError('invalidFile'));
});

test('a backup from a newer version is refused whatever its body', () => {
  expect(() => parseEditedFile({ version: 2, scales: {} })).toThrow(matchError('newerVersion'));
});

test.each([
  ['descending degrees', { pitches: [700, 200] }],
  ['a blank name', { name: ' ' }],
  ['a control character in its id', { id: 'a\u0000b' }],
  ['the id of an earlier scale', { id: 'first' }],
  ['more text than a storage row holds', { reference: 'x'.repeat(MAX_RECORD_JSON_LENGTH) }],
])('a scale with %s is refused by its number', (_description, fields) => {
  const scales = [buildScale({ id: 'first' }), buildScale(fields)];

  expect(() => parseEditedFile({ scales })).toThrow(
    matchError('invalidScale', { recordNumber: 2 }),
  );
});

test('an invalid pattern is refused by its number', () => {
  const patterns = [buildPattern({ stepCount: 33 })];

  expect(() => parseEditedFile({ patterns })).toThrow(
    matchError('invalidPattern', { recordNumber: 1 }),
  );
});

test.each([
  ['scales', 10_001, 'tooManyScales'],
  ['patterns', 2_001, 'tooManyPatterns'],
])('too many %s are refused before any is validated', (field, recordCount, expectedCode) => {
  const changes = { [field]: new Array(recordCount).fill(null) };

  expect(() => parseEditedFile(changes)).toThrow(matchError(expectedCode));
});

test('an oversized file is refused with its size', () => {
  expect(() => parseBackupFile(new Uint8Array(MAX_BACKUP_BYTES + 1))).toThrow(
    matchError('fileTooLarge', { sizeMb: 201, maxSizeMb: 200 }),
  );
});

test('an arbitrary object in any field throws a BackupError', () => {
  const fieldArbitrary = fc.constantFrom(...Object.keys(VERSION_1_FILE));
  const valueArbitrary = fc.oneof(fc.object(), fc.array(fc.jsonValue(), { minLength: 1 }));

  fc.assert(
    fc.property(fieldArbitrary, valueArbitrary, (field, value) => {
      expect(() => parseEditedFile({ [field]: value })).toThrow(BackupError);
    }),
  );
});
