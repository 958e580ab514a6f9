import { Geodesic } from 'geographiclib-geodesic';
import type { Position } from '../../src/core/geo/geodesic';
import type { Fix } from '../../src/core/gps/fix';
import { createRandom } from './random';

const DEFAULT_ORIGIN: Position = { lat: 41.4509, lon: -8.1727 };

export interface Vehicle {
  /** Moves exactly `distanceM` along the road. */
  advance(distanceM: number): void;
  /** `noiseM` is the largest position error. */
  createFix(timestampMs: number, speedMps: number, noiseM?: number): Fix;
}

export interface VehicleOptions {
  origin?: Position;
  /** Selects the road and the noise. */
  seed?: number;
}

function movePosition(from: Position, courseDeg: number, distanceM: number): Position {
  const { lat2 = from.lat, lon2 = from.lon } = Geodesic.WGS84.Direct(
    from.lat,
    from.lon,
    courseDeg,
    distanceM,
  );
  return { lat: lat2, lon: lon2 };
}

/** A car on an endless winding, hilly road. */
export function createVehicle({ origin = DEFAULT_ORIGIN, seed = 1 }: VehicleOptions = {}): Vehicle {
  const getRandom = createRandom(seed);
  let position = origin;
  let roadM = 0;
  const getWave = (amplitude: number, lengthM: number): number =>
    amplitude * Math.sin((2 * Math.PI * roadM) / lengthM + seed * lengthM);
  const getCourseDeg = (): number =>
    (720 + roadM / 400 + getWave(35, 900) + getWave(45, 5300) + getWave(60, 23_000)) % 360;

  return {
    advance(distanceM) {
      if (distanceM === 0) return;
      position = movePosition(position, getCourseDeg(), distanceM);
      roadM += distanceM;
    },
    createFix: (timestampMs, speedMps, noiseM = 0) => ({
      ...(noiseM > 0 ? movePosition(position, getRandom() * 360, getRandom() * noiseM) : position),
      timestampMs,
      altM:
        620 + getWave(12, 1700) + getWave(70, 9100) + getWave(240, 61_000) + getRandom() * noiseM,
      speedMps,
      headingDeg: speedMps > 0 ? getCourseDeg() : null,
      accuracyM: 4 + getRandom() * noiseM,
    }),
  };
}

/** The speed of a believable drive `elapsedS` after its start: it varies, and stops every 4 minutes. */
export function getTouringSpeedMps(cruiseSpeedMps: number, elapsedS: number): number {
  const cycleS = elapsedS % 240;
  const rampFraction = Math.max(0, Math.min(1, (cycleS + 2) / 6, (228 - cycleS) / 8));
  const variation = 1 + 0.12 * Math.sin(elapsedS / 9) + 0.08 * Math.sin(elapsedS / 23);
  return cruiseSpeedMps * rampFraction * variation;
}
