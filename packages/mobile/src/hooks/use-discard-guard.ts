import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import { createDiscardRequest } from '../dialogs/discard-request';
import { useDialogs } from '../dialogs/use-dialogs';

/**
 * Asks before the screen is removed while `hasUnsavedText`, whether by a button, a swipe or a tab
 * press. Returns a function that disables the question, to call once the text is saved.
 */
export function useDiscardGuard(hasUnsavedText: boolean, message: string): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialogs();
  const isDisabledRef = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    Keyboard.dismiss();
    return requestConfirmation(createDiscardRequest(message));
  }

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
