import { connectToSqlJs, createSqlJsDatabase } from '../../dev/fakes/sqlJsConnection';
import { createDatabase } from '../../src/db/database';
import { MIGRATIONS } from '../../src/db/migrations';

async function createFile(sql = '') {
  const connection = connectToSqlJs(await createSqlJsDatabase());
  await connection.execute(sql);
  return {
    connection,
    database: createDatabase(async () => connection),
    getVersion: () => connection.getAll('PRAGMA user_version', []),
  };
}

test.each(MIGRATIONS.map((_sql, version) => version))(
  'a file at version %i is migrated',
  async (version) => {
    const file = await createFile(
      `${MIGRATIONS.slice(0, version).join('')} PRAGMA user_version = ${version}`,
    );
    await file.database.open();
    expect(await file.getVersion()).toEqual([{ user_version: MIGRATIONS.length }]);
  },
);

test('a migration that fails halfway leaves nothing behind', async () => {
  const { database, connection } = await createFile('CREATE TABLE waypoints (id)');
  await expect(database.open()).rejects.toThrow('already exists');
  expect(await connection.getAll('SELECT name FROM sqlite_schema', [])).toEqual([
    { name: 'waypoints' },
  ]);
});

test('a file from a newer version is refused', async () => {
  const { database } = await createFile('PRAGMA user_version = 99');
  await expect(database.open()).rejects.toThrow('user_version 99');
});

test('a read does not see a transaction that is later rolled back', async () => {
  const { database } = await createFile('CREATE TABLE items (id)');
  await database.open();
  const write = database.write(async (connection) => {
    await connection.run('INSERT INTO items VALUES (1)', []);
    throw new Error('Simulated failure');
  });
  const rows = database.read((connection) => connection.getAll('SELECT * FROM items', []));
  await expect(write).rejects.toThrow('Simulated failure');
  expect(await rows).toEqual([]);
});
