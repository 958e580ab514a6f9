import { Mutex } from 'async-mutex';
import type { Unsubscribe } from '../../platform/locationSource';
import { canRecordInBackground, getLocationProblem } from '../../store/locationState';
import { isMeasuring } from '../../store/stores';
import type { ServiceContext } from '../context';
import type { RecordingService } from './recordingService';

/** Tracks access to location, and keeps exactly the source running that the state calls for. */
export interface LocationService {
  start(): Promise<void>;
  /** Reads the permissions and the system's location switch again. */
  refreshAccess(): Promise<void>;
  /** Applies the remedy for the current problem: a system prompt or the system settings. */
  resolveProblem(): Promise<void>;
  requestBackgroundAccess(): Promise<void>;
  dispose(): void;
}

export function createLocationService(
  { platform, stores, i18n, reportError }: ServiceContext,
  recording: RecordingService,
): LocationService {
  const { location, lifecycle } = platform;
  const mutex = new Mutex();
  let unsubscribeWatcher: Unsubscribe | null = null;
  let isTaskRunning = false;
  const subscriptions: Unsubscribe[] = [];

  function reconcileSources(): Promise<void> {
    return mutex.runExclusive(async () => {
      const state = stores.location.getState();
      const isAvailable = getLocationProblem(state) === null;
      const needsTask =
        isAvailable && isMeasuring(stores.session.getState()) && canRecordInBackground(state);
      if (needsTask && !isTaskRunning && lifecycle.getState() === 'active') {
        await location.startBackgroundUpdates({
          title: i18n.t('location.notification.title'),
          body: i18n.t('location.notification.body'),
        });
        isTaskRunning = true;
      } else if (!needsTask && isTaskRunning) {
        await location.stopBackgroundUpdates();
        isTaskRunning = false;
      }
      const needsWatcher = isAvailable && !isTaskRunning && lifecycle.getState() !== 'background';
      if (needsWatcher) {
        unsubscribeWatcher ??= await location.subscribe((fix) => void recording.handleFixes([fix]));
      } else {
        unsubscribeWatcher?.();
        unsubscribeWatcher = null;
      }
    });
  }

  async function refreshAccess(): Promise<void> {
    stores.location.setState({
      permission: await location.getPermission(),
      backgroundPermission: await location.getBackgroundPermission(),
      isLocationEnabled: await location.isLocationEnabled(),
    });
    await reconcileSources();
  }

  return {
    refreshAccess,
    async start() {
      location.setBackgroundListener(recording.handleFixes);
      await refreshAccess();
      subscriptions.push(
        lifecycle.subscribe(() => void refreshAccess().catch(reportError)),
        location.subscribeToSatellites((satellites) => stores.location.setState({ satellites })),
        stores.session.subscribe((session, previous) => {
          if (isMeasuring(session) !== isMeasuring(previous)) reconcileSources().catch(reportError);
        }),
      );
    },
    async resolveProblem() {
      const problem = getLocationProblem(stores.location.getState());
      if (problem === 'disabled') await location.openLocationSettings();
      else if (problem === 'blocked' || problem === 'approximate') await location.openAppSettings();
      else await location.requestPermission();
      await refreshAccess();
    },
    async requestBackgroundAccess() {
      if (stores.location.getState().backgroundPermission === 'blocked') {
        await location.openAppSettings();
      } else {
        await location.requestBackgroundPermission();
      }
      await refreshAccess();
    },
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      unsubscribeWatcher?.();
    },
  };
}
