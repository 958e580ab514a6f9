import type { Position } from '../geo/geodesic';
import { computeAverageSpeedMps } from './average';
import type { Trip, TripStatus } from './trip';

export const MAX_TRIP_NAME_LENGTH = 80;

/** A trip without its track. No reset or correction changes these values. */
export interface TripSummary {
  id: string;
  name: string;
  status: TripStatus;
  startedAtMs: number;
  endedAtMs: number | null;
  calibrationFactor: number;
  /** Uncalibrated. */
  drivenM: number;
  movingTimeS: number;
  maxSpeedMps: number;
  ascentM: number;
  descentM: number;
  pointCount: number;
  waypointCount: number;
  outline: readonly Position[];
}

interface TripStatistics {
  durationMs: number;
  movingAverageMps: number | null;
  overallAverageMps: number | null;
}

/** `stored` supplies the values that only the database keeps up to date. */
export function summarizeTrip(
  trip: Trip,
  stored: Pick<TripSummary, 'name' | 'waypointCount'>,
): TripSummary {
  return {
    id: trip.id,
    name: stored.name,
    status: trip.status,
    startedAtMs: trip.startedAtMs,
    endedAtMs: trip.endedAtMs,
    calibrationFactor: trip.calibrationFactor,
    drivenM: trip.drivenM,
    movingTimeS: trip.movingTimeS,
    maxSpeedMps: trip.maxSpeedMps,
    ascentM: trip.elevation.ascentM,
    descentM: trip.elevation.descentM,
    pointCount: trip.trackTail ? trip.trackTail.point.pointIndex + 1 : 0,
    waypointCount: stored.waypointCount,
    outline: trip.outline.positions,
  };
}

export function getTripDistanceM(trip: Pick<Trip, 'drivenM' | 'calibrationFactor'>): number {
  return trip.drivenM * trip.calibrationFactor;
}

/** `nowMs` stands in for the end of an open trip. */
export function computeTripStatistics(trip: TripSummary, nowMs: number): TripStatistics {
  const { drivenM, movingTimeS, maxSpeedMps, calibrationFactor } = trip;
  // The phone's clock can be set back during a trip, but the receiver's moving time cannot.
  const durationMs = Math.max((trip.endedAtMs ?? nowMs) - trip.startedAtMs, movingTimeS * 1000);
  const computeAverageMps = (timeS: number): number | null =>
    computeAverageSpeedMps({ drivenM, movingTimeS: timeS }, maxSpeedMps, calibrationFactor);
  return {
    durationMs,
    movingAverageMps: computeAverageMps(movingTimeS),
    overallAverageMps: movingTimeS > 0 ? computeAverageMps(durationMs / 1000) : null,
  };
}
