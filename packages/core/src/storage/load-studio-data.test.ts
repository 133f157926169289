import fc from 'fast-check';

import { MemoryStorage } from '../../../../dev/memory-storage';
import { buildPattern, buildScale } from '../../test-support/builders';
import VERSION_1_RECORDS from '../../test-support/fixtures/storage-v1.json';
import { buildScales } from '../../test-support/large-library';
import { buildStorage, DEFAULT_DATA, openStorage } from '../../test-support/storage';
import { createDraftFromScale } from '../drafts';
import { updateSettings, upsertUserScales } from '../studio';

test('format version 1 opens whole', async () => {
  const storage = new MemoryStorage(
    Object.entries(VERSION_1_RECORDS).map(([key, record]) => [key, JSON.stringify(record)]),
  );

  const { data } = await openStorage(storage);

  const records = [...data.userScales.values(), ...data.patterns.values()];
  expect([...records, data.draft, data.settings]).toMatchObject(Object.values(VERSION_1_RECORDS));
});

test('empty storage gives the defaults', async () => {
  const { data } = await openStorage(new MemoryStorage());

  expect(data).toEqual(DEFAULT_DATA);
});

test('a key of another library is not reported', async () => {
  const { unreadableRecords } = await openStorage(new MemoryStorage([['expo:token', '{']]));

  expect(unreadableRecords).toEqual([]);
});

test('loading rejects when storage can read nothing', async () => {
  const storage = buildStorage();
  storage.shouldFailReads = true;

  await expect(openStorage(storage)).rejects.toThrow('Simulated read failure');
});

test('a row that rejects its whole batch is the only record that is not loaded', async () => {
  const storage = buildStorage({ scales: buildScales(450) });
  storage.unreadableKeys.add('kleisma:v1:scale:scale-321');

  const { data, unreadableRecords } = await openStorage(storage);

  expect(unreadableRecords).toEqual([{ kind: 'scale', id: 'scale-321', reason: 'readFailed' }]);
  expect(data.userScales.size).toBe(449);
});

test.each([
  ['truncated JSON', JSON.stringify(buildScale({ id: 'bad' })).slice(0, 40)],
  ['an empty value', ''],
  ['descending degrees', JSON.stringify(buildScale({ id: 'bad', pitches: [700, 200] }))],
  ['the id of another key', JSON.stringify(buildScale({ id: 'other' }))],
])('a scale with %s is reported as invalid', async (_description, value) => {
  const storage = new MemoryStorage([['kleisma:v1:scale:bad', value]]);

  const { unreadableRecords } = await openStorage(storage);

  expect(unreadableRecords).toEqual([{ kind: 'scale', id: 'bad', reason: 'invalid' }]);
});

test.each([
  ['kleisma:v2:pattern:next', 'pattern'],
  ['kleisma:v1:song:next', 'other'],
])('%s is reported as written by a newer version', async (key, kind) => {
  const storage = new MemoryStorage([[key, JSON.stringify(buildPattern({ id: 'next' }))]]);

  const { unreadableRecords } = await openStorage(storage);

  expect(unreadableRecords).toEqual([{ kind, id: 'next', reason: 'newerVersion' }]);
});

test('any invalid value under any key survives edits to the rest of the data', async () => {
  const storedFields = { scales: buildScales(2) };
  const keys = [...buildStorage(storedFields).entries.keys(), 'kleisma:v2:settings:1'];

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...keys),
      fc.oneof(fc.string(), fc.json()),
      async (key, value) => {
        const storage = buildStorage(storedFields);
        storage.entries.set(key, value);
        const { writeChanges } = await openStorage(storage);
        const draft = createDraftFromScale(buildScale());

        await writeChanges(updateSettings({ ...DEFAULT_DATA, draft }, { tempo: 90 }));

        expect(storage.entries.get(key)).toBe(value);
      },
    ),
  );
});

describe.each([
  ['settings', { tempo: 77 }, { tempo: 90 }],
  ['draft', { periodCents: 1900 }, { periodCents: 700 }],
])('when the %s record cannot be read', (kind, storedFields, editedFields) => {
  async function openWithUnreadableRecord() {
    const storage = buildStorage({ [kind]: { ...DEFAULT_DATA[kind], ...storedFields } });
    storage.unreadableKeys.add(`kleisma:v1:${kind}:1`);
    return { storage, ...(await openStorage(storage)) };
  }

  test('a change to it is loaded at the next launch', async () => {
    const { storage, data, writeChanges } = await openWithUnreadableRecord();

    await writeChanges({ ...data, [kind]: { ...data[kind], ...editedFields } });

    expect((await openStorage(storage)).data[kind]).toMatchObject(editedFields);
  });

  test('it returns once it can be read, if only other records changed', async () => {
    const { storage, data, writeChanges } = await openWithUnreadableRecord();
    await writeChanges(upsertUserScales(data, [buildScale()]));

    storage.unreadableKeys.clear();

    expect((await openStorage(storage)).data[kind]).toMatchObject(storedFields);
  });
});
