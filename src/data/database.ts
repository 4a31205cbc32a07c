import { createTaskQueue } from '@/domain/async';
import { createAppError } from '@/domain/errors';
import type { SqliteConnection, SqlValue } from '@/services/SqliteConnection';

export interface Reader {
  select<Row = Record<string, SqlValue>>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** Returns the number of changed rows. */
  execute(sql: string, parameters?: SqlValue[]): Promise<number>;
}

export interface Database extends Reader {
  /**
   * Runs `body` in one transaction, then notifies the subscribers of `changedTables`.
   * Statements are serialized, so `body` must use its `transaction` and never the database.
   */
  write<Result>(
    changedTables: string[],
    body: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  subscribe(table: string, onChange: () => void): () => void;
}

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  body: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await body();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors SQLite has rolled back already, and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    const isDiskFull = String(error).includes('database or disk is full');
    throw isDiskFull ? createAppError('storage_full', String(error)) : error;
  }
}

export function createDatabase(connection: SqliteConnection): Database {
  const queue = createTaskQueue();
  const subscriptions = new Set<{ table: string; onChange: () => void }>();
  const transaction: Transaction = {
    select: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    execute: async (sql, parameters = []) => (await connection.runAsync(sql, parameters)).changes,
  };

  return {
    select: (sql, parameters) => queue.enqueue(() => transaction.select(sql, parameters)),
    async write(changedTables, body) {
      const result = await queue.enqueue(() =>
        runInTransaction(connection, () => body(transaction)),
      );
      for (const { table, onChange } of [...subscriptions]) {
        if (changedTables.includes(table)) onChange();
      }
      return result;
    },
    subscribe(table, onChange) {
      const subscription = { table, onChange };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
