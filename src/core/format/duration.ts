function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `M:SS`, or `H:MM:SS` from one hour. Fractions of a second are dropped. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  const hours = Math.floor(secondCount / 3600);
  const minutes = Math.floor(secondCount / 60) % 60;
  const seconds = padTwoDigits(secondCount % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Rounds up, so that it reads 0:00 only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / 1000) * 1000);
}

/** Counts down as −0:02, −0:01 and reads 0:00 exactly at the start. */
export function formatSignedDuration(durationMs: number): string {
  if (durationMs < 0) return `−${formatCountdown(-durationMs)}`;
  return `${durationMs < 1000 ? '' : '+'}${formatDuration(durationMs)}`;
}

/** Local time as `HH:MM:SS`. Rally times use the 24-hour clock in every language. */
export function formatClockTime(timeMs: number): string {
  const date = new Date(timeMs);
  return [date.getHours(), date.getMinutes(), date.getSeconds()].map(padTwoDigits).join(':');
}

/** Local time as `HH:MM`. */
export function formatClockMinute(timeMs: number): string {
  return formatClockTime(timeMs).slice(0, 5);
}
