// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { ANDROID_DATABASE_SIZE_MB } from '@kleisma/core/src/storage/storage-limits';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withDebugInternetPermission } from './plugins/with-debug-internet-permission';
import { withStorageSize } from './plugins/with-storage-size';
import { COLORS } from './src/theme/tokens';

const BUNDLE_IDENTIFIER = 'app.kleisma.studio';

const config: ExpoConfig = {
  name: 'Kleisma',
  slug: 'kleisma',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: COLORS.screenBackground,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: COLORS.screenBackground,
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: COLORS.screenBackground,
      },
    ],
    ['expo-status-bar', { style: 'light' }],
  ],
};

export default withDebugInternetPermission(withStorageSize(config, ANDROID_DATABASE_SIZE_MB));
