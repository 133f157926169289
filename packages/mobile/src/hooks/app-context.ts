import { createContext, useContext } from 'react';

import type { AppServices } from '../services/app-services';
import type { LoadedStores } from '../stores/load-app-stores';

export interface AppContextValue {
  services: AppServices;
  stores: LoadedStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): LoadedStores {
  return useAppContext().stores;
}
