/**
 * The migration at index N upgrades `user_version` N to N + 1. Append new ones, and never edit a
 * released one: a change to the JSON in `trips.state` or to stage rows needs a migration too.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('recording', 'paused', 'finished')),
    started_at_ms INTEGER NOT NULL,
    ended_at_ms INTEGER,
    calibration_factor REAL NOT NULL,
    driven_m REAL NOT NULL,
    moving_time_s REAL NOT NULL,
    max_speed_mps REAL NOT NULL,
    ascent_m REAL NOT NULL,
    descent_m REAL NOT NULL,
    point_count INTEGER NOT NULL,
    outline TEXT NOT NULL,
    state TEXT
  );

  CREATE TABLE track_points (
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    point_index INTEGER NOT NULL,
    segment_index INTEGER NOT NULL,
    timestamp_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    speed_mps REAL,
    heading_deg REAL,
    accuracy_m REAL NOT NULL,
    driven_m REAL NOT NULL,
    PRIMARY KEY (trip_id, point_index)
  ) WITHOUT ROWID;

  CREATE TABLE waypoints (
    id TEXT PRIMARY KEY,
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    sequence_number INTEGER NOT NULL,
    note_number INTEGER NOT NULL,
    timestamp_ms INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    alt_m REAL,
    total_distance_m REAL NOT NULL,
    partial_distance_m REAL NOT NULL,
    text TEXT NOT NULL,
    UNIQUE (trip_id, sequence_number)
  );
  `,
  `
  CREATE TABLE stages (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    unit TEXT NOT NULL CHECK (unit IN ('km', 'mi')),
    rows TEXT NOT NULL
  );

  CREATE TABLE stage_runs (
    id TEXT PRIMARY KEY,
    trip_id TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    stage TEXT NOT NULL,
    start_time_ms INTEGER NOT NULL,
    result_s REAL
  );
  CREATE INDEX stage_runs_by_trip ON stage_runs (trip_id);

  CREATE TABLE stage_samples (
    run_id TEXT NOT NULL REFERENCES stage_runs (id) ON DELETE CASCADE,
    distance_m REAL NOT NULL,
    elapsed_s REAL NOT NULL,
    PRIMARY KEY (run_id, distance_m)
  ) WITHOUT ROWID;
  `,
];
