import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Lifecycle } from '../platform';

const TAG = 'etapa-trip';

/**
 * Holds the lock only while the app is visible. On Android the lock is a flag of the activity's
 * window, and the background task keeps the process running after that window has been destroyed.
 */
export function createKeepAwakeSwitch(
  lifecycle: Lifecycle,
  logError: (error: unknown) => void,
): (isEnabled: boolean) => Promise<void> {
  let isRequested = false;
  let isHeld = false;

  async function updateLock(): Promise<void> {
    const shouldHold = isRequested && lifecycle.getState() !== 'background';
    if (shouldHold === isHeld) return;
    isHeld = shouldHold;
    await (shouldHold ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG));
  }

  lifecycle.subscribe(() => void updateLock().catch(logError));
  return (isEnabled) => {
    isRequested = isEnabled;
    return updateLock();
  };
}
