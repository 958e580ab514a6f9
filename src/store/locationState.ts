import type {
  BackgroundPermission,
  LocationPermission,
  SatelliteCounts,
} from '../platform/locationSource';

export interface LocationState {
  permission: LocationPermission;
  isLocationEnabled: boolean;
  backgroundPermission: BackgroundPermission;
  hasBackgroundStartFailed: boolean;
  satellites: SatelliteCounts | null;
}

export const INITIAL_LOCATION_STATE: LocationState = {
  permission: 'undetermined',
  isLocationEnabled: true,
  backgroundPermission: 'undetermined',
  hasBackgroundStartFailed: false,
  satellites: null,
};

export type LocationProblem = Exclude<LocationPermission, 'granted'> | 'disabled';

/** Why no usable fix can arrive, or null if nothing prevents it. */
export function getLocationProblem(state: LocationState): LocationProblem | null {
  if (state.permission === 'undetermined') return 'undetermined';
  // iOS reports every permission as denied while location is switched off for the device.
  if (!state.isLocationEnabled) return 'disabled';
  return state.permission === 'granted' ? null : state.permission;
}

export function canRecordInBackground(state: LocationState): boolean {
  return state.backgroundPermission === 'granted' && !state.hasBackgroundStartFailed;
}
