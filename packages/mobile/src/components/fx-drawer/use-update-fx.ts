import { updateSettings, type FxState } from '@kleisma/core';

import { useUpdateStudio } from '../../hooks/use-studio';

/** Returns a function that merges changes into the latest values, so two pads can move at once. */
export function useUpdateFx(): (changes: Partial<FxState>) => void {
  const updateStudio = useUpdateStudio();
  return (changes) =>
    updateStudio((data) => updateSettings(data, { fx: { ...data.settings.fx, ...changes } }));
}
