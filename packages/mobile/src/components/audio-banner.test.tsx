import { act, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../test-support/render-app';

const SILENT_TEXT = 'Silent mode is on. Audio may be muted.';
const FAILURE_TEXT = 'Sound couldn’t start.';

async function renderWithSilentMode(state) {
  const services = await renderApp();
  act(() => services.silentModeMonitor.setState(state));
  return services;
}

async function renderWithFailedEngine() {
  const { audioEngine } = await renderWithSilentMode('silent');
  act(() => audioEngine.emitEvent({ type: 'failed' }));
  return audioEngine;
}

test.each(['audible', 'unknown'])('the state "%s" shows no banner', async (state) => {
  await renderWithSilentMode(state);

  expect(screen.queryByText(/Silent mode|Volume is off/)).toBeNull();
});

test.each([
  ['silent', SILENT_TEXT],
  ['zeroVolume', 'Volume is off. Turn it up to hear notes.'],
])('the state "%s" shows its banner', async (state, expectedText) => {
  await renderWithSilentMode(state);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a dismissed banner stays hidden while the state is unchanged', async () => {
  const { silentModeMonitor } = await renderWithSilentMode('silent');

  await pressControl('button', 'Dismiss');
  act(() => silentModeMonitor.setState('silent'));

  expect(screen.queryByText(SILENT_TEXT)).toBeNull();
});

test('a dismissed banner returns when silent mode is turned on again', async () => {
  const { silentModeMonitor } = await renderWithSilentMode('silent');
  await pressControl('button', 'Dismiss');

  act(() => silentModeMonitor.setState('audible'));
  act(() => silentModeMonitor.setState('silent'));

  expect(screen.getByText(SILENT_TEXT)).toBeOnTheScreen();
});

test('an engine failure replaces the silent-mode banner', async () => {
  await renderWithFailedEngine();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(SILENT_TEXT)).toBeNull();
});

test('Try again restarts the synth', async () => {
  const audioEngine = await renderWithFailedEngine();

  await pressControl('button', 'Try again');

  expect(audioEngine.listCallArgs('restartSynth')).toHaveLength(1);
});

test('the failure banner closes when the engine becomes ready', async () => {
  const audioEngine = await renderWithFailedEngine();

  act(() => audioEngine.emitEvent({ type: 'ready' }));

  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});
