import type { PitchLine } from '@kleisma/core';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput, TextInputKeyPressEvent, TextInputProps } from 'react-native';

import { AppTextInput } from '../../components/app-text-input';
import { PITCH_INPUT_PROPS } from '../../components/pitch-input-props';
import type { LineEditor } from './use-line-editor';

interface PitchLineInputProps extends TextInputProps {
  line: PitchLine;
  lineIndex: number;
  editor: LineEditor;
}

export function PitchLineInput({
  line,
  lineIndex,
  editor,
  ...inputProps
}: PitchLineInputProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  // Controlled only from the editor's focus request until the next input, so a tap can move it.
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  useLayoutEffect(
    () =>
      editor.registerLine(line.id, () => {
        inputRef.current?.focus();
        setSelection({ start: line.text.length, end: line.text.length });
      }),
    [editor, line],
  );

  function changeText(text: string): void {
    setSelection(undefined);
    editor.changeText(lineIndex, text);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Backspace' || line.text !== '') return;
    event.preventDefault();
    editor.removeLineBackward(lineIndex);
  }

  return (
    <AppTextInput
      {...PITCH_INPUT_PROPS}
      ref={inputRef}
      value={line.text}
      selection={selection}
      // A single-line input would replace the line breaks of pasted text with spaces.
      multiline
      scrollEnabled={false}
      submitBehavior="submit"
      returnKeyType="next"
      className="py-3"
      onChangeText={changeText}
      onSubmitEditing={({ nativeEvent }) => changeText(`${nativeEvent.text}\n`)}
      onSelectionChange={() => setSelection(undefined)}
      onKeyPress={handleKeyPress}
      {...inputProps}
    />
  );
}
