import { isTripOpen } from '../core/trip/trip';
import { getLocationProblem } from '../store/locationState';
import { useAppStore } from './useAppStore';

/** Without location permission the dashboard is read-only. */
export function useHasPermission(): boolean {
  return useAppStore('location', ({ permission }) => permission === 'granted');
}

export function useIsGpsAvailable(): boolean {
  return useAppStore('location', (state) => getLocationProblem(state) === null);
}

export function useIsTripOpen(): boolean {
  return useAppStore('session', ({ trip }) => isTripOpen(trip));
}

export function useCanEditTrip(): boolean {
  const hasPermission = useHasPermission();
  return useIsTripOpen() && hasPermission;
}

/** True while the values from the receiver are only the last known ones. */
export function useIsSignalOutdated(): boolean {
  return useAppStore('readings', ({ signalStatus }) => signalStatus !== 'good');
}
