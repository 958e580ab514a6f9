import type { Position } from '../geo/geodesic';
import { convertToMps } from '../units';

/** One position report. Values that the receiver does not know are null. */
export interface Fix extends Position {
  /** Epoch time on the receiver's clock, which can differ from the phone's by minutes. */
  timestampMs: number;
  /** Height above sea level. */
  altM: number | null;
  speedMps: number | null;
  headingDeg: number | null;
  accuracyM: number | null;
}

export const MAX_PLAUSIBLE_SPEED_MPS = convertToMps(300, 'km');
export const MIN_MOVING_SPEED_MPS = convertToMps(2, 'km');

/** The last instant with a four-digit year, which the export formats require. */
const MAX_TIMESTAMP_MS = Date.UTC(10_000, 0, 1) - 1;

function keepInRange(value: number | null, min: number, max: number): number | null {
  return Number.isFinite(value) && value !== null && value >= min && value <= max ? value : null;
}

/** Returns null for an invalid position or timestamp; sets any other invalid value to null. */
export function sanitizeFix(fix: Fix): Fix | null {
  const isValid =
    keepInRange(fix.lat, -90, 90) !== null &&
    keepInRange(fix.lon, -180, 180) !== null &&
    keepInRange(fix.timestampMs, 0, MAX_TIMESTAMP_MS) !== null;
  if (!isValid) return null;
  return {
    timestampMs: fix.timestampMs,
    lat: fix.lat,
    lon: fix.lon,
    altM: keepInRange(fix.altM, -Infinity, Infinity),
    speedMps: keepInRange(fix.speedMps, 0, MAX_PLAUSIBLE_SPEED_MPS),
    headingDeg: keepInRange(fix.headingDeg, 0, 360),
    accuracyM: keepInRange(fix.accuracyM, 0, Infinity),
  };
}
