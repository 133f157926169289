import { buildPattern } from '@kleisma/core/test-support/builders';

import { getButton, getHeader, openTab, restartApp } from '../support/app';
import { openAppWithProbe } from '../support/audio-probe';
import { getFxPad, openFxDrawer } from '../support/keyboard';
import { expect, test } from '../support/test';
import { createTouchscreen, getElementPoint } from '../support/touch';

/** Notes two octaves below and above the root, so that the closed filter still passes one. */
const WIDE_PATTERN = buildPattern({ notes: [{ octave: -2 }, { octave: 2 }], stepCount: 2 });

test('acceptance check 8: dragging the filter pad to the lower left darkens the sound and is saved', async ({
  page,
}) => {
  const probe = await openAppWithProbe(page, { patterns: [WIDE_PATTERN] });
  await openTab(page, 'Sequencer');
  await getButton(getHeader(page), 'Play').tap();
  await openFxDrawer(page);
  const openSound = await probe.measureSound();
  const touchscreen = await createTouchscreen(page);

  await touchscreen.pressFingers([await getElementPoint(getFxPad(page, 'Filter'), 0.9, 0.5)]);
  await touchscreen.moveFingers([await getElementPoint(getFxPad(page, 'Filter'), 0.02, 0.98)]);

  const filteredSound = await probe.measureSound();
  expect(filteredSound.centroidHz).toBeLessThan(openSound.centroidHz / 3);

  await touchscreen.releaseFingers();
  await restartApp(page);
  await openTab(page, 'Sequencer');
  await expect(getButton(page, /^FX, 80 Hz/)).toBeVisible();
});
