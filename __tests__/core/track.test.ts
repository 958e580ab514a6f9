import type { Fix } from '../../src/core/gps/fix';
import { changeFix, createSteadyFixes, FIRST_FIX_MS, recordFixes } from '../support/fixes';

/** The points as the database holds them: a later point replaces one with the same index. */
function listPoints(fixes: Fix[], logIntervalS = 1) {
  const points = recordFixes(fixes, { logIntervalS }).trips.map((trip) => trip.trackTail!.point);
  return [...new Map(points.map((point) => [point.pointIndex, point])).values()];
}

test('the logging interval thins the points and keeps the last fix', () => {
  const seconds = listPoints(createSteadyFixes(12), 5).map(
    (point) => (point.timestampMs - FIRST_FIX_MS) / 1000,
  );
  expect(seconds).toEqual([0, 5, 10, 12]);
});

test('the logging interval does not change the distance', () => {
  expect(recordFixes(createSteadyFixes(100), { logIntervalS: 30 }).trip.drivenM).toBeCloseTo(2500);
});

test('a fix that is a little early is stored', () => {
  const fixes = changeFix(createSteadyFixes(3), 1, { timestampMs: FIRST_FIX_MS + 950 });
  expect(listPoints(fixes)).toHaveLength(4);
});

test('a long gap starts a new segment', () => {
  const points = listPoints(createSteadyFixes(73).toSpliced(2, 70));
  expect(points.map((point) => point.segmentIndex)).toEqual([0, 0, 1, 1]);
});

test('a wrong first fix is replaced', () => {
  const points = listPoints(changeFix(createSteadyFixes(3), 0, { lat: 10 }));
  expect(points.map((point) => Math.round(point.lat))).toEqual([41, 41, 41]);
});

test('the outline stays small on a long trip', () => {
  expect(recordFixes(createSteadyFixes(5000)).trip.outline.positions.length).toBeLessThanOrEqual(
    96,
  );
});

test('a duplicated fix is stored once', () => {
  const { trips } = recordFixes(createSteadyFixes(3).flatMap((fix) => [fix, fix]));
  expect(trips.at(-1)!.trackTail).toBe(trips.at(-2)!.trackTail);
});
