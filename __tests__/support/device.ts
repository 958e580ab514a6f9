import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { connectToSqlJs, createSqlJsDatabase } from '../../dev/fakes/sqlJsConnection';
import { createVehicle, type VehicleOptions } from '../../dev/simulation/vehicle';
import type { Settings } from '../../src/core/settings/settings';
import { convertToMps } from '../../src/core/units';
import { createServices } from '../../src/services/createServices';

export const START_TIME = new Date('2027-01-10T10:00:00Z');

export interface DeviceOptions extends VehicleOptions {
  settings?: Partial<Settings>;
}

/** A simulated phone in a car: real SQLite, fake timers, and storage that outlives the app. */
export async function createDevice({ settings, ...vehicleOptions }: DeviceOptions = {}) {
  jest.useRealTimers();
  const database = await createSqlJsDatabase();
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  const connection = connectToSqlJs(database);
  const platform = createFakePlatform(connection);
  if (settings) platform.state.storedItems.set('settings', JSON.stringify(settings));
  const vehicle = createVehicle(vehicleOptions);

  async function advanceTime(durationMs: number) {
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  async function emitFix(speedKmh = 0) {
    await platform.location.emitFixes([
      vehicle.createFix(Date.now(), convertToMps(speedKmh, 'km')),
    ]);
    await advanceTime(0);
  }

  /** Covers `distanceM` at a steady speed with a fix every second, and is still moving after it. */
  async function driveAtSpeed(distanceM: number, speedKmh = 90) {
    const speedMps = convertToMps(speedKmh, 'km');
    await emitFix(speedKmh);
    for (let remainingM = distanceM; remainingM > 1e-9; remainingM -= speedMps) {
      const stepM = Math.min(speedMps, remainingM);
      await advanceTime(Math.round((1000 * stepM) / speedMps));
      vehicle.advance(stepM);
      await emitFix(speedKmh);
    }
  }

  /** Stands still with a fix every second. */
  async function parkCar(durationS: number) {
    for (let secondIndex = 0; secondIndex < durationS; secondIndex++) {
      await advanceTime(1000);
      await emitFix();
    }
  }

  return {
    platform,
    connection,
    vehicle,
    advanceTime,
    emitFix,
    driveAtSpeed,
    parkCar,

    /** Covers exactly `distanceM` from a standstill to a standstill. */
    async driveDistance(distanceM: number, speedKmh = 90) {
      await parkCar(1);
      await driveAtSpeed(distanceM, speedKmh);
      await parkCar(1);
    },

    /** Moves with no fixes, as in a tunnel. */
    async driveWithoutSignal(distanceM: number, durationS: number) {
      await advanceTime(durationS * 1000);
      vehicle.advance(distanceM);
    },

    /** Makes every write that needs a new database page fail, as on a full disk. */
    fillDisk: () => connection.execute('PRAGMA max_page_count = 1'),
    freeDisk: () => connection.execute('PRAGMA max_page_count = 1000000'),

    /** Starts the services as a new process would. */
    async launchServices() {
      const services = createServices(platform);
      await services.start();
      return services;
    },
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
