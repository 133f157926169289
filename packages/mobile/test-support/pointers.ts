import { act } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const CALLBACK_NAMES = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
};

const pointerIdsByGesture = new WeakMap();

/**
 * Sends one touch event to the `usePointerTracking` gesture named `testId`. Gesture Handler's own
 * `fireGestureHandler` emits no touch events. Returns the state manager that the gesture received.
 */
export async function sendPointerEvent(testId, eventType, { id = 0, x = 0, y = 0 } = {}) {
  const gesture = getByGestureTestId(testId);
  const pointerIds = pointerIdsByGesture.get(gesture) ?? new Set();
  pointerIdsByGesture.set(gesture, pointerIds);
  if (eventType === 'down') pointerIds.add(id);
  if (eventType === 'up') pointerIds.delete(id);
  if (eventType === 'cancel') pointerIds.clear();

  const event = { changedTouches: [{ id, x, y }], numberOfTouches: pointerIds.size };
  const finalizeGesture = () => gesture.handlers.onFinalize();
  const stateManager = { activate: () => {}, end: finalizeGesture, fail: jest.fn(finalizeGesture) };
  await act(async () => {
    gesture.handlers[CALLBACK_NAMES[eventType]](event, stateManager);
    // `scheduleOnRN` queues a microtask, which fake timers hold back.
    jest.runAllTicks();
  });
  return stateManager;
}
