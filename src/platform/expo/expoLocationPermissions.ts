import * as Location from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import type { BackgroundPermission, LocationPermission } from '../locationSource';

const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

function convertStatus(response: Location.PermissionResponse): BackgroundPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** Both systems report an approximate grant as granted, although no fix would pass the filter. */
function convertForegroundStatus(
  response: Location.LocationPermissionResponse,
): LocationPermission {
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'approximate' : convertStatus(response);
}

export async function getPermission(): Promise<LocationPermission> {
  return convertForegroundStatus(await Location.getForegroundPermissionsAsync());
}

export async function requestPermission(): Promise<LocationPermission> {
  return convertForegroundStatus(await Location.requestForegroundPermissionsAsync());
}

export async function getBackgroundPermission(): Promise<BackgroundPermission> {
  return convertStatus(await Location.getBackgroundPermissionsAsync());
}

export async function requestBackgroundPermission(): Promise<BackgroundPermission> {
  const permission = convertStatus(await Location.requestBackgroundPermissionsAsync());
  if (permission === 'granted') await requestNotificationPermission();
  return permission;
}

/** Without it Android hides the recording notification. The task runs in either case. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (Platform.Version < FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}
