import { getFractionAfter, type Movement } from './movement';

/** Accumulates the movement after an instant. */
export interface Counter {
  sinceMs: number;
  /**
   * True until a step reaches `sinceMs`. Later steps count in full without a comparison of times,
   * so that a change of the phone's clock cannot stop the counter.
   */
  isAwaitingStart: boolean;
  /** Typed value and ± corrections. The calibration factor does not apply to it. */
  offsetM: number;
  countedM: number;
  drivenM: number;
  movingTimeS: number;
}

export interface Counters {
  total: Counter;
  partial: Counter;
  /** Source of the overall average. It is separate so that Set total leaves the average alone. */
  average: Counter;
}

export function createCounter(sinceMs: number): Counter {
  return { sinceMs, isAwaitingStart: true, offsetM: 0, countedM: 0, drivenM: 0, movingTimeS: 0 };
}

export function createCounters(counter: Counter): Counters {
  return { total: counter, partial: counter, average: counter };
}

export function mapCounters(counters: Counters, update: (counter: Counter) => Counter): Counters {
  return {
    total: update(counters.total),
    partial: update(counters.partial),
    average: update(counters.average),
  };
}

export function advanceCounter(counter: Counter, movements: readonly Movement[]): Counter {
  const next = { ...counter };
  for (const movement of movements) {
    const fraction = next.isAwaitingStart ? getFractionAfter(movement, counter.sinceMs) : 1;
    next.countedM += movement.countedM * fraction;
    next.drivenM += movement.drivenM * fraction;
    next.movingTimeS += movement.movingTimeS * fraction;
    if (movement.endMs >= counter.sinceMs) next.isAwaitingStart = false;
  }
  return next;
}

/** Adds past movement to the reading only, and only the part after the counter's start. */
export function addPastMovements(counter: Counter, movements: readonly Movement[]): Counter {
  const addedM = movements.reduce(
    (sum, movement) => sum + movement.countedM * getFractionAfter(movement, counter.sinceMs),
    0,
  );
  return { ...counter, countedM: counter.countedM + addedM };
}

/** Negative after reversing past the counter's start. */
export function getSignedReadingM(counter: Counter, calibrationFactor: number): number {
  return counter.offsetM + counter.countedM * calibrationFactor;
}

export function getReadingM(counter: Counter, calibrationFactor: number): number {
  return Math.max(0, getSignedReadingM(counter, calibrationFactor));
}
