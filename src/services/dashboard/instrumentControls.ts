import { formatCoordinates, getNextCoordinateFormat } from '../../core/geo/coordinates';
import { getCurrentFix } from '../../core/gps/receiver';
import type { Settings } from '../../core/settings/settings';
import type { Timers } from '../../core/settings/timers';
import { resetStopwatch, toggleStopwatch } from '../../core/time/stopwatch';
import { isTripOpen } from '../../core/trip/trip';
import type { Waypoint } from '../../core/trip/waypoint';
import { insertWaypoint } from '../../db/repositories/recordingRepository';
import type { ServiceContext } from '../context';
import type { RecordingService } from '../recording/recordingService';
import type { StoredRecord } from '../storedRecord';
import type { FeedbackService } from './feedbackService';
import { createGuardedReset } from './guardedReset';

/** The dashboard's commands that leave the counters alone. */
export interface InstrumentControls {
  addWaypoint(): void;
  showSplit(): void;
  toggleStopwatch(): void;
  pressResetStopwatch(): void;
  /** `startTimeMs` is on the rally clock. Null clears it. */
  setStartTime(startTimeMs: number | null): void;
  toggleTarget(targetIndex: number): void;
  setTargetSpeed(targetIndex: number, speed: number): void;
  cycleCoordinateFormat(): void;
  copyCoordinates(): Promise<void>;
}

interface Dependencies {
  recording: RecordingService;
  feedback: FeedbackService;
  settings: StoredRecord<Settings>;
  timers: StoredRecord<Timers>;
}

export function createInstrumentControls(
  context: ServiceContext,
  { recording, feedback, settings, timers }: Dependencies,
): InstrumentControls {
  const { platform, stores } = context;
  let stopwatchFirstTapMs = 0;
  const registerStopwatchTap = createGuardedReset(context, 'stopwatch', (nowMs) => {
    stopwatchFirstTapMs = nowMs;
  });

  function addWaypoint(): void {
    const { trip, receiver } = stores.session.getState();
    if (!isTripOpen(trip)) return;
    const fix = getCurrentFix(receiver, platform.getNowMs());
    if (!fix) return feedback.showFeedback({ kind: 'waypointRefused' });

    const { totalM, partialM } = stores.readings.getState();
    const sequenceNumber = trip.nextWaypointNumber;
    const waypoint: Waypoint = {
      id: platform.createId(),
      tripId: trip.id,
      sequenceNumber,
      noteNumber: trip.noteNumber,
      timestampMs: fix.timestampMs,
      lat: fix.lat,
      lon: fix.lon,
      altM: fix.altM,
      totalDistanceM: totalM,
      partialDistanceM: partialM,
      text: '',
    };
    recording.updateTrip(
      (current) => ({ ...current, nextWaypointNumber: sequenceNumber + 1 }),
      (connection) => insertWaypoint(connection, waypoint),
    );
    feedback.showFeedback({ kind: 'waypointSaved', sequenceNumber, totalM });
  }

  return {
    addWaypoint,
    showSplit() {
      const { totalM, partialM } = stores.readings.getState();
      const rallyTimeMs = platform.getNowMs() + stores.settings.getState().rallyClockOffsetMs;
      feedback.showFeedback({ kind: 'split', totalM, partialM, rallyTimeMs });
    },
    toggleStopwatch: () =>
      timers.update({
        stopwatch: toggleStopwatch(stores.timers.getState().stopwatch, platform.getNowMs()),
      }),
    pressResetStopwatch() {
      if (!registerStopwatchTap()) return;
      timers.update({
        stopwatch: resetStopwatch(stores.timers.getState().stopwatch, stopwatchFirstTapMs),
      });
    },
    setStartTime(startTimeMs) {
      timers.update({ startTimeMs });
      const { visibleTiles } = stores.settings.getState();
      if (startTimeMs !== null && !visibleTiles.includes('startTime')) {
        settings.update({ visibleTiles: ['startTime', ...visibleTiles] });
      }
    },
    toggleTarget(targetIndex) {
      const isActive = stores.settings.getState().activeTargetIndex === targetIndex;
      settings.update({ activeTargetIndex: isActive ? null : targetIndex });
    },
    setTargetSpeed: (targetIndex, speed) =>
      settings.update({
        targetSpeeds: stores.settings
          .getState()
          .targetSpeeds.map((current, index) => (index === targetIndex ? speed : current)),
        hasEditedTargetSpeed: true,
      }),
    cycleCoordinateFormat: () =>
      settings.update({
        coordinateFormat: getNextCoordinateFormat(stores.settings.getState().coordinateFormat),
      }),
    async copyCoordinates() {
      const fix = stores.session.getState().receiver.odometer?.lastFix;
      const text = fix && formatCoordinates(fix, stores.settings.getState().coordinateFormat);
      if (!text) return;
      await platform.clipboard.setText(text);
      feedback.showFeedback({ kind: 'coordinatesCopied' });
    },
  };
}
