import { createDistanceReference } from './distance';
import { MIN_MOVING_SPEED_MPS, sanitizeFix, type Fix } from './fix';
import { advanceOdometer, type Odometer, type Step } from './odometer';

export const NO_FIX_TIMEOUT_MS = 5000;
const CLOCK_OFFSET_SAMPLE_COUNT = 10;
const MIN_SAMPLE_INTERVAL_MS = 50;

/** Everything known from the stream of fixes, with or without a trip. */
export interface Receiver {
  odometer: Odometer | null;
  /** Makes the next accepted fix the reference position, for a measurement that begins there. */
  shouldResetReference: boolean;
  /** Receipt time minus fix timestamp, for the latest deliveries. */
  clockOffsetsMs: readonly number[];
  lastAcceptedAtMs: number | null;
  /** The latest fix, if it failed the accuracy filter. */
  inaccurateFix: { accuracyM: number | null; receivedAtMs: number } | null;
  speedMps: number | null;
  /** Keeps its last value while stationary. */
  headingDeg: number | null;
}

/** A step with its interval on the phone's clock, which is the clock that taps are timed on. */
export interface TimedStep extends Step {
  startMs: number;
  endMs: number;
  receivedAtMs: number;
}

export type SignalStatus = 'searching' | 'good' | 'weak' | 'lost';

export const INITIAL_RECEIVER: Receiver = {
  odometer: null,
  shouldResetReference: false,
  clockOffsetsMs: [],
  lastAcceptedAtMs: null,
  inaccurateFix: null,
  speedMps: null,
  headingDeg: null,
};

/** Processes one delivery: a single fix from the watcher, or a batch from the background task. */
export function receiveFixes(
  initialReceiver: Receiver,
  fixes: readonly Fix[],
  receivedAtMs: number,
  accuracyFilterM: number,
): { receiver: Receiver; steps: TimedStep[] } {
  let receiver = initialReceiver;
  const steps: Step[] = [];
  for (const rawFix of fixes) {
    const fix = sanitizeFix(rawFix);
    if (!fix) continue;
    if (fix.accuracyM === null || fix.accuracyM > accuracyFilterM) {
      receiver = { ...receiver, inaccurateFix: { accuracyM: fix.accuracyM, receivedAtMs } };
      continue;
    }
    const { odometer, step } = advanceOdometer(receiver.odometer, fix, receivedAtMs);
    receiver = step
      ? acceptStep(receiver, odometer, step, receivedAtMs)
      : { ...receiver, odometer };
    if (step) steps.push(step);
  }

  const newestStep = steps.at(-1);
  if (!newestStep) return { receiver, steps: [] };
  const isBurst =
    receivedAtMs - (initialReceiver.lastAcceptedAtMs ?? -Infinity) < MIN_SAMPLE_INTERVAL_MS;
  const clockOffsetsMs = addClockOffset(
    receiver.clockOffsetsMs,
    receivedAtMs - newestStep.fix.timestampMs,
    isBurst,
  );
  // Delivery latency only ever adds to a sample, so the smallest is the best estimate.
  const clockOffsetMs = Math.min(...clockOffsetsMs);
  return {
    receiver: { ...receiver, clockOffsetsMs },
    steps: steps.map((step) => {
      const endMs = step.fix.timestampMs + clockOffsetMs;
      return { ...step, startMs: endMs - step.durationMs, endMs, receivedAtMs };
    }),
  };
}

/** A burst of deliveries is a backlog. It shares one sample, so it cannot displace the timely ones. */
function addClockOffset(
  offsetsMs: readonly number[],
  offsetMs: number,
  isBurst: boolean,
): number[] {
  const lastOffsetMs = offsetsMs.at(-1);
  if (isBurst && lastOffsetMs !== undefined)
    return [...offsetsMs.slice(0, -1), Math.min(lastOffsetMs, offsetMs)];
  return [...offsetsMs, offsetMs].slice(-CLOCK_OFFSET_SAMPLE_COUNT);
}

function acceptStep(
  receiver: Receiver,
  odometer: Odometer,
  step: Step,
  receivedAtMs: number,
): Receiver {
  const isMoving = (step.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
  return {
    odometer: receiver.shouldResetReference
      ? { ...odometer, reference: createDistanceReference(step.fix) }
      : odometer,
    shouldResetReference: false,
    // A new segment can be caused by a jump of the receiver's clock.
    clockOffsetsMs: step.kind === 'continued' ? receiver.clockOffsetsMs : [],
    lastAcceptedAtMs: receivedAtMs,
    inaccurateFix: null,
    speedMps: step.speedMps,
    headingDeg: isMoving ? (step.courseDeg ?? receiver.headingDeg) : receiver.headingDeg,
  };
}

export function getSignalStatus(receiver: Receiver, nowMs: number): SignalStatus {
  const { inaccurateFix, lastAcceptedAtMs } = receiver;
  if (inaccurateFix && nowMs - inaccurateFix.receivedAtMs < NO_FIX_TIMEOUT_MS) return 'weak';
  if (lastAcceptedAtMs === null) return 'searching';
  return nowMs - lastAcceptedAtMs < NO_FIX_TIMEOUT_MS ? 'good' : 'lost';
}

/** The last accepted fix, unless it is too old to stand for the present position. */
export function getCurrentFix(receiver: Receiver, nowMs: number): Fix | null {
  const { odometer, lastAcceptedAtMs } = receiver;
  if (!odometer || lastAcceptedAtMs === null) return null;
  return nowMs - lastAcceptedAtMs < NO_FIX_TIMEOUT_MS ? odometer.lastFix : null;
}
