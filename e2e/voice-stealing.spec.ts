import { listIndices, MAX_LIVE_NOTE_COUNT } from '@kleisma/core';

import { openTab } from './support/app';
import { getKey, latchKeys } from './support/keyboard';
import { openKeyboard } from './support/open-keyboard';
import { getRowHeader } from './support/patterns';
import { expect, test } from './support/test';

test('a latched key is no longer lit after a note from another tab steals its voice', async ({
  page,
}) => {
  await openKeyboard(page, { settings: { activeScaleId: '12-tet-chromatic' } });
  await latchKeys(page, listIndices(MAX_LIVE_NOTE_COUNT));
  await expect(getKey(page, 0)).not.toHaveCSS('box-shadow', 'none');

  await openTab(page, 'Launchpad');
  await getRowHeader(page, 2).tap();
  await openTab(page, 'Keyboard');

  await expect(getKey(page, 0)).toHaveCSS('box-shadow', 'none');
  await expect(getKey(page, 1)).not.toHaveCSS('box-shadow', 'none');
});
