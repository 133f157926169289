import { buildScale } from '@kleisma/core/test-support/builders';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { emitAppState } from '../test-support/emit-app-state';
import { closeApp, mountApp, pressControl, renderApp } from '../test-support/render-app';
import { openSettings, renderSettings } from '../test-support/settings';
import { getSlider } from '../test-support/sliders';
import { createTestServices } from '../test-support/test-services';
import * as sheetModule from './components/unreadable-records-sheet';
import { MAX_SAVE_DELAY_MS, SAVE_DEBOUNCE_MS } from './stores/sync-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

const SETTINGS_KEY = 'kleisma:v1:settings:1';
const UNSAVED_MESSAGE = 'Your latest changes aren’t saved yet.';
const UNREADABLE_MESSAGE = '1 saved item couldn’t be opened';

function setVolumePercent(percent) {
  fireEvent(getSlider('Master volume'), 'valueChange', percent);
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

function createServicesWithUnreadableRecord() {
  const services = createTestServices({});
  services.storage.entries.set('kleisma:v1:scale:bad', '{');
  return services;
}

beforeEach(jest.clearAllMocks);

test('an edit saved to AsyncStorage is loaded at the next launch', async () => {
  const services = await renderSettings({ ...createTestServices(), storage: AsyncStorage });
  setVolumePercent(40);
  await advanceTime(SAVE_DEBOUNCE_MS);
  screen.unmount();

  await renderSettings(services);

  expect(screen.getByLabelText('Master volume')).toHaveAccessibilityValue({ now: 40 });
});

test('a burst of edits is written once', async () => {
  const { storage } = await renderSettings();

  for (const percent of [10, 20, 30]) {
    setVolumePercent(percent);
    await advanceTime(SAVE_DEBOUNCE_MS / 2);
  }
  await advanceTime(SAVE_DEBOUNCE_MS);

  expect(storage.writtenKeys).toEqual([SETTINGS_KEY]);
});

test('edits without a pause are written after the maximum delay', async () => {
  const { storage } = await renderSettings();

  for (let percent = 0; percent < 10; percent += 1) {
    setVolumePercent(percent);
    await advanceTime(MAX_SAVE_DELAY_MS / 10);
  }

  expect(storage.writtenKeys).toEqual([SETTINGS_KEY]);
});

test('leaving the foreground writes without waiting for the debounce', async () => {
  const { storage } = await renderSettings();
  setVolumePercent(40);

  await act(async () => emitAppState('background'));

  expect(storage.writtenKeys).toEqual([SETTINGS_KEY]);
});

describe('after a failed write', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderSettings());
    storage.shouldFailWrites = true;
    setVolumePercent(40);
    await advanceTime(SAVE_DEBOUNCE_MS);
    storage.shouldFailWrites = false;
  });

  test('a toast and a banner report it', () => {
    expect(screen.getByText(/^Couldn’t save your changes/)).toBeOnTheScreen();
    expect(screen.getByText(UNSAVED_MESSAGE)).toBeOnTheScreen();
  });

  test('the next edit saves both edits', async () => {
    await pressControl('switch', 'Haptics');
    await advanceTime(SAVE_DEBOUNCE_MS);

    const storedSettings = JSON.parse(storage.entries.get(SETTINGS_KEY));
    expect(storedSettings).toMatchObject({ masterVolume: 0.4, hapticsOn: false });
  });

  test('a successful retry removes the banner', async () => {
    await pressControl('button', 'Try again');

    expect(screen.queryByText(UNSAVED_MESSAGE)).toBeNull();
  });
});

describe('with an unreadable record', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(createServicesWithUnreadableRecord());
  });

  test('the banner opens the details', async () => {
    await pressControl('button', 'Details');

    expect(screen.getByLabelText(UNREADABLE_MESSAGE)).toHaveTextContent(/Damaged1 scale/);
  });

  test('a dismissed banner stays hidden at the next launch', async () => {
    await pressControl('button', 'Dismiss');
    await closeApp();

    await renderApp(services);

    expect(screen.queryByText(UNREADABLE_MESSAGE)).toBeNull();
  });
});

test('the splash screen stays until the data has loaded', async () => {
  const services = createTestServices();
  let resolveKeys;
  services.storage.getAllKeys = () => new Promise((resolve) => (resolveKeys = resolve));
  mountApp(services);
  await advanceTime(1000);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await act(async () => resolveKeys([]));

  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a retry after a failed load opens the stored data', async () => {
  const scale = buildScale({ name: 'Septimal' });
  const services = createTestServices({ scales: [scale], settings: { activeScaleId: scale.id } });
  services.storage.shouldFailReads = true;
  mountApp(services);
  await screen.findByText('Couldn’t open your library');
  services.storage.shouldFailReads = false;

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Septimal')).toBeOnTheScreen();
});

describe('after a render error and a retry', () => {
  beforeEach(async () => {
    const services = await renderSettings(createServicesWithUnreadableRecord());
    services.storage.shouldFailWrites = true;
    setVolumePercent(40);
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const sheetSpy = jest.spyOn(sheetModule, 'UnreadableRecordsSheet').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    await pressControl('button', UNREADABLE_MESSAGE);
    await screen.findByText('Something went wrong');
    consoleSpy.mockRestore();
    sheetSpy.mockRestore();
    await pressControl('button', 'Try again');
    await openSettings();
  });

  test('an edit that storage has not accepted is kept', () => {
    expect(screen.getByLabelText('Master volume')).toHaveAccessibilityValue({ now: 40 });
  });

  test('dialogs open again', async () => {
    await pressControl('button', UNREADABLE_MESSAGE);

    expect(screen.getByText('Damaged')).toBeOnTheScreen();
  });
});
