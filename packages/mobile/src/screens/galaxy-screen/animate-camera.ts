import type { Camera } from '@kleisma/core';
import { Easing, withTiming, type SharedValue } from 'react-native-reanimated';

/** A cubic ease-out over three times the fling time starts at the finger's velocity. */
const DURATIONS_MS = { move: 420, fling: 750 };

/** Eases `camera` to `target`. With Reduce Motion on, it jumps there. */
export function animateCamera(
  camera: SharedValue<Camera>,
  target: Camera,
  motion: keyof typeof DURATIONS_MS,
): void {
  'worklet';
  const timing = { duration: DURATIONS_MS[motion], easing: Easing.out(Easing.cubic) };
  camera.set(withTiming({ ...target }, timing));
}
