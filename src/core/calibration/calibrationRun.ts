import { MIN_SIGNIFICANT_GAP_M } from '../gps/odometer';
import type { TimedStep } from '../gps/receiver';
import { getFractionAfter } from '../trip/movement';

/** A drive over a known distance. It measures uncalibrated distance, with or without a trip. */
export interface CalibrationRun {
  startedAtMs: number;
  stoppedAtMs: number | null;
  measuredM: number;
  /** Part of the distance is missing from `measuredM`. */
  hasLostSignal: boolean;
}

export function createCalibrationRun(startedAtMs: number): CalibrationRun {
  return { startedAtMs, stoppedAtMs: null, measuredM: 0, hasLostSignal: false };
}

export function isCalibrating(run: CalibrationRun | null): boolean {
  return run?.stoppedAtMs === null;
}

export function stopCalibrationRun(
  run: CalibrationRun,
  nowMs: number,
  hasCurrentFix: boolean,
): CalibrationRun {
  return { ...run, stoppedAtMs: nowMs, hasLostSignal: run.hasLostSignal || !hasCurrentFix };
}

/** The steps that span Start and Stop are divided by time, so both can be tapped while moving. */
export function advanceCalibrationRun(run: CalibrationRun, step: TimedStep): CalibrationRun {
  const fraction =
    getFractionAfter(step, run.startedAtMs) - getFractionAfter(step, run.stoppedAtMs ?? Infinity);
  if (fraction === 0) return run;
  return {
    ...run,
    measuredM: run.measuredM + step.distanceM * fraction,
    hasLostSignal: run.hasLostSignal || step.skippedM * fraction >= MIN_SIGNIFICANT_GAP_M,
  };
}
