import { buildPattern, buildScale } from '../../test-support/builders';
import { buildStorage, openStorage } from '../../test-support/storage';
import { createDraftFromScale } from '../drafts';
import { getActivePattern, getActiveScale, updateSettings } from '../studio';

async function loadData(storedFields) {
  return (await openStorage(buildStorage(storedFields))).data;
}

test('a missing active scale falls back to 12-TET chromatic', async () => {
  const data = await loadData({ settings: { activeScaleId: 'missing' } });

  expect(data.settings.activeScaleId).toBe('12-tet-chromatic');
});

test('a missing active pattern is replaced by the most recently updated one', async () => {
  const patterns = [
    buildPattern({ id: 'older', updatedAt: '2027-01-01T00:00:00.000Z' }),
    buildPattern({ id: 'newer', updatedAt: '2027-02-01T00:00:00.000Z' }),
  ];

  const data = await loadData({ patterns, settings: { activePatternId: 'missing' } });

  expect(data.settings.activePatternId).toBe('newer');
});

test('a pattern whose scale is missing is bound to the active scale with a notice', async () => {
  const data = await loadData({ patterns: [buildPattern({ scaleId: 'missing' })] });

  expect(getActivePattern(data)).toMatchObject({
    scaleId: 'maqam-rast',
    rebindNotice: { deletedScaleName: null },
  });
});

test('a draft whose source is missing keeps its pitches as a new scale', async () => {
  const draft = createDraftFromScale(buildScale({ id: 'missing' }));

  const data = await loadData({ draft });

  expect(data.draft).toEqual({ ...draft, sourceScaleId: null });
});

test('references to an unreadable scale resolve again once it can be read', async () => {
  const scale = buildScale();
  const pattern = buildPattern({ scaleId: scale.id });
  const settings = { activeScaleId: scale.id };
  const storage = buildStorage({ scales: [scale], patterns: [pattern], settings });
  storage.unreadableKeys.add(`kleisma:v1:scale:${scale.id}`);
  const faultyLaunch = await openStorage(storage);
  await faultyLaunch.writeChanges(updateSettings(faultyLaunch.data, { tempo: 90 }));
  storage.unreadableKeys.clear();

  const { data } = await openStorage(storage);

  expect([getActiveScale(data), getActivePattern(data)]).toEqual([scale, pattern]);
});
