import { findDraftSourceScale, hasUnsavedChanges, type Draft } from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../dialogs/use-dialogs';
import { useStores } from './app-context';

/**
 * Returns a function that replaces the draft, asking first if it has unsaved changes. The function
 * resolves to whether the draft was replaced.
 */
export function useReplaceDraft(): (draft: Draft) => Promise<boolean> {
  const { t } = useTranslation(['galaxy', 'common']);
  const { studioStore } = useStores();
  const { requestConfirmation } = useDialogs();

  return async (draft) => {
    const data = studioStore.getState();
    const sourceScale = findDraftSourceScale(data);
    if (hasUnsavedChanges(data.draft, sourceScale)) {
      const isConfirmed = await requestConfirmation({
        title: t('discardDraft.title'),
        message: sourceScale
          ? t('discardDraft.editedScaleMessage', { name: sourceScale.name })
          : t('discardDraft.newScaleMessage', { degreeCount: data.draft.degrees.length }),
        confirmLabel: t('common:actions.discard'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    studioStore.setState({ draft });
    return true;
  };
}
