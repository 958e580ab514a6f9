import {
  Accuracy,
  ActivityType,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationTaskOptions,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { gnssStatus } from '../../../modules/gnss-status';
import type { LocationSource } from '../locationSource';
import { convertLocation } from './convertLocation';
import * as permissions from './expoLocationPermissions';

/** The system stores this name, so a change orphans the task of an installed version. */
const TASK_NAME = 'etapa-recording';

/** On Android, any lower accuracy also sets a minimum distance between fixes. */
const WATCHER_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: LocationTaskOptions = {
  ...WATCHER_OPTIONS,
  // With the automotive type, iOS snaps positions to roads.
  activityType: ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

type TaskData = { locations?: LocationObject[] } | null | undefined;

/** iOS has no public link to its location switch. */
function openLocationSettings(): Promise<void> {
  return Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

/**
 * Call `setBackgroundListener` while the entry module loads: it defines the task, and
 * expo-task-manager unregisters a task that is undefined when a fix arrives for it.
 */
export function createExpoLocationSource(logError: (error: unknown) => void): LocationSource {
  return {
    ...permissions,
    isLocationEnabled: hasServicesEnabledAsync,
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings,

    async subscribe(listener, onError) {
      const subscription = await watchPositionAsync(
        WATCHER_OPTIONS,
        (location) => listener(convertLocation(location, 'watcher')),
        (reason) => onError?.(new Error(`Location watcher ended: ${reason}`)),
      );
      return () => subscription.remove();
    },

    setBackgroundListener(listener) {
      defineTask<TaskData>(TASK_NAME, ({ data, error }) => {
        if (error) logError(new Error(`Location task error ${error.code}: ${error.message}`));
        const locations = data?.locations ?? [];
        return listener(locations.map((location) => convertLocation(location, 'task')));
      });
    },
    startBackgroundUpdates: ({ title, body }) =>
      startLocationUpdatesAsync(TASK_NAME, {
        ...TASK_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),
    async stopBackgroundUpdates() {
      // Stopping a task that is not registered throws.
      if (await hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await stopLocationUpdatesAsync(TASK_NAME);
      }
    },

    subscribeToSatellites(listener) {
      const subscription = gnssStatus?.addListener('onSatelliteCounts', listener);
      return () => subscription?.remove();
    },
  };
}
