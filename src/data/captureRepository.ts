import { captureSchema, type Capture } from '@/domain/capture';

import type { Reader, Transaction } from './database';
import { countRows, defineTable, IN_JSON_ARRAY } from './table';

export const captureTable = defineTable({
  name: 'captures',
  schema: captureSchema,
  booleanColumns: ['isEdit'],
  jsonColumns: ['watermarkText', 'proSettings'],
});

export async function findCapture(reader: Reader, id: string): Promise<Capture | null> {
  return (await captureTable.select(reader, 'WHERE id = ?', [id]))[0] ?? null;
}

/** Oldest first. */
export function listCapturesById(reader: Reader, ids: string[]): Promise<Capture[]> {
  return captureTable.select(reader, `WHERE id ${IN_JSON_ARRAY} ORDER BY createdAt, id`, [
    JSON.stringify(ids),
  ]);
}

/** Oldest first. */
export function listCapturesByStatus(
  reader: Reader,
  status: Capture['status'],
): Promise<Capture[]> {
  return captureTable.select(reader, 'WHERE status = ? ORDER BY createdAt, id', [status]);
}

export function countCaptures(reader: Reader, status: Capture['status']): Promise<number> {
  return countRows(reader, 'captures WHERE status = ?', [status]);
}

/** Returns the newest capture that is pending or kept. */
export async function findLatestCapture(reader: Reader): Promise<Capture | null> {
  const selectNewestId = (status: Capture['status']) =>
    `(SELECT id FROM captures WHERE status = '${status}' ORDER BY createdAt DESC LIMIT 1)`;
  const [capture] = await captureTable.select(
    reader,
    `WHERE id IN (${selectNewestId('pending')}, ${selectNewestId('kept')}) ORDER BY createdAt DESC`,
  );
  return capture ?? null;
}

export async function findLatestUnstampedPhoto(reader: Reader): Promise<Capture | null> {
  const [capture] = await captureTable.select(
    reader,
    `WHERE status = 'kept' AND kind != 'video' AND watermarkText IS NULL AND NOT isEdit
     ORDER BY createdAt DESC LIMIT 1`,
  );
  return capture ?? null;
}

const QUEUED_FOR_LIBRARY = "libraryStatus = 'queued' AND status = 'kept'";

export async function listIdsQueuedForLibrary(reader: Reader): Promise<string[]> {
  const sql = `SELECT id FROM captures WHERE ${QUEUED_FOR_LIBRARY} ORDER BY createdAt`;
  return (await reader.select<{ id: string }>(sql)).map((row) => row.id);
}

export function countQueuedForLibrary(reader: Reader): Promise<number> {
  return countRows(reader, `captures WHERE ${QUEUED_FOR_LIBRARY}`);
}

export function markCapturesKept(transaction: Transaction, ids: string[]): Promise<number> {
  return transaction.execute(
    `UPDATE captures SET status = 'kept' WHERE status = 'pending' AND id ${IN_JSON_ARRAY}`,
    [JSON.stringify(ids)],
  );
}

export function releaseForLibrary(transaction: Transaction, id: string): Promise<number> {
  return transaction.execute(
    "UPDATE captures SET libraryStatus = 'queued' WHERE id = ? AND libraryStatus = 'awaiting_clip'",
    [id],
  );
}

/** Resolves the library statuses that only a running process can hold. */
export function resetInterruptedLibraryStatuses(transaction: Transaction): Promise<number> {
  return transaction.execute(
    `UPDATE captures SET libraryStatus = iif(libraryStatus = 'copying', 'unconfirmed', 'queued')
     WHERE libraryStatus IN ('copying', 'awaiting_clip')`,
  );
}

export function deleteCaptureRows(transaction: Transaction, ids: string[]): Promise<number> {
  return transaction.execute(`DELETE FROM captures WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
}
