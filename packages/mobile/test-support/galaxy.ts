import { convertFieldToScreen, INITIAL_CAMERA } from '@kleisma/core';
import { buildDraft, getIntervalDot } from '@kleisma/core/test-support/galaxy';
import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from './render-app';
import { createTestServices } from './test-services';

/** The size that `emitLayoutEvents` reports. */
const VIEWPORT = { width: 390, height: 440 };

/** Renders the app on the Galaxy tab, with a root of 200 Hz. */
export function renderGalaxy(draft = buildDraft({ pitches: [] })) {
  return renderApp(createTestServices({ draft, settings: { rootHz: 200 } }));
}

/** Returns the position at 1× of the dot of a ratio such as '3/2'. */
export function getDotPoint(ratio) {
  return convertFieldToScreen(getIntervalDot(ratio), INITIAL_CAMERA, VIEWPORT);
}

/** Calls a handler of the field's gesture, and runs the frames that it schedules. */
async function sendFieldEvent(handlerName, event = {}) {
  await act(async () => {
    getByGestureTestId('galaxy-field').handlers[handlerName](event);
    jest.advanceTimersByTime(50);
  });
}

/** `points` lists every finger that is down, including the ones that already were. */
export function pressFingers(points) {
  return sendFieldEvent('onTouchesDown', { allTouches: points });
}

export function moveFingers(points) {
  return sendFieldEvent('onTouchesMove', { allTouches: points });
}

/** Cancels the touch without an `onFinalize`, as iOS 26 can. */
export function cancelFingers() {
  return sendFieldEvent('onTouchesCancelled');
}

export async function releaseFingers() {
  await sendFieldEvent('onTouchesUp');
  await sendFieldEvent('onFinalize', { velocityX: 0, velocityY: 0 });
}

export async function tapDot(ratio) {
  await pressFingers([getDotPoint(ratio)]);
  await releaseFingers();
}

/** Returns the removable degrees in the tray, each as its ratio or else its cents. */
export function listTrayDegrees() {
  return screen
    .queryAllByRole('button', { name: /^Remove / })
    .map((button) => button.props.accessibilityLabel.split(/[ ,]/)[1]);
}
