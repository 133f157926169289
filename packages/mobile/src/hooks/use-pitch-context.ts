import { createPitchContext, getActiveScale, type PitchContext, type Scale } from '@kleisma/core';
import { useMemo } from 'react';

import { useSetting, useStudio } from './use-studio';

/** Returns how `scale` sounds under the current tuning selection and root. */
export function usePitchContext(scale: Scale): PitchContext {
  const tuningMode = useSetting('tuningMode');
  const manualTuningId = useSetting('manualTuningId');
  const rootHz = useSetting('rootHz');
  return useMemo(
    () => createPitchContext(scale, { tuningMode, manualTuningId, rootHz }),
    [scale, tuningMode, manualTuningId, rootHz],
  );
}

export function useActivePitchContext(): PitchContext {
  return usePitchContext(useStudio(getActiveScale));
}
