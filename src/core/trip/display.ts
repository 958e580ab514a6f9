import { advanceCounter, getReadingM, type Counter } from './counter';
import { splitByMode } from './movement';
import { getProjectedDistanceM } from './projection';
import type { Trip } from './trip';

/** `counter` as if a fix arrived at `nowMs` at the last speed. The result is never stored. */
export function getDisplayedCounter(trip: Trip, counter: Counter, nowMs: number): Counter {
  const drivenM = getProjectedDistanceM(trip.projection, nowMs);
  if (!trip.projection || drivenM === 0) return counter;
  const motion = { startMs: trip.projection.fromMs, endMs: nowMs, drivenM, movingTimeS: 0 };
  return advanceCounter(counter, splitByMode(motion, trip.modeHistory));
}

export function getDisplayedDistanceM(trip: Trip, counter: Counter, nowMs: number): number {
  return getReadingM(getDisplayedCounter(trip, counter, nowMs), trip.calibrationFactor);
}
