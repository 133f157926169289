import { getButton, getControl, openApp, restartApp, seedStorage } from './support/app';
import { openSettings } from './support/settings';
import { fillStorage, freeStorage } from './support/storage-faults';
import { expect, test } from './support/test';

async function turnHapticsOff(page) {
  await openSettings(page);
  await getControl(page, 'switch', 'Haptics').tap();
  await expect(getControl(page, 'switch', 'Haptics')).not.toBeChecked();
}

async function expectHapticsOffAfterRestart(page) {
  await restartApp(page);
  await openSettings(page);
  await expect(getControl(page, 'switch', 'Haptics')).not.toBeChecked();
}

test('an edit whose debounce has not elapsed survives a restart', async ({ page }) => {
  await openApp(page);
  await openSettings(page);
  await page.evaluate(() => void (window.setTimeout = () => 0));

  await getControl(page, 'switch', 'Haptics').tap();

  await expect(getControl(page, 'switch', 'Haptics')).not.toBeChecked();
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
  await expectHapticsOffAfterRestart(page);
});

test('an edit made while storage is full is saved by a retry', async ({ page }) => {
  await openApp(page);
  await fillStorage(page);
  await turnHapticsOff(page);
  await expect(page.getByText('Your latest changes aren’t saved yet.')).toBeVisible();
  await freeStorage(page);

  await getButton(page, 'Try again').tap();

  await expect(getButton(page, 'Try again')).toBeHidden();
  await expectHapticsOffAfterRestart(page);
});

test('settings are saved beside an unreadable settings record, not over it', async ({ page }) => {
  const settingsKey = 'kleisma:v1:settings:1';
  await seedStorage(page, [[settingsKey, '{"tempo":']]);
  await openApp(page);

  await turnHapticsOff(page);

  await expectHapticsOffAfterRestart(page);
  expect(await page.evaluate((key) => localStorage.getItem(key), settingsKey)).toBe('{"tempo":');
});
