import type { Fix } from '../../core/gps/fix';
import type { Unsubscribe } from '../../platform/locationSource';
import { getLocationProblem } from '../../store/locationState';
import { isMeasuring } from '../../store/stores';
import type { ServiceContext } from '../context';

/**
 * `unknown`: the task may be registered, for example by a process that has ended.
 * `suspended`: it is registered, and location has been switched off since it was started.
 */
type TaskStatus = 'unknown' | 'stopped' | 'running' | 'suspended';

/**
 * Chooses between the background task and the foreground watcher. Only one of them runs, because
 * a watcher fix can overtake queued task fixes, which would then be rejected as old.
 */
export interface FixSources {
  /** Starts and stops sources to match the stores. Calls must not overlap. */
  reconcile(): Promise<void>;
  /** Makes the next `reconcile` replace the watcher. */
  invalidateWatcher(): void;
  /** Makes the next `reconcile` start or stop the task, whatever it did before. */
  invalidateTask(): void;
  stopWatcher(): void;
}

export function createFixSources(
  { platform, stores, i18n }: ServiceContext,
  onWatcherFix: (fix: Fix) => void,
): FixSources {
  const { location, lifecycle } = platform;
  let taskStatus: TaskStatus = 'unknown';
  let unsubscribeWatcher: Unsubscribe | null = null;
  let isWatcherValid = false;

  function setStartFailed(hasBackgroundStartFailed: boolean): void {
    if (stores.location.getState().hasBackgroundStartFailed === hasBackgroundStartFailed) return;
    stores.location.setState({ hasBackgroundStartFailed });
  }

  async function stopTask(): Promise<void> {
    if (taskStatus === 'stopped') return;
    taskStatus = 'unknown';
    await location.stopBackgroundUpdates();
    taskStatus = 'stopped';
  }

  async function startTask(): Promise<void> {
    try {
      await location.startBackgroundUpdates({
        title: i18n.t('location.notification.title'),
        body: i18n.t('location.notification.body'),
      });
      taskStatus = 'running';
      setStartFailed(false);
    } catch (error) {
      // Every `reconcile` retries, so only the first failure is logged.
      if (!stores.location.getState().hasBackgroundStartFailed) platform.logError(error);
      setStartFailed(true);
      await stopTask();
    }
  }

  async function reconcileTask(): Promise<void> {
    const { permission, backgroundPermission, isLocationEnabled } = stores.location.getState();
    const isAllowed = permission === 'granted' && backgroundPermission === 'granted';
    if (!isAllowed || !isMeasuring(stores.session.getState())) {
      setStartFailed(false);
      await stopTask();
    } else if (!isLocationEnabled) {
      // The task stays registered: it could not be started again while the app is hidden.
      if (taskStatus === 'running') taskStatus = 'suspended';
    } else if (taskStatus !== 'running' && lifecycle.getState() === 'active') {
      await startTask();
    }
  }

  function stopWatcher(): void {
    unsubscribeWatcher?.();
    unsubscribeWatcher = null;
  }

  function invalidateWatcher(): void {
    isWatcherValid = false;
  }

  async function reconcileWatcher(): Promise<void> {
    const isNeeded =
      (taskStatus === 'stopped' || taskStatus === 'unknown') &&
      getLocationProblem(stores.location.getState()) === null &&
      lifecycle.getState() !== 'background';
    if (!isNeeded || !isWatcherValid) stopWatcher();
    if (!isNeeded || unsubscribeWatcher) return;
    isWatcherValid = true;
    unsubscribeWatcher = await location.subscribe(onWatcherFix, (error) => {
      platform.logError(error);
      invalidateWatcher();
    });
  }

  return {
    // The watcher stops only after the task has started, so a failed start loses no fix.
    reconcile: () => reconcileTask().finally(reconcileWatcher),
    invalidateWatcher,
    invalidateTask() {
      taskStatus = 'unknown';
    },
    stopWatcher,
  };
}
