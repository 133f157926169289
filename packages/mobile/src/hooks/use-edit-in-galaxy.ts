import { createDraftFromScale, type Scale } from '@kleisma/core';
import { useNavigation } from '@react-navigation/native';

import { useReplaceDraft } from './use-replace-draft';

/**
 * Returns a function that loads `scale` as the draft and shows Galaxy. It asks before it replaces
 * unsaved work. Saving the draft of a built-in scale creates a copy.
 */
export function useEditInGalaxy(): (scale: Scale) => Promise<void> {
  const navigation = useNavigation();
  const replaceDraft = useReplaceDraft();

  return async (scale) => {
    const isReplaced = await replaceDraft(createDraftFromScale(scale));
    if (isReplaced) navigation.navigate('Tabs', { screen: 'Galaxy' }, { pop: true });
  };
}
