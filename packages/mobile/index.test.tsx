import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { WebView } from 'react-native-webview';

import { acquireAudioFocus } from './src/services/acquire-audio-focus';
import { pressControl } from './test-support/render-app';
import '.';

jest.mock('./global.css', () => ({}));
jest.mock('./src/services/acquire-audio-focus', () => ({
  acquireAudioFocus: jest.fn(() => () => {}),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'first-pattern' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => jest.requireActual('./test-support/mock-web-view'));

const [[PhoneRoot]] = jest.mocked(registerRootComponent).mock.calls;

async function renderPlayingApp() {
  jest.useFakeTimers();
  jest.clearAllMocks();
  render(<PhoneRoot />);
  await screen.findByRole('button', { name: 'Play' });
  const webView = screen.UNSAFE_getByType(WebView).instance;
  act(() => webView.sendFromPage({ type: 'ready' }));
  await pressControl('button', 'Play');
  return webView;
}

test('the phone app sends its settings and its pattern to the WebView', async () => {
  const webView = await renderPlayingApp();

  expect(webView.listCommandTypes()).toEqual([
    'setSound',
    'setFx',
    'setMasterVolume',
    'startSequence',
  ]);
});

test('the screen stays awake from Play until Stop', async () => {
  await renderPlayingApp();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await pressControl('button', 'Stop');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a loss of audio focus resets the play button', async () => {
  await renderPlayingApp();
  const [[onFocusLoss]] = jest.mocked(acquireAudioFocus).mock.calls;

  act(() => onFocusLoss());

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
