const MINUTE_MS = 60_000;

export interface TimeOfDay {
  hours: number;
  minutes: number;
  seconds: number;
}

/** Reads HHMM or HHMMSS. Returns null for any other length and for a time that does not exist. */
export function parseTimeDigits(digits: string): TimeOfDay | null {
  const match = /^([01]\d|2[0-3])([0-5]\d)([0-5]\d)?$/.exec(digits);
  if (!match) return null;
  return { hours: Number(match[1]), minutes: Number(match[2]), seconds: Number(match[3] ?? 0) };
}

/** The instant nearest to `nowMs` at which the local clock shows `time`. */
export function findNearestOccurrenceMs(time: TimeOfDay, nowMs: number): number {
  const now = new Date(nowMs);
  const candidatesMs = [1, 0, -1].map((dayOffset) =>
    new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + dayOffset,
      time.hours,
      time.minutes,
      time.seconds,
    ).getTime(),
  );
  return candidatesMs.reduce((nearestMs, candidateMs) =>
    Math.abs(candidateMs - nowMs) < Math.abs(nearestMs - nowMs) ? candidateMs : nearestMs,
  );
}

export function getNextFullMinuteMs(nowMs: number): number {
  return (Math.floor(nowMs / MINUTE_MS) + 1) * MINUTE_MS;
}

/** The offset, to 0.1 s, at which the rally clock shows its nearest full minute at `nowMs`. */
export function synchronizeOffsetMs(offsetMs: number, nowMs: number): number {
  const fullMinuteMs = Math.round((nowMs + offsetMs) / MINUTE_MS) * MINUTE_MS;
  return Math.round((fullMinuteMs - nowMs) / 100) * 100;
}
