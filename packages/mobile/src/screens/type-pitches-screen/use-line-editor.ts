import { PitchFormError, removePitchLine, setPitchLineText, type PitchForm } from '@kleisma/core';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { useStableCallback } from '../../hooks/use-stable-callback';
import { useToast } from '../../hooks/use-toast';

export interface LineEditor {
  registerInput: (lineId: number, input: TextInput | null) => void;
  changeText: (lineIndex: number, text: string) => void;
  removeLine: (lineIndex: number) => void;
  /** Handles Backspace in an empty line: removes it and focuses the line above. */
  removeLineBackward: (lineIndex: number) => void;
}

/** Returns stable operations that make one TextInput a line behave like a single text area. */
export function useLineEditor(form: PitchForm, onChange: (form: PitchForm) => void): LineEditor {
  const { t } = useTranslation('typePitches');
  const showToast = useToast();
  const inputsByLineId = useRef(new Map<number, TextInput | null>());
  const pendingFocusLineId = useRef<number | null>(null);

  // A new line can be focused only after the render that mounts it.
  useLayoutEffect(() => {
    if (pendingFocusLineId.current === null) return;
    inputsByLineId.current.get(pendingFocusLineId.current)?.focus();
    pendingFocusLineId.current = null;
  }, [form]);

  const registerInput = useCallback((lineId: number, input: TextInput | null) => {
    inputsByLineId.current.set(lineId, input);
  }, []);

  const changeText = useStableCallback((lineIndex: number, text: string) => {
    try {
      const edit = setPitchLineText(form, lineIndex, text);
      pendingFocusLineId.current = edit.cursorLineId;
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
    inputsByLineId.current.get(form.lines[lineIndex - 1].id)?.focus();
    removeLine(lineIndex);
  });

  return useMemo(
    () => ({ registerInput, changeText, removeLine, removeLineBackward }),
    [registerInput, changeText, removeLine, removeLineBackward],
  );
}
