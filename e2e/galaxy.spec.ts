import { SEPTIMAL_SCALE } from '@kleisma/core/test-support/example-scales';
import type { Page } from '@playwright/test';

import { getButton, getControl, openApp, openTab, restartApp } from './support/app';
import {
  getDotPoint,
  getField,
  getFieldBox,
  hasTextPixels,
  saveDraftAs,
  startPinch,
  tapDot,
  zoomWithButton,
} from './support/galaxy';
import { chooseScaleAction, getScaleRow, openUserScale } from './support/library';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

/** Returns how far right of the root the minimap shows the camera, in minimap pixels. */
async function getMinimapOffsetX(page: Page) {
  const mapCenter = await getElementPoint(getControl(page, 'img', 'Minimap'));
  const viewCenter = await getElementPoint(page.getByTestId('minimap-view-frame'));
  return viewCenter.x - mapCenter.x;
}

/** Counts the canvas repaints, each of which starts with a WebGL clear, over ten frames. */
function countRepaints(page: Page) {
  return page.evaluate(async () => {
    const { prototype } = WebGL2RenderingContext;
    const { clear } = prototype;
    let repaintCount = 0;
    prototype.clear = function (mask) {
      repaintCount += 1;
      clear.call(this, mask);
    };
    for (let frameIndex = 0; frameIndex < 10; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
    prototype.clear = clear;
    return repaintCount;
  });
}

test('a long press shows the interval and leaves the draft unchanged', async ({ page }) => {
  await openApp(page);
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([await getDotPoint(page, '7/4')]);
  await expect(page.getByText('Harmonic seventh')).toBeVisible();
  await touchscreen.releaseFingers();
  await tapDot(page, '3/2');

  await expect(page.getByText('2 notes')).toBeVisible();
});

test('a drag that starts on a dot does not add it', async ({ page }) => {
  await openApp(page);
  const touchscreen = await createTouchscreen(page);
  const start = await getDotPoint(page, '3/2');

  await touchscreen.pressFingers([start]);
  await touchscreen.moveFingers([{ x: start.x + 80, y: start.y }], 2);
  await touchscreen.releaseFingers();
  // A mouse click, because Chromium can suppress a tap that follows a fast drag.
  await getButton(page, '6 intervals').click();

  await expect(getControl(page, 'checkbox', /^3\/2,/)).not.toBeChecked();
});

test('a drag to the left moves the camera right', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page);
  await zoomWithButton(page, 4);
  const touchscreen = await createTouchscreen(page);
  const { x, y } = await getElementPoint(getField(page), 0.9);

  await touchscreen.pressFingers([{ x, y }]);
  await touchscreen.moveFingers([{ x: x - 280, y }], 16);
  await touchscreen.releaseFingers();

  await expect.poll(() => getMinimapOffsetX(page)).toBeGreaterThan(10);
});

test('a pinch on a dot keeps that dot under the fingers', async ({ page }) => {
  await openApp(page);
  const point = await getDotPoint(page, '4/3');

  const pinch = await startPinch(page, point);
  await pinch.spreadFingers(4, 8);
  await pinch.releaseFingers();
  await expect(getButton(page, '80 intervals')).toBeVisible();
  await page.touchscreen.tap(point.x, point.y);

  await expect(page.getByText('Perfect fourth')).toBeVisible();
});

test('the zoom and interval count follow a pinch before the fingers lift', async ({ page }) => {
  await openApp(page);

  const pinch = await startPinch(page);
  await pinch.spreadFingers(4, 8);

  await expect(page.getByText('4× · 80 intervals')).toBeInViewport();
  await expect(page.getByText('1× · 6 intervals')).not.toBeInViewport();
});

test('the minimap is hidden at 2×', async ({ page }) => {
  await openApp(page);
  await zoomWithButton(page, 4);

  await getButton(page, 'Decrease Zoom').tap();

  await expect(getControl(page, 'img', 'Minimap')).toBeHidden();
});

test('touches reach the field between the buttons and under the hidden minimap', async ({
  page,
}) => {
  await openApp(page);
  const { width, height } = await getFieldBox(page);

  // A trial tap fails if another element would receive it.
  await getField(page).tap({ trial: true, position: { x: 0.58 * width, y: height - 29 } });
  await getField(page).tap({ trial: true, position: { x: width - 50, y: 46 } });
});

test('on a small phone the buttons are below the field', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);

  const fieldBox = await getFieldBox(page);
  const buttonTop = await getElementPoint(getButton(page, 'Increase Zoom'), 0.5, 0);

  expect(buttonTop.y).toBeGreaterThan(fieldBox.y + fieldBox.height);
});

test('a tap on the minimap moves the camera there', async ({ page }) => {
  await openApp(page);
  await zoomWithButton(page, 4);
  const { x, y } = await getElementPoint(getControl(page, 'img', 'Minimap'));

  await page.touchscreen.tap(x - 20, y);

  await expect.poll(() => getMinimapOffsetX(page)).toBeCloseTo(-20, 0);
});

test('the canvas stops repainting once nothing moves', async ({ page }) => {
  await openApp(page);
  await tapDot(page, '3/2');
  await zoomWithButton(page, 2);

  await expect.poll(() => countRepaints(page)).toBe(0);
});

test('the canvas is drawn again after a visit to another tab', async ({ page }) => {
  await openApp(page);
  const { x, y } = await getDotPoint(page, '3/2');
  await openTab(page, 'Library');

  await openTab(page, 'Galaxy');

  const labelBox = { x: x - 16, y: y + 20, width: 32, height: 12 };
  await expect.poll(() => hasTextPixels(page, labelBox)).toBe(true);
});

test('the draft survives a restart', async ({ page }) => {
  await openApp(page);
  await tapDot(page, '5/3');

  await restartApp(page);

  await expect(getButton(page, 'Remove 5/3, 884.4 cents')).toBeVisible();
});

test('a scale edited in Galaxy is saved in place', async ({ page }) => {
  await openApp(page, { scales: [SEPTIMAL_SCALE] });
  await openUserScale(page, 'Septimal');
  await chooseScaleAction(page, 'Edit in Galaxy');
  await expect(page.getByText('Editing “Septimal”')).toBeVisible();

  await tapDot(page, '4/3');
  await saveDraftAs(page, 'Septimal');

  await expect(getScaleRow(page, 'Septimal')).toContainText('5 notes');
});
