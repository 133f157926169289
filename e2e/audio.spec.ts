import { buildPattern } from '@kleisma/core/test-support/builders';

import { getButton, getHeader, openApp } from './support/app';
import { DRY_SINE_SETTINGS, installAudioProbe } from './support/audio-probe';
import { expect, test } from './support/test';

test('Play sounds the steps of the open pattern in order', async ({ page }) => {
  const probe = await installAudioProbe(page);
  await openApp(page, {
    patterns: [buildPattern({ notes: [0, 0, { octave: 1 }], stepCount: 3, stepLength: '1/8' })],
    settings: { ...DRY_SINE_SETTINGS, rootHz: 300 },
  });
  await probe.waitUntilReady();

  await getButton(getHeader(page), 'Play').tap();

  expect((await probe.recordPitchesHz(4)).map(Math.round)).toEqual([300, 300, 600, 300]);
});
