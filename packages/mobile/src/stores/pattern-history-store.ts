import {
  createPatternHistory,
  getActivePattern,
  hasEqualContent,
  isHistoryValid,
  recordPatternEdit,
  stepPatternHistory,
  upsertPattern,
  type HistoryDirection,
  type Pattern,
  type PatternHistory,
  type StudioData,
} from '@kleisma/core';
import { createStore, type StoreApi } from 'zustand';

export interface PatternHistoryState {
  /** By pattern id, for the patterns edited since launch. */
  histories: ReadonlyMap<string, PatternHistory>;
  /**
   * Applies `applyEdit` to the open pattern and binds the pattern to the active scale. Consecutive
   * edits with one `gestureId` are undone together. An edit that changes nothing is ignored.
   */
  editPattern: (applyEdit: (pattern: Pattern) => Pattern, gestureId?: symbol | null) => void;
  /** Undoes or redoes one edit of the open pattern. */
  restoreSnapshot: (direction: HistoryDirection) => void;
}

export function createPatternHistoryStore(
  studioStore: StoreApi<StudioData>,
): StoreApi<PatternHistoryState> {
  const historyStore = createStore<PatternHistoryState>(() => ({
    histories: new Map(),
    editPattern: (applyEdit, gestureId = null) => {
      const data = studioStore.getState();
      const pattern = getActivePattern(data);
      const editedPattern = applyEdit(pattern);
      if (hasEqualContent(editedPattern, pattern)) return;
      const boundPattern = { ...editedPattern, scaleId: data.settings.activeScaleId };
      commitHistory(pattern, recordPatternEdit(getHistory(pattern), boundPattern, gestureId));
    },
    restoreSnapshot: (direction) => {
      const pattern = getActivePattern(studioStore.getState());
      const history = stepPatternHistory(getHistory(pattern), direction);
      if (history) commitHistory(pattern, history);
    },
  }));

  function getHistory(pattern: Pattern): PatternHistory {
    return historyStore.getState().histories.get(pattern.id) ?? createPatternHistory(pattern);
  }

  /** The history is stored first, so that the subscription below finds it valid. */
  function commitHistory(pattern: Pattern, history: PatternHistory): void {
    const histories = new Map(historyStore.getState().histories).set(pattern.id, history);
    historyStore.setState({ histories });
    const content = history.snapshots[history.currentIndex];
    const updatedAt = new Date().toISOString();
    studioStore.setState((data) => upsertPattern(data, { ...pattern, ...content, updatedAt }));
  }

  studioStore.subscribe((data, previousData) => {
    const hasRecordChanges =
      data.patterns !== previousData.patterns || data.userScales !== previousData.userScales;
    if (!hasRecordChanges) return;
    const validEntries = Array.from(historyStore.getState().histories).filter(
      ([patternId, history]) => isHistoryValid(history, patternId, data, previousData),
    );
    historyStore.setState({ histories: new Map(validEntries) });
  });

  return historyStore;
}
