import type { Fix } from '../gps/fix';
import type { Step } from '../gps/odometer';

/** Fix timestamps vary around the receiver's period. */
const INTERVAL_TOLERANCE_MS = 250;

export interface TrackPoint extends Fix {
  /** Consecutive from 0 within a trip. */
  pointIndex: number;
  segmentIndex: number;
  /** Uncalibrated driven distance at this point. */
  drivenM: number;
}

/**
 * The end of the stored track. Every accepted fix is stored, but one that comes sooner than the
 * logging interval is provisional: the next fix reuses its `pointIndex` and replaces it. A segment
 * therefore always ends at its latest fix.
 */
export interface TrackTail {
  point: TrackPoint;
  isProvisional: boolean;
  isFirstInSegment: boolean;
  lastLoggedTimestampMs: number;
}

export function extendTrack(
  tail: TrackTail | null,
  step: Step,
  drivenM: number,
  logIntervalS: number,
): TrackTail {
  const { timestampMs } = step.fix;
  const createPoint = (pointIndex: number, segmentIndex: number): TrackPoint => ({
    ...step.fix,
    speedMps: step.speedMps,
    pointIndex,
    segmentIndex,
    drivenM,
  });
  const startSegment = (pointIndex: number, segmentIndex: number): TrackTail => ({
    point: createPoint(pointIndex, segmentIndex),
    isProvisional: false,
    isFirstInSegment: true,
    lastLoggedTimestampMs: timestampMs,
  });

  if (!tail) return startSegment(0, 0);
  const { pointIndex, segmentIndex } = tail.point;
  // A single point that the next fix contradicts is an outlier.
  if (step.kind === 'restarted' && tail.isFirstInSegment) {
    return startSegment(pointIndex, segmentIndex);
  }
  if (step.kind !== 'continued') return startSegment(pointIndex + 1, segmentIndex + 1);

  const isProvisional =
    timestampMs - tail.lastLoggedTimestampMs < logIntervalS * 1000 - INTERVAL_TOLERANCE_MS;
  return {
    point: createPoint(tail.isProvisional ? pointIndex : pointIndex + 1, segmentIndex),
    isProvisional,
    isFirstInSegment: false,
    lastLoggedTimestampMs: isProvisional ? tail.lastLoggedTimestampMs : timestampMs,
  };
}
