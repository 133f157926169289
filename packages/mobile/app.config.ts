import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kleisma',
  slug: 'kleisma',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
};

export default config;
