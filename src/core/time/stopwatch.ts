export interface Stopwatch {
  accumulatedMs: number;
  /** Epoch time of the last start, or null while stopped. */
  runningSinceMs: number | null;
}

export const ZERO_STOPWATCH: Stopwatch = { accumulatedMs: 0, runningSinceMs: null };

export function getElapsedMs({ accumulatedMs, runningSinceMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + (runningSinceMs === null ? 0 : Math.max(0, nowMs - runningSinceMs));
}

export function toggleStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return stopwatch.runningSinceMs === null
    ? { ...stopwatch, runningSinceMs: nowMs }
    : { accumulatedMs: getElapsedMs(stopwatch, nowMs), runningSinceMs: null };
}

/** A running stopwatch runs on from zero at `atMs`. */
export function resetStopwatch(stopwatch: Stopwatch, atMs: number): Stopwatch {
  return { accumulatedMs: 0, runningSinceMs: stopwatch.runningSinceMs === null ? null : atMs };
}
