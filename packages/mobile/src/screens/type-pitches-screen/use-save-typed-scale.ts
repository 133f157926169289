import {
  collectNameKeys,
  createUniqueName,
  setTypedPitches,
  type Scale,
  type ScalePitches,
} from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../dialogs/use-dialogs';
import { useStores } from '../../hooks/app-context';
import { useAddScale } from '../../hooks/use-add-scale';
import { useSaveScaleEdit } from '../../hooks/use-save-scale-edit';

/**
 * Returns a function that saves pitches to `sourceScale`, or without one asks for a name and adds
 * a scale. It resolves to the saved scale, or to `null` if nothing was saved.
 */
export function useSaveTypedScale(
  sourceScale: Scale | undefined,
): (pitches: ScalePitches) => Promise<Scale | null> {
  const { t } = useTranslation('typePitches');
  const { studioStore } = useStores();
  const { requestName } = useDialogs();
  const addScale = useAddScale();
  const saveScaleEdit = useSaveScaleEdit();

  return async (pitches) => {
    if (sourceScale) {
      const editedScale = setTypedPitches(sourceScale, pitches);
      return saveScaleEdit(editedScale, { keepsIndicesWhenSameCount: true });
    }
    const usedNameKeys = collectNameKeys(studioStore.getState().userScales.values());
    const initialName = createUniqueName(t('defaultName'), usedNameKeys);
    const name = await requestName({ title: t('nameTitle'), initialName, usedNameKeys });
    if (name === null) return null;
    return addScale({ ...pitches, name, tradition: null, isFixedTuning: true });
  };
}
