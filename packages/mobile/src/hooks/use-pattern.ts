import { getActivePattern, type Pattern } from '@kleisma/core';
import { useMemo, useRef } from 'react';

import type { PatternHistoryState } from '../stores/pattern-history-store';
import { useStores } from './app-context';
import { useStudio } from './use-studio';

/** Subscribes to part of the open pattern. `selector` must return a primitive or a stable value. */
export function usePattern<Selected>(selector: (pattern: Pattern) => Selected): Selected {
  return useStudio((data) => selector(getActivePattern(data)));
}

/** Returns a stable function that applies an undoable edit to the open pattern. */
export function useEditPattern(): PatternHistoryState['editPattern'] {
  return useStores().patternHistoryStore.getState().editPattern;
}

interface DragEdit {
  applyDragEdit: (applyEdit: (pattern: Pattern) => Pattern) => void;
  endDragEdit: () => void;
}

/** Returns stable functions for a drag, whose edits are stored at once and undone together. */
export function useDragEdit(): DragEdit {
  const editPattern = useEditPattern();
  const gestureIdRef = useRef(Symbol('drag'));
  return useMemo(
    () => ({
      applyDragEdit: (applyEdit) => editPattern(applyEdit, gestureIdRef.current),
      endDragEdit: () => {
        gestureIdRef.current = Symbol('drag');
      },
    }),
    [editPattern],
  );
}
