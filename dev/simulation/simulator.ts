import { createStore, type StoreApi } from 'zustand/vanilla';
import { convertToMps } from '../../src/core/units';
import type { LocationSource, Unsubscribe } from '../../src/platform/locationSource';
import type { FakeLocationSource } from '../fakes/fakeLocationSource';
import { createVehicle, getTouringSpeedMps } from './vehicle';

const FIX_INTERVAL_MS = 1000;
const NOISE_M = 0.8;
const WEAK_ACCURACY_M = 45;

export interface SimulatorState {
  /** `automatic` stands until a measurement starts. `exact` covers `remainingM` with no noise. */
  motion: 'automatic' | 'parked' | 'touring' | 'exact';
  speedKmh: number;
  remainingM: number;
  signal: 'good' | 'weak' | 'none' | 'device';
}

export interface Simulator {
  store: StoreApi<SimulatorState>;
  departIfAutomatic(): void;
  driveExactly(distanceM: number): void;
  /** Passes on the real receiver's fixes until another signal is chosen. */
  switchToDevice(): Promise<void>;
}

/** Drives a simulated car in real time and feeds its fixes to `location`. */
export function createSimulator(
  location: FakeLocationSource,
  deviceSource: LocationSource,
): Simulator {
  const vehicle = createVehicle();
  const store = createStore<SimulatorState>(() => ({
    motion: 'automatic',
    speedKmh: 55,
    remainingM: 0,
    signal: 'good',
  }));
  let touringTimeS = 0;
  let unsubscribeDevice: Unsubscribe | null = null;

  /** Moves the car by one second, and returns its speed. */
  function advanceVehicle(): number {
    const { motion, speedKmh, remainingM } = store.getState();
    const speedMps = convertToMps(speedKmh, 'km');
    let stepM = 0;
    if (motion === 'touring') {
      stepM = getTouringSpeedMps(speedMps, touringTimeS++);
    } else if (motion === 'exact') {
      stepM = Math.min(speedMps, remainingM);
      store.setState({ remainingM: remainingM - stepM, motion: stepM > 0 ? 'exact' : 'parked' });
    }
    vehicle.advance(stepM);
    return stepM;
  }

  function emitFix(): void {
    const speedMps = advanceVehicle();
    const { motion, signal } = store.getState();
    if (signal === 'none' || signal === 'device') return;
    const fix = vehicle.createFix(Date.now(), speedMps, motion === 'touring' ? NOISE_M : 0);
    const isWeak = signal === 'weak';
    location.emitSatellites({ usedCount: isWeak ? 4 : 14, inViewCount: 23 });
    void location.emitFixes([isWeak ? { ...fix, accuracyM: WEAK_ACCURACY_M } : fix]);
  }

  setInterval(emitFix, FIX_INTERVAL_MS);
  store.subscribe(({ signal }) => {
    if (signal === 'device') return;
    unsubscribeDevice?.();
    unsubscribeDevice = null;
  });

  return {
    store,
    departIfAutomatic() {
      if (store.getState().motion === 'automatic') store.setState({ motion: 'touring' });
    },
    driveExactly: (distanceM) => store.setState({ motion: 'exact', remainingM: distanceM }),
    async switchToDevice() {
      if (unsubscribeDevice || (await deviceSource.requestPermission()) !== 'granted') return;
      store.setState({ signal: 'device' });
      unsubscribeDevice = await deviceSource.subscribe((fix) => void location.emitFixes([fix]));
    },
  };
}
