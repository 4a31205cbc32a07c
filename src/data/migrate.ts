import type { SqliteConnection } from '@/services/SqliteConnection';

import { runInTransaction } from './database';
import { CREATE_CAPTURES } from './migrations/001-captures';
import { CREATE_SCANS } from './migrations/002-scans';
import { CREATE_SCAN_PAGES } from './migrations/003-scanPages';
import { CREATE_EDITS } from './migrations/004-edits';
import { CREATE_RECORDINGS } from './migrations/005-recordings';

/** `user_version` counts the applied entries. A released entry never changes. */
const MIGRATIONS = [
  CREATE_CAPTURES,
  CREATE_SCANS,
  CREATE_SCAN_PAGES,
  CREATE_EDITS,
  CREATE_RECORDINGS,
];

export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: string[] = MIGRATIONS,
): Promise<void> {
  // A write-ahead log would keep deleted text, so the default rollback journal stays.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    [],
  );
  if (version > migrations.length) {
    throw new Error(`user_version is ${version}, but the newest known is ${migrations.length}.`);
  }
  for (let index = version; index < migrations.length; index++) {
    await runInTransaction(connection, () =>
      connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1};`),
    );
  }
}
