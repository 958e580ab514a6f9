import { computeIdealTimeS, createSpeedTable, type SpeedTable } from './speedTable';
import type { Stage } from './stage';

/** Absorbs the rounding error of summed steps at the last distance. */
const END_TOLERANCE_M = 0.001;

export interface StageStart {
  /** An official start is on the rally clock, and follows a later change of its offset. */
  clock: 'phone' | 'rally';
  timeMs: number;
}

/** When the car was at `distanceM`. It holds no deviation, so it stays true if the table is edited. */
export interface StageSample {
  previousDistanceM: number;
  distanceM: number;
  elapsedS: number;
}

export interface StageRun {
  id: string;
  /** A copy, so that a later change of the saved stage leaves the run alone. */
  stage: Stage;
  table: SpeedTable;
  start: StageStart;
  /** The deviation at the last distance, while Total is at or beyond it. Positive when ahead. */
  resultS: number | null;
  lastSample: StageSample | null;
  /** No sample is taken before this time, while a correction of Total can still be undone. */
  samplingResumesAtMs: number;
}

/** A change of the stage distance over an interval of the phone's clock. */
export interface StageProgress {
  previousDistanceM: number;
  distanceM: number;
  startMs: number;
  endMs: number;
  /** False while the distance lacks a gap that the navigator may still add. */
  isDistanceComplete: boolean;
}

export function createStageRun(id: string, stage: Stage, start: StageStart): StageRun {
  const table = createSpeedTable(stage.rows, stage.unit);
  return { id, stage, table, start, resultS: null, lastSample: null, samplingResumesAtMs: 0 };
}

export function replaceStage(run: StageRun, stage: Stage): StageRun {
  const table = createSpeedTable(stage.rows, stage.unit);
  const { endM } = run.table;
  if (run.resultS === null || endM === null || table.endM !== endM) {
    return { ...run, stage, table, resultS: null };
  }
  // The time of arrival is a recorded fact; only the ideal time changes.
  const elapsedS = computeIdealTimeS(run.table, endM) - run.resultS;
  return { ...run, stage, table, resultS: computeIdealTimeS(table, endM) - elapsedS };
}

/** The start on the phone's clock. */
export function getStageStartMs({ start }: StageRun, rallyClockOffsetMs: number): number {
  return start.clock === 'rally' ? start.timeMs - rallyClockOffsetMs : start.timeMs;
}

export function advanceStageRun(
  run: StageRun,
  progress: StageProgress,
  rallyClockOffsetMs: number,
): StageRun {
  const stageStartMs = getStageStartMs(run, rallyClockOffsetMs);
  if (progress.endMs < stageStartMs) return run;
  const { previousDistanceM, distanceM } = progress;
  // A stop shows in the next sample, so a car that stands at the end of its run is not late.
  const isStopped = distanceM === previousDistanceM && distanceM > 0;
  const shouldSample =
    !isStopped && progress.isDistanceComplete && progress.endMs >= run.samplingResumesAtMs;
  const createSample = (sampleDistanceM: number, elapsedS: number): StageSample | null =>
    shouldSample ? { previousDistanceM, distanceM: sampleDistanceM, elapsedS } : run.lastSample;

  const { endM } = run.table;
  if (endM === null || distanceM < endM - END_TOLERANCE_M) {
    const lastSample = createSample(distanceM, (progress.endMs - stageStartMs) / 1000);
    return { ...run, resultS: null, lastSample };
  }
  if (run.resultS !== null) return run;

  const arrival = findArrival(progress, endM);
  const elapsedS = (arrival.timeMs - stageStartMs) / 1000;
  return {
    ...run,
    resultS: computeIdealTimeS(run.table, arrival.distanceM) - elapsedS,
    lastSample: createSample(arrival.distanceM, elapsedS),
  };
}

/**
 * Where and when the result is taken: at `endM` if the car drove across it, or at the present
 * distance if a correction jumped across it, since the time at `endM` is then unknown.
 */
function findArrival(progress: StageProgress, endM: number): { distanceM: number; timeMs: number } {
  const { previousDistanceM, distanceM, startMs, endMs } = progress;
  if (previousDistanceM >= endM || distanceM <= endM) return { distanceM, timeMs: endMs };
  const fraction = (endM - previousDistanceM) / (distanceM - previousDistanceM);
  return { distanceM: endM, timeMs: startMs + fraction * (endMs - startMs) };
}
