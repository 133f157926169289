import { TRIAD_SCALE } from '@kleisma/core/test-support/example-scales';
import { act } from '@testing-library/react-native';

import { sendPointerEvent } from './pointers';
import { pressControl, renderApp } from './render-app';
import { createTestServices } from './test-services';

/** By default, the three degrees sound at 200, 250 and 300 Hz. */
export async function renderKeyboard(settings = {}, scale = TRIAD_SCALE) {
  const storedData = {
    scales: [scale],
    settings: { activeScaleId: scale.id, rootHz: 200, sound: 'sine', ...settings },
  };
  const services = await renderApp(createTestServices(storedData));
  act(() => services.audioEngine.emitEvent({ type: 'ready' }));
  await pressControl('tab', 'Keyboard');
  return services;
}

/** Sends a pointer event to a key in the middle band of a three-degree scale. */
export function sendKeyEvent(eventType, degreeIndex, pointerId = 0) {
  return sendPointerEvent('keys', eventType, { id: pointerId, x: 65 + 130 * degreeIndex, y: 220 });
}

export async function latchKey(degreeIndex) {
  await pressControl('switch', 'Hold');
  await sendKeyEvent('down', degreeIndex);
  await sendKeyEvent('up', degreeIndex);
}
