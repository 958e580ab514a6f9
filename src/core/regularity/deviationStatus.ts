export type DeviationStatus = 'ahead' | 'behind' | 'onTime';

const ON_TIME_LIMIT_S = 0.5;

/** `deviationS` is positive when ahead. */
export function classifyDeviation(deviationS: number): DeviationStatus {
  if (Math.abs(deviationS) < ON_TIME_LIMIT_S) return 'onTime';
  return deviationS > 0 ? 'ahead' : 'behind';
}
