import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDialogs } from '../dialogs/use-dialogs';

/**
 * Asks before the screen is removed while `hasUnsavedText`, whether by a button, a swipe or a tab
 * press. Returns a function that disables the question, to call once the text is saved.
 */
export function useDiscardGuard(hasUnsavedText: boolean, message: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isDisabledRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    Keyboard.dismiss();
    return requestConfirmation({
      title: t('discardTextTitle'),
      message,
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
