import {
  getBackgroundPermissionsAsync,
  getForegroundPermissionsAsync,
  PermissionStatus,
  requestBackgroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
  type PermissionResponse,
} from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';
import type { BackgroundPermission, LocationPermission } from '../locationSource';

const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

function convertStatus(response: PermissionResponse): BackgroundPermission {
  if (response.granted) return 'granted';
  if (response.status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'blocked';
}

/** Both systems report an approximate grant as granted, although no fix would pass the filter. */
function convertForegroundStatus(response: LocationPermissionResponse): LocationPermission {
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return response.granted && isApproximate ? 'approximate' : convertStatus(response);
}

export async function getPermission(): Promise<LocationPermission> {
  return convertForegroundStatus(await getForegroundPermissionsAsync());
}

export async function requestPermission(): Promise<LocationPermission> {
  return convertForegroundStatus(await requestForegroundPermissionsAsync());
}

export async function getBackgroundPermission(): Promise<BackgroundPermission> {
  return convertStatus(await getBackgroundPermissionsAsync());
}

export async function requestBackgroundPermission(): Promise<BackgroundPermission> {
  const permission = convertStatus(await requestBackgroundPermissionsAsync());
  if (permission === 'granted') await requestNotificationPermission();
  return permission;
}

/** Without it Android hides the recording notification. The task runs in either case. */
async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (Platform.Version < FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
}
