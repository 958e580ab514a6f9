import type { ExportWaypoint } from '../../core/export/exportFormat';
import { EXPORT_FORMATS, type ExportFormatName } from '../../core/export/formats';
import { createTrackSerializer } from '../../core/export/trackSerializer';
import { getFormatter } from '../../core/format/formatter';
import type { TripSummary } from '../../core/trip/summary';
import type { Waypoint } from '../../core/trip/waypoint';
import { listPointRange } from '../../db/repositories/trackRepository';
import { listWaypoints } from '../../db/repositories/waypointRepository';
import type { ServiceContext } from '../context';

/** Small enough that fixes and taps are handled between two pages without a visible delay. */
export const POINT_PAGE_SIZE = 1000;
const WAYPOINT_PAGE_SIZE = 200;

export interface ExportOptions {
  formatName: ExportFormatName;
  includesTrack: boolean;
  includesWaypoints: boolean;
}

interface ExportChunk {
  text: string;
  /** The fraction of the export that is complete with this chunk. */
  progress: number;
}

function describeWaypoint({ i18n, stores }: ServiceContext, waypoint: Waypoint): ExportWaypoint {
  // A file has a decimal point in every language.
  const { formatDistance, unit } = getFormatter('en', stores.settings.getState().unit);
  const note = i18n.t('trips.waypoint.note', { number: waypoint.noteNumber });
  return {
    ...waypoint,
    // GPS units need unique names, and map apps show only the name.
    name: `WP${waypoint.sequenceNumber} ${waypoint.text}`.trim(),
    description: waypoint.text,
    comment: `${note}, ${formatDistance(waypoint.totalDistanceM)} ${unit}`,
  };
}

/** Reads one page per chunk. Points that an open trip gains meanwhile are left out. */
export async function* generateExportChunks(
  context: ServiceContext,
  trip: TripSummary,
  { formatName, includesTrack, includesWaypoints }: ExportOptions,
): AsyncGenerator<ExportChunk> {
  const { database } = context;
  const format = EXPORT_FORMATS[formatName];
  yield { text: format.formatHeader(trip.name, trip.startedAtMs), progress: 0 };

  let afterSequenceNumber = 0;
  while (includesWaypoints) {
    const page = { afterSequenceNumber, limit: WAYPOINT_PAGE_SIZE };
    const waypoints = await database.read((connection) => listWaypoints(connection, trip.id, page));
    const lastWaypoint = waypoints.at(-1);
    if (!lastWaypoint) break;
    const parts = waypoints.map((item) => format.formatWaypoint(describeWaypoint(context, item)));
    yield { text: parts.join(''), progress: 0 };
    afterSequenceNumber = lastWaypoint.sequenceNumber;
  }

  const serializer = createTrackSerializer(format, trip.name);
  const pointCount = includesTrack ? trip.pointCount : 0;
  for (let startIndex = 0; startIndex < pointCount; startIndex += POINT_PAGE_SIZE) {
    const endIndex = Math.min(startIndex + POINT_PAGE_SIZE, pointCount);
    const points = await database.read((connection) =>
      listPointRange(connection, trip.id, startIndex, endIndex),
    );
    if (points.length !== endIndex - startIndex) {
      throw new Error(`point_index ${startIndex} to ${endIndex - 1} has ${points.length} rows`);
    }
    yield { text: serializer.serializePage(points), progress: endIndex / pointCount };
  }
  yield { text: serializer.serializeEnd() + format.footer, progress: 1 };
}
