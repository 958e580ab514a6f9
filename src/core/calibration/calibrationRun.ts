import type { Step } from '../gps/odometer';

/** A drive over a known distance. It measures uncalibrated distance, with or without a trip. */
export interface CalibrationRun {
  isMeasuring: boolean;
  hasFirstFix: boolean;
  measuredM: number;
  /** Straight-line length of gaps that were too long to count. */
  skippedM: number;
}

export const NEW_CALIBRATION_RUN: CalibrationRun = {
  isMeasuring: true,
  hasFirstFix: false,
  measuredM: 0,
  skippedM: 0,
};

export function advanceCalibrationRun(run: CalibrationRun, step: Step): CalibrationRun {
  if (!run.isMeasuring) return run;
  if (!run.hasFirstFix) return { ...run, hasFirstFix: true };
  return {
    ...run,
    measuredM: run.measuredM + step.distanceM,
    skippedM: run.skippedM + step.skippedM,
  };
}
