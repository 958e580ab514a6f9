import * as fc from 'fast-check';
import { computeRunStatistics, downsampleDeviations } from '../../src/core/regularity/runReview';

function createSamples(...points: [distanceM: number, deviationS: number][]) {
  return points.map(([distanceM, deviationS]) => ({ distanceM, deviationS }));
}

const samplesArbitrary = fc
  .array(fc.integer({ min: -300, max: 300 }), { minLength: 2, maxLength: 200, size: 'max' })
  .map((tenths) =>
    tenths.map((value, index) => ({ distanceM: index * 10, deviationS: value / 10 })),
  );

test('the share within ±1 s is weighted by distance, not by sample count', () => {
  const samples = createSamples([0, 0], [900, 1], [925, 3], [950, 3], [975, 3], [1000, 3]);
  expect(computeRunStatistics(samples)?.withinToleranceFraction).toBeCloseTo(0.9, 9);
});

test('the part of an interval that crosses the tolerance band counts', () => {
  const samples = createSamples([0, -4], [100, 4]);
  expect(computeRunStatistics(samples)?.withinToleranceFraction).toBeCloseTo(0.25, 9);
});

test('time ahead and time behind do not cancel in the mean', () => {
  expect(computeRunStatistics(createSamples([0, -4], [100, 4]))?.meanDeviationS).toBeCloseTo(2, 9);
});

test('the worst deviation keeps its sign and distance', () => {
  const samples = createSamples([0, 0], [100, 2], [200, -3], [300, 1]);
  expect(computeRunStatistics(samples)?.worstSample).toEqual({ distanceM: 200, deviationS: -3 });
});

test('a run that covered no distance has no statistics', () => {
  expect(computeRunStatistics(createSamples([0, -12]))).toBeNull();
});

test('a further sample on the line between two others changes no statistic', () => {
  fc.assert(
    fc.property(samplesArbitrary, (samples) => {
      const [first, second] = samples;
      const midpoint = { distanceM: 5, deviationS: (first!.deviationS + second!.deviationS) / 2 };
      const expected = computeRunStatistics(samples)!;
      expect(computeRunStatistics([first!, midpoint, ...samples.slice(1)])).toEqual({
        meanDeviationS: expect.closeTo(expected.meanDeviationS, 9),
        withinToleranceFraction: expect.closeTo(expected.withinToleranceFraction, 9),
        worstSample: expected.worstSample,
      });
    }),
  );
});

test('downsampling keeps at most maxCount samples', () => {
  fc.assert(
    fc.property(samplesArbitrary, (samples) => {
      expect(downsampleDeviations(samples, 20).length).toBeLessThanOrEqual(20);
    }),
  );
});

test('downsampling keeps the ends and the extremes', () => {
  const summarizeSamples = (samples: readonly { deviationS: number }[]) => {
    const values = samples.map(({ deviationS }) => deviationS);
    return [samples[0], samples.at(-1), Math.min(...values), Math.max(...values)];
  };
  fc.assert(
    fc.property(samplesArbitrary, (samples) => {
      expect(summarizeSamples(downsampleDeviations(samples, 20))).toEqual(
        summarizeSamples(samples),
      );
    }),
  );
});
