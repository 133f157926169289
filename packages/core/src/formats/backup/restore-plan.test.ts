import fc from 'fast-check';

import { buildBackupBytes } from '../../../test-support/backups';
import { buildPattern, buildScale, buildStudioData } from '../../../test-support/builders';
import { buildPatterns, buildScales } from '../../../test-support/large-library';
import { collectNameKeys, MAX_PATTERN_COUNT, MAX_USER_SCALE_COUNT } from '../../common';
import { getActivePattern, getActiveScale } from '../../studio';
import { parseBackupFile } from './backup-file';
import { applyRestorePlan, createRestorePlan } from './restore-plan';

const OLD_SCALE = buildScale({ id: 'mine', name: 'Mine', pitches: [400, 700] });
const EDITED_SCALE = buildScale({ id: 'mine', name: 'Mine', pitches: [350, 700] });

function restoreBackup(data, backupFields, { includesSettings = false, unreadable = [] } = {}) {
  const plan = createRestorePlan(data, parseBackupFile(buildBackupBytes(backupFields)), unreadable);
  return { plan, restoredData: applyRestorePlan(data, plan, { includesSettings }) };
}

/** Few ids and names, so that two generated libraries conflict in every way. */
const idArbitrary = fc.constantFrom('a', 'b', 'a-copy-1', 'a-copy-2');
const nameArbitrary = fc.constantFrom(
  'Rast',
  'Rast 2',
  '7',
  'x'.repeat(60),
  `${'x'.repeat(57)} yz`,
);

function createRecordsArbitrary(fields, buildRecord) {
  return fc.uniqueArray(
    fc.record({ id: idArbitrary, name: nameArbitrary, ...fields }).map(buildRecord),
    {
      minLength: 1,
      comparator: (first, second) => first.id === second.id || first.name === second.name,
    },
  );
}

const libraryArbitrary = fc.record({
  scales: createRecordsArbitrary({ pitches: fc.constantFrom([400], [700]) }, buildScale),
  patterns: createRecordsArbitrary(
    { scaleId: idArbitrary, notes: fc.constantFrom([0], [1]) },
    buildPattern,
  ),
});

function assertForAnyRestore(assertResult) {
  const property = fc.property(libraryArbitrary, libraryArbitrary, (fields, backupFields) => {
    const data = buildStudioData(fields);
    assertResult({ data, backupFields, ...restoreBackup(data, backupFields) });
  });
  fc.assert(property, { numRuns: 500 });
}

test('a restore never removes or changes a scale or pattern', () => {
  assertForAnyRestore(({ data, restoredData }) => {
    data.userScales.forEach((scale, id) => expect(restoredData.userScales.get(id)).toBe(scale));
    data.patterns.forEach((pattern, id) => expect(restoredData.patterns.get(id)).toBe(pattern));
  });
});

test('restoring twice adds nothing', () => {
  assertForAnyRestore(({ restoredData, backupFields }) => {
    const { scales, patterns } = restoreBackup(restoredData, backupFields).plan;

    expect([...scales.addedRecords, ...patterns.addedRecords]).toEqual([]);
  });
});

test('names are unique after a restore', () => {
  assertForAnyRestore(({ restoredData: { userScales, patterns } }) => {
    expect(collectNameKeys(userScales.values()).size).toBe(userScales.size);
    expect(collectNameKeys(patterns.values()).size).toBe(patterns.size);
  });
});

test('a record that the library lacks is added unchanged', () => {
  const { restoredData } = restoreBackup(buildStudioData(), { scales: [OLD_SCALE] });

  expect([...restoredData.userScales.values()]).toEqual([OLD_SCALE]);
});

test('a record that differs only in its timestamp is skipped', () => {
  const data = buildStudioData({ scales: [{ ...OLD_SCALE, updatedAt: '2028-01-01T00:00:00Z' }] });

  const { plan } = restoreBackup(data, { scales: [OLD_SCALE] });

  expect(plan.scales).toMatchObject({ addedRecords: [], skippedCount: 1 });
});

describe('when a scale id exists with other content', () => {
  const patterns = [buildPattern({ name: 'Riff', scaleId: 'mine', notes: [1] })];
  const data = buildStudioData({ scales: [EDITED_SCALE], patterns });
  const backupFields = { scales: [OLD_SCALE], patterns, settings: { activeScaleId: 'mine' } };

  test('the scale becomes a numbered copy', () => {
    const { plan } = restoreBackup(data, backupFields);

    expect(plan.scales.addedRecords).toEqual([{ ...OLD_SCALE, id: 'mine-copy-1', name: 'Mine 2' }]);
  });

  test('its patterns are copied and refer to the copy', () => {
    const { plan } = restoreBackup(data, backupFields);

    expect(plan.patterns.addedRecords).toMatchObject([{ name: 'Riff 2', scaleId: 'mine-copy-1' }]);
  });

  test('restored settings refer to the copies', () => {
    const { restoredData } = restoreBackup(data, backupFields, { includesSettings: true });

    expect(getActiveScale(restoredData).name).toBe('Mine 2');
    expect(getActivePattern(restoredData).name).toBe('Riff 2');
  });
});

test.each([
  [false, 100],
  [true, 77],
])('with includesSettings %s the tempo is %d', (includesSettings, expectedTempo) => {
  const backupFields = { settings: { tempo: 77 } };

  const { restoredData } = restoreBackup(buildStudioData(), backupFields, { includesSettings });

  expect(restoredData.settings.tempo).toBe(expectedTempo);
});

test('a record does not take the id of an unreadable record', () => {
  const unreadable = [{ kind: 'scale', id: 'mine', reason: 'invalid' }];

  const { plan } = restoreBackup(buildStudioData(), { scales: [OLD_SCALE] }, { unreadable });

  expect(plan.scales.addedRecords).toMatchObject([{ id: 'mine-copy-1', name: 'Mine' }]);
});

test('a scale marked as built-in becomes a user scale with its own id', () => {
  const scales = [buildScale({ id: 'maqam-rast', builtIn: true })];

  const { plan } = restoreBackup(buildStudioData(), { scales });

  expect(plan.scales.addedRecords).toMatchObject([{ id: 'maqam-rast-copy-1', builtIn: false }]);
});

test('a pattern whose scale exists nowhere is bound to 12-TET with a notice', () => {
  const patterns = [buildPattern({ id: 'riff', scaleId: 'missing' })];

  const { plan } = restoreBackup(buildStudioData(), { patterns });

  expect(plan.patterns.addedRecords).toMatchObject([
    { scaleId: '12-tet-chromatic', rebindNotice: { deletedScaleName: null } },
  ]);
});

test('a restore that would exceed the scale limit is refused', () => {
  const data = buildStudioData({ scales: buildScales(MAX_USER_SCALE_COUNT) });

  expect(() => restoreBackup(data, { scales: [OLD_SCALE] })).toThrow('received 10001');
});

describe('a backup of the largest pattern count', () => {
  const patterns = buildPatterns(MAX_PATTERN_COUNT);

  test('is refused by a library that has a pattern with notes', () => {
    const data = buildStudioData({ patterns: [buildPattern({ cells: [[0, 0]] })] });

    expect(() => restoreBackup(data, { patterns })).toThrow('received 2001');
  });

  test('replaces the empty pattern of a new install', () => {
    const { restoredData } = restoreBackup(buildStudioData(), { patterns });

    expect([...restoredData.patterns.keys()]).toEqual(patterns.map((pattern) => pattern.id));
  });
});
