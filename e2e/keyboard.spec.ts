import { listIndices } from '@kleisma/core';
import type { Page } from '@playwright/test';

import { getButton, getControl, getHeader, openTab } from './support/app';
import { DRY_SINE_SETTINGS } from './support/audio-probe';
import { getFxPad, getFxPadValues, getKey, latchKeys, openFxDrawer } from './support/keyboard';
import { activateBuiltInScale } from './support/library';
import { openKeyboard } from './support/open-keyboard';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

const POINT_ABOVE_KEYS = { x: 200, y: 20 };

async function setUpKeyboard(page: Page, settings = {}) {
  const probe = await openKeyboard(page, {
    settings: { ...DRY_SINE_SETTINGS, activeScaleId: '12-tet-chromatic', rootHz: 440, ...settings },
  });
  const touchscreen = await createTouchscreen(page);

  async function countHeldVoices() {
    const types = (await probe.listCommands()).map((command) => command.type);
    return (
      types.filter((type) => type === 'noteOn').length -
      types.filter((type) => type === 'noteOff').length
    );
  }

  return { probe, touchscreen, countHeldVoices };
}

function listKeyPoints(page: Page, degreeIndices: number[]) {
  return Promise.all(degreeIndices.map((index) => getElementPoint(getKey(page, index))));
}

test('nine fingers hold eight voices', async ({ page }) => {
  const { probe, touchscreen, countHeldVoices } = await setUpKeyboard(page);

  await touchscreen.pressFingers(await listKeyPoints(page, listIndices(9)));

  await expect.poll(() => probe.listCommands('noteOn')).toHaveLength(9);
  expect(await countHeldVoices()).toBe(8);
});

test('sliding plays each key that the finger crosses', async ({ page }) => {
  const { probe, touchscreen } = await setUpKeyboard(page);

  await touchscreen.pressFingers(await listKeyPoints(page, [0]));
  await touchscreen.moveFingers(await listKeyPoints(page, [3]));

  const listPitchesHz = async () =>
    (await probe.listCommands('noteOn')).map((command) => Math.round(command.freqHz));
  await expect.poll(listPitchesHz).toEqual([440, 466, 494, 523]);
});

test('two fingers lifted from one key leave no sound and no lit key', async ({ page }) => {
  const { probe, touchscreen } = await setUpKeyboard(page);
  const key = getKey(page, 2);
  await touchscreen.pressFingers([
    await getElementPoint(key, 0.3),
    await getElementPoint(key, 0.7),
  ]);
  await probe.waitForSound();
  await expect(key).not.toHaveCSS('box-shadow', 'none');

  await touchscreen.releaseFingers();

  await probe.waitForSilence();
  await expect(key).toHaveCSS('box-shadow', 'none');
});

for (const endMethodName of ['releaseFingers', 'cancelFingers']) {
  test(`${endMethodName} holds no voice after one of two fingers left the keyboard`, async ({
    page,
  }) => {
    const { touchscreen, countHeldVoices } = await setUpKeyboard(page);
    const points = await listKeyPoints(page, [0, 2]);
    await touchscreen.pressFingers(points);
    await touchscreen.moveFingers([points[0], POINT_ABOVE_KEYS]);
    await expect.poll(countHeldVoices).toBe(1);

    await touchscreen[endMethodName]();

    await expect.poll(countHeldVoices).toBe(0);
  });
}

test('two fingers that move 6 px keep their two voices and do not scroll', async ({ page }) => {
  const { probe, touchscreen } = await setUpKeyboard(page, { activeScaleId: '72-tet-chromatic' });
  const points = await listKeyPoints(page, [9, 20]);

  await touchscreen.pressFingers(points);
  await touchscreen.moveFingers(points.map(({ x, y }) => ({ x, y: y + 6 })));

  await probe.waitForSound();
  expect(await probe.listCommands('noteOn')).toHaveLength(2);
  expect(await probe.listCommands('noteOff')).toEqual([]);
  expect(await listKeyPoints(page, [9, 20])).toEqual(points);
});

test('glide returns to the key that is still held', async ({ page }) => {
  const { probe, touchscreen } = await setUpKeyboard(page, { glideOn: true });
  const measurePitchHz = async () => (await probe.measureSound()).frequencyHz;
  await touchscreen.pressFingers(await listKeyPoints(page, [0, 7]));
  await expect.poll(measurePitchHz).toBeCloseTo(659.26, 1);

  await touchscreen.releaseLastFinger();

  await expect.poll(measurePitchHz).toBeCloseTo(440, 1);
});

test('the drone sustains the root on another tab', async ({ page }) => {
  const { probe } = await setUpKeyboard(page);

  await getControl(page, 'switch', 'Drone').tap();
  await openTab(page, 'Library');

  expect((await probe.measureSound()).frequencyHz).toBeCloseTo(440, 0);
});

test('the stop button silences latched keys and the drone', async ({ page }) => {
  const { probe } = await setUpKeyboard(page);
  await latchKeys(page, [4, 7]);
  await getControl(page, 'switch', 'Drone').tap();
  await probe.waitForSound();

  await getButton(getHeader(page), 'Stop').tap();

  await probe.waitForSilence();
  await expect(getControl(page, 'switch', 'Drone')).not.toBeChecked();
});

test('activating a smaller scale releases the latched keys', async ({ page }) => {
  const { countHeldVoices } = await setUpKeyboard(page);
  await latchKeys(page, [0, 11]);
  await expect.poll(countHeldVoices).toBe(2);

  await activateBuiltInScale(page, 'Maqam Rast');

  await expect.poll(countHeldVoices).toBe(0);
});

test('the rail reaches the last of 72 degrees on a 320 pt phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const { probe, touchscreen } = await setUpKeyboard(page, { activeScaleId: '72-tet-chromatic' });
  const rail = getControl(page, 'slider', 'Scroll keys');

  await touchscreen.pressFingers([await getElementPoint(rail)]);
  await touchscreen.moveFingers([await getElementPoint(rail, 0.5, 0.99)]);
  await touchscreen.releaseFingers();
  await touchscreen.pressFingers([await getElementPoint(getKey(page, 71, '−1'))]);

  expect((await probe.measureSound()).frequencyHz).toBeCloseTo(435.78, 0);
});

test('two FX pads follow two fingers at once', async ({ page }) => {
  const { touchscreen } = await setUpKeyboard(page);
  await openFxDrawer(page);
  const [filterPad, delayPad] = [getFxPad(page, 'Filter'), getFxPad(page, 'Delay')];

  await touchscreen.pressFingers([
    await getElementPoint(filterPad),
    await getElementPoint(delayPad),
  ]);
  await touchscreen.moveFingers([
    await getElementPoint(filterPad, 0.02, 0.02),
    await getElementPoint(delayPad, 0.98, 0.02),
  ]);

  await expect(getFxPadValues(page, 'Filter')).toHaveValue('80 Hz · 100%');
  await expect(getFxPadValues(page, 'Delay')).toHaveValue('1500 ms · 90%');
});

test('Reset returns a dragged pad to its initial appearance', async ({ page }) => {
  await setUpKeyboard(page);
  await openFxDrawer(page);
  const pad = getFxPad(page, 'Filter');
  const effectPath = pad.locator('path').last();
  const initialPath = await effectPath.getAttribute('d');
  await pad.tap();
  await expect(effectPath).not.toHaveAttribute('d', initialPath);

  await getButton(page, 'Reset FX').tap();

  await expect(effectPath).toHaveAttribute('d', initialPath);
  await expect(getFxPadValues(page, 'Filter')).toHaveValue(/^18\.0 kHz/);
});

test('a key keeps sounding while another finger drags an FX pad', async ({ page }) => {
  const { touchscreen, countHeldVoices } = await setUpKeyboard(page);
  await openFxDrawer(page);
  const reverbPad = getFxPad(page, 'Reverb');
  const [keyPoint] = await listKeyPoints(page, [0]);

  await touchscreen.pressFingers([keyPoint, await getElementPoint(reverbPad)]);
  await touchscreen.moveFingers([keyPoint, await getElementPoint(reverbPad, 0.98, 0.02)]);
  await touchscreen.releaseLastFinger();

  await expect(getFxPadValues(page, 'Reverb')).toHaveValue('Cathedral · 100%');
  expect(await countHeldVoices()).toBe(1);
});
