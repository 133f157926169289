import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressControl, renderApp } from '../../test-support/render-app';
import { createTestServices } from '../../test-support/test-services';

test('the header reports the largest snap error of the active scale', async () => {
  await renderApp();

  expect(screen.getByText('31-TET · Auto · within 9.7¢')).toBeOnTheScreen();
});

test('the header omits a snap error below 0.05 cent', async () => {
  await renderApp(createTestServices({ settings: { activeScaleId: '31-tet-chromatic' } }));

  expect(screen.getByText('31-TET · Auto')).toBeOnTheScreen();
});

test('opening the tuning sheet dismisses the system keyboard', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('button', /31-TET · Auto/);

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('the stop button silences the engine', async () => {
  const { audioEngine } = await renderApp();
  act(() => audioEngine.emitEvent({ type: 'ready' }));
  await pressControl('button', 'Play');

  await pressControl('button', 'Stop');

  expect(audioEngine.listCallArgs('stopAll')).toHaveLength(1);
});
