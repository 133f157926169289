import { AppState, NativeModules } from 'react-native';
import type * as VolumeManagerModule from 'react-native-volume-manager';

import type { SilentModeMonitor, SilentModeState } from './app-services';

function subscribeToSilentMode(listener: (state: SilentModeState) => void): () => void {
  // Expo Go lacks the native module, and there the library throws as soon as it is imported.
  if (!NativeModules.VolumeManager) {
    listener('unknown');
    return () => {};
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { VolumeManager }: typeof VolumeManagerModule = require('react-native-volume-manager');
  let isSilent = false;
  let isVolumeZero = false;

  function reportState(): void {
    if (isVolumeZero) listener('zeroVolume');
    else listener(isSilent ? 'silent' : 'audible');
  }

  function setIsSilent(value: boolean): void {
    isSilent = value;
    reportState();
  }

  /** Android also reports its ring, alarm and call volumes; iOS reports no `type`. */
  function setVolume({ volume, type = 'music' }: VolumeManagerModule.VolumeResult): void {
    if (type !== 'music') return;
    isVolumeZero = volume === 0;
    reportState();
  }

  function readVolume(): void {
    void VolumeManager.getVolume().then(setVolume);
  }

  // The silent switch listener does nothing on Android, and the ringer listener nothing on iOS.
  const switchSubscription = VolumeManager.addSilentListener(({ isMuted }) => setIsSilent(isMuted));
  const ringerSubscription = VolumeManager.addRingerListener(({ mode }) =>
    setIsSilent(['SILENT', 'VIBRATE'].includes(mode)),
  );
  const volumeSubscription = VolumeManager.addVolumeListener(setVolume);
  // Volume changes in the background are not reported.
  const appStateSubscription = AppState.addEventListener('change', readVolume);
  readVolume();

  return () => {
    switchSubscription.remove();
    VolumeManager.removeRingerListener(ringerSubscription);
    volumeSubscription.remove();
    appStateSubscription.remove();
  };
}

export const silentModeMonitor: SilentModeMonitor = { subscribe: subscribeToSilentMode };
