import { INITIAL_CAMERA, settleCamera } from '@kleisma/core';

import { getButton, openApp } from '../support/app';
import { getDotPoint, getFieldBox, hasTextPixels, startPinch, tapDot } from '../support/galaxy';
import { expect, test } from '../support/test';

test('acceptance check 2: pinching to 8× reveals more dots, such as 11/8 with its label', async ({
  page,
}) => {
  await openApp(page);
  await expect(getButton(page, '6 intervals')).toBeVisible();

  const pinch = await startPinch(page);
  await pinch.spreadFingers(8, 16);
  await pinch.releaseFingers();

  await expect(getButton(page, '324 intervals')).toBeVisible();
  const camera = settleCamera({ ...INITIAL_CAMERA, zoom: 8 }, await getFieldBox(page));
  const { x, y } = await getDotPoint(page, '11/8', camera);
  const labelBox = { x: x - 16, y: y + 13, width: 32, height: 12 };
  await expect.poll(() => hasTextPixels(page, labelBox)).toBe(true);
  await tapDot(page, '11/8', camera);
  await expect(page.getByText('11/8 · 551.3¢')).toBeVisible();
});
