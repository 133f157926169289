import { updateSettings, type Settings, type StudioData } from '@kleisma/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useStores } from './app-context';

/** Subscribes to part of the stored data. `selector` must return a primitive or a stable value. */
export function useStudio<Selected>(selector: (data: StudioData) => Selected): Selected {
  return useStore(useStores().studioStore, selector);
}

/** Returns a stable function that applies a core operation to the stored data. */
export function useUpdateStudio(): (operation: (data: StudioData) => StudioData) => void {
  return useStores().studioStore.setState;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStudio((data) => data.settings[key]);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const updateStudio = useUpdateStudio();
  return useCallback(
    (changes) => updateStudio((data) => updateSettings(data, changes)),
    [updateStudio],
  );
}
