import type { Fix } from '../../src/core/gps/fix';
import { INITIAL_RECEIVER, receiveFixes } from '../../src/core/gps/receiver';
import { advanceTrip } from '../../src/core/trip/advanceTrip';
import { finishTrip, IDLE_TRIP, startTrip, type Trip } from '../../src/core/trip/trip';
import type { Waypoint } from '../../src/core/trip/waypoint';
import { convertToMps } from '../../src/core/units';
import {
  insertWaypoint,
  saveTrackPoint,
  saveTrip,
} from '../../src/db/repositories/recordingRepository';
import type { ServiceContext } from '../../src/services/context';
import { createVehicle, getTouringSpeedMps, type VehicleOptions } from '../simulation/vehicle';

const ACCURACY_FILTER_M = 20;

interface DrivePlan extends VehicleOptions {
  startedAtMs: number;
  fixCount: number;
  fixIntervalS?: number;
  cruiseSpeedKmh?: number;
}

export interface TripPlan extends DrivePlan {
  name: string;
  logIntervalS?: number;
  /** One waypoint per text, evenly spaced in time. */
  waypointTexts?: readonly string[];
}

/** The fixes of a drive with stops, slower and faster stretches, and receiver noise. */
export function* generateFixes(plan: DrivePlan): Generator<Fix, void> {
  const { startedAtMs, fixCount, fixIntervalS = 1, cruiseSpeedKmh = 50 } = plan;
  const vehicle = createVehicle(plan);
  for (let fixIndex = 0; fixIndex < fixCount; fixIndex++) {
    const elapsedS = fixIndex * fixIntervalS;
    const roadFactor = 1 + 0.3 * Math.sin(elapsedS / 700) + 0.15 * Math.sin(elapsedS / 270);
    const speedMps = getTouringSpeedMps(convertToMps(cruiseSpeedKmh * roadFactor, 'km'), elapsedS);
    vehicle.advance(speedMps * fixIntervalS);
    yield vehicle.createFix(startedAtMs + elapsedS * 1000, speedMps, speedMps > 0 ? 0.5 : 0);
  }
}

function createWaypoint(trip: Trip, fix: Fix, texts: readonly string[], index: number): Waypoint {
  const sequenceNumber = index + 1;
  return {
    ...fix,
    id: `${trip.id}-${sequenceNumber}`,
    tripId: trip.id,
    sequenceNumber,
    noteNumber: Math.round(trip.drivenM / 2800),
    totalDistanceM: trip.drivenM,
    partialDistanceM: trip.drivenM % 2800,
    text: texts[index] ?? '',
  };
}

/**
 * Counts a simulated drive with the app's rules and stores it as a finished trip. It bypasses the
 * session store, so an open trip is not affected. Resolves with the trip's id.
 */
export function insertSimulatedTrip(
  { database, platform }: ServiceContext,
  plan: TripPlan,
): Promise<string> {
  const { name, startedAtMs, fixCount, logIntervalS = 1, waypointTexts = [] } = plan;
  const options = { logIntervalS, rallyClockOffsetMs: 0 };
  const waypointStride = fixCount / (waypointTexts.length + 1);
  return database.write(async (connection) => {
    const id = platform.createId();
    let trip = startTrip(IDLE_TRIP, { id, initialName: name, startedAtMs, calibrationFactor: 1 });
    let receiver = INITIAL_RECEIVER;
    let receivedCount = 0;
    let waypointCount = 0;
    await saveTrip(connection, trip);

    for (const fix of generateFixes(plan)) {
      const received = receiveFixes(receiver, [fix], fix.timestampMs, ACCURACY_FILTER_M);
      receiver = received.receiver;
      for (const step of received.steps) trip = advanceTrip(trip, step, options);
      receivedCount++;
      if (trip.trackTail && (!trip.trackTail.isProvisional || receivedCount === fixCount)) {
        await saveTrackPoint(connection, id, trip.trackTail.point);
      }
      if (
        receivedCount > (waypointCount + 1) * waypointStride &&
        waypointCount < waypointTexts.length
      ) {
        await insertWaypoint(connection, createWaypoint(trip, fix, waypointTexts, waypointCount++));
      }
    }
    await saveTrip(connection, finishTrip(trip, trip.trackTail?.point.timestampMs ?? startedAtMs));
    return id;
  });
}
