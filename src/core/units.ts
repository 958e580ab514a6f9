export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };
export const METERS_PER_FOOT = 0.3048;
const SECONDS_PER_HOUR = 3600;

export function convertToMeters(distance: number, unit: DistanceUnit): number {
  return distance * METERS_PER_UNIT[unit];
}

export function convertFromMeters(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METERS_PER_UNIT[unit];
}

/** `speed` is in `unit` per hour. */
export function convertToMps(speed: number, unit: DistanceUnit): number {
  return convertToMeters(speed, unit) / SECONDS_PER_HOUR;
}

/** Returns the speed in `unit` per hour. */
export function convertFromMps(speedMps: number, unit: DistanceUnit): number {
  return convertFromMeters(speedMps * SECONDS_PER_HOUR, unit);
}
