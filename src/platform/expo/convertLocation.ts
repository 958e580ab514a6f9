import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '../../core/gps/fix';
import { getGeoidHeightM } from './geoid';

type Measurements = Pick<Fix, 'altM' | 'speedMps' | 'headingDeg' | 'accuracyM'>;

/** Android reports an unknown value as 0. A speed of 0 is also a real stop, so it is kept. */
function readAndroidMeasurements(coords: LocationObjectCoords): Measurements {
  const omitZero = (value: number | null): number | null => (value === 0 ? null : value);
  return {
    altM: omitZero(coords.altitude),
    speedMps: coords.speed,
    headingDeg: omitZero(coords.heading),
    accuracyM: omitZero(coords.accuracy),
  };
}

/** iOS reports an unknown value as negative, and an unknown altitude through its accuracy. */
function readIosMeasurements(coords: LocationObjectCoords): Measurements {
  const omitNegative = (value: number | null): number | null =>
    value !== null && value < 0 ? null : value;
  return {
    altM: (coords.altitudeAccuracy ?? 0) > 0 ? coords.altitude : null,
    speedMps: omitNegative(coords.speed),
    headingDeg: omitNegative(coords.heading),
    accuracyM: omitNegative(coords.accuracy),
  };
}

export function convertLocation(
  { timestamp, coords }: LocationObject,
  source: 'watcher' | 'task',
): Fix {
  const isAndroid = Platform.OS === 'android';
  const position = { lat: coords.latitude, lon: coords.longitude };
  const measurements = isAndroid ? readAndroidMeasurements(coords) : readIosMeasurements(coords);
  // In expo-location 57 only the iOS watcher reports height above sea level.
  const isAboveEllipsoid = isAndroid || source === 'task';
  const { altM } = measurements;
  return {
    timestampMs: Math.round(timestamp),
    ...position,
    ...measurements,
    altM: altM !== null && isAboveEllipsoid ? altM - getGeoidHeightM(position) : altM,
  };
}
