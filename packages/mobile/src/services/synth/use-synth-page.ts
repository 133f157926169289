import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { SynthChannel, SynthConnection } from './synth-connection';

/**
 * Attaches a host of the synth page to `connection`. `postMessage` must be stable. Returns the React
 * key of the host's view, which changes when the page has to be reloaded.
 */
export function useSynthPage(
  connection: SynthConnection,
  postMessage: SynthChannel['postMessage'],
): number {
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    const reloadPage = (): void => setReloadCount((count) => count + 1);
    return connection.attachChannel({ postMessage, reloadPage });
  }, [connection, postMessage]);

  useEffect(() => {
    // `inactive`, as under Control Center on iOS, leaves playback running.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') connection.enterBackground();
      if (appState === 'active') connection.enterForeground();
    });
    return () => subscription.remove();
  }, [connection]);

  return reloadCount;
}
