import type { DraftRow, StageDraft } from '../../core/regularity/stage';
import type { SqlConnection } from '../../platform/sqlConnection';

type StoredStage = Omit<StageDraft, 'rows'> & { rows: string };

function parseStage(stage: StoredStage): StageDraft {
  return { ...stage, rows: JSON.parse(stage.rows) as DraftRow[] };
}

/** In order of creation, which is usually the order of the rally. */
export async function listStages(connection: SqlConnection): Promise<StageDraft[]> {
  const stages = await connection.getAll<StoredStage>(
    'SELECT id, name, unit, rows FROM stages ORDER BY rowid',
    [],
  );
  return stages.map(parseStage);
}

export async function findStage(
  connection: SqlConnection,
  stageId: string,
): Promise<StageDraft | null> {
  const [stage] = await connection.getAll<StoredStage>(
    'SELECT id, name, unit, rows FROM stages WHERE id = ?',
    [stageId],
  );
  return stage ? parseStage(stage) : null;
}

export function saveStage(connection: SqlConnection, stage: StageDraft): Promise<void> {
  return connection.run(
    `INSERT INTO stages (id, name, unit, rows) VALUES (?1, ?2, ?3, ?4)
     ON CONFLICT (id) DO UPDATE SET name = ?2, unit = ?3, rows = ?4`,
    [stage.id, stage.name, stage.unit, JSON.stringify(stage.rows)],
  );
}

export function deleteStage(connection: SqlConnection, stageId: string): Promise<void> {
  return connection.run('DELETE FROM stages WHERE id = ?', [stageId]);
}
