import * as fc from 'fast-check';
import { computeProfile } from '../../src/core/drawing/profile';
import { fitProjection, formatRoutePaths } from '../../src/core/drawing/route';
import { listSampleIndexes } from '../../src/core/trip/trackSample';

const SIZE = { width: 200, height: 100 };

test('every position is projected inside the padded box', () => {
  const position = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(position, { minLength: 1 }), (positions) => {
      for (const { x, y } of positions.map(fitProjection(positions, SIZE, 10))) {
        expect(Math.abs(x - 100)).toBeLessThan(90.001);
        expect(Math.abs(y - 50)).toBeLessThan(40.001);
      }
    }),
  );
});

test('a route eastward across longitude 180 is drawn from left to right', () => {
  const positions = [179.9, 180, -179.9].map((lon) => ({ lat: -17, lon }));
  const xs = positions.map(fitProjection(positions, SIZE, 0)).map(({ x }) => x);
  expect(xs).toEqual([expect.closeTo(0), expect.closeTo(100), expect.closeTo(200)]);
});

test('a gap between segments is not drawn as driven', () => {
  const track = [0, 0, 1, 1].map((segmentIndex, lon) => ({ segmentIndex, lat: 0, lon }));
  expect(formatRoutePaths(track, ({ lon }) => ({ x: lon, y: 0 }))).toEqual({
    segmentPath: 'M0.0 0.0L1.0 0.0M2.0 0.0L3.0 0.0',
    gapPath: 'M1.0 0.0L2.0 0.0',
  });
});

test('an altitude profile spans the lowest to the highest known altitude', () => {
  const track = [300, null, 500].map((altM, index) => ({ altM, speedMps: 9, drivenM: index * 50 }));
  expect(computeProfile(track, 'altitude', 9)).toEqual({
    points: [
      { x: 0, y: 0 },
      { x: 1, y: 1 },
    ],
    valueRange: { min: 300, max: 500 },
    lengthM: 100,
  });
});

test("the speed axis ends at the trip's maximum, even if no sample has it", () => {
  const track = [0, 100].map((drivenM) => ({ altM: null, speedMps: 10, drivenM }));
  expect(computeProfile(track, 'speed', 25)?.valueRange).toEqual({ min: 0, max: 25 });
});

test('sample indexes are distinct, at most 1,000, and include both ends', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 1, max: 1500 }), fc.integer({ min: 1, max: 1e7 })),
      (pointCount) => {
        const indexes = listSampleIndexes(pointCount);
        expect(new Set(indexes).size).toBe(Math.min(pointCount, 1000));
        expect([indexes[0], indexes.at(-1)]).toEqual([0, pointCount - 1]);
      },
    ),
  );
});
