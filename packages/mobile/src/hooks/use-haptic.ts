import { useCallback } from 'react';

import { useServices, useStores } from './app-context';

/** Returns a stable function that triggers a haptic unless the user turned haptics off. */
export function useHaptic(): () => void {
  const { triggerHaptic } = useServices();
  const { studioStore } = useStores();
  return useCallback(() => {
    if (studioStore.getState().settings.hapticsOn) triggerHaptic();
  }, [studioStore, triggerHaptic]);
}
