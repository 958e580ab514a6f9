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

/** `endIndex` is exclusive. */
export function listPointRange(
  connection: SqlConnection,
  tripId: string,
  startIndex: number,
  endIndex: number,
): Promise<ExportPoint[]> {
  return connection.getAll(
    `SELECT segment_index AS segmentIndex, timestamp_ms AS timestampMs, lat, lon, alt_m AS altM
     FROM track_points
     WHERE trip_id = ? AND point_index >= ? AND point_index < ?
     ORDER BY point_index`,
    [tripId, startIndex, endIndex],
  );
}
