/**
 * Null while `movingTimeS` is 0. Distance covered below the moving threshold has no moving time,
 * so the quotient is capped at `maxSpeedMps` before calibration.
 */
export function computeAverageSpeedMps(
  { drivenM, movingTimeS }: { drivenM: number; movingTimeS: number },
  maxSpeedMps: number,
  calibrationFactor: number,
): number | null {
  if (movingTimeS <= 0) return null;
  return Math.min(drivenM / movingTimeS, maxSpeedMps) * calibrationFactor;
}
