import { MIN_MOVING_SPEED_MPS } from '../gps/fix';
import type { TimedStep } from '../gps/receiver';

const PROJECTION_TIMEOUT_MS = 2000;
/** Limits the projection from a fix that was delivered late. */
const MAX_FIX_AGE_MS = 4000;
/** At a stop, a larger overshoot is corrected instead of held. */
const MAX_STATIONARY_OVERSHOOT_M = 3;

/** Extrapolates the distance since the last fix, for display only. */
export interface Projection {
  fromMs: number;
  untilMs: number;
  speedMps: number;
  /** Overshoot of the previous projection, held so that the display does not step backwards. */
  minimumM: number;
}

export function hasProjectionTimedOut(projection: Projection, nowMs: number): boolean {
  return nowMs > projection.untilMs;
}

export function getProjectedDistanceM(projection: Projection | null, nowMs: number): number {
  if (!projection || hasProjectionTimedOut(projection, nowMs)) return 0;
  return Math.max(projection.minimumM, (projection.speedMps * (nowMs - projection.fromMs)) / 1000);
}

export function advanceProjection(previous: Projection | null, step: TimedStep): Projection {
  const speedMps = step.speedMps ?? 0;
  const isMoving = speedMps >= MIN_MOVING_SPEED_MPS;
  const overshootM = Math.max(
    0,
    getProjectedDistanceM(previous, step.receivedAtMs) - step.distanceM,
  );
  return {
    fromMs: step.endMs,
    untilMs: Math.min(step.receivedAtMs + PROJECTION_TIMEOUT_MS, step.endMs + MAX_FIX_AGE_MS),
    speedMps: isMoving ? speedMps : 0,
    minimumM: isMoving || overshootM <= MAX_STATIONARY_OVERSHOOT_M ? overshootM : 0,
  };
}
