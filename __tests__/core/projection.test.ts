import * as fc from 'fast-check';
import type { Fix } from '../../src/core/gps/fix';
import { getDisplayedDistanceM } from '../../src/core/trip/display';
import type { Trip } from '../../src/core/trip/trip';
import { createFixes, createSteadyFixes, FIRST_FIX_MS, recordFixes } from '../support/fixes';

const getTotalM = (trip: Trip, elapsedMs: number) =>
  getDisplayedDistanceM(trip, trip.counters.total, FIRST_FIX_MS + elapsedMs);

test('between fixes the reading advances at the last speed', () => {
  expect(getTotalM(recordFixes(createSteadyFixes(4)).trip, 4400)).toBeCloseTo(110);
});

test('after 2 s with no fix the reading returns to the measured distance', () => {
  expect(getTotalM(recordFixes(createSteadyFixes(4)).trip, 6001)).toBeCloseTo(100);
});

test('a difference of minutes between the two clocks does not affect the reading', () => {
  const fixes = createSteadyFixes(4).map((fix) => ({
    ...fix,
    timestampMs: fix.timestampMs + 300_000,
  }));
  expect(getTotalM(recordFixes(fixes).trip, 4400)).toBeCloseTo(110);
});

test('after a sudden stop the reading is the measured distance', () => {
  expect(getTotalM(recordFixes(createFixes([25, 25, 0])).trip, 3500)).toBeCloseTo(50);
});

test('the reading never steps backwards while the car accelerates and brakes', () => {
  const accelerations = fc.array(fc.double({ min: -6, max: 4, noNaN: true }), { maxLength: 40 });
  fc.assert(
    fc.property(accelerations, (changesMps) => {
      let speedMps = 20;
      const stepsM = changesMps.map(
        (changeMps) => (speedMps = Math.min(60, Math.max(3, speedMps + changeMps))),
      );
      const readingsM = recordFixes(createFixes(stepsM)).trips.flatMap((trip, second) =>
        [0, 100, 500, 900].map((ms) => getTotalM(trip, second * 1000 + ms)),
      );
      const stepsBack = readingsM.filter(
        (readingM, index) => readingM < readingsM[index - 1]! - 1e-6,
      );
      expect(stepsBack).toEqual([]);
    }),
  );
});

test('a fix that is delivered late is projected from the instant it was taken', () => {
  const getReceiptMs = (fix: Fix, index: number) => fix.timestampMs + (index === 4 ? 900 : 0);
  expect(getTotalM(recordFixes(createSteadyFixes(4), { getReceiptMs }).trip, 6400)).toBeCloseTo(
    160,
  );
});
