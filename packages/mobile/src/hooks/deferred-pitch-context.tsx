import type { PitchContext } from '@kleisma/core';
import {
  createContext,
  useContext,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useActivePitchContext } from './use-pitch-context';

const DeferredPitchContext = createContext<PitchContext | null>(null);

export function DeferredPitchProvider({ children }: { children: ReactNode }): ReactElement {
  const context = useDeferredValue(useActivePitchContext());
  return <DeferredPitchContext value={context}>{children}</DeferredPitchContext>;
}

/**
 * Returns the active pitch context at low priority, so that activating a scale paints before the
 * keys, steps and cells of the other tabs are rebuilt.
 */
export function useDeferredPitchContext(): PitchContext {
  const context = useContext(DeferredPitchContext);
  if (context === null) throw new Error('DeferredPitchProvider is missing above this component');
  return context;
}
