import initSqlJs, { type Database } from 'sql.js';
import type { SqlConnection } from '../../src/platform/sqlConnection';

/** Real SQLite in memory, for Node. */
export async function createSqlJsDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs();
  return new sqlJs.Database();
}

/** Closing the connection keeps `database`, which stands for the file. */
export function connectToSqlJs(database: Database): SqlConnection {
  return {
    execute: async (sql) => void database.exec(sql),
    run: async (sql, parameters) => void database.run(sql, parameters),
    async getAll<Row>(sql: string, parameters: Parameters<SqlConnection['getAll']>[1]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => Promise.resolve(),
  };
}
