import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { gnssStatus } from '../../../modules/gnss-status';
import type { LocationSource } from '../locationSource';
import { convertLocation } from './convertLocation';
import * as permissions from './expoLocationPermissions';

/** The system stores this name, so a change orphans the task of an installed version. */
const TASK_NAME = 'etapa-recording';

/** On Android, any lower accuracy also sets a minimum distance between fixes. */
const WATCHER_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCHER_OPTIONS,
  // With the automotive type, iOS snaps positions to roads.
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

type TaskData = { locations?: Location.LocationObject[] } | null | undefined;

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
    isLocationEnabled: Location.hasServicesEnabledAsync,
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings,

    async subscribe(listener, onError) {
      const subscription = await Location.watchPositionAsync(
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
      Location.startLocationUpdatesAsync(TASK_NAME, {
        ...TASK_OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),
    async stopBackgroundUpdates() {
      // Stopping a task that is not registered throws.
      if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },

    subscribeToSatellites(listener) {
      const subscription = gnssStatus?.addListener('onSatelliteCounts', listener);
      return () => subscription?.remove();
    },
  };
}
