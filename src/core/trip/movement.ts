export const COUNTING_MODES = ['forward', 'hold', 'reverse'] as const;
export type CountingMode = (typeof COUNTING_MODES)[number];

const SIGN_BY_MODE: Record<CountingMode, number> = { forward: 1, hold: 0, reverse: -1 };

/** Uniform motion over an interval of the phone's clock. Distances are uncalibrated. */
export interface Movement {
  startMs: number;
  endMs: number;
  drivenM: number;
  /** What the counters get: `drivenM` with the sign of the counting mode. */
  countedM: number;
  movingTimeS: number;
}

/** The counting mode, and the modes that it replaced since the last fix. */
export interface ModeHistory {
  current: CountingMode;
  previous: readonly { mode: CountingMode; untilMs: number }[];
}

export function changeMode(history: ModeHistory, mode: CountingMode, nowMs: number): ModeHistory {
  return {
    current: mode,
    previous: [...history.previous, { mode: history.current, untilMs: nowMs }],
  };
}

export function pruneModeHistory(history: ModeHistory, throughMs: number): ModeHistory {
  return { ...history, previous: history.previous.filter(({ untilMs }) => untilMs > throughMs) };
}

/** The share of an interval that lies after `timeMs`, from 0 to 1. */
export function getFractionAfter(
  { startMs, endMs }: Pick<Movement, 'startMs' | 'endMs'>,
  timeMs: number,
): number {
  if (timeMs <= startMs) return 1;
  if (timeMs >= endMs) return 0;
  return (endMs - timeMs) / (endMs - startMs);
}

/** Divides `motion` by time at each change of mode. */
export function splitByMode(motion: Omit<Movement, 'countedM'>, history: ModeHistory): Movement[] {
  const movements: Movement[] = [];
  let sinceMs = -Infinity;
  for (const { mode, untilMs } of [
    ...history.previous,
    { mode: history.current, untilMs: Infinity },
  ]) {
    const fraction = getFractionAfter(motion, sinceMs) - getFractionAfter(motion, untilMs);
    if (fraction > 0) {
      movements.push({
        startMs: Math.max(motion.startMs, sinceMs),
        endMs: Math.min(motion.endMs, untilMs),
        drivenM: motion.drivenM * fraction,
        countedM: motion.drivenM * fraction * SIGN_BY_MODE[mode],
        movingTimeS: motion.movingTimeS * fraction,
      });
    }
    sinceMs = Math.max(sinceMs, untilMs);
  }
  return movements;
}
