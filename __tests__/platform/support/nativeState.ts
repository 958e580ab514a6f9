import type { LocationObject, LocationTaskOptions } from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import type { Database } from 'sql.js';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

export interface Watcher {
  options: object;
  onLocation: (location: LocationObject) => void;
  onError: (reason: string) => void;
}

/** What a process holds. It is lost when the process ends. */
export function createProcessState() {
  return {
    watchers: new Set<Watcher>(),
    satelliteListeners: new Set<(counts: object) => void>(),
    taskExecutor: null as TaskManagerTaskExecutor | null,
    keepAwakeTags: new Set<string>(),
  };
}

/** What the operating system and the disk hold. */
export function createSystemState() {
  return {
    permission: GRANTED as object,
    backgroundPermission: GRANTED as object,
    isLocationEnabled: true,
    /** Null while the task is not registered. */
    taskOptions: null as LocationTaskOptions | null,
    /** False for a task that was started while location was switched off. */
    isTaskDelivering: false,
    taskStartCount: 0,
    taskStartError: null as Error | null,
    permissionReadError: null as Error | null,
    /** Null makes opening the database fail. */
    database: null as Database | null,
    /** The number of SQL statements that succeed before one fails. */
    statementCountBeforeFailure: Infinity,
    pathsExcludedFromBackup: [] as string[],
  };
}

/** The state behind the replaced Expo modules. */
export const nativeState = { ...createProcessState(), ...createSystemState() };
