import { getButton, getControl, getHeader, openApp } from './support/app';
import { openAppWithProbe } from './support/audio-probe';
import { getDotPoint } from './support/galaxy';
import { getFxPad, getFxPadValues, getKey } from './support/keyboard';
import { getGridCell } from './support/patterns';
import { expect, test } from './support/test';

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false, isMobile: false });

async function openTabWithMouse(page, tabName) {
  await openApp(page);
  await getControl(page, 'tab', tabName).click();
}

test('the app is centred at phone width', async ({ page }) => {
  await openApp(page);

  expect(await getHeader(page).boundingBox()).toMatchObject({ x: 445, y: 28, width: 390 });
});

test('a click adds a Galaxy dot', async ({ page }) => {
  await openApp(page);
  const { x, y } = await getDotPoint(page, '3/2');

  await page.mouse.click(x, y);

  await expect(page.getByText('2 notes')).toBeVisible();
});

test('a held mouse button plays a key', async ({ page }) => {
  const probe = await openAppWithProbe(page);
  await getControl(page, 'tab', 'Keyboard').click();

  await getKey(page, 0).hover();
  await page.mouse.down();

  expect((await probe.measureSound()).levelDb).toBeGreaterThan(-60);
});

test('a click moves an FX pad', async ({ page }) => {
  await openTabWithMouse(page, 'Keyboard');
  await getButton(page, /^FX/).click();

  await getFxPad(page, 'Filter').click();

  await expect(getFxPadValues(page, 'Filter')).toHaveValue(/^1\.2 kHz/);
});

test('a click toggles a Launchpad cell', async ({ page }) => {
  await openTabWithMouse(page, 'Launchpad');

  await getGridCell(page, 2, 3).click();

  await expect(getGridCell(page, 2, 3)).toBeChecked();
});

test('the wheel scrolls the tradition filter', async ({ page }) => {
  await openTabWithMouse(page, 'Library');

  await getControl(page, 'radio', 'All').hover();
  await page.mouse.wheel(0, 3000);

  await expect(getControl(page, 'radio', 'Xenharmonic')).toBeInViewport();
});
