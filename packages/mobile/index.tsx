import './global.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/app';
import { acquireAudioFocus } from './src/services/acquire-audio-focus';
import { acquireWakeLock } from './src/services/acquire-wake-lock';
import type { AppServices } from './src/services/app-services';
import { pickFiles } from './src/services/pick-files';
import { shareFile } from './src/services/share-file';
import { silentModeMonitor } from './src/services/silent-mode-monitor';
import { createSynthClient } from './src/services/synth/synth-client';
import { SynthWebView } from './src/services/synth/synth-web-view';
import { triggerHaptic } from './src/services/trigger-haptic';

const { audioEngine, connection } = createSynthClient();

const services: AppServices = {
  audioEngine,
  silentModeMonitor,
  acquireWakeLock,
  acquireAudioFocus: () => acquireAudioFocus(() => connection.reportAudioSessionLoss()),
  storage: AsyncStorage,
  shareFile,
  pickFiles,
  triggerHaptic,
  createId: randomUUID,
};

function PhoneRoot(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
      <SynthWebView connection={connection} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneRoot);
