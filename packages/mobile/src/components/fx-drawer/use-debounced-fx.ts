import type { FxState } from '@kleisma/core';
import { useEffect, useState } from 'react';

import { useStores } from '../../hooks/app-context';

const DEBOUNCE_MS = 200;

/**
 * Returns the FX values for text that need not follow a drag. A single change shows at once; a
 * burst of changes shows at its start and at its end.
 */
export function useDebouncedFx(): FxState {
  const { studioStore } = useStores();
  const [fx, setFx] = useState(() => studioStore.getState().settings.fx);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = studioStore.subscribe(({ settings }, previousData) => {
      if (settings.fx === previousData.settings.fx) return;
      if (timer === undefined) setFx(settings.fx);
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        setFx(settings.fx);
      }, DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [studioStore]);

  return fx;
}
