import { createPattern, createStudioData, DEFAULT_SCALE_ID, loadStudioData } from '@kleisma/core';

import { i18n } from '../locales/i18n';
import type { AppServices } from '../services/app-services';
import { createAppStores, type AppStores } from './app-stores';

export async function loadAppStores(services: AppServices): Promise<AppStores> {
  const firstPattern = createPattern({
    id: services.createId(),
    name: i18n.t('firstPatternName'),
    scaleId: DEFAULT_SCALE_ID,
    updatedAt: new Date().toISOString(),
  });
  const studioData = await loadStudioData(services.storage, createStudioData(firstPattern));
  return createAppStores(services, studioData);
}
