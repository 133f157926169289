import { convertFieldToScreen, INITIAL_CAMERA, type Camera } from '@kleisma/core';
import { getIntervalDot } from '@kleisma/core/test-support/galaxy';
import { expect, type Page, type PageScreenshotOptions } from '@playwright/test';

import { getButton, getControl } from './app';
import { createTouchscreen, getElementPoint } from './touch';

const MIN_HALF_SPAN = 20;
/** Gesture Handler ignores this much of the spread before it recognizes a pinch. */
const PINCH_SLOP = 10;

export function getField(page: Page) {
  return getControl(page, 'img', 'Interval galaxy');
}

export function getZoomControl(page: Page) {
  return getControl(page, 'group', 'Zoom');
}

export async function getFieldBox(page: Page) {
  await getField(page).waitFor();
  return (await getField(page).boundingBox())!;
}

/** Returns the page coordinates of the dot of `ratio`, such as '3/2', as seen from `camera`. */
export async function getDotPoint(page: Page, ratio: string, camera: Camera = INITIAL_CAMERA) {
  const box = await getFieldBox(page);
  const { x, y } = convertFieldToScreen(getIntervalDot(ratio), camera, box);
  return { x: box.x + x, y: box.y + y };
}

export async function tapDot(page: Page, ratio: string, camera: Camera = INITIAL_CAMERA) {
  const { x, y } = await getDotPoint(page, ratio, camera);
  await page.touchscreen.tap(x, y);
  await page.getByText(`${ratio} · `).first().waitFor();
}

/** Spreads two fingers from the centre of the field by `factor`, at most 8, and lifts them. */
export async function pinchField(page: Page, factor: number, moveCount = 8) {
  const center = await getElementPoint(getField(page));
  const touchscreen = await createTouchscreen(page);
  const [downPoints, startPoints, endPoints] = [
    MIN_HALF_SPAN - PINCH_SLOP,
    MIN_HALF_SPAN,
    MIN_HALF_SPAN * factor,
  ].map((halfSpan) => [-1, 1].map((side) => ({ x: center.x + side * halfSpan, y: center.y })));

  await touchscreen.pressFingers(downPoints);
  await touchscreen.moveFingers(startPoints, 1);
  await touchscreen.moveFingers(endPoints, moveCount);
  await touchscreen.releaseFingers();
}

/** Zooms from 1× to `targetZoom`, a power of two, with the zoom button. */
export async function zoomWithButton(page: Page, targetZoom: number) {
  for (let zoom = 2; zoom <= targetZoom; zoom *= 2) {
    await getButton(page, 'Increase Zoom').tap();
    await expect(getZoomControl(page).getByText(`${zoom}×`, { exact: true })).toBeVisible();
  }
}

export async function saveDraftAs(page: Page, scaleName: string) {
  await getButton(page, 'Save scale').tap();
  await getControl(page, 'textbox', 'Name').fill(scaleName);
  await getButton(page, 'Save').tap();
}

/** Returns whether `clip` shows light grey pixels. On the canvas only labels and rings do. */
export async function hasTextPixels(page: Page, clip: PageScreenshotOptions['clip']) {
  const pngBytes = [...(await page.screenshot({ clip }))];
  return page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    for (let offset = 0; offset < data.length; offset += 4) {
      const channels = data.subarray(offset, offset + 3);
      const [min, max] = [Math.min(...channels), Math.max(...channels)];
      if (min > 120 && max - min < 30) return true;
    }
    return false;
  }, pngBytes);
}
