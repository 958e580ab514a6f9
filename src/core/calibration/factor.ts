import { isCalibrating, type CalibrationRun } from './calibrationRun';

export const MIN_CALIBRATION_FACTOR = 0.9;
export const MAX_CALIBRATION_FACTOR = 1.1;
export const MIN_CALIBRATION_DISTANCE_M = 500;
export const FACTOR_DECIMAL_COUNT = 4;

export type FactorResult =
  | { status: 'valid' | 'outOfRange'; factor: number }
  | { status: 'ready' | 'measuring' | 'signalLost' | 'tooShort' | 'needsDistance' | 'needsFactor' };

function isInRange(factor: number): boolean {
  return factor >= MIN_CALIBRATION_FACTOR && factor <= MAX_CALIBRATION_FACTOR;
}

/** A factor that is displayed as 1.1000 or 0.9000 is in range, whatever its later decimals. */
export function checkFactor(factor: number | null): FactorResult {
  if (factor === null) return { status: 'needsFactor' };
  const accepted = [factor, Number(factor.toFixed(FACTOR_DECIMAL_COUNT))].find(isInRange);
  return accepted === undefined
    ? { status: 'outOfRange', factor }
    : { status: 'valid', factor: accepted };
}

export function computeFactor(run: CalibrationRun | null, officialM: number | null): FactorResult {
  if (!run) return { status: 'ready' };
  if (run.hasLostSignal) return { status: 'signalLost' };
  if (isCalibrating(run)) return { status: 'measuring' };
  if (Math.round(run.measuredM) < MIN_CALIBRATION_DISTANCE_M) return { status: 'tooShort' };
  return officialM === null ? { status: 'needsDistance' } : checkFactor(officialM / run.measuredM);
}
