import { getSignalStatus } from '../../core/gps/receiver';
import { createSpeedTable, type SpeedTable } from '../../core/regularity/speedTable';
import type { Settings } from '../../core/settings/settings';
import { computeTripReadings } from '../../core/trip/readings';
import type { Unsubscribe } from '../../platform/locationSource';
import type { ServiceContext } from '../context';

const TICK_INTERVAL_MS = 100;

/** Derives the readings store after every change of the session, and on ticks between fixes. */
export interface ReadingsService {
  refreshReadings(): void;
  /** Ticks while the app is visible, until the returned function is called. */
  startTicking(): Unsubscribe;
}

function createTargetTable({ targetSpeeds, activeTargetIndex, unit }: Settings): SpeedTable | null {
  const speed = activeTargetIndex === null ? undefined : targetSpeeds[activeTargetIndex];
  if (speed === undefined) return null;
  return createSpeedTable([{ endDistance: null, speed, pauseS: 0 }], unit);
}

export function createReadingsService({ platform, stores }: ServiceContext): ReadingsService {
  function refreshReadings(): void {
    const nowMs = platform.getNowMs();
    const { trip, receiver } = stores.session.getState();
    const settings = stores.settings.getState();
    stores.readings.setState({
      nowMs,
      signalStatus: getSignalStatus(receiver, nowMs),
      ...computeTripReadings(trip, nowMs, {
        targetTable: createTargetTable(settings),
        rallyClockOffsetMs: settings.rallyClockOffsetMs,
      }),
    });
  }

  function startTicking(): Unsubscribe {
    let intervalId: ReturnType<typeof setInterval> | undefined;
    const restartInterval = (): void => {
      clearInterval(intervalId);
      if (platform.lifecycle.getState() === 'background') return;
      refreshReadings();
      intervalId = setInterval(refreshReadings, TICK_INTERVAL_MS);
    };
    restartInterval();
    const unsubscribe = platform.lifecycle.subscribe(restartInterval);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }

  stores.session.subscribe(refreshReadings);
  stores.settings.subscribe(refreshReadings);
  stores.timers.subscribe(refreshReadings);
  return { refreshReadings, startTicking };
}
