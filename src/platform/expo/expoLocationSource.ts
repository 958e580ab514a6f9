import * as Location from 'expo-location';
import { Linking } from 'react-native';
import type { Fix } from '../../core/gps/fix';
import type { BackgroundPermission, LocationSource } from '../locationSource';

const TASK_NAME = 'etapa-recording';
const OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

function convertPermission(response: Location.PermissionResponse): BackgroundPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

function convertLocation({ timestamp, coords }: Location.LocationObject): Fix {
  return {
    timestampMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude,
    speedMps: coords.speed,
    headingDeg: coords.heading,
    accuracyM: coords.accuracy,
  };
}

export function createExpoLocationSource(): LocationSource {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(convertPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(convertPermission),
    getBackgroundPermission: () => Location.getBackgroundPermissionsAsync().then(convertPermission),
    requestBackgroundPermission: () =>
      Location.requestBackgroundPermissionsAsync().then(convertPermission),
    isLocationEnabled: Location.hasServicesEnabledAsync,
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () => Linking.openSettings(),
    async subscribe(listener) {
      const subscription = await Location.watchPositionAsync(OPTIONS, (location) =>
        listener(convertLocation(location)),
      );
      return () => subscription.remove();
    },
    setBackgroundListener: () => undefined,
    startBackgroundUpdates: () => Location.startLocationUpdatesAsync(TASK_NAME, OPTIONS),
    stopBackgroundUpdates: () => Location.stopLocationUpdatesAsync(TASK_NAME),
    subscribeToSatellites: () => () => undefined,
  };
}
