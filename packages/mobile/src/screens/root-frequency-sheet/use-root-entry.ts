import { parseRootHz, RootEntryError } from '@kleisma/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { formatFrequencyHz } from '../../formatting/numbers';
import { useAudition } from '../../hooks/use-audition';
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
  const { requestConfirmation } = useDialogs();
  const updateSettings = useUpdateSettings();
  const playAudition = useAudition();
  const rootHz = useSetting('rootHz');
  const isSounding = usePlayback(isSoundingUnattended);
  const [typedText, setTypedText] = useState<string | null>(null);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  const parseResult = typedText === null ? rootHz : parseRootHzOrError(typedText);
  const isValid = typeof parseResult === 'number';
  const frequencyHz = isValid ? parseResult : rootHz;
  const errorMessage = isValid ? null : t(`errors.${parseResult.code}`, parseResult.values);

  function confirmDiscard(): Promise<boolean> {
    setIsErrorVisible(true);
    return requestConfirmation({
      title: t('root.discardTitle'),
      message: t('root.discardMessage', { frequency: formatFrequencyHz(rootHz) }),
      confirmLabel: t('root.discard'),
    });
  }

  usePreventRemove(typedText !== null && typedText !== '', async ({ data }) => {
    if (isValid) updateSettings({ rootHz: frequencyHz });
    if (isValid || (await confirmDiscard())) navigation.dispatch(data.action);
  });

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
      else if (navigation.isFocused()) navigation.goBack();
    },
    pickFrequency: (pickedHz) => {
      setTypedText(null);
      updateSettings({ rootHz: pickedHz });
      if (!isSounding) playAudition(pickedHz);
    },
  };
}
