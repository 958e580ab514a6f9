import { Mutex } from 'async-mutex';
import type { Fix } from '../../core/gps/fix';
import type { LifecycleState } from '../../platform/platform';
import type { Unsubscribe } from '../../platform/locationSource';
import { getLocationProblem, type LocationProblem } from '../../store/locationState';
import { isMeasuring, type Stores } from '../../store/stores';
import type { ServiceContext } from '../context';
import { createTimeout } from '../timeout';
import { createFixSources } from './fixSources';
import type { RecordingService } from './recordingService';
import { createSatelliteMonitor } from './satelliteMonitor';

/** Android's quick settings switch location with no event and no change of the app's state. */
export const ACCESS_POLL_INTERVAL_MS = 3000;

/** Tracks access to location, and keeps exactly the source running that the state calls for. */
export interface LocationService {
  /** Can be called again. It never rejects: a failure is logged and the next poll retries. */
  start(): Promise<void>;
  /** Reads the permissions and the system's location switch again. */
  refreshAccess(): Promise<void>;
  /** Applies the remedy for the current problem: a system prompt or the system settings. */
  resolveProblem(): Promise<void>;
  /** Opens the page of the system settings on which the current problem is solved. */
  openSystemSettings(): Promise<void>;
  /** Shows the system prompt, or the system settings if the prompt can no longer appear. */
  requestBackgroundAccess(): Promise<void>;
  dispose(): void;
}

export function createLocationService(
  context: ServiceContext,
  recording: RecordingService,
): LocationService {
  const { platform, stores } = context;
  const { location, lifecycle } = platform;
  const sources = createFixSources(context, (fix) => void recording.handleFixes([fix]));
  const satellites = createSatelliteMonitor(context);
  const pollTimeout = createTimeout();
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];
  let isDisposed = false;

  const getProblem = (): LocationProblem | null => getLocationProblem(stores.location.getState());
  const isVisible = (): boolean => lifecycle.getState() !== 'background';

  async function readAccess(): Promise<void> {
    const [permission, backgroundPermission, isLocationEnabled] = await Promise.all([
      location.getPermission(),
      location.getBackgroundPermission(),
      location.isLocationEnabled(),
    ]);
    stores.location.setState({ permission, backgroundPermission, isLocationEnabled });
  }

  function refreshAccess(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isDisposed) return;
      try {
        await readAccess().finally(sources.reconcile);
        satellites.setEnabled(isVisible() && getProblem() === null);
      } finally {
        if (isDisposed) releaseResources();
        else if (isVisible())
          pollTimeout.schedule(() => void pollAccess(), ACCESS_POLL_INTERVAL_MS);
        else pollTimeout.cancel();
      }
    });
  }

  function pollAccess(): Promise<void> {
    return refreshAccess().catch(platform.logError);
  }

  function handleLifecycleChange(state: LifecycleState): void {
    // iOS can end a watcher for good while the app is hidden.
    if (state === 'background') sources.invalidateWatcher();
    void pollAccess();
  }

  async function handleTaskFixes(fixes: Fix[]): Promise<void> {
    await waitForStartup(stores);
    if (isMeasuring(stores.session.getState())) return recording.handleFixes(fixes);
    sources.invalidateTask();
    await mutex.runExclusive(sources.reconcile);
  }

  function openSystemSettings(): Promise<void> {
    return getProblem() === 'disabled'
      ? location.openLocationSettings()
      : location.openAppSettings();
  }

  async function resolveProblem(): Promise<void> {
    await refreshAccess();
    const problem = getProblem();
    if (problem === null) return;
    if (problem === 'disabled' || problem === 'approximate') return openSystemSettings();
    // Android still reports `blocked` after the user has chosen "Ask every time", so the request
    // comes first. It shows nothing if the permission is really blocked.
    const permission = await location.requestPermission();
    if (problem === 'blocked' && permission === 'blocked') await openSystemSettings();
    await refreshAccess();
  }

  function releaseResources(): void {
    pollTimeout.cancel();
    sources.stopWatcher();
    satellites.setEnabled(false);
  }

  // Set before `start`, because the system can launch the process only to run the task.
  location.setBackgroundListener(handleTaskFixes);

  return {
    refreshAccess,
    resolveProblem,
    openSystemSettings,
    start() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [
        lifecycle.subscribe(handleLifecycleChange),
        stores.session.subscribe((session, previous) => {
          if (isMeasuring(session) !== isMeasuring(previous)) void pollAccess();
        }),
      ];
      return pollAccess();
    },
    async requestBackgroundAccess() {
      // Both systems refuse a background request that precedes the foreground permission.
      if (stores.location.getState().permission !== 'granted') await resolveProblem();
      const { permission, backgroundPermission } = stores.location.getState();
      if (permission !== 'granted' || backgroundPermission === 'granted') return;
      if (backgroundPermission === 'blocked') return location.openAppSettings();
      await location.requestBackgroundPermission();
      await refreshAccess();
    },
    dispose() {
      isDisposed = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      releaseResources();
    },
  };
}

/** Resolves when start-up has ended, with success or failure. */
function waitForStartup({ startup }: Stores): Promise<void> {
  if (startup.getState().status !== 'loading') return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = startup.subscribe(({ status }) => {
      if (status === 'loading') return;
      unsubscribe();
      resolve();
    });
  });
}
