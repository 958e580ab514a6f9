import { MIN_SIGNIFICANT_GAP_M } from '../gps/odometer';
import type { TimedStep } from '../gps/receiver';
import { advanceStageRun } from '../regularity/stageRun';
import { advanceCounter, getReadingM } from './counter';
import { advanceElevation, restartElevation } from './elevation';
import { pruneModeHistory, splitByMode } from './movement';
import { extendOutline } from './outline';
import { advanceProjection } from './projection';
import { extendTrack } from './track';
import { isGapAfter, mapAllCounters, type Gap, type Trip } from './trip';

/** A fix taken longer than this before Start or Resume came from the system's cache. */
const MAX_FIRST_FIX_AGE_MS = 2000;
/** Bounds the stored state when the offer is never answered. */
const MAX_GAP_COUNT = 50;

export interface TripOptions {
  logIntervalS: number;
  rallyClockOffsetMs: number;
}

export function advanceTrip(trip: Trip, receivedStep: TimedStep, options: TripOptions): Trip {
  if (trip.status !== 'recording') return trip;
  const step = excludeUncountedStep(trip, receivedStep);

  const movingTimeS = step.isMoving ? step.durationMs / 1000 : 0;
  const movements = splitByMode(
    { startMs: step.startMs, endMs: step.endMs, drivenM: step.distanceM, movingTimeS },
    trip.modeHistory,
  );
  const { counters, captures, undoState } = mapAllCounters(trip, (counter) =>
    advanceCounter(counter, movements),
  );
  const drivenM = trip.drivenM + step.distanceM;
  const isContinued = step.kind === 'continued';
  const gaps = rememberGap(trip, step);

  return {
    ...trip,
    counters,
    captures,
    undoState,
    drivenM,
    skippedM: trip.skippedM + step.skippedM,
    movingTimeS: trip.movingTimeS + movingTimeS,
    maxSpeedMps: Math.max(trip.maxSpeedMps, isContinued ? (step.speedMps ?? 0) : 0),
    elevation: isContinued
      ? advanceElevation(trip.elevation, step.distanceM, step.fix.altM)
      : restartElevation(trip.elevation),
    trackTail: extendTrack(trip.trackTail, step, drivenM, options.logIntervalS),
    outline: isContinued ? extendOutline(trip.outline, step.fix, drivenM) : trip.outline,
    modeHistory: pruneModeHistory(trip.modeHistory, step.endMs),
    gaps,
    countingRequestedAtMs: isContinued ? null : trip.countingRequestedAtMs,
    projection: advanceProjection(trip.projection, step),
    stageRun:
      trip.stageRun &&
      advanceStageRun(
        trip.stageRun,
        {
          previousDistanceM: getReadingM(trip.counters.total, trip.calibrationFactor),
          distanceM: getReadingM(counters.total, trip.calibrationFactor),
          startMs: step.startMs,
          endMs: step.endMs,
          isDistanceComplete: !gaps.some((gap) => isGapAfter(gap, counters.total)),
        },
        options.rallyClockOffsetMs,
      ),
  };
}

/**
 * Counting starts at the first fix after Start or Resume, so the step that leads to it adds
 * nothing. If the next step shows that fix to be a cached one, it takes its place.
 */
function excludeUncountedStep(
  { projection, countingRequestedAtMs }: Trip,
  step: TimedStep,
): TimedStep {
  const followsCachedFix =
    countingRequestedAtMs !== null &&
    // Fails if the phone's clock has been set back since.
    step.receivedAtMs >= countingRequestedAtMs &&
    step.startMs < countingRequestedAtMs - MAX_FIRST_FIX_AGE_MS;
  if (projection && !followsCachedFix) return step;
  return {
    ...step,
    kind: projection ? 'restarted' : 'started',
    startMs: step.endMs,
    durationMs: 0,
    distanceM: 0,
    skippedM: 0,
    isMoving: false,
  };
}

function rememberGap(trip: Trip, step: TimedStep): readonly Gap[] {
  if (step.skippedM < MIN_SIGNIFICANT_GAP_M) return trip.gaps;
  const movements = splitByMode(
    { startMs: step.startMs, endMs: step.endMs, drivenM: step.skippedM, movingTimeS: 0 },
    trip.modeHistory,
  );
  return [...trip.gaps, { durationMs: step.durationMs, movements }].slice(-MAX_GAP_COUNT);
}
