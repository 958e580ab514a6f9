import type { Outline } from '../../core/trip/outline';
import type { TripSummary } from '../../core/trip/summary';
import type { SqlConnection } from '../../platform/sqlConnection';

type TripRow = Omit<TripSummary, 'outline'> & { outline: string };

const SELECT_TRIPS = `
  SELECT id, name, status, started_at_ms AS startedAtMs, ended_at_ms AS endedAtMs,
    calibration_factor AS calibrationFactor, driven_m AS drivenM, moving_time_s AS movingTimeS,
    max_speed_mps AS maxSpeedMps, ascent_m AS ascentM, descent_m AS descentM,
    point_count AS pointCount, outline,
    (SELECT count(*) FROM waypoints WHERE trip_id = trips.id) AS waypointCount
  FROM trips`;

function parseTripRow(row: TripRow): TripSummary {
  return {
    ...row,
    // Parsed on access, because a long list draws only the outlines of its visible rows.
    get outline() {
      return (JSON.parse(row.outline) as Outline).positions;
    },
  };
}

/** The open trip first, then the newest. */
export async function listTrips(connection: SqlConnection): Promise<TripSummary[]> {
  const rows = await connection.getAll<TripRow>(
    `${SELECT_TRIPS} ORDER BY status = 'finished', started_at_ms DESC, rowid DESC`,
    [],
  );
  return rows.map(parseTripRow);
}

export async function findTrip(
  connection: SqlConnection,
  tripId: string,
): Promise<TripSummary | null> {
  const [row] = await connection.getAll<TripRow>(`${SELECT_TRIPS} WHERE id = ?`, [tripId]);
  return row ? parseTripRow(row) : null;
}

export async function updateTripName(
  connection: SqlConnection,
  tripId: string,
  name: string,
): Promise<void> {
  const rows = await connection.getAll('UPDATE trips SET name = ? WHERE id = ? RETURNING id', [
    name,
    tripId,
  ]);
  if (rows.length === 0) throw new Error(`No stored trip has tripId ${tripId}`);
}

/** Foreign keys delete the trip's points, waypoints and stage runs. */
export function deleteTrip(connection: SqlConnection, tripId: string): Promise<void> {
  return connection.run('DELETE FROM trips WHERE id = ?', [tripId]);
}
