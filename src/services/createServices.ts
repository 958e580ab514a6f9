import { resolveLanguage, settingsSchema, type Settings } from '../core/settings/settings';
import { timersSchema } from '../core/settings/timers';
import { isTripOpen } from '../core/trip/trip';
import { createDatabase } from '../db/database';
import { createI18n } from '../i18n/createI18n';
import type { KeyPress, Platform } from '../platform/platform';
import { createStores, isMeasuring, type Session } from '../store/stores';
import type { ServiceContext } from './context';
import { createCounterControls, type CounterControls } from './dashboard/counterControls';
import { createFeedbackService, type FeedbackService } from './dashboard/feedbackService';
import { createInstrumentControls, type InstrumentControls } from './dashboard/instrumentControls';
import { createKeyHandler } from './dashboard/keyCommands';
import { createReadingsService, type ReadingsService } from './dashboard/readingsService';
import { createToneService } from './dashboard/toneService';
import { createLocationService, type LocationService } from './recording/locationService';
import { createRecordingService, type RecordingService } from './recording/recordingService';
import { createTripWriter } from './recording/tripWriter';
import { createStageService, type StageService } from './stages/stageService';
import { createStoredRecord, type StoredRecord } from './storedRecord';
import { createExportService, type ExportService } from './trips/exportService';
import { createTripService, type TripService } from './trips/tripService';

export interface Services extends ServiceContext {
  settings: StoredRecord<Settings>;
  recording: RecordingService;
  location: LocationService;
  readings: ReadingsService;
  feedback: FeedbackService;
  counters: CounterControls;
  instruments: InstrumentControls;
  trips: TripService;
  exports: ExportService;
  stages: StageService;
  handleKeyPress: (press: KeyPress) => void;
  /** Loads the stored state. It never rejects: the startup store holds the outcome. */
  start: () => Promise<void>;
  retryFailedWrites: () => Promise<void>;
  /** Ends subscriptions and timeouts, as the end of the process would. */
  dispose: () => void;
}

/** Composes the app outside React, because the background task runs with nothing mounted. */
export function createServices(platform: Platform): Services {
  const context = createContext(platform);
  const { stores } = context;

  const settings = createStoredRecord(context, {
    key: 'settings',
    store: stores.settings,
    schema: settingsSchema,
    faultName: 'settingsWrite',
  });
  const timers = createStoredRecord(context, {
    key: 'timers',
    store: stores.timers,
    schema: timersSchema,
    faultName: 'timersWrite',
  });
  const writer = createTripWriter(context);
  const recording = createRecordingService(context, writer);
  const location = createLocationService(context, recording);
  const readings = createReadingsService(context);
  const feedback = createFeedbackService(context);
  const tones = createToneService(context);
  const counters = createCounterControls(context, { recording, feedback, tones });
  const instruments = createInstrumentControls(context, { recording, feedback, settings, timers });
  const exports = createExportService(context, writer);
  followLanguageSetting(context);
  keepAwakeDuringTrip(context);

  async function start(): Promise<void> {
    stores.startup.setState({ status: 'loading' });
    try {
      await Promise.all([settings.load(), timers.load(), context.database.open()]);
      await recording.restoreTrip();
      await location.start();
      exports.deleteOldExports();
      stores.startup.setState({ status: 'ready' });
    } catch (error) {
      platform.logError(error);
      stores.startup.setState({ status: 'failed' });
    }
  }

  return {
    ...context,
    settings,
    recording,
    location,
    readings,
    feedback,
    counters,
    instruments,
    exports,
    trips: createTripService(context, writer),
    stages: createStageService(context, recording, writer),
    handleKeyPress: createKeyHandler(context, counters, instruments),
    start,
    async retryFailedWrites() {
      await Promise.all([writer.flush(), settings.save(), timers.save()]);
    },
    dispose() {
      location.dispose();
      tones.dispose();
      feedback.dispose();
    },
  };
}

function createContext(platform: Platform): ServiceContext {
  const stores = createStores(platform.getNowMs());
  return {
    platform,
    stores,
    database: createDatabase(platform.openDatabase),
    i18n: createI18n(resolveLanguage(null, platform.deviceLanguageCodes)),
    reportError(error) {
      platform.logError(error);
      stores.faults.setState({ action: true });
    },
  };
}

function followLanguageSetting({ i18n, platform, stores, reportError }: ServiceContext): void {
  stores.settings.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    i18n.changeLanguage(resolveLanguage(language, platform.deviceLanguageCodes)).catch(reportError);
  });
}

function keepAwakeDuringTrip({ platform, stores }: ServiceContext): void {
  const shouldStayAwake = (session: Session): boolean =>
    isTripOpen(session.trip) || isMeasuring(session);
  stores.session.subscribe((session, previous) => {
    if (shouldStayAwake(session) === shouldStayAwake(previous)) return;
    platform.setKeepAwake(shouldStayAwake(session)).catch(platform.logError);
  });
}
