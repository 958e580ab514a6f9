import { createVehicle } from '../../dev/simulation/vehicle';
import type { Fix } from '../../src/core/gps/fix';
import { INITIAL_RECEIVER, receiveFixes } from '../../src/core/gps/receiver';
import { advanceTrip } from '../../src/core/trip/advanceTrip';
import { IDLE_TRIP, startTrip } from '../../src/core/trip/trip';

export const FIRST_FIX_MS = Date.UTC(2027, 0, 10, 10);

/** One fix per second: the first at the origin, and one after each step. */
export function createFixes(stepsM: number[]): Fix[] {
  const vehicle = createVehicle();
  return [0, ...stepsM].map((stepM, index) => {
    vehicle.advance(stepM);
    return vehicle.createFix(FIRST_FIX_MS + index * 1000, stepM);
  });
}

export function createSteadyFixes(stepCount: number, stepM = 25): Fix[] {
  return createFixes(Array(stepCount).fill(stepM));
}

export function changeFix(fixes: Fix[], index: number, changes: Partial<Fix>): Fix[] {
  return fixes.with(index, { ...fixes[index]!, ...changes });
}

/** Records `fixes`, received one per second unless `getReceiptMs` says otherwise. */
export function recordFixes(
  fixes: Fix[],
  {
    logIntervalS = 1,
    getReceiptMs = (_fix: Fix, index: number) => FIRST_FIX_MS + index * 1000,
  } = {},
) {
  let receiver = INITIAL_RECEIVER;
  let trip = startTrip(IDLE_TRIP, {
    id: 'trip',
    initialName: 'Trip',
    startedAtMs: FIRST_FIX_MS,
    calibrationFactor: 1,
  });
  const trips = fixes.map((fix, index) => {
    const delivery = receiveFixes(receiver, [fix], getReceiptMs(fix, index), 20);
    receiver = delivery.receiver;
    for (const step of delivery.steps) {
      trip = advanceTrip(trip, step, { logIntervalS, rallyClockOffsetMs: 0 });
    }
    return trip;
  });
  return { trip, trips, receiver };
}
