import { createSpeedTable } from '../../core/regularity/speedTable';
import type { Stage } from '../../core/regularity/stage';
import type { StageRun, StageSample } from '../../core/regularity/stageRun';
import type { Outline } from '../../core/trip/outline';
import type { TrackPoint } from '../../core/trip/track';
import { IDLE_TRIP, isTripOpen, type Trip } from '../../core/trip/trip';
import type { Waypoint } from '../../core/trip/waypoint';
import type { SqlConnection } from '../../platform/sqlConnection';

/** The JSON in `trips.state`. It is written on every fix, so it omits the stage's table. */
type StoredState = Omit<Trip, 'outline' | 'captures' | 'undoState' | 'projection' | 'stageRun'> & {
  stageRun: Omit<StageRun, 'stage' | 'table'> | null;
};

function serializeState(trip: Trip): string {
  const { outline, captures, undoState, projection, stageRun, ...rest } = trip;
  const state: StoredState = {
    ...rest,
    stageRun: stageRun && {
      id: stageRun.id,
      start: stageRun.start,
      resultS: stageRun.resultS,
      lastSample: stageRun.lastSample,
      samplingResumesAtMs: stageRun.samplingResumesAtMs,
    },
  };
  return JSON.stringify(state);
}

/** The outline changes on few fixes, and is the largest part of a saved trip. */
const jsonByOutline = new WeakMap<Outline, string>();

function serializeOutline(outline: Outline): string {
  const json = jsonByOutline.get(outline) ?? JSON.stringify(outline);
  jsonByOutline.set(outline, json);
  return json;
}

/** Sets `name` on insert only, which keeps a rename of the open trip. */
export function saveTrip(connection: SqlConnection, trip: Trip): Promise<void> {
  return connection.run(
    `INSERT INTO trips (id, name, started_at_ms, status, ended_at_ms, calibration_factor, driven_m,
       moving_time_s, max_speed_mps, ascent_m, descent_m, point_count, outline, state)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13, ?14)
     ON CONFLICT (id) DO UPDATE SET status = ?4, ended_at_ms = ?5, calibration_factor = ?6,
       driven_m = ?7, moving_time_s = ?8, max_speed_mps = ?9, ascent_m = ?10, descent_m = ?11,
       point_count = ?12, outline = ?13, state = ?14`,
    [
      trip.id,
      trip.initialName,
      trip.startedAtMs,
      trip.status,
      trip.endedAtMs,
      trip.calibrationFactor,
      trip.drivenM,
      trip.movingTimeS,
      trip.maxSpeedMps,
      trip.elevation.ascentM,
      trip.elevation.descentM,
      trip.trackTail ? trip.trackTail.point.pointIndex + 1 : 0,
      serializeOutline(trip.outline),
      isTripOpen(trip) ? serializeState(trip) : null,
    ],
  );
}

export async function loadOpenTrip(connection: SqlConnection): Promise<Trip | null> {
  const [row] = await connection.getAll<{ state: string; outline: string; stage: string | null }>(
    `SELECT state, outline, stage FROM trips
     LEFT JOIN stage_runs ON stage_runs.id = json_extract(state, '$.stageRun.id')
     WHERE status <> 'finished'`,
    [],
  );
  if (!row) return null;
  const state = JSON.parse(row.state) as StoredState;
  const stage = row.stage === null ? null : (JSON.parse(row.stage) as Stage);
  return {
    ...IDLE_TRIP,
    ...state,
    outline: JSON.parse(row.outline) as Outline,
    stageRun:
      state.stageRun && stage
        ? { ...state.stageRun, stage, table: createSpeedTable(stage.rows, stage.unit) }
        : null,
  };
}

/** Replaces a provisional point that has the same `pointIndex`. */
export function saveTrackPoint(
  connection: SqlConnection,
  tripId: string,
  point: TrackPoint,
): Promise<void> {
  return connection.run(
    `INSERT OR REPLACE INTO track_points (trip_id, point_index, segment_index, timestamp_ms, lat,
       lon, alt_m, speed_mps, heading_deg, accuracy_m, driven_m)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      tripId,
      point.pointIndex,
      point.segmentIndex,
      point.timestampMs,
      point.lat,
      point.lon,
      point.altM,
      point.speedMps,
      point.headingDeg,
      point.accuracyM,
      point.drivenM,
    ],
  );
}

export function insertWaypoint(connection: SqlConnection, waypoint: Waypoint): Promise<void> {
  return connection.run(
    `INSERT INTO waypoints (id, trip_id, sequence_number, note_number, timestamp_ms, lat, lon,
       alt_m, total_distance_m, partial_distance_m, text)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      waypoint.id,
      waypoint.tripId,
      waypoint.sequenceNumber,
      waypoint.noteNumber,
      waypoint.timestampMs,
      waypoint.lat,
      waypoint.lon,
      waypoint.altM,
      waypoint.totalDistanceM,
      waypoint.partialDistanceM,
      waypoint.text,
    ],
  );
}

export function saveStageRun(
  connection: SqlConnection,
  tripId: string,
  run: StageRun,
): Promise<void> {
  return connection.run(
    `INSERT INTO stage_runs (id, trip_id, start_time_ms, stage, result_s) VALUES (?1, ?2, ?3, ?4, ?5)
     ON CONFLICT (id) DO UPDATE SET stage = ?4, result_s = ?5`,
    [run.id, tripId, run.start.timeMs, JSON.stringify(run.stage), run.resultS],
  );
}

/** Replaces the samples of an earlier pass over the same stretch, as after a wrong turn. */
export async function saveStageSample(
  connection: SqlConnection,
  runId: string,
  { previousDistanceM, distanceM, elapsedS }: StageSample,
): Promise<void> {
  await connection.run(
    'DELETE FROM stage_samples WHERE run_id = ? AND distance_m > ? AND distance_m <= ?',
    [runId, Math.min(previousDistanceM, distanceM), Math.max(previousDistanceM, distanceM)],
  );
  await connection.run(
    'INSERT OR REPLACE INTO stage_samples (run_id, distance_m, elapsed_s) VALUES (?, ?, ?)',
    [runId, distanceM, elapsedS],
  );
}
