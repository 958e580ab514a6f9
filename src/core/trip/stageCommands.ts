import { advanceStageRun, type StageRun } from '../regularity/stageRun';
import { UNDO_TIMEOUT_MS } from './corrections';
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

/** Brings the stage into line after a command has changed Total or the table. */
export function reconcileStageRun(
  previousTrip: Trip,
  trip: Trip,
  nowMs: number,
  rallyClockOffsetMs: number,
): Trip {
  const { stageRun, counters, projection } = trip;
  if (!stageRun || stageRun.id !== previousTrip.stageRun?.id) return trip;

  const distanceM = getReadingM(counters.total, trip.calibrationFactor);
  const isCorrected =
    distanceM !== getReadingM(previousTrip.counters.total, previousTrip.calibrationFactor);
  // A measured distance belongs to the last fix, and a typed one to the tap that captured it.
  const timeMs = Math.max(projection?.fromMs ?? nowMs, counters.total.sinceMs);
  return {
    ...trip,
    stageRun: advanceStageRun(
      isCorrected ? { ...stageRun, samplingResumesAtMs: nowMs + UNDO_TIMEOUT_MS } : stageRun,
      {
        previousDistanceM: distanceM,
        distanceM,
        startMs: timeMs,
        endMs: timeMs,
        isDistanceComplete: true,
      },
      rallyClockOffsetMs,
    ),
  };
}
