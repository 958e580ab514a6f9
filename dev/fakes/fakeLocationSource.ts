import type { Fix } from '../../src/core/gps/fix';
import type {
  BackgroundPermission,
  LocationPermission,
  LocationSource,
  SatelliteCounts,
} from '../../src/platform/locationSource';

/** The simulated system settings. Tests and the dev panel change them directly. */
export interface FakeLocationSettings {
  permission: LocationPermission;
  /** What the user answers to the next prompt. */
  permissionAnswer: LocationPermission;
  backgroundPermission: BackgroundPermission;
  backgroundPermissionAnswer: BackgroundPermission;
  isLocationEnabled: boolean;
}

export interface FakeLocationSource extends LocationSource {
  settings: FakeLocationSettings;
  /** The prompts and system screens shown so far. */
  prompts: ('permission' | 'backgroundPermission' | 'appSettings' | 'locationSettings')[];
  /** Delivers to the watcher and to the task, if they run. Resolves when the task has finished. */
  emitFixes(fixes: Fix[]): Promise<void>;
  emitSatellites(counts: SatelliteCounts): void;
  listRunningSources(): ('watcher' | 'task')[];
}

export function createFakeLocationSource(
  initialSettings: Partial<FakeLocationSettings> = {},
): FakeLocationSource {
  const settings: FakeLocationSettings = {
    permission: 'granted',
    permissionAnswer: 'granted',
    backgroundPermission: 'granted',
    backgroundPermissionAnswer: 'granted',
    isLocationEnabled: true,
    ...initialSettings,
  };
  const prompts: FakeLocationSource['prompts'] = [];
  const watchers = new Set<(fix: Fix) => void>();
  const satelliteListeners = new Set<(counts: SatelliteCounts) => void>();
  let backgroundListener: ((fixes: Fix[]) => Promise<void>) | null = null;
  let isTaskRunning = false;

  return {
    settings,
    prompts,
    getPermission: async () => settings.permission,
    async requestPermission() {
      if (settings.permission === 'blocked') return 'blocked';
      prompts.push('permission');
      settings.permission = settings.permissionAnswer;
      return settings.permission;
    },
    getBackgroundPermission: async () => settings.backgroundPermission,
    async requestBackgroundPermission() {
      prompts.push('backgroundPermission');
      settings.backgroundPermission = settings.backgroundPermissionAnswer;
      return settings.backgroundPermission;
    },
    isLocationEnabled: async () => settings.isLocationEnabled,
    openAppSettings: async () => void prompts.push('appSettings'),
    openLocationSettings: async () => void prompts.push('locationSettings'),
    async subscribe(listener) {
      watchers.add(listener);
      return () => watchers.delete(listener);
    },
    setBackgroundListener(listener) {
      backgroundListener = listener;
    },
    async startBackgroundUpdates() {
      isTaskRunning = true;
    },
    async stopBackgroundUpdates() {
      isTaskRunning = false;
    },
    subscribeToSatellites(listener) {
      satelliteListeners.add(listener);
      return () => satelliteListeners.delete(listener);
    },
    async emitFixes(fixes) {
      if (settings.permission !== 'granted' || !settings.isLocationEnabled) return;
      for (const fix of fixes) watchers.forEach((watcher) => watcher(fix));
      if (isTaskRunning) await backgroundListener?.(fixes);
    },
    emitSatellites: (counts) => satelliteListeners.forEach((listener) => listener(counts)),
    listRunningSources: () => [
      ...[...watchers].map(() => 'watcher' as const),
      ...(isTaskRunning ? ['task' as const] : []),
    ],
  };
}
