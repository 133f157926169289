import { getButton, getControl, openApp, openTab } from './support/app';
import { getPitchLine, openTypePitches } from './support/generators';
import { getScaleRow } from './support/library';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTypePitches(page);
  await getPitchLine(page, 1).tap();
});

test('pitches typed one a line are saved to My Scales', async ({ page }) => {
  await page.keyboard.type('9/8\n386,3\n7\\12');

  await getButton(page, 'Save').tap();
  await getControl(page, 'textbox', 'Name').fill('Typed by ear');
  await getButton(page.getByRole('dialog'), 'Save').tap();

  await expect(getScaleRow(page, 'Typed by ear')).toContainText('4 notes · Exact');
});

test('Backspace in an empty line continues at the end of the line above', async ({ page }) => {
  await page.keyboard.insertText('9/8\n5/4\n');

  await page.keyboard.press('Backspace');
  await page.keyboard.type(' E');

  await expect(getPitchLine(page, 2)).toHaveValue('5/4 E');
});

test('the focused line and Save stay in view in the space above a keyboard', async ({ page }) => {
  await page.keyboard.insertText('9/8\n5/4\n4/3\n3/2\n5/3\n');

  await page.setViewportSize({ width: 320, height: 360 });

  await expect(getPitchLine(page, 6)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});

test('pressing the Library tab asks before it discards typed text', async ({ page }) => {
  await page.keyboard.type('5/4');

  await openTab(page, 'Library');

  await expect(getControl(page, 'dialog', 'Discard what you typed?')).toBeVisible();
});

test('Discard returns to the Library', async ({ page }) => {
  await page.keyboard.type('5/4');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Discard').tap();

  await expect(page.getByRole('searchbox')).toBeVisible();
});
