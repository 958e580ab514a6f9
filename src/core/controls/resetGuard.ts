const DOUBLE_TAP_MS = 300;
export const CONFIRM_TIMEOUT_MS = 2000;

export interface ResetGuard {
  lastTapMs: number;
  isArmed: boolean;
}

export type TapOutcome = 'armed' | 'ignored' | 'confirmed';

/** A tap within DOUBLE_TAP_MS of the previous one is accidental, however long the burst lasts. */
export function classifyTap(guard: ResetGuard | null, nowMs: number): TapOutcome {
  if (!guard) return 'armed';
  const intervalMs = Math.abs(nowMs - guard.lastTapMs);
  if (intervalMs < DOUBLE_TAP_MS) return 'ignored';
  return guard.isArmed && intervalMs <= CONFIRM_TIMEOUT_MS ? 'confirmed' : 'armed';
}
