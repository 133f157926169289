import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';
import { openBuiltInScale } from './support/library';

test('scrolling reaches the last row of a 72-degree table', async ({ page }) => {
  await openApp(page);
  await openBuiltInScale(page, '72-TET chromatic');

  // The list corrects its estimated height as rows are measured, which moves the footer.
  await expect(async () => {
    await getButton(page, 'Save as new scale').scrollIntoViewIfNeeded();
    await expect(getButton(page, /^Play degree 71/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
