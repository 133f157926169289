import {
  addPattern,
  createDraftFromScale,
  deletePattern,
  deleteUserScale,
  getActivePattern,
  getActiveScale,
  getSeededRandom,
  listIndices,
  openPattern,
  toggleStep,
  updateSettings,
  upsertPattern,
  upsertUserScales,
  type StudioData,
} from '../src';
import { buildPattern, buildScale } from './builders';

type Edit = (data: StudioData, editIndex: number) => StudioData;

function addActiveScale(data: StudioData, editIndex: number) {
  const scale = buildScale({ id: `scale-${editIndex}`, name: `Scale ${editIndex}` });
  return updateSettings(upsertUserScales(data, [scale]), { activeScaleId: scale.id });
}

function addOpenPattern(data: StudioData, editIndex: number) {
  const scaleId = data.settings.activeScaleId;
  const pattern = buildPattern({ id: `pattern-${editIndex}`, scaleId });
  return openPattern(addPattern(data, pattern), pattern);
}

function toggleActiveStep(data: StudioData, editIndex: number) {
  const pattern = toggleStep(getActivePattern(data), editIndex % 32);
  return upsertPattern(data, { ...pattern, scaleId: data.settings.activeScaleId });
}

function deleteLatestScale(data: StudioData) {
  const scale = [...data.userScales.values()].at(-1);
  return scale ? deleteUserScale(data, scale) : data;
}

function deleteActivePattern(data: StudioData, editIndex: number) {
  const fallbackPattern = buildPattern({ id: `pattern-${editIndex}` });
  return deletePattern(data, data.settings.activePatternId, fallbackPattern);
}

function loadDraft(data: StudioData) {
  return { ...data, draft: createDraftFromScale(getActiveScale(data)) };
}

const EDITS: Edit[] = [
  addActiveScale,
  addOpenPattern,
  toggleActiveStep,
  deleteLatestScale,
  deleteActivePattern,
  loadDraft,
];

/** Returns the data after each of `editCount` pseudo-random edits to `initialData`. */
export function listEditedStates(initialData: StudioData, seed: number, editCount: number) {
  let data = initialData;
  return listIndices(editCount).map((editIndex) => {
    const applyEdit = EDITS[Math.floor(getSeededRandom(seed, editIndex) * EDITS.length)];
    data = applyEdit(data, editIndex);
    return data;
  });
}
