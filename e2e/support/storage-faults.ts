import type { Page } from '@playwright/test';

import { getButton } from './app';

const FILLER_KEY = 'test:filler';

/** Uses up the quota of localStorage, so that a write which needs more space fails. */
export function fillStorage(page: Page) {
  return page.evaluate((fillerKey) => {
    let fillerLength = 0;
    for (let stepLength = 2 ** 23; stepLength >= 1; stepLength /= 2) {
      try {
        localStorage.setItem(fillerKey, 'x'.repeat(fillerLength + stepLength));
        fillerLength += stepLength;
      } catch {
        // The quota is below this length.
      }
    }
  }, FILLER_KEY);
}

export function freeStorage(page: Page) {
  return page.evaluate((fillerKey) => localStorage.removeItem(fillerKey), FILLER_KEY);
}

/** Reloads the preview with a localStorage whose every read throws. */
export async function restartWithFailingReads(page: Page) {
  await page.addInitScript(() => {
    Storage.prototype.getItem = () => {
      throw new Error('Simulated read failure');
    };
  });
  await page.reload();
  await getButton(page, 'Try again').waitFor();
}
