import * as fc from 'fast-check';
import { COORDINATE_FORMATS, formatCoordinates } from '../../src/core/geo/coordinates';
import { formatHeading, getCompassPoint } from '../../src/core/geo/heading';

const anyPosition = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  ['DD', '48.85840°N 2.29450°E'],
  ['DM', "48°51.504'N 2°17.670'E"],
  ['DMS', `48°51'30.2"N 2°17'40.2"E`],
  ['UTM', '31U 448252 5411954'],
  ['MGRS', '31U DQ 48252 11954'],
] as const)('48.8584, 2.2945 in %s', (format, expectedText) => {
  expect(formatCoordinates({ lat: 48.8584, lon: 2.2945 }, format)).toBe(expectedText);
});

test.each([
  ['DM', "11°00.000'S 11°00.000'W"],
  ['DMS', `11°00'00.0"S 11°00'00.0"W`],
] as const)('%s rounds before splitting', (format, expectedText) => {
  expect(formatCoordinates({ lat: -10.999999, lon: -10.999999 }, format)).toBe(expectedText);
});

// The expected values are from GeographicLib's GeoConvert.
test.each([
  ['west of the Norwegian zone', 56, 2.999999, '31V 499999 6206079'],
  ['inside the Norwegian zone', 63.999999, 3, '32V 206857 7110827'],
  ['north of the Norwegian zone', 64, 5.999999, '31W 646695 7100467'],
  ['on a central meridian', 55.999999, 3, '31U 500000 6206079'],
])('UTM %s', (_description, lat, lon, expectedText) => {
  expect(formatCoordinates({ lat, lon }, 'UTM')).toBe(expectedText);
});

test.each([
  [8.9, '31X'],
  [9, '33X'],
  [21, '35X'],
  [33, '37X'],
  [42, '38X'],
])('longitude %d in Svalbard is in zone %s', (lon, expectedZone) => {
  expect(formatCoordinates({ lat: 78, lon }, 'UTM')?.slice(0, 3)).toBe(expectedZone);
});

test('a southern northing counts from 10,000 km at the equator', () => {
  expect(formatCoordinates({ lat: -0.000001, lon: 3 }, 'UTM')).toBe('31M 500000 9999999');
});

test.each([84.01, -80.01])('latitude %d has no grid reference', (lat) => {
  expect([
    formatCoordinates({ lat, lon: 0 }, 'UTM'),
    formatCoordinates({ lat, lon: 0 }, 'MGRS'),
  ]).toEqual([null, null]);
});

test('no position makes a format throw or print NaN', () => {
  fc.assert(
    fc.property(anyPosition, fc.constantFrom(...COORDINATE_FORMATS), (position, format) => {
      expect(formatCoordinates(position, format) ?? '').not.toMatch(/NaN|undefined/);
    }),
    { numRuns: 500 },
  );
});

test('DMS reads back within 0.05 seconds of arc', () => {
  fc.assert(
    fc.property(anyPosition, (position) => {
      const [, degrees, minutes, seconds] = /^(\d+)°([0-5]\d)'([0-5]\d\.\d)"/
        .exec(formatCoordinates(position, 'DMS')!)!
        .map(Number);
      const errorS = degrees! * 3600 + minutes! * 60 + seconds! - Math.abs(position.lat) * 3600;
      expect(Math.abs(errorS)).toBeLessThan(0.0501);
    }),
  );
});

test.each([
  [7, '007°', 'n'],
  [214, '214°', 'sw'],
  [359.6, '000°', 'n'],
])('heading %d reads %s %s', (headingDeg, expectedText, expectedPoint) => {
  expect([formatHeading(headingDeg), getCompassPoint(headingDeg)]).toEqual([
    expectedText,
    expectedPoint,
  ]);
});
