import { buildScale, type StudioFields } from '@kleisma/core/test-support/builders';
import type { Page } from '@playwright/test';

import { openApp, openTab, seedStorage } from '../support/app';

/** One state of one screen. Each scene is captured as screenshots and checked for accessibility. */
export interface Scene {
  name: string;
  storedData?: StudioFields;
  /** Raw storage entries, for states that valid `storedData` cannot express. */
  storageEntries?: [string, string][];
  tabName?: string;
  prepareState?: (page: Page) => Promise<unknown>;
}

export const LONGEST_NAME = 'Wendy’s well-tempered midnight maqam with wide Mongolian 3rd';

export const TWO_DEGREE_SCALE = buildScale({ id: 'two-degrees', name: LONGEST_NAME });

/** Stored data whose active scale has the given number of degrees. */
export const STORED_DATA_BY_DEGREE_COUNT = {
  2: { scales: [TWO_DEGREE_SCALE], settings: { activeScaleId: TWO_DEGREE_SCALE.id } },
  7: { settings: { activeScaleId: 'maqam-rast' } },
  24: { settings: { activeScaleId: 'arabic-quarter-tone-scale' } },
  72: { settings: { activeScaleId: '72-tet-chromatic' } },
};

export async function openScene(page: Page, scene: Scene) {
  if (scene.storageEntries) await seedStorage(page, scene.storageEntries);
  await openApp(page, scene.storedData);
  if (scene.tabName) await openTab(page, scene.tabName);
  await scene.prepareState?.(page);
}
