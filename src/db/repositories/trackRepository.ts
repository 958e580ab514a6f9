import type { ExportPoint } from '../../core/export/exportFormat';
import type { SampledPoint } from '../../core/trip/trackSample';
import type { SqlConnection } from '../../platform/sqlConnection';

/** One primary-key lookup per index, so the time does not depend on the length of the track. */
export function listPointsByIndex(
  connection: SqlConnection,
  tripId: string,
  pointIndexes: readonly number[],
): Promise<SampledPoint[]> {
  return connection.getAll(
    `SELECT segment_index AS segmentIndex, lat, lon, alt_m AS altM, speed_mps AS speedMps,
       driven_m AS drivenM
     FROM track_points
     WHERE trip_id = ? AND point_index IN (SELECT value FROM json_each(?))
     ORDER BY point_index`,
    [tripId, JSON.stringify(pointIndexes)],
  );
}

type PointTuple = [
  segmentIndex: number,
  timestampMs: number,
  lat: number,
  lon: number,
  altM: number | null,
];

/**
 * `endIndex` is exclusive. The range is read as one JSON value, which takes half the time of
 * passing each column of each row from SQLite to JavaScript.
 */
export async function listPointRange(
  connection: SqlConnection,
  tripId: string,
  startIndex: number,
  endIndex: number,
): Promise<ExportPoint[]> {
  const rows = await connection.getAll<{ points: string }>(
    `SELECT json_group_array(json_array(segment_index, timestamp_ms, lat, lon, alt_m)) AS points
     FROM (
       SELECT * FROM track_points
       WHERE trip_id = ? AND point_index >= ? AND point_index < ?
       ORDER BY point_index
     )`,
    [tripId, startIndex, endIndex],
  );
  const tuples = JSON.parse(rows[0]?.points ?? '[]') as PointTuple[];
  return tuples.map(([segmentIndex, timestampMs, lat, lon, altM]) => ({
    segmentIndex,
    timestampMs,
    lat,
    lon,
    altM,
  }));
}
