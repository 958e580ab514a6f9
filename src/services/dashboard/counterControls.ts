import {
  addGaps,
  advanceNoteAndResetPartial,
  captureCounter,
  dismissGaps,
  nudgeCounters,
  resetPartial,
  resetTotal,
  setTotal,
  undoCorrection,
} from '../../core/trip/corrections';
import { changeMode, type CountingMode } from '../../core/trip/movement';
import { isTripOpen, stepNoteNumber, type CounterName, type Trip } from '../../core/trip/trip';
import { convertToMeters } from '../../core/units';
import type { Correction, Feedback } from '../../store/interaction';
import type { ServiceContext } from '../context';
import type { RecordingService } from '../recording/recordingService';
import type { FeedbackService } from './feedbackService';
import { createGuardedReset } from './guardedReset';
import type { ToneService } from './toneService';

/** In the displayed unit. */
export const NUDGE_DISTANCE = 0.01;

/** The commands that change the counters. Buttons and remote keys call the same ones. */
export interface CounterControls {
  pressResetPartial(): void;
  /** Returns true when the two taps are complete and the dialog should ask. */
  pressResetTotal(): boolean;
  confirmResetTotal(): void;
  /** Begins Set total, and returns Total at this instant. */
  captureTotal(): number;
  setTotal(distanceM: number): void;
  nudge(direction: 1 | -1): void;
  stepNote(direction: 1 | -1): void;
  setCountingMode(mode: CountingMode): void;
  addGaps(): void;
  dismissGaps(): void;
  undoCorrection(): void;
}

interface Dependencies {
  recording: RecordingService;
  feedback: FeedbackService;
  tones: ToneService;
}

export function createCounterControls(
  context: ServiceContext,
  { recording, feedback, tones }: Dependencies,
): CounterControls {
  const { stores } = context;
  const getTrip = (): Trip => stores.session.getState().trip;
  /** The readings at each counter's latest first tap. */
  const capturedReadings = {
    total: stores.readings.getState(),
    partial: stores.readings.getState(),
  };

  function captureReading(counterName: CounterName): void {
    recording.updateTrip((trip, nowMs) => captureCounter(trip, counterName, nowMs));
    capturedReadings[counterName] = stores.readings.getState();
  }

  function applyCorrection(
    correction: Correction,
    update: (trip: Trip, nowMs: number) => Trip,
    { totalM, partialM } = stores.readings.getState(),
  ): void {
    recording.updateTrip(update);
    feedback.showFeedback({
      kind: 'corrected',
      correction,
      previousTotalM: totalM,
      previousPartialM: partialM,
    });
  }

  /** The notice of the last nudge, while it is still shown. */
  function getNudgeFeedback(): Feedback | null {
    const shown = stores.interaction.getState().feedback;
    return shown?.kind === 'corrected' && shown.correction === 'nudge' ? shown : null;
  }

  const registerPartialTap = createGuardedReset(context, 'partial', () =>
    captureReading('partial'),
  );
  const registerTotalTap = createGuardedReset(context, 'total', () => captureReading('total'));

  return {
    pressResetPartial() {
      if (!isTripOpen(getTrip()) || !registerPartialTap()) return;
      applyCorrection('resetPartial', resetPartial, capturedReadings.partial);
      tones.playAlert('reset');
    },
    pressResetTotal: () => isTripOpen(getTrip()) && !getTrip().stageRun && registerTotalTap(),
    confirmResetTotal() {
      applyCorrection('resetTotal', resetTotal, capturedReadings.total);
      tones.playAlert('reset');
    },
    captureTotal() {
      captureReading('total');
      return capturedReadings.total.totalM;
    },
    setTotal: (distanceM) =>
      applyCorrection('setTotal', (trip) => setTotal(trip, distanceM), capturedReadings.total),

    nudge(direction) {
      if (!isTripOpen(getTrip())) return;
      const changeM = convertToMeters(direction * NUDGE_DISTANCE, stores.settings.getState().unit);
      const nudgeFeedback = getNudgeFeedback();
      if (nudgeFeedback) {
        recording.updateTrip((trip, nowMs) => nudgeCounters(trip, changeM, nowMs, true));
        feedback.showFeedback(nudgeFeedback);
      } else {
        applyCorrection('nudge', (trip, nowMs) => nudgeCounters(trip, changeM, nowMs, false));
      }
    },
    stepNote(direction) {
      const shouldReset = direction === 1 && stores.settings.getState().shouldNoteResetPartial;
      if (shouldReset && isTripOpen(getTrip())) {
        applyCorrection('resetPartial', advanceNoteAndResetPartial);
        tones.playAlert('reset');
      } else {
        recording.updateTrip((trip) => stepNoteNumber(trip, direction));
      }
    },
    setCountingMode: (mode) =>
      recording.updateTrip((trip, nowMs) => ({
        ...trip,
        modeHistory: changeMode(trip.modeHistory, mode, nowMs),
      })),
    addGaps: () => applyCorrection('addGap', addGaps),
    dismissGaps: () => recording.updateTrip(dismissGaps),
    undoCorrection() {
      recording.updateTrip(undoCorrection);
      feedback.dismissFeedback();
    },
  };
}
