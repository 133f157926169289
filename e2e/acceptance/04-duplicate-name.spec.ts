import { SEPTIMAL_SCALE } from '@kleisma/core/test-support/example-scales';

import { getControl, openApp } from '../support/app';
import { saveDraftAs, tapDot } from '../support/galaxy';
import { expect, test } from '../support/test';

test('acceptance check 4: a second scale named "Septimal" is refused', async ({ page }) => {
  await openApp(page, { scales: [SEPTIMAL_SCALE] });
  await tapDot(page, '4/3');

  await saveDraftAs(page, 'Septimal');

  const sheet = getControl(page, 'dialog', 'Save scale');
  await expect(sheet.getByRole('alert')).toHaveText('Name already used');
});
