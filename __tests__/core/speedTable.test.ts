import * as fc from 'fast-check';
import { classifyDeviation } from '../../src/core/regularity/deviationStatus';
import {
  computeDeviation,
  computeIdealTimeS,
  createSpeedTable,
} from '../../src/core/regularity/speedTable';
import { convertToMeters } from '../../src/core/units';

const createRow = (endDistance: number | null, speed: number, pauseS = 0) => ({
  endDistance,
  speed,
  pauseS,
});

// Worked examples of rally clubs: tsdmeter.com, jcna.com, historicroadrally.co.uk, classiccarpassion.com.
test.each([
  [4.32, 'km', 31, 501.67742],
  [0.1, 'mi', 30, 12],
  [3, 'mi', 30, 360],
  [0.1, 'mi', 24, 15],
  [6, 'km', 30, 720],
] as const)('%d %s at %d per hour takes %d s', (distance, unit, speed, expectedS) => {
  const table = createSpeedTable([createRow(null, speed)], unit);
  expect(computeIdealTimeS(table, convertToMeters(distance, unit))).toBeCloseTo(expectedS, 5);
});

test('the ideal time is the sum over the rows', () => {
  const table = createSpeedTable(
    [createRow(5.25, 31), createRow(10, 29.5), createRow(null, 17)],
    'km',
  );
  expect(computeIdealTimeS(table, 12_000)).toBeCloseTo(1612.87, 2);
});

test('a pause is added where its row begins', () => {
  const table = createSpeedTable([createRow(1, 36), createRow(2, 36, 30)], 'km');
  expect([computeIdealTimeS(table, 990), computeIdealTimeS(table, 1000)]).toEqual([99, 130]);
});

test('a car at its ideal time deviates by no distance', () => {
  const anyRow = fc.record({
    length: fc.integer({ min: 1, max: 9 }),
    speed: fc.integer({ min: 1, max: 250 }),
    pauseS: fc.nat(60),
  });
  fc.assert(
    fc.property(fc.array(anyRow, { minLength: 1 }), fc.nat(90_000), (rows, distanceM) => {
      let endDistance = 0;
      const table = createSpeedTable(
        rows.map(({ length, speed, pauseS }) => createRow((endDistance += length), speed, pauseS)),
        'km',
      );
      expect(
        computeDeviation(table, distanceM, computeIdealTimeS(table, distanceM)).distanceM,
      ).toBeCloseTo(0, 5);
    }),
  );
});

test.each([
  [0.49, 'onTime'],
  [-0.49, 'onTime'],
  [0.5, 'ahead'],
  [-0.5, 'behind'],
])('a deviation of %d s is %s', (deviationS, expectedStatus) => {
  expect(classifyDeviation(deviationS)).toBe(expectedStatus);
});
