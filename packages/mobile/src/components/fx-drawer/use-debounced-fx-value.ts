import type { FxParameter } from '@kleisma/core';
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { useStores } from '../../hooks/app-context';

const DEBOUNCE_MS = 200;

interface DebouncedFxValue {
  value: number;
  /** Applies a pending change at once. */
  flushValue: () => void;
}

/** Returns the value of `parameter` once it has stopped changing, so a drag causes no render. */
export function useDebouncedFxValue(parameter: FxParameter): DebouncedFxValue {
  const { studioStore } = useStores();
  const [value, setValue] = useState(() => studioStore.getState().settings.fx[parameter]);
  const scheduleValue = useMemo(() => debounce(setValue, DEBOUNCE_MS), []);

  useEffect(() => {
    const unsubscribe = studioStore.subscribe((data, previousData) => {
      const latestValue = data.settings.fx[parameter];
      if (latestValue !== previousData.settings.fx[parameter]) scheduleValue(latestValue);
    });
    return () => {
      unsubscribe();
      scheduleValue.cancel();
    };
  }, [parameter, scheduleValue, studioStore]);

  return { value, flushValue: scheduleValue.flush };
}
