import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, type AppContextValue } from './hooks/app-context';
import { useLoadedStores } from './hooks/use-loaded-stores';
import { Navigation } from './navigation/root-navigator';
import { ErrorScreen } from './screens/error-screen';
import type { AppServices } from './services/app-services';
import { syncAudioEngine } from './stores/sync-audio-engine';
import { syncStorage } from './stores/sync-storage';
import { FONT_ASSETS } from './theme/fonts';
import { NAVIGATION_THEME } from './theme/navigation-theme';
import { COLORS } from './theme/tokens';

// Both run at import: by the first render the splash screen could already have been hidden.
void SplashScreen.preventAutoHideAsync();
void setBackgroundColorAsync(COLORS.screenBackground);

const ROOT_STYLE = { flex: 1, backgroundColor: COLORS.screenBackground };

function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorScreen cause="renderFailed" error={error} onRetry={resetErrorBoundary} />;
}

/** The stores are outside the error boundary, so a retry remounts the screens on the same data. */
function LoadedApp({ services, stores }: AppContextValue): ReactElement {
  const context = useMemo(() => ({ services, stores }), [services, stores]);

  useEffect(() => syncAudioEngine(services, stores), [services, stores]);
  useEffect(() => syncStorage(stores), [stores]);

  function handleRenderError(): void {
    stores.playbackStore.getState().stopAll();
    // A dialog that threw in its first render never mounted, so nothing else clears its request.
    stores.dialogStore.setState({ dialog: null });
    void stores.storageStore.getState().saveChanges();
  }

  return (
    <AppContext value={context}>
      <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={handleRenderError}>
        <Navigation theme={NAVIGATION_THEME} documentTitle={{ enabled: false }} />
      </ErrorBoundary>
    </AppContext>
  );
}

/** The whole app. The entry point provides `services` and the safe-area insets. */
export function App({ services }: { services: AppServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadState = useLoadedStores(services);
  // After a font error the app opens in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && loadState.status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <StatusBar style="light" />
      {isReady && loadState.status === 'failed' && (
        <ErrorScreen cause="loadFailed" error={loadState.error} onRetry={loadState.retryLoad} />
      )}
      {isReady && loadState.status === 'loaded' && (
        <LoadedApp services={services} stores={loadState.stores} />
      )}
    </GestureHandlerRootView>
  );
}
