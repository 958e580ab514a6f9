import { MAX_PLAUSIBLE_SPEED_MPS } from './fix';

const WINDOW_MS = 5000;
/** A speed derived from a single step can be twice the true speed. */
const MIN_WINDOW_MS = 3000;

export interface DistanceSample {
  timestampMs: number;
  distanceM: number;
}

/** Appends `sample` and keeps the fewest samples that span WINDOW_MS. */
export function slideSpeedWindow(
  samples: readonly DistanceSample[],
  sample: DistanceSample,
): DistanceSample[] {
  const extended = [...samples, sample];
  const firstInsideIndex = extended.findIndex(
    ({ timestampMs }) => sample.timestampMs - timestampMs < WINDOW_MS,
  );
  return extended.slice(Math.max(0, firstInsideIndex - 1));
}

/** The speed for a receiver that reports none, or null until `samples` span MIN_WINDOW_MS. */
export function deriveSpeedMps(samples: readonly DistanceSample[]): number | null {
  const first = samples[0];
  const last = samples.at(-1);
  if (!first || !last || last.timestampMs - first.timestampMs < MIN_WINDOW_MS) return null;
  const speedMps =
    (1000 * (last.distanceM - first.distanceM)) / (last.timestampMs - first.timestampMs);
  return Math.min(speedMps, MAX_PLAUSIBLE_SPEED_MPS);
}
