import * as fc from 'fast-check';
import { createVehicle } from '../../dev/simulation/vehicle';
import type { Fix } from '../../src/core/gps/fix';
import { getSignalStatus } from '../../src/core/gps/receiver';
import { computeAverageSpeedMps } from '../../src/core/trip/average';
import {
  changeFix,
  createFixes,
  createSteadyFixes,
  FIRST_FIX_MS,
  recordFixes,
} from '../support/fixes';

const STEP_M = 25;
const steady = createSteadyFixes(100, STEP_M);
const getDrivenM = (fixes: Fix[]) => recordFixes(fixes).trip.drivenM;
const removeFixes = (startIndex: number, count: number) => steady.toSpliced(startIndex, count);

describe('bad fixes on a steady drive of 2,500 m', () => {
  test.each<[string, Fix[]]>([
    ['duplicated fixes', steady.flatMap((fix) => [fix, fix])],
    [
      'a second listener that lags 2 s',
      steady.flatMap((fix, index) => [fix, steady[index - 2] ?? fix]),
    ],
    ['a late fix', steady.toSpliced(40, 1).toSpliced(60, 0, steady[40]!)],
    ['reordered fixes', steady.toSpliced(40, 2, steady[41]!, steady[40]!)],
    ['an impossibly distant fix', changeFix(steady, 50, { lat: 10 })],
    ['an impossibly distant first fix', changeFix(steady, 0, { lat: 10 })],
    ['an impossibly distant second fix', changeFix(steady, 1, { lat: 10 })],
    ['a NaN position', changeFix(steady, 50, { lat: NaN })],
    ['a NaN timestamp', changeFix(steady, 50, { timestampMs: NaN })],
    ['a NaN accuracy', changeFix(steady, 50, { accuracyM: NaN })],
    ['a NaN speed', changeFix(steady, 50, { speedMps: NaN })],
    ['fixes with no speed', steady.map((fix) => ({ ...fix, speedMps: null }))],
    ['a redelivered batch', steady.toSpliced(50, 0, ...steady.slice(42, 50))],
  ])('%s: the distance is within two steps', (_description, fixes) => {
    expect(Math.abs(getDrivenM(fixes) - 2500)).toBeLessThanOrEqual(2 * STEP_M + 0.01);
  });

  test('a batch that is redelivered again 15 s later is not counted', () => {
    const batch = steady.slice(20, 50);
    const fixes = [...steady.slice(0, 50), ...batch, ...batch];
    const getReceiptMs = (_fix: Fix, index: number) =>
      FIRST_FIX_MS + Math.min(index, 49) * 1000 + (index >= 80 ? 15_000 : 0);
    expect(recordFixes(fixes, { getReceiptMs }).trip.drivenM).toBeCloseTo(49 * STEP_M);
  });

  test('no bad position or timestamp stops the counting for good', () => {
    const fault = fc.oneof(
      fc.record({ lat: fc.double(), lon: fc.double() }),
      fc.record({ timestampMs: fc.double() }),
      fc.record({
        timestampMs: fc.integer({ min: -1e9, max: 1e9 }).map((ms) => FIRST_FIX_MS + ms),
      }),
      fc.record({
        timestampMs: fc.integer({ min: 0, max: 130_000 }).map((ms) => FIRST_FIX_MS + ms),
      }),
    );
    fc.assert(
      fc.property(fc.nat(60), fault, (index, changes) => {
        const { trips } = recordFixes(changeFix(steady, index, changes));
        const getTotalM = (tripIndex: number) => trips[tripIndex]!.counters.total.countedM;
        expect(getTotalM(100) - getTotalM(80)).toBeCloseTo(20 * STEP_M);
      }),
    );
  });
});

describe('distance', () => {
  test('on clean data it equals the sum of the steps', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 3, max: 80 }), { maxLength: 60 }), (stepsM) => {
        const expectedM = stepsM.reduce((sumM, stepM) => sumM + stepM, 0);
        expect(getDrivenM(createFixes(stepsM))).toBeCloseTo(expectedM, 3);
      }),
    );
  });

  test('it never decreases, whatever the noise', () => {
    fc.assert(
      fc.property(fc.nat(1000), fc.nat(15), (seed, noiseM) => {
        const vehicle = createVehicle({ seed });
        const fixes = steady.map(({ timestampMs }) => ({
          ...vehicle.createFix(timestampMs, seed % 5, noiseM),
          accuracyM: 5,
        }));
        const distancesM = recordFixes(fixes).trips.map((trip) => trip.drivenM);
        expect(distancesM).toEqual(distancesM.toSorted((first, second) => first - second));
      }),
      { numRuns: 30 },
    );
  });

  test('jitter while parked adds nothing', () => {
    const vehicle = createVehicle();
    expect(
      getDrivenM(steady.map(({ timestampMs }) => vehicle.createFix(timestampMs, 0, 0.9))),
    ).toBe(0);
  });

  test('noise of 4 m at a standstill is not summed', () => {
    const vehicle = createVehicle();
    const fixes = steady.map(({ timestampMs }) => vehicle.createFix(timestampMs, 0, 4));
    expect(getDrivenM(fixes)).toBeLessThan(8);
  });

  test('a kilometre at 5 km/h counts although the reported speed is 0', () => {
    const fixes = createSteadyFixes(720, 1000 / 720).map((fix) => ({ ...fix, speedMps: 0 }));
    expect(getDrivenM(fixes)).toBeGreaterThan(980);
  });

  test.each([20.1, -1, null])('a fix with accuracy %s is rejected', (accuracyM) => {
    expect(getDrivenM(changeFix(steady, 100, { accuracyM }))).toBeCloseTo(2475);
  });

  test('a fix with an accuracy equal to the filter is accepted', () => {
    expect(getDrivenM(changeFix(steady, 100, { accuracyM: 20 }))).toBeCloseTo(2500);
  });

  test('a gap of 60 s is counted as a straight line', () => {
    expect(getDrivenM(removeFixes(21, 59))).toBeGreaterThan(2200);
  });

  test('a gap of 61 s adds nothing', () => {
    expect(getDrivenM(removeFixes(21, 60))).toBeCloseTo(39 * STEP_M);
  });

  test('a gap of 61 s adds no moving time', () => {
    expect(recordFixes(removeFixes(21, 60)).trip.movingTimeS).toBe(39);
  });

  test('a gap that implies more than 300 km/h is not remembered', () => {
    const fixes = [steady[0]!, steady[1]!, { ...steady[90]!, lat: 10 }];
    expect(recordFixes(fixes).trip.skippedM).toBe(0);
  });
});

describe('speed', () => {
  test('without a reported speed, one long step does not double the maximum', () => {
    const fixes = createFixes([20, 20, 20, 20, 20, 40, 0, 20]).map((fix) => ({
      ...fix,
      speedMps: null,
    }));
    expect(recordFixes(fixes).trip.maxSpeedMps).toBeCloseTo(24);
  });

  test('a reported speed above 300 km/h is replaced by the derived one', () => {
    expect(recordFixes(changeFix(steady, 50, { speedMps: 90 })).trip.maxSpeedMps).toBeCloseTo(25);
  });

  test('an inaccurate fix does not set the maximum', () => {
    const fixes = changeFix(steady, 50, { speedMps: 60, accuracyM: 50 });
    expect(recordFixes(fixes).trip.maxSpeedMps).toBe(25);
  });

  test('moving time excludes stops', () => {
    expect(recordFixes(createFixes([10, 10, 0, 0, 0, 10])).trip.movingTimeS).toBe(3);
  });

  test('an average never exceeds the maximum speed', () => {
    fc.assert(
      fc.property(
        fc.array(fc.double({ min: 0, max: 40, noNaN: true }), { maxLength: 40 }),
        (stepsM) => {
          const { trip } = recordFixes(createFixes(stepsM));
          expect(computeAverageSpeedMps(trip, trip.maxSpeedMps, 1) ?? 0).toBeLessThanOrEqual(
            trip.maxSpeedMps,
          );
        },
      ),
    );
  });
});

describe('signal status', () => {
  const lastReceiptMs = FIRST_FIX_MS + 100_000;

  test.each([
    [4999, 'good'],
    [5000, 'lost'],
  ])('%i ms after the last fix it is %s', (delayMs, expectedStatus) => {
    expect(getSignalStatus(recordFixes(steady).receiver, lastReceiptMs + delayMs)).toBe(
      expectedStatus,
    );
  });

  test('it is timed from receipt, not from the fix’s own clock', () => {
    const fixes = steady.map((fix) => ({ ...fix, timestampMs: fix.timestampMs - 300_000 }));
    expect(getSignalStatus(recordFixes(fixes).receiver, lastReceiptMs)).toBe('good');
  });
});
