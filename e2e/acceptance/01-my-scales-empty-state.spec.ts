import { getButton, getControl, openApp } from '../support/app';
import { openMyScales } from '../support/library';
import { expect, test } from '../support/test';

test('acceptance check 1: My Scales starts empty and leads to Galaxy', async ({ page }) => {
  await openApp(page);

  await openMyScales(page);

  await expect(page.getByText('No saved scales yet — tap dots in Galaxy')).toBeVisible();
  await getButton(page, 'Open Galaxy').tap();
  await expect(getControl(page, 'tab', 'Galaxy')).toHaveAttribute('aria-selected', 'true');
});
