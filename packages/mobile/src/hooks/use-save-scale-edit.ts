import {
  applyScaleEdit,
  type PatternConflict,
  type Scale,
  type ScaleEditOptions,
} from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../dialogs/use-dialogs';
import { useStores } from './app-context';
import { useAddScale } from './use-add-scale';

type SaveScaleEdit = (editedScale: Scale, options?: ScaleEditOptions) => Promise<Scale | null>;

/**
 * Returns a function that saves an existing user scale in place, sets its `updatedAt` and remaps
 * its patterns by pitch. If a pattern would sound different, it asks first and offers a copy.
 * It resolves to the saved scale or copy, or to `null` if the user cancels.
 */
export function useSaveScaleEdit(): SaveScaleEdit {
  const { t } = useTranslation(['galaxy', 'common']);
  const { studioStore } = useStores();
  const { requestChoice } = useDialogs();
  const addScale = useAddScale();

  function requestSaveMode({
    reason,
    patternNames,
  }: PatternConflict): Promise<'copy' | 'inPlace' | null> {
    return requestChoice({
      title: t(`conflict.${reason}.title`),
      message: t(`conflict.${reason}.message`, {
        count: patternNames.length,
        name: patternNames[0],
      }),
      choices: [
        {
          value: 'copy',
          icon: 'copy',
          label: t('conflict.saveCopy'),
          description: t('conflict.saveCopyDescription'),
        },
        {
          value: 'inPlace',
          icon: 'alert-triangle',
          label: t('conflict.saveInPlace'),
          description: t(`conflict.${reason}.consequence`),
          isDestructive: true,
        },
      ],
    });
  }

  function saveCopy(editedScale: Scale): Scale | null {
    const { id, name } = editedScale;
    const isRenamed = studioStore.getState().userScales.get(id)?.name !== name;
    return addScale({ ...editedScale, name: isRenamed ? name : t('common:copyName', { name }) });
  }

  return async (editedScale, options) => {
    const scale = { ...editedScale, updatedAt: new Date().toISOString() };
    const { conflict } = applyScaleEdit(studioStore.getState(), scale, options);
    if (conflict) {
      const saveMode = await requestSaveMode(conflict);
      if (saveMode === null) return null;
      if (saveMode === 'copy') return saveCopy(scale);
    }
    // Applied again, because the store can change while the dialog is open.
    const { data, savedScale } = applyScaleEdit(studioStore.getState(), scale, options);
    studioStore.setState(data);
    return savedScale;
  };
}
