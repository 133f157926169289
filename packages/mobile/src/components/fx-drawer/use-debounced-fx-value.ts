import type { FxParameter } from '@kleisma/core';
import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

import { useStores } from '../../hooks/app-context';

const DEBOUNCE_MS = 200;

/**
 * Returns the value of `parameter` for text that need not follow a drag. A single change shows at
 * once; a burst of changes shows at its start and at its end.
 */
export function useDebouncedFxValue(parameter: FxParameter): number {
  const { studioStore } = useStores();
  const [value, setValue] = useState(() => studioStore.getState().settings.fx[parameter]);

  useEffect(() => {
    const showValue = debounce(setValue, DEBOUNCE_MS, { leading: true });
    const unsubscribe = studioStore.subscribe((data, previousData) => {
      const latestValue = data.settings.fx[parameter];
      if (latestValue !== previousData.settings.fx[parameter]) showValue(latestValue);
    });
    return () => {
      unsubscribe();
      showValue.cancel();
    };
  }, [parameter, studioStore]);

  return value;
}
