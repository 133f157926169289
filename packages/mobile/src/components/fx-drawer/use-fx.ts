import {
  convertFxValueToFraction,
  FX_PAD_AXES,
  updateSettings,
  type FxPadId,
  type FxParameter,
  type FxState,
} from '@kleisma/core';

import { useStudio, useUpdateStudio } from '../../hooks/use-studio';
import type { PadPosition } from './pad-geometry';

export function useFxValue(parameter: FxParameter): number {
  return useStudio((data) => data.settings.fx[parameter]);
}

export function usePadPosition(padId: FxPadId): PadPosition {
  const axes = FX_PAD_AXES[padId];
  return {
    xFraction: convertFxValueToFraction(axes.x, useFxValue(axes.x)),
    yFraction: convertFxValueToFraction(axes.y, useFxValue(axes.y)),
  };
}

/** Returns a function that merges changes into the latest values, so two pads can move at once. */
export function useUpdateFx(): (changes: Partial<FxState>) => void {
  const updateStudio = useUpdateStudio();
  return (changes) =>
    updateStudio((data) => updateSettings(data, { fx: { ...data.settings.fx, ...changes } }));
}
