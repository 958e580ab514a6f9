import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { isCalibrating, type CalibrationRun } from '../core/calibration/calibrationRun';
import { INITIAL_RECEIVER, type Receiver, type SignalStatus } from '../core/gps/receiver';
import { settingsSchema, type Settings } from '../core/settings/settings';
import { timersSchema, type Timers } from '../core/settings/timers';
import type { TripReadings } from '../core/trip/readings';
import { IDLE_TRIP, type Trip } from '../core/trip/trip';
import { INITIAL_FAULTS, INITIAL_INTERACTION, type Faults, type Interaction } from './interaction';
import { INITIAL_LOCATION_STATE, type LocationState } from './locationState';

export interface Session {
  receiver: Receiver;
  trip: Trip;
  calibrationRun: CalibrationRun | null;
}

/** What the dashboard shows at `nowMs`. */
export interface Readings extends TripReadings {
  nowMs: number;
  signalStatus: SignalStatus;
}

export interface Startup {
  status: 'loading' | 'ready' | 'failed';
}

export interface StoreStates {
  startup: Startup;
  settings: Settings;
  timers: Timers;
  session: Session;
  readings: Readings;
  location: LocationState;
  interaction: Interaction;
  faults: Faults;
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(nowMs: number): Stores {
  return {
    startup: createStore<Startup>(() => ({ status: 'loading' })),
    settings: createStore(() => v.parse(settingsSchema, {})),
    timers: createStore(() => v.parse(timersSchema, {})),
    session: createStore<Session>(() => ({
      receiver: INITIAL_RECEIVER,
      trip: IDLE_TRIP,
      calibrationRun: null,
    })),
    readings: createStore<Readings>(() => ({
      nowMs,
      signalStatus: 'searching',
      totalM: 0,
      partialM: 0,
      deviation: null,
      stage: null,
    })),
    location: createStore(() => INITIAL_LOCATION_STATE),
    interaction: createStore(() => INITIAL_INTERACTION),
    faults: createStore(() => INITIAL_FAULTS),
  };
}

/** True while fixes are needed even if the app is hidden. */
export function isMeasuring({ trip, calibrationRun }: Session): boolean {
  return trip.status === 'recording' || isCalibrating(calibrationRun);
}
