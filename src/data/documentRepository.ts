import type { Scan } from '@/domain/scan';

import type { Reader, Transaction } from './database';
import { findScan } from './scanRepository';

/** Makes `scanId` the one unfinished document. */
export async function insertDocument(transaction: Transaction, scanId: string): Promise<void> {
  await transaction.execute('UPDATE documents SET isUnfinished = 0 WHERE isUnfinished = 1');
  await transaction.execute('INSERT INTO documents (scanId, isUnfinished) VALUES (?, 1)', [scanId]);
}

export function markDocumentFinished(transaction: Transaction, scanId: string): Promise<number> {
  return transaction.execute('UPDATE documents SET isUnfinished = 0 WHERE scanId = ?', [scanId]);
}

export async function findUnfinishedDocument(reader: Reader): Promise<Scan | null> {
  const sql = 'SELECT scanId FROM documents WHERE isUnfinished = 1';
  const [row] = await reader.select<{ scanId: string }>(sql);
  return row ? findScan(reader, row.scanId) : null;
}

export async function findCustomTitle(reader: Reader, scanId: string): Promise<string | null> {
  const sql = 'SELECT customTitle FROM documents WHERE scanId = ?';
  const [row] = await reader.select<{ customTitle: string | null }>(sql, [scanId]);
  return row?.customTitle ?? null;
}

export function writeCustomTitle(
  transaction: Transaction,
  scanId: string,
  customTitle: string | null,
): Promise<number> {
  const sql = 'UPDATE documents SET customTitle = ? WHERE scanId = ?';
  return transaction.execute(sql, [customTitle, scanId]);
}
