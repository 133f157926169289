import { useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** A fade has no motion, and without it a tap would show no highlight under Reduce Motion. */
const FADE_TIMING = {
  duration: 450,
  easing: Easing.in(Easing.quad),
  reduceMotion: ReduceMotion.Never,
};

/** The glow on the dots that are sounding. Changing it re-renders nothing. */
export interface DotHighlight {
  highlightedCents: SharedValue<number[]>;
  /** From 0 to 1. */
  intensity: SharedValue<number>;
  showHighlight: (centsValues: number[]) => void;
  fadeHighlight: () => void;
  flashHighlight: (cents: number) => void;
}

export function useDotHighlight(): DotHighlight {
  const highlightedCents = useSharedValue<number[]>([]);
  const intensity = useSharedValue(0);

  return useMemo(() => {
    function showHighlight(centsValues: number[]): void {
      highlightedCents.set(centsValues);
      intensity.set(1);
    }

    function fadeHighlight(): void {
      intensity.set(withTiming(0, FADE_TIMING));
    }

    function flashHighlight(cents: number): void {
      showHighlight([cents]);
      fadeHighlight();
    }

    return { highlightedCents, intensity, showHighlight, fadeHighlight, flashHighlight };
  }, [highlightedCents, intensity]);
}
