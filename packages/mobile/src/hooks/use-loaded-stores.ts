import { useEffect, useState } from 'react';

import type { AppServices } from '../services/app-services';
import { loadAppStores, type LoadedStores } from '../stores/load-app-stores';

type LoadState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retryLoad: () => void }
  | { status: 'loaded'; stores: LoadedStores };

/** Loads the stores once, and again on each `retryLoad`. */
export function useLoadedStores(services: AppServices): LoadState {
  const [loadState, setLoadState] = useState<LoadState>({ status: 'loading' });
  const isLoading = loadState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    const retryLoad = (): void => setLoadState({ status: 'loading' });
    loadAppStores(services).then(
      (stores) => setLoadState({ status: 'loaded', stores }),
      (error: unknown) => setLoadState({ status: 'failed', error, retryLoad }),
    );
  }, [isLoading, services]);

  return loadState;
}
