import { getButton, openApp } from '../support/app';
import { openExportSheet } from '../support/export';
import { expect, test } from '../support/test';

test('acceptance check 10: a pattern with all steps off has nothing to export', async ({
  page,
}) => {
  await openApp(page);

  await openExportSheet(page);

  await expect(page.getByText('Nothing to export', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Export')).toBeHidden();
});
