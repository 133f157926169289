import { getSoundingCents, type PitchContext } from '@kleisma/core';
import { useMemo } from 'react';

/** Returns the cents at which each degree of `context.scale` sounds. */
export function useDegreeCents(context: PitchContext): readonly number[] {
  return useMemo(
    () => context.scale.degrees.map((_, degreeIndex) => getSoundingCents(context, degreeIndex)),
    [context],
  );
}
