import isEqual from 'lodash.isequal';

import { findScale, type StudioData } from '../studio/studio-data';
import type { Pattern } from './pattern-schema';

export const MAX_UNDO_COUNT = 100;

/** The fields that an edit changes and an undo restores. */
export type PatternContent = Omit<Pattern, 'id' | 'name' | 'rebindNotice' | 'updatedAt'>;

export interface PatternHistory {
  /** Oldest first. */
  readonly snapshots: readonly PatternContent[];
  /** The index of the snapshot that the pattern holds now. */
  readonly currentIndex: number;
  /** The gesture that wrote the current snapshot, if it may write again. */
  readonly gestureId: symbol | null;
}

function getPatternContent(pattern: Pattern): PatternContent {
  const { id, name, rebindNotice, updatedAt, ...content } = pattern;
  return content;
}

export function hasEqualContent(first: Pattern, second: Pattern): boolean {
  return isEqual(getPatternContent(first), getPatternContent(second));
}

export function createPatternHistory(pattern: Pattern): PatternHistory {
  return { snapshots: [getPatternContent(pattern)], currentIndex: 0, gestureId: null };
}

/**
 * Appends a snapshot of `editedPattern` and discards the snapshots that could be redone.
 * Consecutive edits with one `gestureId` share a snapshot.
 */
export function recordPatternEdit(
  history: PatternHistory,
  editedPattern: Pattern,
  gestureId: symbol | null,
): PatternHistory {
  const isSameGesture = gestureId !== null && gestureId === history.gestureId;
  const retainedCount = isSameGesture ? history.currentIndex : history.currentIndex + 1;
  const earlierSnapshots = history.snapshots.slice(0, retainedCount).slice(-MAX_UNDO_COUNT);
  return {
    snapshots: [...earlierSnapshots, getPatternContent(editedPattern)],
    currentIndex: earlierSnapshots.length,
    gestureId,
  };
}

export type HistoryDirection = 'undo' | 'redo';

/** Returns the history after one undo or redo, or `null` if it has no snapshot in `direction`. */
export function stepPatternHistory(
  history: PatternHistory,
  direction: HistoryDirection,
): PatternHistory | null {
  const currentIndex = history.currentIndex + (direction === 'undo' ? -1 : 1);
  return history.snapshots[currentIndex] ? { ...history, currentIndex, gestureId: null } : null;
}

/**
 * Returns whether `history` still applies after the change from `previousData` to `data`.
 * Snapshots hold degree indices, which denote other pitches once their scale is edited or deleted,
 * and they do not include a change that was made to the pattern outside its history.
 */
export function isHistoryValid(
  history: PatternHistory,
  patternId: string,
  data: StudioData,
  previousData: StudioData,
): boolean {
  const pattern = data.patterns.get(patternId);
  if (!pattern) return false;

  const scaleIds = new Set(history.snapshots.map((snapshot) => snapshot.scaleId));
  const areScalesUnchanged = Array.from(scaleIds).every((scaleId) =>
    isEqual(findScale(data, scaleId)?.degrees, findScale(previousData, scaleId)?.degrees),
  );
  return (
    areScalesUnchanged &&
    isEqual(getPatternContent(pattern), history.snapshots[history.currentIndex])
  );
}
