import { advanceStageRun, type StageRun } from '../regularity/stageRun';
import { createCounter, createCounters, getReadingM } from './counter';
import { changeMode } from './movement';
import type { Trip } from './trip';

/** Zeroes both counters at the start line and counts forward from there. */
export function armStage(trip: Trip, stageRun: StageRun, nowMs: number): Trip {
  return {
    ...trip,
    stageRun,
    counters: createCounters(createCounter(nowMs)),
    modeHistory: changeMode(trip.modeHistory, 'forward', nowMs),
    undoState: null,
    gaps: [],
  };
}

/** Completes or resumes the stage when a correction has moved Total across its last distance. */
export function reconcileStageResult(trip: Trip, nowMs: number, rallyClockOffsetMs: number): Trip {
  if (!trip.stageRun) return trip;
  const distanceM = getReadingM(trip.counters.total, trip.calibrationFactor);
  // The measured distance belongs to the instant of the last fix.
  const timeMs = trip.projection?.fromMs ?? nowMs;
  const stageRun = advanceStageRun(
    trip.stageRun,
    { previousDistanceM: distanceM, distanceM, startMs: timeMs, endMs: timeMs },
    rallyClockOffsetMs,
  );
  return stageRun.resultS === trip.stageRun.resultS ? trip : { ...trip, stageRun };
}
