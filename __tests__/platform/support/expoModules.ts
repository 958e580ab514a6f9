// Stand-ins for the Expo modules. They reject what the native code of SDK 57 rejects.
import { randomUUID } from 'node:crypto';
import type { LocationTaskOptions } from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { connectToSqlJs } from '../../../dev/fakes/sqlJsConnection';
import type { SqlValue } from '../../../src/platform/sqlConnection';
import { nativeState, type Watcher } from './nativeState';

/** Starting or stopping a source takes this long, so that commands can overlap the call. */
export const NATIVE_LATENCY_MS = 10;

function waitForNativeCall() {
  return new Promise((resolve) => setTimeout(resolve, NATIVE_LATENCY_MS));
}

export const location = {
  async getForegroundPermissionsAsync() {
    if (nativeState.permissionReadError) throw nativeState.permissionReadError;
    return nativeState.permission;
  },
  getBackgroundPermissionsAsync: async () => nativeState.backgroundPermission,
  requestBackgroundPermissionsAsync: async () => nativeState.backgroundPermission,
  hasServicesEnabledAsync: async () => nativeState.isLocationEnabled,
  hasStartedLocationUpdatesAsync: async () => nativeState.taskOptions !== null,

  async watchPositionAsync(
    options: object,
    onLocation: Watcher['onLocation'],
    onError: Watcher['onError'],
  ) {
    await waitForNativeCall();
    const watcher = { options, onLocation, onError };
    nativeState.watchers.add(watcher);
    return { remove: () => nativeState.watchers.delete(watcher) };
  },
  async startLocationUpdatesAsync(_taskName: string, options: LocationTaskOptions) {
    await waitForNativeCall();
    nativeState.taskStartCount += 1;
    if (nativeState.taskStartError) throw nativeState.taskStartError;
    if (Platform.OS === 'android' && AppState.currentState !== 'active') {
      throw new Error('Foreground service cannot be started when the app is in the background');
    }
    nativeState.taskOptions = options;
    nativeState.isTaskDelivering = nativeState.isLocationEnabled;
  },
  async stopLocationUpdatesAsync() {
    await waitForNativeCall();
    if (!nativeState.taskOptions) throw new Error('Task not found');
    nativeState.taskOptions = null;
    nativeState.isTaskDelivering = false;
  },
};

export const taskManager = {
  defineTask(_taskName: string, executor: TaskManagerTaskExecutor) {
    nativeState.taskExecutor = executor;
  },
};

function countStatement() {
  if (nativeState.statementCountBeforeFailure-- > 0) return;
  nativeState.statementCountBeforeFailure = Infinity;
  throw new Error('disk I/O error');
}

export const sqlite = {
  defaultDatabaseDirectory: '/Documents/SQLite',
  async openDatabaseAsync() {
    if (!nativeState.database) throw new Error('unable to open database file');
    const connection = connectToSqlJs(nativeState.database);
    return {
      async execAsync(sql: string) {
        if (sql === 'COMMIT') countStatement();
        await connection.execute(sql);
      },
      async runAsync(sql: string, parameters: SqlValue[]) {
        countStatement();
        await connection.run(sql, parameters);
      },
      getAllAsync: connection.getAll,
      closeAsync: connection.close,
    };
  },
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag: string) => void nativeState.keepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => void nativeState.keepAwakeTags.delete(tag),
};

export const crypto = { randomUUID };

const GNSS_STATUS = {
  addListener(_eventName: string, listener: (counts: object) => void) {
    nativeState.satelliteListeners.add(listener);
    return { remove: () => nativeState.satelliteListeners.delete(listener) };
  },
};

const BACKUP_EXCLUSION = {
  excludeDirectory: async (path: string) => void nativeState.pathsExcludedFromBackup.push(path),
};

/** Each local module exists on one platform only. */
export const LOCAL_MODULES: Record<string, object | undefined> =
  Platform.OS === 'android' ? { GnssStatus: GNSS_STATUS } : { BackupExclusion: BACKUP_EXCLUSION };
