import { buildPattern } from '@kleisma/core/test-support/builders';

import { getButton, getHeader, openTab } from './support/app';
import { DRY_SINE_SETTINGS } from './support/audio-probe';
import { getSynthBody } from './support/audio-tap';
import { getKey, latchKeys } from './support/keyboard';
import { openKeyboard } from './support/open-keyboard';
import { getGridCell } from './support/patterns';
import { expect, test } from './support/test';

const SETTINGS = { ...DRY_SINE_SETTINGS, activeScaleId: '12-tet-chromatic', rootHz: 440 };

test('a cell that is toggled during playback sounds without a restart', async ({ page }) => {
  const patterns = [buildPattern({ stepLength: '1/8', launchColumns: 8 })];
  const probe = await openKeyboard(page, { patterns, settings: SETTINGS });
  await openTab(page, 'Launchpad');
  await getButton(getHeader(page), 'Play').tap();

  await getGridCell(page, 2, 5).tap();

  expect((await probe.recordPitchesHz(1)).map(Math.round)).toEqual([494]);
  expect(await probe.listCommands('startSequence')).toHaveLength(1);
});

test('an idle synth suspends its context, and the next key sounds', async ({ page }) => {
  const probe = await openKeyboard(page, { settings: SETTINGS });
  await getKey(page, 2).tap();
  await expect.poll(probe.getContextState).toBe('running');
  await expect.poll(probe.getContextState, { timeout: 45_000 }).toBe('suspended');

  await latchKeys(page, [0]);

  expect((await probe.measureSound()).frequencyHz).toBeCloseTo(440, 1);
});

test('invalid messages leave a held note sounding', async ({ page }) => {
  const probe = await openKeyboard(page, { settings: SETTINGS });
  await latchKeys(page, [0]);
  const invalidMessages = ['{', 'null', { type: 'stopAll' }, '{"type":"setFx","fx":{}}'];

  await page.evaluate((messages) => {
    for (const message of messages) window.frames[0].postMessage(message, '*');
  }, invalidMessages);

  expect((await probe.measureSound()).frequencyHz).toBeCloseTo(440, 1);
});

test('the CSP of the synth page blocks a request', async ({ context, baseURL }) => {
  // The `page` fixture would fail on the console error that the violation logs.
  const page = await context.newPage();
  await openKeyboard(page);

  const directive = await getSynthBody(page).evaluate(
    (_, url) =>
      new Promise((resolve) => {
        document.onsecuritypolicyviolation = (event) => resolve(event.effectiveDirective);
        navigator.sendBeacon(url);
      }),
    baseURL,
  );

  expect(directive).toBe('connect-src');
});
