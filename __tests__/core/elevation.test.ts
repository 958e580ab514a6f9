import { advanceElevation, INITIAL_ELEVATION } from '../../src/core/trip/elevation';
import { createSteadyFixes, recordFixes } from '../support/fixes';

function measureElevation(altitudesM: (number | null)[], stepM = 10) {
  return altitudesM.reduce(
    (elevation, altM) => advanceElevation(elevation, stepM, altM),
    INITIAL_ELEVATION,
  );
}

const createLevel = (altM: number) => Array<number>(5).fill(altM);
const createSlope = (fromM: number, stepM: number) =>
  Array.from({ length: 100 }, (_, index) => fromM + index * stepM);

test('a climb in steps under 3 m is counted from the last counted level', () => {
  const { ascentM } = measureElevation([
    ...createLevel(0),
    ...createSlope(0, 1),
    ...createLevel(100),
  ]);
  expect(ascentM).toBeGreaterThan(97);
});

test('a descent is counted apart from the ascent', () => {
  expect(measureElevation([...createLevel(100), ...createLevel(50)])).toMatchObject({
    ascentM: 0,
    descentM: 50,
  });
});

test('a change under 3 m is not counted', () => {
  expect(measureElevation([...createLevel(100), ...createLevel(102.9)]).ascentM).toBe(0);
});

test('one outlier of 10 m is smoothed away', () => {
  expect(measureElevation([...createLevel(100), 110, ...createLevel(100)]).ascentM).toBe(0);
});

test('drift while parked is not counted', () => {
  expect(measureElevation(createSlope(0, 1), 0).ascentM).toBe(0);
});

test('an unknown altitude is not read as 0', () => {
  expect(measureElevation([...createLevel(500), null, null, ...createLevel(500)]).descentM).toBe(0);
});

test('a change of altitude during a long gap is not counted', () => {
  const fixes = createSteadyFixes(100).map((fix, index) => ({
    ...fix,
    altM: index < 50 ? 0 : 300,
  }));
  expect(recordFixes(fixes.toSpliced(15, 70)).trip.elevation.ascentM).toBe(0);
});
