import { buildPattern } from '@kleisma/core/test-support/builders';

import { getButton, getControl, openTab, restartApp } from '../support/app';
import { DRY_SINE_SETTINGS, openAppWithProbe } from '../support/audio-probe';
import { enterMelody } from '../support/patterns';
import { expect, test } from '../support/test';

const ROOT_HZ = 440;

test('acceptance check 7: ping-pong plays steps 1, 2, 3, 4, 3, 2, 1, 2', async ({ page }) => {
  const probe = await openAppWithProbe(page, {
    patterns: [buildPattern({ stepCount: 4, stepLength: '1/4' })],
    settings: { ...DRY_SINE_SETTINGS, activeScaleId: '12-tet-chromatic', rootHz: ROOT_HZ },
  });
  await openTab(page, 'Sequencer');
  // Step N sounds N semitones above the root, so each pitch identifies its step.
  await enterMelody(page, [1, 2, 3, 4]);
  await getControl(page, 'radio', 'Ping-pong').tap();
  // The probe records from page load, and the step editor has sounded each choice.
  await restartApp(page);

  await getButton(page, 'Play').tap();

  const pitchesHz = await probe.recordPitchesHz(8);
  const stepNumbers = pitchesHz.map((pitchHz) => Math.round(12 * Math.log2(pitchHz / ROOT_HZ)));
  expect(stepNumbers).toEqual([1, 2, 3, 4, 3, 2, 1, 2]);
});
