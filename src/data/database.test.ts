import { openNodeSqlite } from '@dev/node/nodeSqlite';

import { createDatabase } from './database';

async function createNotesDatabase() {
  const connection = openNodeSqlite();
  await connection.execAsync('CREATE TABLE notes (text); PRAGMA max_page_count = 4');
  return createDatabase(connection);
}

const insertNote = (transaction, text) =>
  transaction.execute('INSERT INTO notes VALUES (?)', [text]);

test('a read never sees a transaction that is rolled back', async () => {
  const database = await createNotesDatabase();
  const write = database.write(['notes'], async (transaction) => {
    await insertNote(transaction, 'draft');
    throw new Error('Simulated failure.');
  });

  const [, read] = await Promise.allSettled([write, database.select('SELECT * FROM notes')]);

  expect(read.value).toEqual([]);
});

test('only subscribers of the changed table are notified', async () => {
  const database = await createNotesDatabase();
  const notifiedTables = [];
  for (const table of ['notes', 'other'])
    database.subscribe(table, () => notifiedTables.push(table));

  await database.write(['notes'], (transaction) => insertNote(transaction, 'text'));

  expect(notifiedTables).toEqual(['notes']);
});

test('a full database reports storage_full', async () => {
  const database = await createNotesDatabase();

  const write = database.write([], (transaction) => insertNote(transaction, 'x'.repeat(100_000)));

  await expect(write).rejects.toThrow('storage_full');
});
