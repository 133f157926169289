import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lockCount = 0;

/** Android rejects both calls while the app has no activity, and then no screen needs the lock. */
function ignoreMissingActivity(): void {}

export function acquireWakeLock(): () => void {
  // The native module keeps a set of tags, so two locks with one tag would be released together.
  lockCount += 1;
  const tag = `wake-lock-${lockCount}`;
  activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
  return () => {
    deactivateKeepAwake(tag).catch(ignoreMissingActivity);
  };
}
