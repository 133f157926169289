import { buildPattern } from '@kleisma/core/test-support/builders';
import { DRY_FX } from '@kleisma/synth/test-support/dry-fx';
import type { Page } from '@playwright/test';

import { getButton, getControl, getHeader } from './support/app';
import { getSynthBody } from './support/audio-tap';
import { failAudioEngine } from './support/device-simulator';
import { getKey } from './support/keyboard';
import { openKeyboard } from './support/open-keyboard';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

/** The sound, FX and volume all differ from those of a new synth. */
const STORED_DATA = {
  patterns: [buildPattern({ notes: [0], stepCount: 1 })],
  settings: { sound: 'organ', fx: { ...DRY_FX, cutoffHz: 700 }, masterVolume: 0.5 },
};

function setVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function lockAndUnlockScreen(page: Page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

const INTERRUPTIONS: Record<string, (page: Page) => Promise<unknown>> = {
  'a suspension by the system': (page) =>
    getSynthBody(page).evaluate(() => window.audioTap.context.suspend()),
  'a loss of audio focus': (page) =>
    page.evaluate(() => window.deviceSimulator.interruptAudioSession()),
  'a killed synth process': (page) =>
    page.evaluate(() => window.deviceSimulator.terminateSynthProcess()),
  'locking the screen': lockAndUnlockScreen,
};

async function measureDrone(page: Page, probe) {
  await getControl(page, 'switch', 'Drone').tap();
  // The first measurement contains the organ's percussion.
  await probe.measureSound();
  return probe.measureSound();
}

for (const [name, interruptAudio] of Object.entries(INTERRUPTIONS)) {
  test(`${name} stops playback and resets the button`, async ({ page }) => {
    const probe = await openKeyboard(page, STORED_DATA);
    await getButton(getHeader(page), 'Play').tap();
    await probe.waitForSound();

    await interruptAudio(page);

    await expect(getButton(getHeader(page), 'Play')).toBeVisible();
    await probe.waitForSilence();
  });

  test(`after ${name} the sound, FX and volume are restored`, async ({ page }) => {
    const probe = await openKeyboard(page, STORED_DATA);
    const expected = await measureDrone(page, probe);

    await interruptAudio(page);
    await expect(getControl(page, 'switch', 'Drone')).not.toBeChecked();

    const actual = await measureDrone(page, probe);
    expect(actual.centroidHz).toBeCloseTo(expected.centroidHz, -1);
    expect(actual.levelDb).toBeCloseTo(expected.levelDb, 0);
  });
}

test('a key sounds after playing, locking the screen and unlocking it', async ({ page }) => {
  const probe = await openKeyboard(page, STORED_DATA);
  const touchscreen = await createTouchscreen(page);
  await getButton(getHeader(page), 'Play').tap();
  await probe.waitForSound();
  await lockAndUnlockScreen(page);
  await expect.poll(() => probe.listCommands('setSound')).toHaveLength(2);

  await touchscreen.pressFingers([await getElementPoint(getKey(page, 0, '+1'))]);

  expect((await probe.measureSound()).frequencyHz).toBeCloseTo(523.26, 0);
});

test('Try again restores the sound after the page has failed to load', async ({ page }) => {
  const probe = await openKeyboard(page, STORED_DATA);
  await failAudioEngine(page);
  await page.evaluate(() => (window.deviceSimulator.isPageLoadFailing = false));

  await getButton(page, 'Try again').tap();

  await probe.waitUntilReady();
  expect((await measureDrone(page, probe)).frequencyHz).toBeCloseTo(261.63, 1);
});
