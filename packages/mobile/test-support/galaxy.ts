import { convertFieldToScreen, INITIAL_CAMERA } from '@kleisma/core';
import { getIntervalDot } from '@kleisma/core/test-support/galaxy';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** The size that `emitLayoutEvents` reports. */
const VIEWPORT = { width: 390, height: 440 };

/** Returns the position at 1× of the dot of a ratio such as '3/2'. */
export function getDotPoint(ratio) {
  return convertFieldToScreen(getIntervalDot(ratio), INITIAL_CAMERA, VIEWPORT);
}

export async function tapDot(ratio) {
  const event = { state: State.ACTIVE, ...getDotPoint(ratio) };
  await act(async () => fireGestureHandler(getByGestureTestId('galaxy-tap'), [event]));
}

/** Returns the removable degrees in the tray, each as its ratio or else its cents. */
export function listTrayDegrees() {
  return screen
    .queryAllByRole('button', { name: /^Remove / })
    .map((button) => button.props.accessibilityLabel.split(/[ ,]/)[1]);
}
