import * as fc from 'fast-check';
import type { ExportPoint } from '../../src/core/export/exportFormat';
import { createFileName } from '../../src/core/export/fileName';
import { EXPORT_FORMAT_NAMES, EXPORT_FORMATS } from '../../src/core/export/formats';
import { createTrackSerializer } from '../../src/core/export/trackSerializer';
import {
  formatAltitude,
  formatLatitude,
  formatLongitude,
  formatTimestamp,
} from '../../src/core/export/xml';
import { parseExport } from '../support/trips';

const POINT: ExportPoint = { lat: 41, lon: -8, altM: 620, timestampMs: 0, segmentIndex: 0 };

const location = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 179.9, noNaN: true }),
  altM: fc.option(fc.double({ min: -400, max: 9000, noNaN: true })),
  timestampMs: fc.integer({ min: 0, max: 4e12 }),
});
const track = fc
  .array(fc.array(location, { minLength: 2, maxLength: 5 }), { minLength: 1, maxLength: 4 })
  .map((segments) =>
    segments.map((points, segmentIndex) => points.map((point) => ({ ...point, segmentIndex }))),
  );
/** Any UTF-16 code units, so also control characters and lone surrogates. */
const anyText = fc.string({
  unit: fc.oneof(
    fc.constantFrom('<', '>', '&', '"', "'", ']]>', '\0', '\ud83d', '\uffff', '🏁', '/', '.', ' '),
    fc.integer({ min: 0, max: 0xfffc }).map((code) => String.fromCharCode(code)),
  ),
  maxLength: 200,
});

describe.each(EXPORT_FORMAT_NAMES)('%s', (formatName) => {
  const format = EXPORT_FORMATS[formatName];

  function serializeTrack(pages: ExportPoint[][], name = 'Trip') {
    const serializer = createTrackSerializer(format, name);
    const body = pages.map(serializer.serializePage).join('') + serializer.serializeEnd();
    return format.formatHeader(name, 0) + body + format.footer;
  }

  function readBackWaypointText(description: string) {
    const waypoint = format.formatWaypoint({ ...POINT, name: 'WP1', comment: '', description });
    const text = format.formatHeader('Trip', 0) + waypoint + format.footer;
    return parseExport(formatName, text).waypoints[0]!.text;
  }

  test('text that looks like an entity is read back as it was typed', () => {
    expect(readBackWaypointText('R&amp;D &lt;3')).toBe('R&amp;D &lt;3');
  });

  test('every segment and position is read back within the rounding', () => {
    fc.assert(
      fc.property(track, (segments) => {
        const expected = segments.map((points) =>
          points.map(({ lon, lat, altM }) => [
            expect.closeTo(lon, 6),
            expect.closeTo(lat, 6),
            ...(altM === null ? [] : [expect.closeTo(altM, 0.9)]),
          ]),
        );
        expect(parseExport(formatName, serializeTrack(segments)).segments).toEqual(expected);
      }),
    );
  });

  test('the text does not depend on where a page ends', () => {
    fc.assert(
      fc.property(track, fc.nat(20), (segments, splitIndex) => {
        const points = segments.flat();
        const pages = [points.slice(0, splitIndex), points.slice(splitIndex)];
        expect(serializeTrack(pages)).toBe(serializeTrack([points]));
      }),
    );
  });

  test('any trip name gives well-formed XML that survives UTF-8', () => {
    fc.assert(
      fc.property(anyText, (name) => {
        const text = serializeTrack([[POINT, POINT]], name);
        expect(parseExport(formatName, text).segments).toHaveLength(1);
        expect(Buffer.from(text).toString()).toBe(text);
        expect(text).not.toMatch(/[^\t\n\u0020-\ufffd]/);
      }),
    );
  });

  test('markup, quotes and emoji in a waypoint stay text', () => {
    const text = `<b>"Ford"</b> & 'gate' ]]> 🏁`;
    expect(readBackWaypointText(text)).toBe(text);
  });

  test('control characters and lone surrogates are dropped from a waypoint', () => {
    expect(readBackWaypointText('a\0b\u001bc\ud83dd')).toBe('abcd');
  });

  test('a track with no points writes no track', () => {
    expect(parseExport(formatName, serializeTrack([])).tracks).toEqual([]);
  });
});

test('a KML segment of one point repeats it, because a LineString needs two', () => {
  const serializer = createTrackSerializer(EXPORT_FORMATS.kml, 'Trip');
  const text = serializer.serializePage([POINT]) + serializer.serializeEnd();
  expect(text).toContain('-8.0000000,41.0000000,620.0\n'.repeat(2));
});

test('timestamps equal toISOString, within a minute and across minutes', () => {
  const offsetsMs = fc.array(fc.double({ min: 0, max: 150_000, noNaN: true }));
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 4e12 }), offsetsMs, (startMs, offsets) => {
      for (const timestampMs of offsets.map((offsetMs) => startMs + offsetMs)) {
        expect(formatTimestamp(timestampMs)).toBe(new Date(timestampMs).toISOString());
      }
    }),
  );
});

test('a tiny latitude has no exponent', () => {
  expect(formatLatitude(0.0000005)).toBe('0.0000005');
});

test.each([180, 179.99999996])('longitude %d is written as -180', (lon) => {
  expect(formatLongitude(lon)).toBe('-180.0000000');
});

test('an altitude that would need an exponent is omitted', () => {
  expect(formatAltitude(1e21)).toBeNull();
});

test.each([
  ['Alvão trails', 'Alvão trails.gpx'],
  ['1/2 09:38 <A & B>', '1-2 09-38 -A & B-.gpx'],
  ['.hidden', 'hidden.gpx'],
  ['', 'Etapa.gpx'],
])('the trip name %j gives the file name %j', (name, expected) => {
  expect(createFileName(name, 'gpx')).toBe(expected);
});

test('any trip name gives one visible path segment with the extension', () => {
  fc.assert(
    fc.property(anyText, (name) => {
      expect(createFileName(name, 'kml')).toMatch(/^(?!\.)[^/\\:*?"<>|\p{Cs}\0\n]+\.kml$/u);
    }),
  );
});

test('a name of 4-byte characters fits in 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('🏁'.repeat(200), 'gpx'))).toBeLessThanOrEqual(255);
});
