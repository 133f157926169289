import { fireEvent, screen } from '@testing-library/react-native';

import { listHeldFrequenciesHz } from '../../../test-support/engine-calls';
import { latchKey, renderKeyboard } from '../../../test-support/keyboard';
import { pressControl } from '../../../test-support/render-app';

function openRootSheet() {
  return pressControl('button', /^Root, /);
}

async function typeRoot(text) {
  await openRootSheet();
  fireEvent.changeText(screen.getByLabelText('Frequency'), text);
}

function expectRoot(frequencyText) {
  expect(screen.getByRole('button', { name: `Root, ${frequencyText} Hz` })).toBeOnTheScreen();
}

test.each(['Done', 'Close'])('"%s" applies a root typed with a decimal comma', async (name) => {
  await renderKeyboard();
  await typeRoot('293,5');

  await pressControl('button', name);

  expectRoot('293.50');
});

test.each([
  ['5000', 'Enter a frequency from 20 to 2000 Hz'],
  ['', 'Enter a number, such as 440 or 293.5'],
])('the text "%s" shows the error "%s"', async (text, expectedMessage) => {
  await renderKeyboard();
  await typeRoot(text);

  await pressControl('button', 'Done');

  expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test('discarding invalid text keeps the root', async () => {
  await renderKeyboard();
  await typeRoot('5000');

  await pressControl('button', 'Close');
  await pressControl('button', 'Discard');

  expectRoot('200.00');
});

test('declining to discard keeps the typed text', async () => {
  await renderKeyboard();
  await typeRoot('5000');

  await pressControl('button', 'Close');
  await pressControl('button', 'Cancel');

  expect(screen.getByLabelText('Frequency')).toHaveDisplayValue('5000');
});

test('a picked note and octave replace the typed text', async () => {
  await renderKeyboard();
  await typeRoot('5000');

  await pressControl('radio', 'A');
  await pressControl('button', 'Increase Octave');
  await pressControl('button', 'Done');

  expectRoot('440.00');
});

test('a root between two notes shows its distance from the nearest', async () => {
  await renderKeyboard();

  await typeRoot('432');

  expect(screen.getByLabelText('Nearest note: A4, −31.8 cents')).toBeOnTheScreen();
});

test('a note below 20 Hz cannot be picked', async () => {
  await renderKeyboard({ rootHz: 22 });

  await openRootSheet();

  expect(screen.getByRole('radio', { name: 'E♭' })).toBeDisabled();
});

test('the drone follows the root', async () => {
  const { audioEngine } = await renderKeyboard();
  await pressControl('switch', 'Drone');

  await openRootSheet();
  await pressControl('radio', 'A');

  expect(audioEngine.listCallArgs('setDrone').slice(-2)).toEqual([[200], [220]]);
});

test('a latched key follows the root', async () => {
  const { audioEngine } = await renderKeyboard();
  await latchKey(2);

  await openRootSheet();
  await pressControl('radio', 'A');

  expect(listHeldFrequenciesHz(audioEngine)).toEqual([330]);
});
