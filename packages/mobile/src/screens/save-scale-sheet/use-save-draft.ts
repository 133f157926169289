import {
  EMPTY_DRAFT,
  findDraftSourceScale,
  pickScalePitches,
  replaceScalePitches,
  type Scale,
} from '@kleisma/core';

import { useStores } from '../../hooks/app-context';
import { useAddScale } from '../../hooks/use-add-scale';
import { useSaveScaleEdit } from '../../hooks/use-save-scale-edit';

type SaveDraft = (details: Pick<Scale, 'name' | 'tradition'>) => Promise<Scale | null>;

/**
 * Returns a function that saves the draft and then empties it. A user scale is saved in place;
 * anything else is added to My Scales. It resolves to `null` if nothing was saved.
 */
export function useSaveDraft(): SaveDraft {
  const { studioStore } = useStores();
  const addScale = useAddScale();
  const saveScaleEdit = useSaveScaleEdit();

  return async (details) => {
    const data = studioStore.getState();
    const sourceScale = findDraftSourceScale(data);
    const content = {
      ...pickScalePitches(data.draft),
      ...details,
      isFixedTuning: sourceScale?.isFixedTuning ?? false,
    };
    const savedScale =
      sourceScale && !sourceScale.builtIn
        ? await saveScaleEdit({ ...replaceScalePitches(sourceScale, data.draft), ...details })
        : addScale(content);
    if (savedScale) studioStore.setState({ draft: EMPTY_DRAFT });
    return savedScale;
  };
}
