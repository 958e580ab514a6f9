import {
  advanceCalibrationRun,
  createCalibrationRun,
  stopCalibrationRun,
} from '../../core/calibration/calibrationRun';
import { getFormatter } from '../../core/format/formatter';
import type { Fix } from '../../core/gps/fix';
import { getCurrentFix, receiveFixes } from '../../core/gps/receiver';
import type { Stage } from '../../core/regularity/stage';
import { createStageRun, replaceStage, type StageStart } from '../../core/regularity/stageRun';
import { getEffectiveFactor, resolveLanguage } from '../../core/settings/settings';
import { advanceTrip } from '../../core/trip/advanceTrip';
import { armStage, reconcileStageRun } from '../../core/trip/stageCommands';
import {
  finishTrip,
  IDLE_TRIP,
  isTripOpen,
  pauseTrip,
  resumeTrip,
  startTrip,
  type Trip,
} from '../../core/trip/trip';
import type { Query } from '../../db/database';
import { loadOpenTrip } from '../../db/repositories/recordingRepository';
import type { ServiceContext } from '../context';
import type { TripWriter } from './tripWriter';

/** The only writer of the session store. Every change is in memory at once and then saved. */
export interface RecordingService {
  /** Reopens the stored open trip, paused. */
  restoreTrip(): Promise<void>;
  /** Resolves when the attempt to save the fixes has ended. */
  handleFixes(fixes: readonly Fix[]): Promise<void>;
  /** `extraQuery` runs in the transaction that saves the changed trip. */
  updateTrip(update: (trip: Trip, nowMs: number) => Trip, extraQuery?: Query<void>): void;
  /** Starts a trip, or resumes the paused one. */
  startRecording(): void;
  pauseRecording(): void;
  /** Resolves with the finished trip's id when the attempt to save it has ended. */
  finishTrip(): Promise<string>;
  /** True if a trip is open and uses another factor than the settings now give. */
  hasOutdatedTripFactor(): boolean;
  applyCalibrationToTrip(): void;
  startCalibrationRun(): void;
  stopCalibrationRun(): void;
  discardCalibrationRun(): void;
  /** `stage.rows` must be valid. */
  startStage(stage: Stage, start: StageStart): void;
  /** Does nothing unless `stage.id` is the running stage. `stage.rows` must be valid. */
  updateRunningStage(stage: Stage): void;
  endStage(): void;
}

export function createRecordingService(
  { database, i18n, platform, stores }: ServiceContext,
  writer: TripWriter,
): RecordingService {
  const { session, settings } = stores;

  function handleFixes(fixes: readonly Fix[]): Promise<void> {
    const options = settings.getState();
    let { trip, calibrationRun } = session.getState();
    const { receiver, steps } = receiveFixes(
      session.getState().receiver,
      fixes,
      platform.getNowMs(),
      options.accuracyFilterM,
    );
    for (const step of steps) {
      const previousTrip = trip;
      trip = advanceTrip(trip, step, options);
      if (trip !== previousTrip) writer.enqueue(previousTrip, trip);
      calibrationRun &&= advanceCalibrationRun(calibrationRun, step);
    }
    session.setState({ receiver, trip, calibrationRun });
    return writer.flush();
  }

  function updateTrip(update: (trip: Trip, nowMs: number) => Trip, extraQuery?: Query<void>): void {
    const nowMs = platform.getNowMs();
    const previousTrip = session.getState().trip;
    const { rallyClockOffsetMs } = settings.getState();
    const trip = reconcileStageRun(
      previousTrip,
      update(previousTrip, nowMs),
      nowMs,
      rallyClockOffsetMs,
    );
    if (trip.status !== 'idle') writer.enqueue(previousTrip, trip, extraQuery);
    session.setState({ trip: trip.status === 'finished' ? IDLE_TRIP : trip });
    void writer.flush();
  }

  function resetReferencePosition(): void {
    session.setState(({ receiver }) => ({ receiver: { ...receiver, shouldResetReference: true } }));
  }

  function createTripName(nowMs: number): string {
    const { language, unit } = settings.getState();
    const { formatDate } = getFormatter(
      resolveLanguage(language, platform.deviceLanguageCodes),
      unit,
    );
    return i18n.t('common.defaultTripName', { date: formatDate(nowMs) });
  }

  function startRecording(): void {
    if (session.getState().trip.status === 'recording') return;
    resetReferencePosition();
    stores.interaction.setState({ isTripRecovered: false });
    updateTrip((trip, nowMs) =>
      trip.status === 'paused'
        ? resumeTrip(trip, nowMs)
        : startTrip(trip, {
            id: platform.createId(),
            initialName: createTripName(nowMs),
            startedAtMs: nowMs,
            calibrationFactor: getEffectiveFactor(settings.getState()),
          }),
    );
  }

  return {
    handleFixes,
    updateTrip,
    startRecording,
    pauseRecording: () => updateTrip(pauseTrip),

    async restoreTrip() {
      const trip = await database.read(loadOpenTrip);
      if (!trip) return;
      session.setState({ trip });
      if (trip.status !== 'recording') return;
      stores.interaction.setState({ isTripRecovered: true });
      updateTrip(pauseTrip);
    },

    async finishTrip() {
      const tripId = session.getState().trip.id;
      updateTrip(finishTrip);
      stores.interaction.setState({
        feedback: null,
        isTripRecovered: false,
        isBackgroundWarningDismissed: false,
      });
      await writer.flush();
      return tripId;
    },

    hasOutdatedTripFactor() {
      const { trip } = session.getState();
      return isTripOpen(trip) && trip.calibrationFactor !== getEffectiveFactor(settings.getState());
    },
    applyCalibrationToTrip() {
      const calibrationFactor = getEffectiveFactor(settings.getState());
      updateTrip((trip) => (isTripOpen(trip) ? { ...trip, calibrationFactor } : trip));
    },
    startCalibrationRun() {
      resetReferencePosition();
      session.setState({ calibrationRun: createCalibrationRun(platform.getNowMs()) });
    },
    stopCalibrationRun() {
      const nowMs = platform.getNowMs();
      const { calibrationRun, receiver } = session.getState();
      if (!calibrationRun) return;
      const hasCurrentFix = getCurrentFix(receiver, nowMs) !== null;
      session.setState({
        calibrationRun: stopCalibrationRun(calibrationRun, nowMs, hasCurrentFix),
      });
    },
    discardCalibrationRun: () => session.setState({ calibrationRun: null }),

    startStage(stage, start) {
      startRecording();
      stores.interaction.setState({ feedback: null });
      const stageRun = createStageRun(platform.createId(), stage, start);
      updateTrip((trip, nowMs) => armStage(trip, stageRun, nowMs));
    },
    updateRunningStage: (stage) =>
      updateTrip((trip) =>
        trip.stageRun?.stage.id === stage.id
          ? { ...trip, stageRun: replaceStage(trip.stageRun, stage) }
          : trip,
      ),
    endStage: () => updateTrip((trip) => ({ ...trip, stageRun: null })),
  };
}
