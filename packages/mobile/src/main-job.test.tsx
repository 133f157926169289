import { readMidiNotes } from '@kleisma/core/test-support/read-midi';
import { fireEvent, screen } from '@testing-library/react-native';

import { closeApp, pressControl, renderApp } from '../test-support/render-app';

/** Degree 1 of Maqam Bayati sounds at step 7 of 53-TET. */
const EXPECTED_SEMITONES = (12 * 7) / 53;

// These tests find and activate each control by its role and label, as a screen reader does.
async function activateBayati() {
  const services = await renderApp();
  await pressControl('tab', 'Library');
  await pressControl('button', /^Maqam Bayati, /);
  await pressControl('button', 'Activate');
  return services;
}

test('a key of the activated scale plays its pitch', async () => {
  const { audioEngine } = await activateBayati();
  await pressControl('tab', 'Keyboard');

  fireEvent(screen.getByRole('button', { name: /^Degree 1, .* octave 0$/ }), 'accessibilityTap');

  const [[frequencyHz]] = audioEngine.listCallArgs('noteOn');
  expect(frequencyHz).toBeCloseTo(261.63 * 2 ** (EXPECTED_SEMITONES / 12), 6);
});

test('a step set before a restart is exported in tune after it', async () => {
  const services = await activateBayati();
  await pressControl('tab', 'Sequencer');
  await pressControl('button', 'Step 1, off');
  await pressControl('radio', /^Degree 1,/);

  await closeApp();
  await renderApp(services);
  await pressControl('tab', 'Sequencer');
  await pressControl('button', 'Export MIDI');
  await pressControl('button', 'Export');

  const [[{ bytes }]] = services.shareFile.mock.calls;
  expect(readMidiNotes(bytes)[0].midiPitch).toBeCloseTo(60 + EXPECTED_SEMITONES, 3);
});
