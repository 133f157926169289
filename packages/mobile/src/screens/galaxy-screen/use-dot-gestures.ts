import {
  findTouchedDot,
  projectDots,
  type Camera,
  type Degree,
  type GalaxyDot,
  type Vector,
  type Viewport,
} from '@kleisma/core';
import { Gesture, type LongPressGesture, type TapGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useIntervalActions } from '../../hooks/use-interval-actions';
import { MIN_PAN_DISTANCE } from './use-camera-gesture';
import type { DotHighlight } from './use-dot-highlight';

const LONG_PRESS_MS = 350;

interface DotGestureOptions {
  dots: readonly GalaxyDot[];
  camera: SharedValue<Camera>;
  viewport: Viewport;
  highlight: DotHighlight;
  onTouchDegree: (degree: Degree) => void;
}

interface DotGestures {
  tapGesture: TapGesture;
  longPressGesture: LongPressGesture;
}

/** Returns the tap and long-press gestures. They run on the JS thread, with audio and the store. */
export function useDotGestures(options: DotGestureOptions): DotGestures {
  const { dots, camera, viewport, highlight, onTouchDegree } = options;
  const { toggleInterval, holdInterval, releaseInterval } = useIntervalActions();

  function findTouchedDegree(point: Vector): Degree | undefined {
    return findTouchedDot(projectDots(dots, camera.get(), viewport), point)?.degree;
  }

  const tapGesture = Gesture.Tap()
    .withTestId('galaxy-tap')
    .runOnJS(true)
    .maxDuration(LONG_PRESS_MS)
    .onStart((event) => {
      const degree = findTouchedDegree(event);
      if (!degree) return;
      toggleInterval(degree);
      highlight.flashHighlight(degree.cents);
      onTouchDegree(degree);
    });

  const longPressGesture = Gesture.LongPress()
    .withTestId('galaxy-long-press')
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .maxDistance(MIN_PAN_DISTANCE)
    .onStart((event) => {
      const degree = findTouchedDegree(event);
      if (!degree) return;
      holdInterval(degree);
      highlight.showHighlight([0, degree.cents]);
      onTouchDegree(degree);
    })
    .onEnd(() => {
      releaseInterval();
      highlight.fadeHighlight();
    });

  return { tapGesture, longPressGesture };
}
