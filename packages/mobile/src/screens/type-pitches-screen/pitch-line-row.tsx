import type { PitchLine, PitchTextError } from '@kleisma/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ErrorText } from '../../components/error-text';
import { IconButton } from '../../components/icon-button';
import { formatLineError } from './format-reading';
import { LinePitchButton } from './line-pitch-button';
import { PitchLineInput } from './pitch-line-input';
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
        <PitchLineInput
          line={line}
          lineIndex={lineIndex}
          editor={editor}
          aria-label={t('line', { lineNumber })}
          placeholder={isLast ? t('linePlaceholder') : undefined}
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
        <View className="-mt-1 pb-2.5 pl-10 pr-3">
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
