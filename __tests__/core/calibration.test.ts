import { checkFactor, computeFactor } from '../../src/core/calibration/factor';
import { createCounter, getReadingM } from '../../src/core/trip/counter';

const createRun = (measuredM: number) => ({
  startedAtMs: 0,
  stoppedAtMs: 1,
  measuredM,
  hasLostSignal: false,
});

// Worked examples of rally clubs: cascadegeargrinders.com and carzero.freeservers.com.
test.each([
  [10_000, 9500, 14_250, 15_000],
  [22_364, 22_100, 10_000, 10_119.457],
])(
  'official %d m over measured %d m corrects %d m to %d m',
  (officialM, measuredM, rawM, expectedM) => {
    const result = computeFactor(createRun(measuredM), officialM);
    const factor = 'factor' in result ? result.factor : NaN;
    expect(getReadingM({ ...createCounter(0), countedM: rawM }, factor)).toBeCloseTo(expectedM, 3);
  },
);

test('the factor is official ÷ measured', () => {
  expect(computeFactor(createRun(11_310), 11_090)).toEqual({
    status: 'valid',
    factor: expect.closeTo(0.9805, 4),
  });
});

test.each([
  [0.8999, 'outOfRange'],
  [0.9, 'valid'],
  [1.1, 'valid'],
  [1.1001, 'outOfRange'],
])('factor %d is %s, and is not clamped', (factor, status) => {
  expect(checkFactor(factor)).toEqual({ status, factor });
});

test.each([
  [499, 'tooShort'],
  [500, 'valid'],
])('a run of %d m is %s', (measuredM, expectedStatus) => {
  expect(computeFactor(createRun(measuredM), 500).status).toBe(expectedStatus);
});
