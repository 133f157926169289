import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'playback';

/** Android rejects both calls while the app has no activity, and then no screen needs the lock. */
function ignoreMissingActivity(): void {}

export function acquireWakeLock(): () => void {
  activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(ignoreMissingActivity);
  return () => {
    deactivateKeepAwake(WAKE_LOCK_TAG).catch(ignoreMissingActivity);
  };
}
