import { convertFxValueToFraction, FX_PAD_AXES, type FxPadId, type FxState } from '@kleisma/core';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useStores } from '../../hooks/app-context';
import type { LayoutSize } from '../../hooks/use-layout-size';
import { createEffectPath } from './effect-paths';
import { formatFxValue } from './format-fx-value';
import { convertPositionToPoint, type Point } from './pad-geometry';

/** Everything on a pad that changes with its two values. */
export interface PadDisplay {
  handlePoint: Point;
  /** False at either end of the vertical axis, where the line would strike through the labels. */
  hasHorizontalLine: boolean;
  effectPath: string;
  valueText: string;
}

function createPadDisplay(padId: FxPadId, size: LayoutSize, fx: FxState): PadDisplay {
  const { x, y } = FX_PAD_AXES[padId];
  const position = {
    xFraction: convertFxValueToFraction(x, fx[x]),
    yFraction: convertFxValueToFraction(y, fx[y]),
  };
  return {
    handlePoint: convertPositionToPoint(position, size),
    hasHorizontalLine: position.yFraction > 0 && position.yFraction < 1,
    effectPath: createEffectPath(padId, position, size),
    valueText: `${formatFxValue(x, fx[x])} · ${formatFxValue(y, fx[y])}`,
  };
}

/** Mirrors a pad's stored values in a shared value, so that a drag causes no render. */
export function usePadDisplay(padId: FxPadId, size: LayoutSize): SharedValue<PadDisplay> {
  const { studioStore } = useStores();
  const display = useSharedValue(createPadDisplay(padId, size, studioStore.getState().settings.fx));

  useEffect(() => {
    const { x, y } = FX_PAD_AXES[padId];
    display.set(createPadDisplay(padId, size, studioStore.getState().settings.fx));
    return studioStore.subscribe(({ settings: { fx } }, { settings: { fx: previousFx } }) => {
      const hasChanged = fx[x] !== previousFx[x] || fx[y] !== previousFx[y];
      if (hasChanged) display.set(createPadDisplay(padId, size, fx));
    });
  }, [display, padId, size, studioStore]);

  return display;
}
