import type { ExportFormat, ExportLocation } from './exportFormat';
import {
  formatAltitude,
  formatLatitude,
  formatLongitude,
  formatTextElement,
  formatTimestamp,
  XML_DECLARATION,
} from './xml';

/** KML orders a color as alpha, blue, green, red. */
const TRACK_STYLE =
  '<Style id="track"><LineStyle><color>fffeac4f</color><width>4</width></LineStyle></Style>';

/** An unknown altitude is omitted, because 0 would mean sea level. */
function formatTuple({ lat, lon, altM }: ExportLocation): string {
  const position = `${formatLongitude(lon)},${formatLatitude(lat)}`;
  const altitude = formatAltitude(altM);
  return altitude === null ? position : `${position},${altitude}`;
}

/**
 * KML 2.2 with one Placemark per segment: OsmAnd reads only the first line of a MultiGeometry, and
 * Google Earth Web does not draw `gx:Track`.
 */
export const KML_FORMAT: ExportFormat = {
  mimeType: 'application/vnd.google-earth.kml+xml',
  uniformTypeIdentifier: 'com.google.earth.kml',
  minSegmentPointCount: 2,
  formatHeader: (tripName) =>
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">\n` +
    `<Document>${formatTextElement('name', tripName)}\n${TRACK_STYLE}\n`,
  formatWaypoint: (waypoint) =>
    `<Placemark>${formatTextElement('name', waypoint.name)}` +
    formatTextElement('description', waypoint.description) +
    `<TimeStamp><when>${formatTimestamp(waypoint.timestampMs)}</when></TimeStamp>` +
    `<ExtendedData><Data name="comment">${formatTextElement('value', waypoint.comment)}</Data></ExtendedData>` +
    `<Point><coordinates>${formatTuple(waypoint)}</coordinates></Point></Placemark>\n`,
  formatTrackStart: () => '',
  formatSegmentStart(tripName, segmentIndex) {
    const name = segmentIndex === 0 ? tripName : `${tripName} (${segmentIndex + 1})`;
    return (
      `<Placemark>${formatTextElement('name', name)}<styleUrl>#track</styleUrl>` +
      '<LineString><tessellate>1</tessellate><coordinates>\n'
    );
  },
  formatPoint: (point) => `${formatTuple(point)}\n`,
  segmentEnd: '</coordinates></LineString></Placemark>\n',
  trackEnd: '',
  footer: '</Document>\n</kml>\n',
};
