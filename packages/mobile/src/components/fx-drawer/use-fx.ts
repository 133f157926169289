import { updateSettings, type FxParameter, type FxState } from '@kleisma/core';

import { useStudio, useUpdateStudio } from '../../hooks/use-studio';

export function useFxValue(parameter: FxParameter): number {
  return useStudio((data) => data.settings.fx[parameter]);
}

/** Returns a function that merges changes into the latest values, so two pads can move at once. */
export function useUpdateFx(): (changes: Partial<FxState>) => void {
  const updateStudio = useUpdateStudio();
  return (changes) =>
    updateStudio((data) => updateSettings(data, { fx: { ...data.settings.fx, ...changes } }));
}
