import { openStorage } from '@kleisma/core/test-support/storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/app';
import { createTestServices } from './test-services';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Jest has no layout engine: this reports one size to every view that measures itself. */
export async function emitLayoutEvents() {
  const event = {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 440 } },
    persist: () => {},
  };
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

/** Renders the whole app with fake timers. */
export function mountApp(services) {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

/** Mounts the app and waits until it has loaded. */
export async function renderApp(services = createTestServices()) {
  mountApp(services);
  await screen.findByRole('tab', { name: 'Galaxy' });
  await emitLayoutEvents();
  return services;
}

/** Unmounts the app, which writes its pending changes. */
export function closeApp() {
  return act(async () => screen.unmount());
}

/** Closes the app and returns the data that the next launch would load. */
export async function readStoredData({ storage }) {
  await closeApp();
  return (await openStorage(storage)).data;
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // The handler's promise is not awaited: one that opens a dialog settles only when it closes.
  await act(async () => void fireEvent.press(control));
  await emitLayoutEvents();
}
