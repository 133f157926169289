import {
  applyScaleEdit,
  deleteUserScale,
  dismissRebindNotice,
  FALLBACK_SCALE_ID,
  getActivePattern,
  listIndices,
  MAX_UNDO_COUNT,
  openPattern,
  renamePattern,
  renameUserScale,
  updateSettings,
  updateStep,
  upsertPattern,
} from '@kleisma/core';
import {
  buildPattern,
  buildScale,
  buildStudioData,
  TEST_TIMESTAMP,
} from '@kleisma/core/test-support/builders';
import { createStore } from 'zustand';

import { createPatternHistoryStore } from './pattern-history-store';

const SCALE = buildScale({ pitches: [400, 700] });
const SCALE_WITH_ADDED_DEGREE = buildScale({ pitches: [200, 400, 700] });
const PATTERN = buildPattern({ scaleId: SCALE.id, notes: [0] });
const OTHER_PATTERN = buildPattern({ id: 'other', notes: [5] });

let studioStore;
let historyStore;

beforeEach(() => {
  const settings = { activeScaleId: SCALE.id };
  const data = buildStudioData({ scales: [SCALE], patterns: [PATTERN, OTHER_PATTERN], settings });
  studioStore = createStore(() => data);
  historyStore = createPatternHistoryStore(studioStore);
});

function getPattern() {
  return getActivePattern(studioStore.getState());
}

function getFirstStep() {
  return getPattern().steps[0];
}

function editFirstStep(changes, gestureId?) {
  historyStore.getState().editPattern((pattern) => updateStep(pattern, 0, changes), gestureId);
}

function undoEdit() {
  historyStore.getState().restoreSnapshot('undo');
}

function redoEdit() {
  historyStore.getState().restoreSnapshot('redo');
}

function activateScale(activeScaleId) {
  studioStore.setState((data) => updateSettings(data, { activeScaleId }));
}

describe('an edit', () => {
  test('binds the pattern to the active scale', () => {
    activateScale('raga-yaman');

    editFirstStep({ degree: 1 });

    expect(getPattern().scaleId).toBe('raga-yaman');
  });

  test('that changes nothing is ignored', () => {
    editFirstStep({ degree: 0 });

    expect(getPattern()).toBe(PATTERN);
  });

  test('discards the edits that could be redone', () => {
    editFirstStep({ degree: 1 });
    undoEdit();

    editFirstStep({ degree: 2 });
    redoEdit();

    expect(getFirstStep().degree).toBe(2);
  });
});

describe('undo', () => {
  test('reverts the latest edit', () => {
    editFirstStep({ degree: 1 });
    editFirstStep({ degree: 2 });

    undoEdit();

    expect(getFirstStep().degree).toBe(1);
  });

  test('is reverted by redo', () => {
    editFirstStep({ degree: 1 });

    undoEdit();
    redoEdit();

    expect(getFirstStep().degree).toBe(1);
  });

  test('reverts all edits of one gesture, and no earlier gesture', () => {
    const gestureId = Symbol();
    editFirstStep({ velocity: 90 }, Symbol());
    editFirstStep({ velocity: 80 }, gestureId);
    editFirstStep({ velocity: 70 }, gestureId);

    undoEdit();

    expect(getFirstStep().velocity).toBe(90);
  });

  test('reverts at most 100 edits', () => {
    const velocities = listIndices(MAX_UNDO_COUNT + 5).map((index) => index + 1);
    velocities.forEach((velocity) => editFirstStep({ velocity }));

    velocities.forEach(undoEdit);

    expect(getFirstStep().velocity).toBe(5);
  });

  test('restores the scale that the pattern was bound to', () => {
    activateScale('raga-yaman');
    editFirstStep({ degree: 1 });

    undoEdit();

    expect(getPattern().scaleId).toBe(SCALE.id);
  });

  test('keeps a later name', () => {
    editFirstStep({ degree: 1 });
    studioStore.setState((data) => renamePattern(data, getPattern(), 'Renamed', TEST_TIMESTAMP));

    undoEdit();

    expect(getPattern()).toMatchObject({ name: 'Renamed', steps: PATTERN.steps });
  });

  test('does not restore a dismissed re-bind notice', () => {
    const rebindNotice = { deletedScaleName: 'Deleted' };
    studioStore.setState((data) => upsertPattern(data, { ...PATTERN, rebindNotice }));
    editFirstStep({ degree: 1 });
    studioStore.setState(dismissRebindNotice);

    undoEdit();

    expect(getPattern()).toMatchObject({ rebindNotice: null, steps: PATTERN.steps });
  });

  test('uses the history of the open pattern', () => {
    editFirstStep({ degree: 1 });
    studioStore.setState((data) => openPattern(data, OTHER_PATTERN));
    editFirstStep({ degree: 6 });
    studioStore.setState((data) => openPattern(data, PATTERN));

    undoEdit();

    expect(getFirstStep().degree).toBe(0);
  });
});

describe('after a change outside the history', () => {
  test('undo does not restore degree indices that a scale edit remapped', () => {
    editFirstStep({ degree: 2 });
    editFirstStep({ velocity: 50 });
    studioStore.setState((data) => applyScaleEdit(data, SCALE_WITH_ADDED_DEGREE).data);

    undoEdit();

    expect(SCALE_WITH_ADDED_DEGREE.degrees[getFirstStep().degree].cents).toBe(700);
  });

  test('redo does not restore stale indices when the scale edit left the pattern unchanged', () => {
    editFirstStep({ degree: 2 });
    undoEdit();
    studioStore.setState((data) => applyScaleEdit(data, SCALE_WITH_ADDED_DEGREE).data);

    redoEdit();

    expect(getFirstStep().degree).toBe(0);
  });

  test('undo does not restore the id of the deleted active scale', () => {
    editFirstStep({ degree: 1 });
    studioStore.setState((data) => deleteUserScale(data, SCALE));

    undoEdit();

    expect(getPattern().scaleId).toBe(FALLBACK_SCALE_ID);
  });

  test('undo does not restore the id of a deleted scale that only the history refers to', () => {
    activateScale('raga-yaman');
    editFirstStep({ degree: 1 });
    studioStore.setState((data) => deleteUserScale(data, SCALE));

    undoEdit();

    expect(getPattern().scaleId).toBe('raga-yaman');
  });

  test('undo does not overwrite a replaced pattern', () => {
    const replacement = buildPattern({ notes: [4] });
    editFirstStep({ degree: 1 });
    studioStore.setState((data) => upsertPattern(data, replacement));

    undoEdit();

    expect(getPattern()).toBe(replacement);
  });

  test('undo still works when the scale was only renamed', () => {
    editFirstStep({ degree: 1 });
    studioStore.setState((data) => renameUserScale(data, SCALE, 'Renamed', TEST_TIMESTAMP));

    undoEdit();

    expect(getFirstStep().degree).toBe(0);
  });
});
