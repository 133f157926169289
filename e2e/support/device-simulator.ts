import type { Page } from '@playwright/test';

import { getButton } from './app';

/** Kills the synth page and fails each reload, until the app offers a retry. */
export async function failAudioEngine(page: Page) {
  await page.evaluate(() => {
    window.deviceSimulator.isPageLoadFailing = true;
    window.deviceSimulator.terminateSynthProcess();
  });
  await getButton(page, 'Try again').waitFor();
}
