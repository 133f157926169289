import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { emitAppState } from '../../test-support/emit-app-state';
import { silentModeMonitor } from './silent-mode-monitor';

const SILENT_EVENT = Platform.select({ ios: { isMuted: true }, android: { mode: 'VIBRATE' } });
const AUDIBLE_EVENT = Platform.select({ ios: { isMuted: false }, android: { mode: 'NORMAL' } });
const EMITTER_METHODS = { addListener: jest.fn(), removeListeners: jest.fn() };

const getVolume = jest.fn();
const listener = jest.fn();
let unsubscribe;

function waitForVolume() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Only the native modules are replaced, so the library's own JavaScript runs. */
async function subscribeAtVolume(volume) {
  getVolume.mockResolvedValue({ volume });
  NativeModules.VolumeManager = { ...EMITTER_METHODS, getVolume };
  NativeModules.VolumeManagerSilentListener = {
    ...EMITTER_METHODS,
    registerObserver: jest.fn(),
    unregisterObserver: jest.fn(),
  };
  unsubscribe = silentModeMonitor.subscribe(listener);
  await waitForVolume();
}

afterEach(() => {
  unsubscribe();
  delete NativeModules.VolumeManager;
  jest.clearAllMocks();
});

test('without the native module the state is unknown', () => {
  unsubscribe = silentModeMonitor.subscribe(listener);

  expect(listener.mock.calls).toEqual([['unknown']]);
});

test('the state follows silent mode', async () => {
  await subscribeAtVolume(0.5);

  DeviceEventEmitter.emit('RNVMSilentEvent', SILENT_EVENT);
  DeviceEventEmitter.emit('RNVMSilentEvent', AUDIBLE_EVENT);

  expect(listener.mock.calls).toEqual([['audible'], ['silent'], ['audible']]);
});

test('the state follows the media volume', async () => {
  await subscribeAtVolume(0);

  DeviceEventEmitter.emit('RNVMEventVolume', { volume: 0.1 });

  expect(listener.mock.calls).toEqual([['zeroVolume'], ['audible']]);
});

test('zero volume takes precedence over silent mode', async () => {
  await subscribeAtVolume(0);

  DeviceEventEmitter.emit('RNVMSilentEvent', SILENT_EVENT);

  expect(listener).toHaveBeenLastCalledWith('zeroVolume');
});

test('the alarm volume is ignored', async () => {
  await subscribeAtVolume(0.5);

  DeviceEventEmitter.emit('RNVMEventVolume', { volume: 0, type: 'alarm' });

  expect(listener).toHaveBeenLastCalledWith('audible');
});

test('a volume change in the background is read in the foreground', async () => {
  await subscribeAtVolume(0);
  getVolume.mockResolvedValue({ volume: 0.5 });

  emitAppState('active');
  await waitForVolume();

  expect(listener).toHaveBeenLastCalledWith('audible');
});
