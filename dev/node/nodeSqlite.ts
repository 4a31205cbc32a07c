import { Database } from 'node-sqlite3-wasm';

import type { SqliteConnection } from '@/services/SqliteConnection';

/** Real SQLite behind the interface of expo-sqlite. */
export function openNodeSqlite(filePath = ':memory:'): SqliteConnection {
  const database = new Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async <Row>(sql: string, parameters: Parameters<Database['all']>[1]) =>
      database.all(sql, parameters) as Row[],
    closeAsync: async () => database.close(),
  };
}
