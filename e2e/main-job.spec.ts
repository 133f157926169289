import { getButton, getHeader, openTab, restartApp } from './support/app';
import { openAppWithProbe } from './support/audio-probe';
import { exportMidiNotes } from './support/export';
import { getKey } from './support/keyboard';
import { activateBuiltInScale } from './support/library';
import { enterMelody } from './support/patterns';
import { expect, test } from './support/test';
import { createTouchscreen, getElementPoint } from './support/touch';

/** Bayati's 0, 150, 300 and 500 cents sound at these steps of 53-TET. */
const EXPECTED_MIDI_PITCHES = [0, 7, 13, 22].map((stepCount) =>
  expect.closeTo(60 + (12 * stepCount) / 53, 3),
);

test('a maqam is played, sequenced and, after a restart, exported in tune', async ({ page }) => {
  const probe = await openAppWithProbe(page);
  await activateBuiltInScale(page, 'Maqam Bayati');

  await test.step('a key sounds', async () => {
    await openTab(page, 'Keyboard');
    const touchscreen = await createTouchscreen(page);
    await touchscreen.pressFingers([await getElementPoint(getKey(page, 1))]);
    await probe.waitForSound();
    await touchscreen.releaseFingers();
    await probe.waitForSilence();
  });

  await test.step('the pattern sounds', async () => {
    await openTab(page, 'Sequencer');
    await enterMelody(page, [0, 1, 2, 3]);
    await getButton(page, 'Play').tap();
    await probe.waitForSound();
  });

  await restartApp(page);

  await expect(getHeader(page)).toContainText('Maqam Bayati');
  const notes = await exportMidiNotes(page);
  expect(notes.slice(0, 4).map((note) => note.midiPitch)).toEqual(EXPECTED_MIDI_PITCHES);
});
