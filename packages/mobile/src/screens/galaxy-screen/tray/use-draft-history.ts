import { EMPTY_DRAFT, MAX_UNDO_COUNT, type Draft } from '@kleisma/core';
import { useEffect, useState } from 'react';

import { useStores } from '../../../hooks/app-context';

interface DraftHistory {
  canUndo: boolean;
  undoChange: () => void;
}

function updateUndoStack(undoStack: Draft[], previousDraft: Draft, draft: Draft): Draft[] {
  const isUndo = draft === undoStack.at(-1);
  if (isUndo) return undoStack.slice(0, -1);
  const isAnotherScale =
    draft === EMPTY_DRAFT || draft.sourceScaleId !== previousDraft.sourceScaleId;
  return isAnotherScale ? [] : [...undoStack, previousDraft].slice(-MAX_UNDO_COUNT);
}

/** Records each change to the draft, from any screen. Saving or loading a scale clears it. */
export function useDraftHistory(): DraftHistory {
  const { studioStore } = useStores();
  const [undoStack, setUndoStack] = useState<Draft[]>([]);

  useEffect(
    () =>
      studioStore.subscribe(({ draft }, { draft: previousDraft }) => {
        if (draft === previousDraft) return;
        setUndoStack((stack) => updateUndoStack(stack, previousDraft, draft));
      }),
    [studioStore],
  );

  function undoChange(): void {
    const draft = undoStack.at(-1);
    if (draft) studioStore.setState({ draft });
  }

  return { canUndo: undoStack.length > 0, undoChange };
}
