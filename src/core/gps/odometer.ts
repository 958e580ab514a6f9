import { measureGeodesic, type GeodesicLine } from '../geo/geodesic';
import { countDistance, createDistanceReference, type DistanceReference } from './distance';
import { MAX_PLAUSIBLE_SPEED_MPS, MIN_MOVING_SPEED_MPS, type Fix } from './fix';
import { extendStreak, hasStreakTimedOut, type RejectionStreak } from './rejectionStreak';
import { deriveSpeedMps, slideSpeedWindow, type DistanceSample } from './speed';

const MAX_GAP_MS = 60_000;
/** A shorter gap is drift at a standstill, and less than the counters' last digit. */
export const MIN_SIGNIFICANT_GAP_M = 10;
/** The speed at the end of a longer step says little about the step as a whole. */
const MAX_SHORT_STEP_MS = 5000;

/** The current run of connected fixes. */
export interface Odometer {
  lastFix: Fix;
  reference: DistanceReference;
  segmentDistanceM: number;
  speedWindow: readonly DistanceSample[];
  rejectionStreak: RejectionStreak | null;
}

/** What an accepted fix adds. */
export interface Step {
  /**
   * `continued` extends the segment. `started` begins one. `restarted` begins one in place of a
   * segment that had counted nothing.
   */
  kind: 'continued' | 'started' | 'restarted';
  fix: Fix;
  /** Time since the previous accepted fix; 0 when the two are unrelated. */
  durationMs: number;
  distanceM: number;
  /** Straight-line length of a gap that was too long to count. */
  skippedM: number;
  speedMps: number | null;
  courseDeg: number | null;
  isMoving: boolean;
}

export interface OdometerResult {
  odometer: Odometer;
  /** Null when the fix was rejected. */
  step: Step | null;
}

/** Applies the counting rules to a fix that has passed the accuracy filter. */
export function advanceOdometer(
  odometer: Odometer | null,
  fix: Fix,
  receivedAtMs: number,
): OdometerResult {
  if (!odometer) return startSegment(fix, 'started');

  const durationMs = fix.timestampMs - odometer.lastFix.timestampMs;
  if (durationMs <= 0) return rejectFix(odometer, fix, receivedAtMs);

  const line = measureGeodesic(odometer.lastFix, fix);
  const isPlausible = line.distanceM <= (MAX_PLAUSIBLE_SPEED_MPS * durationMs) / 1000;
  if (durationMs > MAX_GAP_MS) {
    return startSegment(fix, 'started', durationMs, isPlausible ? line.distanceM : 0);
  }
  if (isPlausible) return continueSegment(odometer, fix, durationMs, line);

  // A wrong first fix would otherwise make every correct fix implausible.
  if (odometer.segmentDistanceM === 0) return startSegment(fix, 'restarted');
  return rejectFix(odometer, fix, receivedAtMs);
}

function startSegment(fix: Fix, kind: Step['kind'], durationMs = 0, skippedM = 0): OdometerResult {
  return {
    odometer: {
      lastFix: fix,
      reference: createDistanceReference(fix),
      segmentDistanceM: 0,
      speedWindow: [{ timestampMs: fix.timestampMs, distanceM: 0 }],
      rejectionStreak: null,
    },
    step: {
      kind,
      fix,
      durationMs,
      distanceM: 0,
      skippedM,
      speedMps: fix.speedMps,
      courseDeg: fix.headingDeg,
      isMoving: false,
    },
  };
}

function continueSegment(
  odometer: Odometer,
  fix: Fix,
  durationMs: number,
  line: GeodesicLine,
): OdometerResult {
  const { reference, addedM } = countDistance(
    odometer.reference,
    odometer.lastFix,
    fix,
    line.distanceM,
  );
  const segmentDistanceM = odometer.segmentDistanceM + addedM;
  const speedWindow = slideSpeedWindow(odometer.speedWindow, {
    timestampMs: fix.timestampMs,
    distanceM: segmentDistanceM,
  });
  const speedMps = fix.speedMps ?? deriveSpeedMps(speedWindow);
  const stepSpeedMps =
    speedMps === null || durationMs > MAX_SHORT_STEP_MS ? (1000 * addedM) / durationMs : speedMps;
  return {
    odometer: { lastFix: fix, reference, segmentDistanceM, speedWindow, rejectionStreak: null },
    step: {
      kind: 'continued',
      fix,
      durationMs,
      distanceM: addedM,
      skippedM: 0,
      speedMps,
      courseDeg: fix.headingDeg ?? (addedM > 0 ? line.courseDeg : null),
      isMoving: stepSpeedMps >= MIN_MOVING_SPEED_MPS,
    },
  };
}

function rejectFix(odometer: Odometer, fix: Fix, receivedAtMs: number): OdometerResult {
  const rejectionStreak = extendStreak(odometer.rejectionStreak, fix.timestampMs, receivedAtMs);
  if (hasStreakTimedOut(rejectionStreak, receivedAtMs)) return startSegment(fix, 'started');
  return { odometer: { ...odometer, rejectionStreak }, step: null };
}
