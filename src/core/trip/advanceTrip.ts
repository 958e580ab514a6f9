import type { TimedStep } from '../gps/receiver';
import { advanceStageRun } from '../regularity/stageRun';
import { advanceCounter, getReadingM } from './counter';
import { advanceElevation, restartElevation } from './elevation';
import { pruneModeHistory, splitByMode } from './movement';
import { extendOutline } from './outline';
import { advanceProjection } from './projection';
import { extendTrack } from './track';
import { mapAllCounters, type Gap, type Trip } from './trip';

/** A shorter gap would add less than the counters' last digit. */
const MIN_OFFERED_GAP_M = 10;
/** Bounds the stored state when the offer is never answered. */
const MAX_GAP_COUNT = 50;

export interface TripOptions {
  logIntervalS: number;
  rallyClockOffsetMs: number;
}

export function advanceTrip(trip: Trip, receivedStep: TimedStep, options: TripOptions): Trip {
  if (trip.status !== 'recording') return trip;
  const step = trip.projection ? receivedStep : convertToFirstStep(receivedStep);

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

  return {
    ...trip,
    counters,
    captures,
    undoState,
    drivenM,
    skippedM: trip.skippedM + step.skippedM,
    movingTimeS: trip.movingTimeS + movingTimeS,
    maxSpeedMps: Math.max(trip.maxSpeedMps, step.speedMps ?? 0),
    elevation: isContinued
      ? advanceElevation(trip.elevation, step.distanceM, step.fix.altM)
      : restartElevation(trip.elevation),
    trackTail: extendTrack(trip.trackTail, step, drivenM, options.logIntervalS),
    outline: isContinued ? extendOutline(trip.outline, step.fix, drivenM) : trip.outline,
    modeHistory: pruneModeHistory(trip.modeHistory, step.endMs),
    gaps: rememberGap(trip, step),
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
        },
        options.rallyClockOffsetMs,
      ),
  };
}

/** Counting starts at the first fix after Start or Resume: the step that leads to it is dropped. */
function convertToFirstStep(step: TimedStep): TimedStep {
  return {
    ...step,
    kind: 'started',
    startMs: step.endMs,
    durationMs: 0,
    distanceM: 0,
    skippedM: 0,
    isMoving: false,
  };
}

function rememberGap(trip: Trip, step: TimedStep): readonly Gap[] {
  if (step.skippedM < MIN_OFFERED_GAP_M) return trip.gaps;
  const movements = splitByMode(
    { startMs: step.startMs, endMs: step.endMs, drivenM: step.skippedM, movingTimeS: 0 },
    trip.modeHistory,
  );
  return [...trip.gaps, { durationMs: step.durationMs, movements }].slice(-MAX_GAP_COUNT);
}
