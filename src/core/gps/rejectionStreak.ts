const RECOVERY_TIMEOUT_MS = 10_000;
const MIN_REJECTION_COUNT = 5;

/** Consecutive fixes that contradict the last accepted fix. */
export interface RejectionStreak {
  startedAtMs: number;
  firstTimestampMs: number;
  rejectionCount: number;
}

/** A fix that is not newer than the streak's first is a redelivery, and starts a new streak. */
export function extendStreak(
  streak: RejectionStreak | null,
  timestampMs: number,
  receivedAtMs: number,
): RejectionStreak {
  if (!streak || timestampMs <= streak.firstTimestampMs || receivedAtMs < streak.startedAtMs) {
    return { startedAtMs: receivedAtMs, firstTimestampMs: timestampMs, rejectionCount: 1 };
  }
  return { ...streak, rejectionCount: streak.rejectionCount + 1 };
}

/** True once the error is more likely in the last accepted fix than in the rejected ones. */
export function hasStreakTimedOut(streak: RejectionStreak, receivedAtMs: number): boolean {
  return (
    streak.rejectionCount >= MIN_REJECTION_COUNT &&
    receivedAtMs - streak.startedAtMs >= RECOVERY_TIMEOUT_MS
  );
}
