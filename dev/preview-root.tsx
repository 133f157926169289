import { App } from '@kleisma/mobile/src/app';
import type { AppServices } from '@kleisma/mobile/src/services/app-services';
import { createSynthClient } from '@kleisma/mobile/src/services/synth/synth-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { downloadFile, pickBrowserFiles } from './browser-files';
import { DeviceFrame } from './device-frame';
import { createDeviceSimulator } from './device-simulator';
import { FakeSilentModeMonitor } from './fake-silent-mode-monitor';
import { SynthFrame } from './synth-frame';

const { audioEngine, connection } = createSynthClient();
const silentModeMonitor = new FakeSilentModeMonitor();
window.deviceSimulator = createDeviceSimulator(connection, silentModeMonitor);

const services: AppServices = {
  audioEngine,
  silentModeMonitor,
  acquireWakeLock: () => () => {},
  acquireAudioFocus: () => () => {},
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
      <SynthFrame connection={connection} simulator={window.deviceSimulator} />
    </DeviceFrame>
  );
}
