import type { Waypoint } from '../../core/trip/waypoint';
import type { SqlConnection } from '../../platform/sqlConnection';

/** SQLite reads a negative LIMIT as no limit. */
const ALL_WAYPOINTS = { afterSequenceNumber: 0, limit: -1 };

export function listWaypoints(
  connection: SqlConnection,
  tripId: string,
  { afterSequenceNumber, limit } = ALL_WAYPOINTS,
): Promise<Waypoint[]> {
  return connection.getAll(
    `SELECT id, trip_id AS tripId, sequence_number AS sequenceNumber, note_number AS noteNumber,
       timestamp_ms AS timestampMs, lat, lon, alt_m AS altM, total_distance_m AS totalDistanceM,
       partial_distance_m AS partialDistanceM, text
     FROM waypoints
     WHERE trip_id = ? AND sequence_number > ?
     ORDER BY sequence_number
     LIMIT ?`,
    [tripId, afterSequenceNumber, limit],
  );
}

export function updateWaypointText(
  connection: SqlConnection,
  waypointId: string,
  text: string,
): Promise<void> {
  return connection.run('UPDATE waypoints SET text = ? WHERE id = ?', [text, waypointId]);
}

export function deleteWaypoint(connection: SqlConnection, waypointId: string): Promise<void> {
  return connection.run('DELETE FROM waypoints WHERE id = ?', [waypointId]);
}
