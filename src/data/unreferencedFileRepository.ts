// The journal of files that no row refers to. A path enters it in the transaction that drops its
// row, or before its file is written, so a process end at any step leaves no orphan file.
import type { Reader, Transaction } from './database';
import { IN_JSON_ARRAY } from './table';

export function addUnreferencedFiles(transaction: Transaction, paths: string[]): Promise<number> {
  return transaction.execute(
    'INSERT OR IGNORE INTO unreferencedFiles (path) SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
}

export function clearUnreferencedFiles(transaction: Transaction, paths: string[]): Promise<number> {
  return transaction.execute(`DELETE FROM unreferencedFiles WHERE path ${IN_JSON_ARRAY}`, [
    JSON.stringify(paths),
  ]);
}

export async function listUnreferencedFiles(reader: Reader): Promise<string[]> {
  const rows = await reader.select<{ path: string }>('SELECT path FROM unreferencedFiles');
  return rows.map((row) => row.path);
}
