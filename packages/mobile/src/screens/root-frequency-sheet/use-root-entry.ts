import { parseRootHz, RootEntryError } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFrequencyHz } from '../../formatting/numbers';
import { useAudition } from '../../hooks/use-audition';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useGoBack } from '../../hooks/use-go-back';
import { usePlayback } from '../../hooks/use-playback';
import { useSetting, useUpdateSettings } from '../../hooks/use-studio';
import { isSoundingUnattended } from '../../stores/playback-store';

interface RootEntry {
  text: string;
  /** The typed frequency while it is valid, otherwise the current root. */
  frequencyHz: number;
  errorMessage: string | null;
  changeText: (text: string) => void;
  submitText: () => void;
  pickFrequency: (frequencyHz: number) => void;
}

function parseRootHzOrError(text: string): number | RootEntryError {
  try {
    return parseRootHz(text);
  } catch (error) {
    if (error instanceof RootEntryError) return error;
    throw error;
  }
}

/**
 * A picked note becomes the root at once. Typed text becomes the root when the sheet closes, so
 * that a drone does not pass through 44 Hz while "440" is typed.
 */
export function useRootEntry(): RootEntry {
  const { t } = useTranslation('keyboard');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const updateSettings = useUpdateSettings();
  const auditionNote = useAudition();
  const rootHz = useSetting('rootHz');
  const isSounding = usePlayback(isSoundingUnattended);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const parseResult = typedText === null ? rootHz : parseRootHzOrError(typedText);
  const isValid = typeof parseResult === 'number';
  const frequencyHz = isValid ? parseResult : rootHz;
  const errorMessage = isValid ? null : t(`errors.${parseResult.code}`, parseResult.values);

  useDiscardGuard(
    !isValid && typedText !== '',
    t('root.discardMessage', { errorMessage, frequency: formatFrequencyHz(rootHz) }),
  );
  useEffect(() => {
    if (frequencyHz === rootHz) return undefined;
    return navigation.addListener('beforeRemove', () => updateSettings({ rootHz: frequencyHz }));
  }, [navigation, updateSettings, frequencyHz, rootHz]);

  return {
    text: typedText ?? formatFrequencyHz(rootHz),
    frequencyHz,
    errorMessage: isErrorVisible ? errorMessage : null,
    changeText: (text) => {
      setTypedText(text);
      setIsErrorVisible(false);
    },
    submitText: () => {
      if (!isValid) setIsErrorVisible(true);
      else goBack();
    },
    pickFrequency: (pickedHz) => {
      setTypedText(null);
      updateSettings({ rootHz: pickedHz });
      if (!isSounding) auditionNote(pickedHz);
    },
  };
}
