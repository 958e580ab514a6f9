import {
  computeDeviation,
  findSectionIndex,
  getSection,
  type Deviation,
  type SpeedTable,
} from '../regularity/speedTable';
import { getStageStartMs, type StageRun } from '../regularity/stageRun';
import type { Counter } from './counter';
import { getDisplayedDistanceM } from './display';
import { hasProjectionTimedOut } from './projection';
import { isTripOpen, type Trip } from './trip';

export interface StageReadings {
  phase: 'armed' | 'running' | 'complete';
  /** Negative before the start. */
  elapsedMs: number;
  sectionIndex: number;
  speedMps: number;
  /** Null in the last section. */
  nextSpeedMps: number | null;
  nextPauseS: number;
  /** To the next change of speed, or to the end. Null in an open-ended last section. */
  remainingM: number | null;
}

/** The values that change between fixes, all for the same instant. */
export interface TripReadings {
  totalM: number;
  partialM: number;
  deviation: Deviation | null;
  stage: StageReadings | null;
}

export interface ReadingOptions {
  targetTable: SpeedTable | null;
  rallyClockOffsetMs: number;
}

export function computeTripReadings(
  trip: Trip,
  nowMs: number,
  { targetTable, rallyClockOffsetMs }: ReadingOptions,
): TripReadings {
  const { counters, stageRun } = trip;
  const totalM = getDisplayedDistanceM(trip, counters.total, nowMs);
  const partialM = getDisplayedDistanceM(trip, counters.partial, nowMs);
  const getElapsedS = (counter: Counter, sinceMs: number): number =>
    Math.max(0, getReadingTimeMs(trip, counter, nowMs) - sinceMs) / 1000;

  if (stageRun) {
    const startMs = getStageStartMs(stageRun, rallyClockOffsetMs);
    return {
      totalM,
      partialM,
      deviation: computeStageDeviation(stageRun, totalM, getElapsedS(counters.total, startMs)),
      stage: computeStageReadings(stageRun, totalM, nowMs - startMs),
    };
  }
  const deviation =
    targetTable && isTripOpen(trip)
      ? computeDeviation(
          targetTable,
          partialM,
          getElapsedS(counters.partial, counters.partial.sinceMs),
        )
      : null;
  return { totalM, partialM, deviation, stage: null };
}

/**
 * When a moving car loses the signal, its distance is known only for the instant of the last fix,
 * or of a later Set total.
 */
function getReadingTimeMs({ projection }: Trip, counter: Counter, nowMs: number): number {
  const isOutdated =
    projection && projection.speedMps > 0 && hasProjectionTimedOut(projection, nowMs);
  return isOutdated ? Math.max(projection.fromMs, counter.sinceMs) : nowMs;
}

function computeStageDeviation(run: StageRun, distanceM: number, elapsedS: number): Deviation {
  if (run.resultS === null) return computeDeviation(run.table, distanceM, elapsedS);
  const { speedMps } = getSection(run.table, run.table.sections.length - 1);
  return { timeS: run.resultS, distanceM: run.resultS * speedMps };
}

function computeStageReadings(run: StageRun, distanceM: number, elapsedMs: number): StageReadings {
  const sectionIndex = findSectionIndex(run.table, 'startM', distanceM);
  const nextSection = run.table.sections[sectionIndex + 1];
  const sectionEndM = nextSection?.startM ?? run.table.endM;
  const startedPhase = run.resultS === null ? 'running' : 'complete';
  return {
    phase: elapsedMs < 0 ? 'armed' : startedPhase,
    elapsedMs,
    sectionIndex,
    speedMps: getSection(run.table, sectionIndex).speedMps,
    nextSpeedMps: nextSection?.speedMps ?? null,
    nextPauseS: nextSection?.pauseS ?? 0,
    remainingM: sectionEndM === null ? null : Math.max(0, sectionEndM - distanceM),
  };
}
