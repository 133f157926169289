import type { StudioFields } from '@kleisma/core/test-support/builders';
import type { Page } from '@playwright/test';

import { openTab } from './app';
import { openAppWithProbe } from './audio-probe';

/** Opens the app on the Keyboard, and returns an audio probe once the synth is ready. */
export async function openKeyboard(page: Page, storedData?: StudioFields) {
  const probe = await openAppWithProbe(page, storedData);
  await openTab(page, 'Keyboard');
  return probe;
}
