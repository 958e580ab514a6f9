import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../sqlConnection';

const DATABASE_NAME = 'etapa.db';

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await database.runAsync(sql, parameters);
    },
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
