import { openApp, openTab } from '../support/app';
import { exportMidiNotes } from '../support/export';
import { activateBuiltInScale } from '../support/library';
import { enterMelody } from '../support/patterns';
import { expect, test } from '../support/test';

test('acceptance check 9: 50 cents above C4 exports as note 60 with bend 10240', async ({
  page,
}) => {
  await openApp(page);
  await activateBuiltInScale(page, '24-TET chromatic');
  await openTab(page, 'Sequencer');
  await enterMelody(page, [1]);

  const notes = await exportMidiNotes(page);

  expect(notes).toMatchObject([{ noteNumber: 60, bendValue: 10_240, midiPitch: 60.5 }]);
  expect(notes[0].channelNumber).not.toBe(10);
});
