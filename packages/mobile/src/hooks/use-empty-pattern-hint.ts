import { compileActiveSequence, isSequenceSilent } from '@kleisma/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from './app-context';
import { usePlayback } from './use-playback';
import { useToast } from './use-toast';

/** Shows how to add a note when the transport starts with nothing to play. */
export function useEmptyPatternHint(): void {
  const { t } = useTranslation('patterns');
  const { studioStore } = useStores();
  const showToast = useToast();
  const isSequencePlaying = usePlayback((state) => state.isSequencePlaying);

  useEffect(() => {
    if (!isSequencePlaying) return;
    const sequence = compileActiveSequence(studioStore.getState());
    if (isSequenceSilent(sequence)) showToast(t('emptyPatternHint'));
  }, [isSequencePlaying, showToast, studioStore, t]);
}
