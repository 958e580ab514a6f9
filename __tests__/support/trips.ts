import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import type { FeatureCollection, Geometry } from 'geojson';
import { insertSimulatedTrip, type TripPlan } from '../../dev/samples/simulatedTrip';
import type { ExportFormatName } from '../../src/core/export/formats';
import type { Services } from '../../src/services/createServices';
import { START_TIME, type Device } from './device';

/** Reads a file with an independent parser. Throws if it is not well-formed XML. */
export function parseExport(formatName: ExportFormatName, text: string) {
  const document = new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
  const { features }: FeatureCollection<Geometry | null> =
    formatName === 'gpx' ? gpx(document) : kml(document);
  const tracks = features.filter(({ geometry }) => geometry?.type !== 'Point');
  return {
    document,
    tracks,
    /** The `[lon, lat, altM?]` positions of each segment. */
    segments: tracks.flatMap(({ geometry }) => {
      if (geometry?.type === 'LineString') return [geometry.coordinates];
      return geometry?.type === 'MultiLineString' ? geometry.coordinates : [];
    }),
    waypoints: features.flatMap(({ geometry, properties }) =>
      geometry?.type === 'Point'
        ? [
            {
              position: geometry.coordinates,
              name: properties?.name,
              text: properties?.desc ?? properties?.description,
              comment: properties?.cmt ?? properties?.comment,
              time: properties?.time ?? properties?.timestamp,
            },
          ]
        : [],
    ),
  };
}

/** Stores a finished trip from the day before the test's clock. */
export function addTrip(services: Services, plan: Partial<TripPlan> = {}) {
  return insertSimulatedTrip(services, {
    name: 'Serra',
    startedAtMs: START_TIME.getTime() - 86_400_000,
    fixCount: 60,
    ...plan,
  });
}

export async function countRows({ connection }: Pick<Device, 'connection'>, tableName: string) {
  const [row] = await connection.getAll<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${tableName}`,
    [],
  );
  return row!.rowCount;
}

/** Records the row count of every later query that names `track_points`. */
export function spyOnTrackQueries({ connection }: Pick<Device, 'connection'>) {
  const rowCounts: number[] = [];
  const { getAll } = connection;
  jest.spyOn(connection, 'getAll').mockImplementation(async (sql, parameters) => {
    const rows = await getAll(sql, parameters);
    if (sql.includes('track_points')) rowCounts.push(rows.length);
    return rows;
  });
  return rowCounts;
}
