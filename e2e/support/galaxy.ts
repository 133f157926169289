import { convertFieldToScreen, INITIAL_CAMERA, type Camera } from '@kleisma/core';
import { getIntervalDot } from '@kleisma/core/test-support/galaxy';
import { expect, type Page, type PageScreenshotOptions } from '@playwright/test';

import { getButton, getControl } from './app';
import { createTouchscreen, getElementPoint, type Point } from './touch';

/** The distance between two fingers when they go down. */
const PINCH_START_SPAN = 50;
/** A unit vector along the screen's diagonal, which is long enough for a 16× spread. */
const PINCH_AXIS = { x: 0.46, y: 0.888 };

export function getField(page: Page) {
  return getControl(page, 'img', 'Interval galaxy');
}

function getZoomControl(page: Page) {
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

/** `focalPoint` defaults to the centre of the field. `spreadFingers` takes the total scale. */
export async function startPinch(page: Page, focalPoint?: Point) {
  const center = focalPoint ?? (await getElementPoint(getField(page)));
  const touchscreen = await createTouchscreen(page);

  function listFingerPoints(span: number) {
    return [-span / 2, span / 2].map((offset) => ({
      x: center.x + offset * PINCH_AXIS.x,
      y: center.y + offset * PINCH_AXIS.y,
    }));
  }

  await touchscreen.pressFingers(listFingerPoints(PINCH_START_SPAN));
  return {
    spreadFingers: (scale: number, moveCount: number) =>
      touchscreen.moveFingers(listFingerPoints(scale * PINCH_START_SPAN), moveCount),
    releaseFingers: touchscreen.releaseFingers,
  };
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
