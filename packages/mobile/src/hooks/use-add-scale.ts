import {
  collectNameKeys,
  createUniqueName,
  createUserScale,
  ScaleLimitError,
  upsertUserScales,
  type Scale,
  type ScaleContent,
} from '@kleisma/core';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from './app-context';
import { useToast } from './use-toast';

/**
 * Returns a function that adds a scale to My Scales, numbering its name if it is already used.
 * When My Scales is full, the function shows the reason and returns `null`.
 */
export function useAddScale(): (content: ScaleContent) => Scale | null {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { studioStore } = useStores();
  const showToast = useToast();

  return (content) => {
    const data = studioStore.getState();
    const name = createUniqueName(content.name, collectNameKeys(data.userScales.values()));
    const scale = createUserScale({ ...content, name }, createId(), new Date().toISOString());
    try {
      studioStore.setState(upsertUserScales(data, [scale]));
      return scale;
    } catch (error) {
      if (!(error instanceof ScaleLimitError)) throw error;
      showToast(t(`errors.${error.code}`, error.values), 'error');
      return null;
    }
  };
}
