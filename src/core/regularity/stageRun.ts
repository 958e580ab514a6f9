import { computeDeviation, createSpeedTable, type SpeedTable } from './speedTable';
import type { Stage } from './stage';

/** Absorbs the rounding error of summed steps at the last distance. */
const END_TOLERANCE_M = 0.001;

export interface StageStart {
  /** An official start is on the rally clock, and follows a later change of its offset. */
  clock: 'phone' | 'rally';
  timeMs: number;
}

export interface DeviationSample {
  distanceM: number;
  /** Positive when ahead. */
  deviationS: number;
}

export interface StageRun {
  id: string;
  /** A copy, so that a later change of the saved stage leaves the run alone. */
  stage: Stage;
  table: SpeedTable;
  start: StageStart;
  /** The deviation at the last distance, while Total is at or beyond it. */
  resultS: number | null;
  lastSample: DeviationSample | null;
}

/** A change of the stage distance over an interval of the phone's clock. */
export interface StageProgress {
  previousDistanceM: number;
  distanceM: number;
  startMs: number;
  endMs: number;
}

export function createStageRun(id: string, stage: Stage, start: StageStart): StageRun {
  const table = createSpeedTable(stage.rows, stage.unit);
  return { id, stage, table, start, resultS: null, lastSample: null };
}

export function replaceStage(run: StageRun, stage: Stage): StageRun {
  const table = createSpeedTable(stage.rows, stage.unit);
  const endM = run.table.endM;
  if (run.resultS === null || endM === null || table.endM !== endM) {
    return { ...run, stage, table, resultS: null };
  }
  // The time of arrival is a recorded fact; only the ideal time changes.
  const elapsedS = computeDeviation(run.table, endM, 0).timeS - run.resultS;
  return { ...run, stage, table, resultS: computeDeviation(table, endM, elapsedS).timeS };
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
  const createSample = (distanceM: number, timeMs: number): DeviationSample => ({
    distanceM,
    deviationS: computeDeviation(run.table, distanceM, (timeMs - stageStartMs) / 1000).timeS,
  });

  const { endM } = run.table;
  if (endM === null || progress.distanceM < endM - END_TOLERANCE_M) {
    return { ...run, resultS: null, lastSample: createSample(progress.distanceM, progress.endMs) };
  }
  if (run.resultS !== null) return run;
  const lastSample = createSample(endM, interpolateTimeMs(progress, endM));
  return { ...run, resultS: lastSample.deviationS, lastSample };
}

function interpolateTimeMs(progress: StageProgress, distanceM: number): number {
  const { previousDistanceM, startMs, endMs } = progress;
  if (previousDistanceM >= distanceM || progress.distanceM <= distanceM) return endMs;
  const fraction = (distanceM - previousDistanceM) / (progress.distanceM - previousDistanceM);
  return startMs + fraction * (endMs - startMs);
}
