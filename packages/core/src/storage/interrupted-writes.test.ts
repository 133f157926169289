import { buildStudioData } from '../../test-support/builders';
import { listEditedStates } from '../../test-support/edit-sequence';
import { buildStorage, openStorage } from '../../test-support/storage';
import { listIndices } from '../common/numbers';
import { findScale } from '../studio/studio-data';

const INITIAL_DATA = buildStudioData();
const STATES = listEditedStates(INITIAL_DATA, 2027, 120);

/** Saves each of `STATES` until storage has accepted `maxWriteCount` keys and refuses the next. */
async function saveUntilInterrupted(maxWriteCount) {
  const storage = buildStorage();
  const { writeChanges } = await openStorage(storage);
  storage.maxWriteCount = maxWriteCount;
  let savedCount = 0;
  while (savedCount < STATES.length && (await writeChanges(STATES[savedCount]))) savedCount += 1;
  storage.maxWriteCount = Infinity;
  const savedData = STATES[savedCount - 1] ?? INITIAL_DATA;
  return { storage, writeChanges, savedData, unsavedStates: STATES.slice(savedCount) };
}

/** Returns one run for each key that the whole sequence writes, interrupted at that key. */
async function listInterruptedRuns() {
  const { storage } = await saveUntilInterrupted(Infinity);
  expect(storage.writtenKeys.length).toBeGreaterThan(STATES.length);
  return Promise.all(listIndices(storage.writtenKeys.length).map(saveUntilInterrupted));
}

function listDanglingIds(data) {
  const { activeScaleId, activePatternId } = data.settings;
  const patternScaleIds = Array.from(data.patterns.values(), (pattern) => pattern.scaleId);
  const scaleIds = [activeScaleId, data.draft.sourceScaleId, ...patternScaleIds];
  return [
    ...scaleIds.filter((scaleId) => scaleId !== null && !findScale(data, scaleId)),
    ...(data.patterns.has(activePatternId) ? [] : [activePatternId]),
  ];
}

/** Returns each scale's degrees and each pattern's steps, by record id. */
function mapContentsById(data) {
  const records = [...data.userScales.values(), ...data.patterns.values()];
  return new Map(records.map(({ id, degrees, steps }) => [id, JSON.stringify(degrees ?? steps)]));
}

test('a kill at any write leaves every record readable', async () => {
  for (const { storage } of await listInterruptedRuns()) {
    const { unreadableRecords } = await openStorage(storage);

    expect(unreadableRecords).toEqual([]);
  }
});

test('a kill at any write leaves no dangling reference after the next launch', async () => {
  for (const { storage } of await listInterruptedRuns()) {
    const { data } = await openStorage(storage);

    expect(listDanglingIds(data)).toEqual([]);
  }
});

test('a kill at any write loses at most the edit that was being saved', async () => {
  for (const { storage, savedData, unsavedStates } of await listInterruptedRuns()) {
    const loadedContents = mapContentsById((await openStorage(storage)).data);
    const unsavedContents = mapContentsById(unsavedStates[0]);

    for (const [id, savedContent] of mapContentsById(savedData)) {
      expect([savedContent, unsavedContents.get(id)]).toContain(loadedContents.get(id));
    }
  }
});

test('after a failure at any write, saving the next edit stores both edits', async () => {
  for (const { storage, writeChanges, unsavedStates } of await listInterruptedRuns()) {
    const expectedData = unsavedStates[1] ?? unsavedStates[0];

    await writeChanges(expectedData);

    expect((await openStorage(storage)).data).toEqual(expectedData);
  }
});
