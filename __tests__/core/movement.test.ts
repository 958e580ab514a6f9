import * as fc from 'fast-check';
import { COUNTING_MODES, splitByMode } from '../../src/core/trip/movement';

const MOTION = { startMs: 0, endMs: 1000, drivenM: 20, movingTimeS: 1 };
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

test('a step that spans a change of mode is divided by time', () => {
  const movements = splitByMode(MOTION, {
    current: 'reverse',
    previous: [{ mode: 'forward', untilMs: 250 }],
  });
  expect(movements.map((movement) => movement.countedM)).toEqual([5, -15]);
});

test('the parts of a step always add up to its driven distance', () => {
  const mode = fc.constantFrom(...COUNTING_MODES);
  const previous = fc
    .array(fc.record({ mode, untilMs: fc.integer({ min: -500, max: 1500 }) }))
    .map((changes) => changes.toSorted((first, second) => first.untilMs - second.untilMs));
  fc.assert(
    fc.property(fc.record({ current: mode, previous }), (history) => {
      expect(
        sumValues(splitByMode(MOTION, history).map((movement) => movement.drivenM)),
      ).toBeCloseTo(20);
    }),
  );
});
