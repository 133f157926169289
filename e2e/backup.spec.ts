import { buildBackupBytes } from '@kleisma/core/test-support/backups';
import { buildPattern, buildScale } from '@kleisma/core/test-support/builders';

import { getButton, getControl, getHeader, openApp, restartApp } from './support/app';
import { tapAndDownloadFile } from './support/files';
import { getScaleRow, openMyScales } from './support/library';
import { chooseBackupFile, openSettings } from './support/settings';
import { expect, test } from './support/test';

const SCALE = buildScale({ name: 'Hüseyni sketch', pitches: [181, 294, 498] });
const LIBRARY = {
  scales: [SCALE],
  patterns: [buildPattern({ scaleId: SCALE.id, notes: [0, 1, 2] })],
  settings: { activeScaleId: SCALE.id },
};

async function confirmRestore(page) {
  await getButton(page.getByRole('dialog'), 'Restore').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a backup moves the library and settings to a new install', async ({ page, browser }) => {
  await openApp(page, LIBRARY);
  await openSettings(page);
  const { content } = await tapAndDownloadFile(getButton(page, 'Back up'));
  const newInstallPage = await browser.newPage();
  await openApp(newInstallPage);
  await openSettings(newInstallPage);

  await chooseBackupFile(newInstallPage, content);
  await getControl(newInstallPage, 'switch', 'Also restore settings').tap();
  await confirmRestore(newInstallPage);

  await restartApp(newInstallPage);
  await expect(getHeader(newInstallPage)).toContainText(SCALE.name);
  await newInstallPage.close();
});

test('restoring over an edited scale keeps both versions', async ({ page }) => {
  await openApp(page, { scales: [buildScale({ name: SCALE.name, pitches: [702] })] });
  await openSettings(page);

  await chooseBackupFile(page, buildBackupBytes(LIBRARY));
  await confirmRestore(page);

  await getButton(page, 'Back').tap();
  await openMyScales(page);
  await expect(getScaleRow(page, 'Hüseyni sketch')).toContainText('2 notes');
  await expect(getScaleRow(page, 'Hüseyni sketch 2')).toContainText('4 notes');
});

test('a second restore after a restart has nothing to add', async ({ page }) => {
  await openApp(page, { scales: [buildScale({ name: SCALE.name, pitches: [702] })] });
  await openSettings(page);
  await chooseBackupFile(page, buildBackupBytes(LIBRARY));
  await confirmRestore(page);
  await restartApp(page);
  await openSettings(page);

  await chooseBackupFile(page, buildBackupBytes(LIBRARY));

  await expect(getButton(page, 'Nothing to add')).toBeDisabled();
});
