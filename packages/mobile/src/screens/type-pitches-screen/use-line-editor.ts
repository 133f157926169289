import { PitchFormError, removePitchLine, setPitchLineText, type PitchForm } from '@kleisma/core';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useStableCallback } from '../../hooks/use-stable-callback';
import { useToast } from '../../hooks/use-toast';

export interface LineEditor {
  /** Returns the function that unregisters the line. */
  registerLine: (lineId: number, focusLineEnd: () => void) => () => void;
  changeText: (lineIndex: number, text: string) => void;
  removeLine: (lineIndex: number) => void;
  /** Handles Backspace in an empty line: removes it and focuses the line above. */
  removeLineBackward: (lineIndex: number) => void;
}

/** Returns stable operations that make one TextInput a line behave like a single text area. */
export function useLineEditor(form: PitchForm, onChange: (form: PitchForm) => void): LineEditor {
  const { t } = useTranslation('typePitches');
  const showToast = useToast();
  const focusCallbacksByLineId = useRef(new Map<number, () => void>());
  const pendingFocusLineId = useRef<number | null>(null);

  // A new line can be focused only after the render that mounts it.
  useLayoutEffect(() => {
    if (pendingFocusLineId.current === null) return;
    focusCallbacksByLineId.current.get(pendingFocusLineId.current)?.();
    pendingFocusLineId.current = null;
  }, [form]);

  const registerLine = useCallback((lineId: number, focusLineEnd: () => void) => {
    focusCallbacksByLineId.current.set(lineId, focusLineEnd);
    return () => focusCallbacksByLineId.current.delete(lineId);
  }, []);

  const changeText = useStableCallback((lineIndex: number, text: string) => {
    try {
      const edit = setPitchLineText(form, lineIndex, text);
      const hasLeftLine = edit.cursorLineId !== form.lines[lineIndex].id;
      if (hasLeftLine) pendingFocusLineId.current = edit.cursorLineId;
      onChange(edit.form);
    } catch (error) {
      if (!(error instanceof PitchFormError)) throw error;
      showToast(t(`errors.${error.code}`), 'error');
    }
  });

  const removeLine = useStableCallback((lineIndex: number) => {
    onChange(removePitchLine(form, lineIndex));
  });

  const removeLineBackward = useStableCallback((lineIndex: number) => {
    if (lineIndex === 0) return;
    // Focus moves first: unmounting the focused input would close the keyboard.
    focusCallbacksByLineId.current.get(form.lines[lineIndex - 1].id)?.();
    removeLine(lineIndex);
  });

  return useMemo(
    () => ({ registerLine, changeText, removeLine, removeLineBackward }),
    [registerLine, changeText, removeLine, removeLineBackward],
  );
}
