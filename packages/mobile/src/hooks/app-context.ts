import { createContext, useContext } from 'react';

import type { AppServices } from '../services/app-services';
import type { AppStores } from '../stores/app-stores';

export interface AppContextValue {
  services: AppServices;
  stores: AppStores;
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

export function useStores(): AppStores {
  return useAppContext().stores;
}
