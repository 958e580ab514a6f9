import type { RecordedSample } from '../../core/regularity/runReview';
import type { Stage } from '../../core/regularity/stage';
import type { SqlConnection } from '../../platform/sqlConnection';

export interface RecordedRun {
  id: string;
  /** The table as it was during the run. */
  stage: Stage;
  startTimeMs: number;
  /** Null unless the run reached the stage's last distance. */
  resultS: number | null;
}

export async function listRuns(connection: SqlConnection, tripId: string): Promise<RecordedRun[]> {
  const runs = await connection.getAll<Omit<RecordedRun, 'stage'> & { stage: string }>(
    `SELECT id, stage, start_time_ms AS startTimeMs, result_s AS resultS FROM stage_runs
     WHERE trip_id = ? ORDER BY rowid`,
    [tripId],
  );
  return runs.map((run) => ({ ...run, stage: JSON.parse(run.stage) as Stage }));
}

export function listRunSamples(
  connection: SqlConnection,
  runId: string,
): Promise<RecordedSample[]> {
  return connection.getAll<RecordedSample>(
    `SELECT distance_m AS distanceM, elapsed_s AS elapsedS FROM stage_samples
     WHERE run_id = ? ORDER BY distance_m`,
    [runId],
  );
}
