import {
  findTouchedDot,
  projectDots,
  type Camera,
  type Degree,
  type GalaxyDot,
  type Vector,
  type Viewport,
} from '@kleisma/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useIntervalActions } from '../../hooks/use-interval-actions';
import { useStableCallback } from '../../hooks/use-stable-callback';
import type { DotHighlight } from './use-dot-highlight';

const LONG_PRESS_MS = 350;

interface DotPressOptions {
  dots: readonly GalaxyDot[];
  camera: SharedValue<Camera>;
  viewport: Viewport;
  highlight: DotHighlight;
  onTouchDegree: (degree: Degree) => void;
}

export interface DotPress {
  startPress: (point: Vector) => void;
  /** The finger lifted: a short press toggles the dot, and a long one stops sounding. */
  releasePress: () => void;
  /** Ends the press, if there is one, without toggling the dot. */
  cancelPress: () => void;
}

interface ActivePress {
  degree: Degree;
  isLong: boolean;
  longPressTimer: ReturnType<typeof setTimeout>;
}

/** Handles taps and long presses on dots. It runs on the JS thread, with audio and the store. */
export function useDotPress(options: DotPressOptions): DotPress {
  const { dots, camera, viewport, highlight, onTouchDegree } = options;
  const { toggleInterval, holdInterval, releaseInterval } = useIntervalActions();
  const pressRef = useRef<ActivePress | null>(null);

  const cancelPress = useStableCallback(() => {
    const press = pressRef.current;
    if (press === null) return;
    pressRef.current = null;
    clearTimeout(press.longPressTimer);
    if (!press.isLong) return;
    releaseInterval();
    highlight.fadeHighlight();
  });

  const startLongPress = useStableCallback(() => {
    const press = pressRef.current;
    if (press === null) return;
    pressRef.current = { ...press, isLong: true };
    holdInterval(press.degree);
    highlight.showHighlight([0, press.degree.cents]);
    onTouchDegree(press.degree);
  });

  const startPress = useStableCallback((point: Vector) => {
    cancelPress();
    const dot = findTouchedDot(projectDots(dots, camera.get(), viewport), point);
    if (dot === null) return;
    const longPressTimer = setTimeout(startLongPress, LONG_PRESS_MS);
    pressRef.current = { degree: dot.degree, isLong: false, longPressTimer };
  });

  const releasePress = useStableCallback(() => {
    const press = pressRef.current;
    cancelPress();
    if (press === null || press.isLong) return;
    toggleInterval(press.degree);
    highlight.flashHighlight(press.degree.cents);
    onTouchDegree(press.degree);
  });

  // The effect's cleanup runs on blur.
  useFocusEffect(useCallback(() => cancelPress, [cancelPress]));

  return { startPress, releasePress, cancelPress };
}
