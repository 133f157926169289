import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, type AppContextValue } from './hooks/app-context';
import { Navigation } from './navigation/root-navigator';
import type { AppServices } from './services/app-services';
import { loadAppStores } from './stores/load-app-stores';
import { syncAudioEngine } from './stores/sync-audio-engine';
import { FONT_ASSETS } from './theme/fonts';
import { NAVIGATION_THEME } from './theme/navigation-theme';

/** The whole app. The entry point provides `services` and the safe-area insets. */
export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  const [context, setContext] = useState<AppContextValue | null>(null);

  useEffect(() => {
    void loadAppStores(services).then((stores) => setContext({ services, stores }));
  }, [services]);

  useEffect(() => {
    return context ? syncAudioEngine(context.services, context.stores) : undefined;
  }, [context]);

  if (!areFontsLoaded || !context) return null;
  return (
    <GestureHandlerRootView>
      <AppContext value={context}>
        <StatusBar style="light" />
        <Navigation theme={NAVIGATION_THEME} documentTitle={{ enabled: false }} />
      </AppContext>
    </GestureHandlerRootView>
  );
}
