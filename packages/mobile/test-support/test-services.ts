import type { StudioFields } from '@kleisma/core/test-support/builders';
import { listStorageEntries } from '@kleisma/core/test-support/storage-entries';

import { FakeAudioEngine } from '../../../dev/FakeAudioEngine';
import { FakeSilentModeMonitor } from '../../../dev/fake-silent-mode-monitor';
import { MemoryStorage } from '../../../dev/memory-storage';

/** Creates stand-in services. Without `storedData`, storage is empty, as on a fresh install. */
export function createTestServices(storedData?: StudioFields) {
  let idCount = 0;
  return {
    audioEngine: new FakeAudioEngine(),
    silentModeMonitor: new FakeSilentModeMonitor(),
    acquireWakeLock: jest.fn(() => jest.fn()),
    acquireAudioFocus: jest.fn(() => jest.fn()),
    storage: new MemoryStorage(storedData ? listStorageEntries(storedData) : []),
    shareFile: jest.fn().mockResolvedValue(undefined),
    pickFiles: jest.fn().mockResolvedValue([]),
    triggerHaptic: jest.fn(),
    createId: () => `id-${(idCount += 1)}`,
  };
}
