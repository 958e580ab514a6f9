import type { ExportFormat, ExportLocation } from './exportFormat';
import {
  formatAltitude,
  formatLatitude,
  formatLongitude,
  formatTextElement,
  formatTimestamp,
  XML_DECLARATION,
} from './xml';

const ROOT_START_TAG =
  '<gpx version="1.1" creator="Etapa" xmlns="http://www.topografix.com/GPX/1/1"' +
  ' xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"' +
  ' xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd">';

/** The schema fixes the order of the children: `ele`, `time`, then `textElements`. */
function formatLocation(tagName: string, location: ExportLocation, textElements: string): string {
  const altitude = formatAltitude(location.altM);
  return (
    `<${tagName} lat="${formatLatitude(location.lat)}" lon="${formatLongitude(location.lon)}">` +
    (altitude === null ? '' : `<ele>${altitude}</ele>`) +
    `<time>${formatTimestamp(location.timestampMs)}</time>${textElements}</${tagName}>\n`
  );
}

/** GPX 1.1 with one track. */
export const GPX_FORMAT: ExportFormat = {
  mimeType: 'application/gpx+xml',
  uniformTypeIdentifier: 'com.topografix.gpx',
  minSegmentPointCount: 1,
  formatHeader: (tripName, startedAtMs) =>
    `${XML_DECLARATION}${ROOT_START_TAG}\n<metadata>${formatTextElement('name', tripName)}` +
    `<time>${formatTimestamp(startedAtMs)}</time></metadata>\n`,
  formatWaypoint: (waypoint) =>
    formatLocation(
      'wpt',
      waypoint,
      formatTextElement('name', waypoint.name) +
        formatTextElement('cmt', waypoint.comment) +
        formatTextElement('desc', waypoint.description),
    ),
  formatTrackStart: (tripName) => `<trk>${formatTextElement('name', tripName)}\n`,
  formatSegmentStart: () => '<trkseg>\n',
  formatPoint: (point) => formatLocation('trkpt', point, ''),
  segmentEnd: '</trkseg>\n',
  trackEnd: '</trk>\n',
  footer: '</gpx>\n',
};
