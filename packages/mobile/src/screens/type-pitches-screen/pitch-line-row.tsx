import type { PitchLine, PitchTextError } from '@kleisma/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputKeyPressEvent } from 'react-native';

import { AppText } from '../../components/app-text';
import { AppTextInput } from '../../components/app-text-input';
import { ErrorText } from '../../components/error-text';
import { IconButton } from '../../components/icon-button';
import { PITCH_INPUT_PROPS } from '../../components/pitch-input-props';
import { formatLineError } from './format-reading';
import { LinePitchButton } from './line-pitch-button';
import type { LineEditor } from './use-line-editor';

/** The reading arrives as separate values, so that a keystroke re-renders no other valid row. */
interface PitchLineRowProps {
  line: PitchLine;
  lineIndex: number;
  cents: number | null;
  note: string | null;
  error: PitchTextError | null;
  isLast: boolean;
  editor: LineEditor;
  onPlay: (cents: number) => void;
}

export const PitchLineRow = memo(function PitchLineRow({
  line,
  lineIndex,
  cents,
  note,
  error,
  isLast,
  editor,
  onPlay,
}: PitchLineRowProps): ReactElement {
  const { t } = useTranslation('typePitches');
  const [isFocused, setIsFocused] = useState(false);
  const lineNumber = lineIndex + 1;
  // Every ratio is invalid while it is half typed.
  const visibleError = isFocused ? null : error;

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Backspace' || line.text !== '') return;
    event.preventDefault();
    editor.removeLineBackward(lineIndex);
  }

  return (
    <View
      className={`border-t border-divider ${isFocused ? 'bg-controlBackground' : 'bg-transparent'}`}
    >
      <View className="flex-row items-center pr-[3px]">
        <AppText
          aria-hidden
          isTabular
          size="detail"
          color={visibleError ? 'danger' : 'captionText'}
          className="w-10 text-center"
        >
          {lineNumber}
        </AppText>
        <AppTextInput
          {...PITCH_INPUT_PROPS}
          ref={(input) => editor.registerInput(line.id, input)}
          aria-label={t('line', { lineNumber })}
          value={line.text}
          placeholder={isLast ? t('linePlaceholder') : undefined}
          // A single-line input would replace the line breaks of pasted text with spaces.
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          returnKeyType="next"
          className="py-3"
          onChangeText={(text) => editor.changeText(lineIndex, text)}
          onSubmitEditing={({ nativeEvent }) =>
            editor.changeText(lineIndex, `${nativeEvent.text}\n`)
          }
          onKeyPress={handleKeyPress}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
        {cents !== null && (
          <LinePitchButton lineNumber={lineNumber} cents={cents} onPress={() => onPlay(cents)} />
        )}
        {isFocused && error?.code === 'ambiguousInteger' && (
          <AppText size="detail" color="detailText">
            {t('ambiguousHint', { integer: error.values.integer })}
          </AppText>
        )}
        {!isLast && (
          <IconButton
            icon="x"
            variant="plain"
            label={t('removeLine', { lineNumber })}
            onPress={() => editor.removeLine(lineIndex)}
          />
        )}
      </View>
      {(visibleError !== null || note !== null) && (
        <View className="-mt-1.5 pb-2.5 pl-10 pr-3">
          {visibleError ? (
            <ErrorText message={formatLineError(lineIndex, visibleError)} />
          ) : (
            <AppText size="detail" color="warning">
              {note}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
});
