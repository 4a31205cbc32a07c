import { openNodeSqlite } from '@dev/node/nodeSqlite';

import { migrateDatabase } from './migrate';

const listTables = async (connection) =>
  (await connection.getAllAsync('SELECT name FROM sqlite_master', [])).map((row) => row.name);

test('only the migrations that are not yet applied run', async () => {
  const connection = openNodeSqlite();
  await migrateDatabase(connection, ['CREATE TABLE first (id)']);

  await migrateDatabase(connection, ['CREATE TABLE first (id)', 'CREATE TABLE second (id)']);

  expect(await listTables(connection)).toEqual(['first', 'second']);
});

test('a failed migration is rolled back whole', async () => {
  const connection = openNodeSqlite();

  await expect(migrateDatabase(connection, ['CREATE TABLE first (id); INVALID'])).rejects.toThrow();

  expect(await listTables(connection)).toEqual([]);
});

test('a database from a newer version is refused', async () => {
  const connection = openNodeSqlite();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(migrateDatabase(connection)).rejects.toThrow('user_version is 99');
});
