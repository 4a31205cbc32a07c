import {
  createExcerpt,
  getScanDirectory,
  MAX_SCAN_COUNT,
  scanSchema,
  scanSummarySchema,
  type Scan,
  type ScanSummary,
  type ScanType,
} from '@/domain/scan';
import { foldText, getSearchTerms } from '@/domain/search';

import type { Reader, Transaction } from './database';
import { countRows, defineTable, IN_JSON_ARRAY } from './table';
import { addUnreferencedFiles } from './unreferencedFileRepository';

const summaryTable = defineTable({ name: 'scans', schema: scanSummarySchema });
const scanTable = defineTable({
  name: 'scans',
  schema: scanSchema,
  booleanColumns: ['isLink'],
  // A payload can contain U+0000, at which SQLite's bindings cut a plain string.
  jsonColumns: ['payload'],
});

const NEWEST_FIRST = 'createdAt DESC, id DESC';

export interface ScanFilter {
  type: ScanType | null;
  query: string;
}

export type DocumentChanges = Partial<
  Pick<Scan, 'title' | 'ocrText' | 'ocrLanguage' | 'imageUri' | 'pageCount'>
>;

export async function findScan(reader: Reader, id: string): Promise<Scan | null> {
  return (await scanTable.select(reader, 'WHERE id = ? AND isDeleted = 0', [id]))[0] ?? null;
}

export function countScans(reader: Reader): Promise<number> {
  return countRows(reader, 'scans WHERE isDeleted = 0');
}

/** Folded text needs no case folding, so GLOB serves, and it is faster than LIKE and `instr`. */
function createContainsPattern(term: string): string {
  return `*${term.replace(/[*?[]/g, '[$&]')}*`;
}

/** Returns the newest `limit` scans that match `filter`. */
export function listScans(
  reader: Reader,
  filter: ScanFilter,
  limit: number,
): Promise<ScanSummary[]> {
  const terms = getSearchTerms(filter.query);
  const conditions = ['isDeleted = 0', 'type = coalesce(?, type)'];
  if (terms.length > 0) {
    const termConditions = terms.map(() => 'foldedText GLOB ?').join(' AND ');
    conditions.push(
      `EXISTS (SELECT 1 FROM scanSearchTexts WHERE scanId = scans.id AND ${termConditions})`,
    );
  }
  const clauses = `WHERE ${conditions.join(' AND ')} ORDER BY ${NEWEST_FIRST} LIMIT ?`;
  return summaryTable.select(reader, clauses, [
    filter.type,
    ...terms.map(createContainsPattern),
    limit,
  ]);
}

/** `scanCount` counts the whole history, whatever the filter is. */
export async function readHistoryPage(reader: Reader, filter: ScanFilter, limit: number) {
  const [scans, scanCount] = await Promise.all([
    listScans(reader, filter, limit),
    countScans(reader),
  ]);
  return { scans, scanCount };
}

function writeSearchText(transaction: Transaction, id: string, text: string): Promise<number> {
  return transaction.execute('REPLACE INTO scanSearchTexts (scanId, foldedText) VALUES (?, ?)', [
    id,
    foldText(text),
  ]);
}

function getDocumentSearchText(scan: Scan): string {
  return `${scan.title}\n${scan.ocrText ?? ''}`;
}

/** Deletes the rows that `clauses` selects, and journals and returns their directories. */
async function unlinkMatchingScans(
  transaction: Transaction,
  clauses: string,
  parameters: (string | number)[] = [],
): Promise<string[]> {
  const rows = await transaction.select<Pick<Scan, 'id' | 'type'>>(
    `SELECT id, type FROM scans ${clauses}`,
    parameters,
  );
  if (rows.length === 0) return [];
  const paths = rows.filter((row) => row.type === 'document').map(({ id }) => getScanDirectory(id));
  await addUnreferencedFiles(transaction, paths);
  await transaction.execute(`DELETE FROM scans WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(rows.map((row) => row.id)),
  ]);
  return paths;
}

/**
 * Inserts `scan` and trims the history to `MAX_SCAN_COUNT`. The new scan is never trimmed, even
 * if the clock was set back. Returns the paths to remove after the commit.
 */
export async function insertScan(
  transaction: Transaction,
  scan: Scan,
  searchText: string = getDocumentSearchText(scan),
): Promise<string[]> {
  await scanTable.insert(transaction, { ...scan, preview: createExcerpt(scan.ocrText ?? '') });
  await writeSearchText(transaction, scan.id, searchText);
  return unlinkMatchingScans(
    transaction,
    `WHERE id <> ? ORDER BY isDeleted, ${NEWEST_FIRST} LIMIT -1 OFFSET ?`,
    [scan.id, MAX_SCAN_COUNT - 1],
  );
}

/** Also updates the preview and the search text. Returns whether the row exists. */
export async function updateDocumentScan(
  transaction: Transaction,
  id: string,
  changes: DocumentChanges,
): Promise<boolean> {
  const preview = changes.ocrText === undefined ? undefined : createExcerpt(changes.ocrText ?? '');
  if (!(await scanTable.update(transaction, id, { ...changes, preview }))) return false;
  if (changes.title !== undefined || changes.ocrText !== undefined) {
    const [scan] = await scanTable.select(transaction, 'WHERE id = ?', [id]);
    await writeSearchText(transaction, id, getDocumentSearchText(scan));
  }
  return true;
}

/** A marked scan keeps its text and files, but no query returns it. Returns whether it exists. */
export async function markScanDeleted(
  transaction: Transaction,
  id: string,
  isDeleted: boolean,
): Promise<boolean> {
  const sql = 'UPDATE scans SET isDeleted = ? WHERE id = ?';
  return (await transaction.execute(sql, [Number(isDeleted), id])) > 0;
}

/** Returns the paths to remove after the commit. */
export function unlinkScan(transaction: Transaction, id: string): Promise<string[]> {
  return unlinkMatchingScans(transaction, 'WHERE id = ?', [id]);
}

/** Returns the paths to remove after the commit. Without `id`, unlinks every marked scan. */
export function unlinkMarkedScans(transaction: Transaction, id?: string): Promise<string[]> {
  return id === undefined
    ? unlinkMatchingScans(transaction, 'WHERE isDeleted = 1')
    : unlinkMatchingScans(transaction, 'WHERE isDeleted = 1 AND id = ?', [id]);
}

/** Returns the paths to remove after the commit. */
export function unlinkAllScans(transaction: Transaction): Promise<string[]> {
  return unlinkMatchingScans(transaction, '');
}
