import { buildPattern, buildScale } from '@kleisma/core/test-support/builders';

import { getButton, getControl, getHeader, openApp, openTab } from '../support/app';
import { chooseScaleAction, openUserScale } from '../support/library';
import { expect, test } from '../support/test';

test('acceptance check 11: deleting the active scale re-binds to 12-TET', async ({ page }) => {
  const scale = buildScale({ name: 'Septimal' });
  await openApp(page, {
    scales: [scale],
    patterns: [buildPattern({ scaleId: scale.id, notes: [0, 1] })],
    settings: { activeScaleId: scale.id },
  });
  await openUserScale(page, 'Septimal');

  await chooseScaleAction(page, 'Delete');
  await getButton(getControl(page, 'dialog', 'Delete “Septimal”?'), 'Delete').tap();

  await expect(getHeader(page)).toContainText('12-TET chromatic');
  for (const tabName of ['Sequencer', 'Launchpad']) {
    await openTab(page, tabName);
    await expect(
      page.getByRole('alert').filter({ hasText: '“Septimal” was deleted' }),
    ).toBeVisible();
  }
});
