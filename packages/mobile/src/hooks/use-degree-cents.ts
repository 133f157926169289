import { getSoundingCents } from '@kleisma/core';
import { useMemo } from 'react';

import { useActivePitchContext } from './use-pitch-context';

/** Returns the cents at which each degree of the active scale sounds. */
export function useDegreeCents(): readonly number[] {
  const context = useActivePitchContext();
  return useMemo(
    () => context.scale.degrees.map((_, degreeIndex) => getSoundingCents(context, degreeIndex)),
    [context],
  );
}
