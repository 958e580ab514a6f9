import { Mutex } from 'async-mutex';
import type { SqlConnection } from '../platform/sqlConnection';
import { MIGRATIONS } from './migrations';

export type Query<Result> = (connection: SqlConnection) => Promise<Result>;

/** One connection with serialized access, so that no query can slip into another's transaction. */
export interface Database {
  /** Opens and migrates the file. A failure leaves the file as it was. */
  open(): Promise<void>;
  read<Result>(query: Query<Result>): Promise<Result>;
  /** Runs `query` in a transaction. */
  write<Result>(query: Query<Result>): Promise<Result>;
}

export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  function read<Result>(query: Query<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (!connection) throw new Error('Database query before open() completed');
      return query(connection);
    });
  }

  return {
    open: () =>
      mutex.runExclusive(async () => {
        connection ??= await prepareConnection(await openConnection());
      }),
    read,
    write: (query) => read((openedConnection) => runTransaction(openedConnection, query)),
  };
}

async function prepareConnection(connection: SqlConnection): Promise<SqlConnection> {
  try {
    await connection.execute(
      'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;',
    );
    await migrateSchema(connection);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAll<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
  for (const [offset, sql] of MIGRATIONS.slice(version).entries()) {
    await runTransaction(connection, () =>
      connection.execute(`${sql} PRAGMA user_version = ${version + offset + 1};`),
    );
  }
}

async function runTransaction<Result>(
  connection: SqlConnection,
  query: Query<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await query(connection);
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite may have rolled back already. ROLLBACK then fails, and its error must
    // not replace the cause.
    await Promise.allSettled([connection.execute('ROLLBACK')]);
    throw error;
  }
}
