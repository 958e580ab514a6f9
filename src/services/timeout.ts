/** A timeout that is pending at most once. */
export interface Timeout {
  /** Replaces the pending callback, if there is one. */
  schedule(callback: () => void, delayMs: number): void;
  cancel(): void;
}

export function createTimeout(): Timeout {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule(callback, delayMs) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(callback, delayMs);
    },
    cancel: () => clearTimeout(timeoutId),
  };
}
