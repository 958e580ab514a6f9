import {
  addPastMovements,
  createCounter,
  createCounters,
  getReadingM,
  getSignedReadingM,
  mapCounters,
  type Counter,
  type Counters,
} from './counter';
import { getDisplayedCounter } from './display';
import { isGapAfter, stepNoteNumber, type CounterName, type Trip, type UndoState } from './trip';

export const UNDO_TIMEOUT_MS = 8000;

/** Marks the instant of a first tap. A later reset or Set total takes effect from that instant. */
export function captureCounter(trip: Trip, counterName: CounterName, nowMs: number): Trip {
  return { ...trip, captures: { ...trip.captures, [counterName]: createCounter(nowMs) } };
}

function replaceCounters(trip: Trip, counters: Counters, undoDetails?: Partial<UndoState>): Trip {
  return {
    ...trip,
    counters,
    undoState: {
      counters: trip.counters,
      gapsToRestore: [],
      noteNumberChange: 0,
      stageResultS: trip.stageRun?.resultS ?? null,
      ...undoDetails,
    },
  };
}

export function resetPartial(trip: Trip): Trip {
  return replaceCounters(trip, { ...trip.counters, partial: trip.captures.partial });
}

export function resetTotal(trip: Trip): Trip {
  return replaceCounters(trip, createCounters(trip.captures.total));
}

/** Makes Total read `distanceM` at the captured instant, plus what was driven since. */
export function setTotal(trip: Trip, distanceM: number): Trip {
  const total = { ...trip.captures.total, offsetM: distanceM };
  return replaceCounters(trip, { ...trip.counters, total });
}

export function advanceNoteAndResetPartial(trip: Trip, nowMs: number): Trip {
  const counters = { ...trip.counters, partial: createCounter(nowMs) };
  return replaceCounters(stepNoteNumber(trip, 1), counters, { noteNumberChange: 1 });
}

/**
 * Changes the displayed Partial by `changeM`, and Total too during a stage. Each stops at 0.
 * With `isContinuation`, Undo reverts the whole series of presses.
 */
export function nudgeCounters(
  trip: Trip,
  changeM: number,
  nowMs: number,
  isContinuation: boolean,
): Trip {
  const nudgeCounter = (counter: Counter): Counter => {
    const displayed = getDisplayedCounter(trip, counter, nowMs);
    const targetM = Math.max(0, getReadingM(displayed, trip.calibrationFactor) + changeM);
    const correctionM = targetM - getSignedReadingM(displayed, trip.calibrationFactor);
    return { ...counter, offsetM: counter.offsetM + correctionM };
  };
  const { total, partial, average } = trip.counters;
  const counters = {
    total: trip.stageRun ? nudgeCounter(total) : total,
    partial: nudgeCounter(partial),
    average,
  };
  return isContinuation ? { ...trip, counters } : replaceCounters(trip, counters);
}

function addGapsToCounter(trip: Trip, counter: Counter): Counter {
  return addPastMovements(
    counter,
    trip.gaps.flatMap((gap) => gap.movements),
  );
}

export function addGaps(trip: Trip): Trip {
  const counters = mapCounters(trip.counters, (counter) => addGapsToCounter(trip, counter));
  return { ...replaceCounters(trip, counters, { gapsToRestore: trip.gaps }), gaps: [] };
}

export function dismissGaps(trip: Trip): Trip {
  return { ...trip, gaps: [] };
}

/** What `addGaps` would change: Total, or Partial if Total was set after the gaps. */
export function getGapOfferM(trip: Trip): number {
  if (trip.gaps.length === 0) return 0;
  const getChangeM = (counter: Counter): number =>
    (addGapsToCounter(trip, counter).countedM - counter.countedM) * trip.calibrationFactor;
  return getChangeM(trip.counters.total) || getChangeM(trip.counters.partial);
}

/** The duration of the gaps that no reset or Set total has made obsolete. */
export function getGapOfferDurationMs({ gaps, counters }: Trip): number {
  return gaps
    .filter((gap) => isGapAfter(gap, counters.total) || isGapAfter(gap, counters.partial))
    .reduce((sumMs, gap) => sumMs + gap.durationMs, 0);
}

export function undoCorrection(trip: Trip): Trip {
  if (!trip.undoState) return trip;
  const { counters, gapsToRestore, noteNumberChange, stageResultS } = trip.undoState;
  const { stageRun } = trip;
  return {
    ...stepNoteNumber(trip, -noteNumberChange),
    counters,
    gaps: [...gapsToRestore, ...trip.gaps],
    stageRun: stageRun && { ...stageRun, resultS: stageResultS ?? stageRun.resultS },
    undoState: null,
  };
}
