import { randomUUID } from 'node:crypto';

import { buildPattern, buildScale } from '../../../test-support/builders';
import { listIndices, MAX_PATTERN_COUNT, MAX_USER_SCALE_COUNT } from '../../common';
import { ANDROID_DATABASE_SIZE_MB } from '../../storage';
import { MAX_BACKUP_BYTES } from './backup-limits';

const SQLITE_PAGE_BYTES = 4096;

/** Each code point takes four bytes in UTF-8. */
function buildText(codePointCount) {
  return '🎹'.repeat(codePointCount);
}

const LARGEST_SCALE = buildScale({
  id: randomUUID(),
  name: buildText(60),
  reference: buildText(500),
  degrees: listIndices(72).map((index) => ({
    cents: index * Math.PI,
    ratioNum: Number.MAX_SAFE_INTEGER,
    ratioDen: Number.MAX_SAFE_INTEGER,
    label: buildText(20),
  })),
});

const LARGEST_PATTERN = buildPattern({
  id: randomUUID(),
  name: buildText(60),
  notes: new Array(32).fill({ on: false, degree: 71, octave: -2 }),
  cells: [[71, 0]],
  rebindNotice: { deletedScaleName: buildText(60) },
});

const LARGEST_LIBRARY_BYTES =
  MAX_USER_SCALE_COUNT * Buffer.byteLength(JSON.stringify(LARGEST_SCALE)) +
  MAX_PATTERN_COUNT * Buffer.byteLength(JSON.stringify(LARGEST_PATTERN));

test('the backup size limit holds a full library of the largest records', () => {
  expect(LARGEST_LIBRARY_BYTES).toBeLessThan(MAX_BACKUP_BYTES);
});

test('the Android database holds that library with two pages of overhead a row', () => {
  const overheadBytes = (MAX_USER_SCALE_COUNT + MAX_PATTERN_COUNT) * 2 * SQLITE_PAGE_BYTES;

  expect(LARGEST_LIBRARY_BYTES + overheadBytes).toBeLessThan(ANDROID_DATABASE_SIZE_MB * 2 ** 20);
});
