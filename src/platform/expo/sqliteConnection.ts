import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { backupExclusion } from '../../../modules/backup-exclusion';
import type { SqlConnection } from '../sqlConnection';

const DATABASE_NAME = 'etapa.db';

export async function openSqliteConnection(
  logError: (error: unknown) => void,
): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // The directory exists only now. A failure must not lock the user out; the next launch retries.
  await backupExclusion?.excludeDirectory(defaultDatabaseDirectory).catch(logError);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
