import { MemoryStorage } from '../../../../dev/memory-storage';
import { buildScale, TEST_TIMESTAMP } from '../../test-support/builders';
import { buildPatterns, buildScales } from '../../test-support/large-library';
import { buildStorage, openStorage } from '../../test-support/storage';
import { deleteUserScale, renameUserScale, updateSettings, upsertUserScales } from '../studio';

test('one edit in a library writes only the changed record', async () => {
  const scales = buildScales(20);
  const storage = buildStorage({ scales, patterns: buildPatterns(5) });
  const { data, writeChanges } = await openStorage(storage);

  await writeChanges(renameUserScale(data, scales[7], 'Renamed', TEST_TIMESTAMP));

  expect(storage.writtenKeys).toEqual(['kleisma:v1:scale:scale-7']);
});

test('data that is already saved is not written again', async () => {
  const storage = buildStorage();
  const { data, writeChanges } = await openStorage(storage);
  const editedData = updateSettings(data, { tempo: 90 });

  await writeChanges(editedData);
  await writeChanges(editedData);

  expect(storage.writtenKeys).toEqual(['kleisma:v1:settings:1']);
});

test('the first write after an install also stores the default records', async () => {
  const storage = new MemoryStorage();
  const { data, writeChanges } = await openStorage(storage);

  await writeChanges(upsertUserScales(data, [buildScale({ id: 'first' })]));

  expect(storage.writtenKeys).toEqual([
    'kleisma:v1:scale:first',
    'kleisma:v1:pattern:default',
    'kleisma:v1:draft:1',
    'kleisma:v1:settings:1',
  ]);
});

test('a refused write resolves to false', async () => {
  const storage = buildStorage();
  const { data, writeChanges } = await openStorage(storage);
  storage.shouldFailWrites = true;

  expect(await writeChanges(updateSettings(data, { tempo: 90 }))).toBe(false);
});

test('undoing an edit also undoes the part of it that a failed write stored', async () => {
  const storage = buildStorage();
  const { data, writeChanges } = await openStorage(storage);
  storage.maxWriteCount = 1;
  await writeChanges(upsertUserScales(data, buildScales(2)));
  storage.maxWriteCount = Infinity;

  await writeChanges(data);

  expect((await openStorage(storage)).data.userScales.size).toBe(0);
});

test('a deletion is stored while storage is too full to accept new values', async () => {
  const scale = buildScale();
  const storage = buildStorage({ scales: [scale], settings: { activeScaleId: scale.id } });
  const { data, writeChanges } = await openStorage(storage);
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('database or disk is full'));

  await writeChanges(deleteUserScale(data, scale));

  expect(storage.entries.has(`kleisma:v1:scale:${scale.id}`)).toBe(false);
});

test('a slow write cannot overwrite a later one', async () => {
  const storage = buildStorage();
  const { data, writeChanges } = await openStorage(storage);
  const setEntries = storage.multiSet.bind(storage);
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
    await new Promise(setImmediate);
    await setEntries(entries);
  });

  await Promise.all([90, 91].map((tempo) => writeChanges(updateSettings(data, { tempo }))));

  expect((await openStorage(storage)).data.settings.tempo).toBe(91);
});
