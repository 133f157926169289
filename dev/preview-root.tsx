import { App } from '@kleisma/mobile/src/app';
import type { AppServices } from '@kleisma/mobile/src/services/app-services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { FakeAudioEngine } from './FakeAudioEngine';
import { downloadFile, pickBrowserFiles } from './browser-files';
import { DeviceFrame } from './device-frame';

const services: AppServices = {
  audioEngine: new FakeAudioEngine(),
  silentModeMonitor: { subscribe: () => () => {} },
  acquireWakeLock: () => () => {},
  storage: AsyncStorage,
  shareFile: downloadFile,
  pickFiles: pickBrowserFiles,
  triggerHaptic: () => {},
  createId: randomUUID,
};

export function PreviewRoot(): ReactElement {
  return (
    <DeviceFrame>
      <App services={services} />
    </DeviceFrame>
  );
}
