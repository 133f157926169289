import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { acquireWakeLock } from './acquire-wake-lock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

/** Like the native module, which keeps the screen awake while it holds any tag. */
const activeTags = new Set();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => activeTags.delete(tag));
});

test('releasing the only lock lets the screen sleep', () => {
  const releaseLock = acquireWakeLock();

  releaseLock();

  expect(activeTags.size).toBe(0);
});

test('releasing one of two locks keeps the screen awake', () => {
  acquireWakeLock();
  const releaseSecondLock = acquireWakeLock();

  releaseSecondLock();

  expect(activeTags.size).toBe(1);
});
