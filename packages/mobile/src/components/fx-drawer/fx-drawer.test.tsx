import { DEFAULT_FX } from '@kleisma/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { renderKeyboard } from '../../../test-support/keyboard';
import { sendPointerEvent } from '../../../test-support/pointers';
import { pressControl } from '../../../test-support/render-app';
import { listRenderedViews } from '../../../test-support/rendered-views';

const PAD_CENTER = { x: 195, y: 220 };
const ECHO_FX = { ...DEFAULT_FX, cutoffHz: 4200, delayMs: 375, delayFeedback: 0.5 };

async function renderFxDrawer(settings = {}) {
  const services = await renderKeyboard(settings);
  await pressControl('button', 'FX');
  return services;
}

function getEngineFx(audioEngine) {
  return audioEngine.listCallArgs('setFx').at(-1)[0];
}

test.each(['Keyboard', 'Sequencer', 'Launchpad'])('the drawer opens from %s', async (tabName) => {
  await renderKeyboard({ fx: ECHO_FX });
  await pressControl('tab', tabName);

  await pressControl('button', /^FX/);

  expect(screen.getByLabelText('Filter Cutoff')).toHaveAccessibilityValue({ text: '4.2 kHz' });
});

test.each([
  ['4.2 kHz · Hall 18% · 375 ms', ECHO_FX],
  ['18.0 kHz · Hall 18% · No delay', DEFAULT_FX],
])('the collapsed bar reads "%s"', async (expectedSummary, fx) => {
  await renderKeyboard({ fx });

  await pressControl('tab', 'Sequencer');

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test.each([
  ['filter-pad', { cutoffHz: 1200, resonance: 0.5 }],
  ['reverb-pad', { reverbSize: 0.5, reverbMix: 0.5 }],
  ['delay-pad', { delayMs: 173, delayFeedback: 0.45 }],
])('a touch at the centre of %s sends %j', async (testId, expectedChanges) => {
  const { audioEngine } = await renderFxDrawer();

  await sendPointerEvent(testId, 'down', PAD_CENTER);

  expect(getEngineFx(audioEngine)).toEqual({ ...DEFAULT_FX, ...expectedChanges });
});

test('a pad follows only its newest pointer', async () => {
  const { audioEngine } = await renderFxDrawer();
  await sendPointerEvent('filter-pad', 'down', { id: 0, x: 20, y: 20 });
  await sendPointerEvent('filter-pad', 'down', { id: 1, ...PAD_CENTER });

  await sendPointerEvent('filter-pad', 'move', { id: 0, x: 30, y: 30 });

  expect(getEngineFx(audioEngine).cutoffHz).toBe(1200);
});

test('a drag renders no view', async () => {
  await renderFxDrawer();

  const renderedViews = await listRenderedViews(async () => {
    await sendPointerEvent('filter-pad', 'down', PAD_CENTER);
    await sendPointerEvent('filter-pad', 'move', { x: 30, y: 30 });
  });

  expect(renderedViews).toHaveLength(0);
});

test('an axis reports its new value after a drag', async () => {
  await renderFxDrawer();

  await sendPointerEvent('filter-pad', 'down', PAD_CENTER);

  await waitFor(() =>
    expect(screen.getByLabelText('Filter Cutoff')).toHaveAccessibilityValue({ text: '1.2 kHz' }),
  );
});

test('a drag gives one haptic on touch and one at the end of an axis', async () => {
  const { triggerHaptic } = await renderFxDrawer();

  await sendPointerEvent('filter-pad', 'down', PAD_CENTER);
  for (const x of [100, 10, 0]) await sendPointerEvent('filter-pad', 'move', { ...PAD_CENTER, x });

  expect(triggerHaptic).toHaveBeenCalledTimes(2);
});

test.each([
  ['Filter Cutoff', 'decrement', '13.7 kHz'],
  ['Reverb Size', 'increment', 'Hall, 55%'],
  ['Delay Feedback', 'increment', '5%'],
])('a screen reader adjusts %s', async (label, actionName, expectedText) => {
  await renderFxDrawer();

  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: expectedText });
});

test('each of several quick screen reader adjustments counts', async () => {
  await renderFxDrawer();
  const incrementEvent = { nativeEvent: { actionName: 'increment' } };

  for (let count = 0; count < 4; count += 1) {
    fireEvent(screen.getByLabelText('Filter Resonance'), 'accessibilityAction', incrementEvent);
  }

  expect(screen.getByLabelText('Filter Resonance')).toHaveAccessibilityValue({ text: '20%' });
});

test('Reset restores the defaults', async () => {
  const { audioEngine } = await renderFxDrawer({ fx: ECHO_FX });

  await pressControl('button', 'Reset FX');

  expect(getEngineFx(audioEngine)).toEqual(DEFAULT_FX);
});

test('the system’s back action closes the drawer and stays on the tab', async () => {
  await renderFxDrawer();

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else fireEvent(screen.getByLabelText('Filter Cutoff'), 'accessibilityEscape');

  expect(screen.queryByLabelText('Filter Cutoff')).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Keyboard' })).toBeSelected();
});
