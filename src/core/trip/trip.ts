import type { StageRun } from '../regularity/stageRun';
import { createCounter, createCounters, mapCounters, type Counter, type Counters } from './counter';
import { INITIAL_ELEVATION, type Elevation } from './elevation';
import type { ModeHistory, Movement } from './movement';
import { EMPTY_OUTLINE, type Outline } from './outline';
import type { Projection } from './projection';
import type { TrackTail } from './track';

export type TripStatus = 'idle' | 'recording' | 'paused' | 'finished';
export type CounterName = 'total' | 'partial';

/** A loss of signal that was too long to count, kept until the navigator adds or dismisses it. */
export interface Gap {
  durationMs: number;
  movements: readonly Movement[];
}

/** The state before the last correction. Its counters keep counting, so Undo loses no distance. */
export interface UndoState {
  counters: Counters;
  gapsToRestore: readonly Gap[];
  noteNumberChange: number;
  stageResultS: number | null;
}

export interface Trip {
  id: string;
  /** The name at the start. The database holds later names. */
  initialName: string;
  status: TripStatus;
  startedAtMs: number;
  endedAtMs: number | null;
  calibrationFactor: number;
  noteNumber: number;
  nextWaypointNumber: number;

  /** Uncalibrated. No reset or correction changes this group of values. */
  drivenM: number;
  skippedM: number;
  movingTimeS: number;
  maxSpeedMps: number;
  elevation: Elevation;
  trackTail: TrackTail | null;
  outline: Outline;

  counters: Counters;
  /** Counters started by a first tap, which replace the live ones if the action is confirmed. */
  captures: Record<CounterName, Counter>;
  undoState: UndoState | null;
  modeHistory: ModeHistory;
  gaps: readonly Gap[];
  /** The time of Start or Resume, until a step from after it has been counted. */
  countingRequestedAtMs: number | null;
  /** Null until the first fix after Start or Resume. */
  projection: Projection | null;
  stageRun: StageRun | null;
}

const ZERO_COUNTER = createCounter(0);

/** The dashboard's state before Start. It is never stored. */
export const IDLE_TRIP: Trip = {
  id: '',
  initialName: '',
  status: 'idle',
  startedAtMs: 0,
  endedAtMs: null,
  calibrationFactor: 1,
  noteNumber: 0,
  nextWaypointNumber: 1,
  drivenM: 0,
  skippedM: 0,
  movingTimeS: 0,
  maxSpeedMps: 0,
  elevation: INITIAL_ELEVATION,
  trackTail: null,
  outline: EMPTY_OUTLINE,
  counters: createCounters(ZERO_COUNTER),
  captures: { total: ZERO_COUNTER, partial: ZERO_COUNTER },
  undoState: null,
  modeHistory: { current: 'forward', previous: [] },
  gaps: [],
  countingRequestedAtMs: null,
  projection: null,
  stageRun: null,
};

export function isTripOpen({ status }: Pick<Trip, 'status'>): boolean {
  return status === 'recording' || status === 'paused';
}

/** True if some of `gap` lies after the start of `counter`. */
export function isGapAfter({ movements }: Gap, counter: Counter): boolean {
  return movements.some((movement) => movement.endMs > counter.sinceMs);
}

/** Applies `update` to the live counters and to those held for a confirmation or for Undo. */
export function mapAllCounters(
  { counters, captures, undoState }: Trip,
  update: (counter: Counter) => Counter,
): Pick<Trip, 'counters' | 'captures' | 'undoState'> {
  return {
    counters: mapCounters(counters, update),
    captures: { total: update(captures.total), partial: update(captures.partial) },
    undoState: undoState && { ...undoState, counters: mapCounters(undoState.counters, update) },
  };
}

export function startTrip(
  trip: Trip,
  details: Pick<Trip, 'id' | 'initialName' | 'startedAtMs' | 'calibrationFactor'>,
): Trip {
  if (trip.status !== 'idle') return trip;
  const counters = createCounters({
    ...createCounter(details.startedAtMs),
    isAwaitingStart: false,
  });
  return {
    ...trip,
    ...details,
    status: 'recording',
    counters,
    countingRequestedAtMs: details.startedAtMs,
  };
}

export function pauseTrip(trip: Trip): Trip {
  return trip.status === 'recording' ? { ...trip, status: 'paused', projection: null } : trip;
}

export function resumeTrip(trip: Trip, nowMs: number): Trip {
  if (trip.status !== 'paused') return trip;
  // Nothing before Resume is counted, so no later step spans an earlier tap.
  return {
    ...trip,
    ...mapAllCounters(trip, (counter) => ({ ...counter, isAwaitingStart: false })),
    modeHistory: { ...trip.modeHistory, previous: [] },
    status: 'recording',
    countingRequestedAtMs: nowMs,
  };
}

export function finishTrip(trip: Trip, nowMs: number): Trip {
  if (!isTripOpen(trip)) return trip;
  return { ...trip, status: 'finished', endedAtMs: Math.max(nowMs, trip.startedAtMs) };
}

export function stepNoteNumber(trip: Trip, change: number): Trip {
  return { ...trip, noteNumber: Math.max(0, trip.noteNumber + change) };
}
