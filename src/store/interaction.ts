export type Correction = 'resetPartial' | 'resetTotal' | 'setTotal' | 'nudge' | 'addGap';

/** A brief answer to a tap. */
export type Feedback =
  | { kind: 'waypointSaved'; sequenceNumber: number; totalM: number }
  | { kind: 'waypointRefused' }
  | { kind: 'coordinatesCopied' }
  | { kind: 'split'; totalM: number; partialM: number; rallyTimeMs: number }
  | { kind: 'corrected'; correction: Correction; previousTotalM: number; previousPartialM: number };

export type ResetTarget = 'partial' | 'total' | 'stopwatch';

export interface Interaction {
  feedback: Feedback | null;
  /** The resets that wait for their second tap. */
  armedResets: Record<ResetTarget, boolean>;
  /** Dialogs, sheets and menus that are open. */
  overlayCount: number;
  /** The trip was recording when the app last ended, and has not been resumed. */
  isTripRecovered: boolean;
  isBackgroundWarningDismissed: boolean;
}

export const INITIAL_INTERACTION: Interaction = {
  feedback: null,
  armedResets: { partial: false, total: false, stopwatch: false },
  overlayCount: 0,
  isTripRecovered: false,
  isBackgroundWarningDismissed: false,
};

/** Failures that the user is told about. A write fault lasts until a retry succeeds. */
export interface Faults {
  tripWrite: boolean;
  settingsWrite: boolean;
  timersWrite: boolean;
  action: boolean;
}

export const INITIAL_FAULTS: Faults = {
  tripWrite: false,
  settingsWrite: false,
  timersWrite: false,
  action: false,
};

export function getVisibleFault(faults: Faults): keyof Faults | undefined {
  return (['action', 'tripWrite', 'settingsWrite', 'timersWrite'] as const).find(
    (name) => faults[name],
  );
}
