import { getButton, openApp } from './support/app';
import { openBuiltInScale } from './support/library';
import { expect, test } from './support/test';

test('scrolling reaches the last row of a 72-degree table and the card below it', async ({
  page,
}) => {
  await openApp(page);
  await openBuiltInScale(page, '72-TET chromatic');
  const lastDegreeRow = getButton(page, /^Play degree 71/);

  await getButton(page, 'Activate').hover();
  while ((await lastDegreeRow.count()) === 0) await page.mouse.wheel(0, 100);
  await lastDegreeRow.scrollIntoViewIfNeeded();

  await expect(lastDegreeRow).toBeInViewport();
  await expect(getButton(page, 'Save as new scale')).toBeVisible();
});
