import { z } from 'zod/v3';

import { scanPageSchema, type ScanPage } from '@/domain/documents/page';
import type { TextRow } from '@/domain/documents/readingOrder';

import type { Reader, Transaction } from './database';
import { defineTable } from './table';

export const scanPageTable = defineTable({
  name: 'scanPages',
  schema: scanPageSchema,
  booleanColumns: ['isTextEdited', 'isTextTruncated'],
  // Pasted text can contain U+0000, at which SQLite's bindings cut a plain string.
  jsonColumns: ['source', 'quad', 'image', 'text'],
});

const frameSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
});
const spanSchema = z.object({ text: z.string(), frame: frameSchema });

/** The large columns of a page, which lists do not need. */
const pageDetailTable = defineTable({
  name: 'scanPages',
  schema: z.object({
    signature: z.array(z.number()).nullable(),
    textRows: z.array(
      z.object({ spans: z.array(spanSchema), separator: z.enum([' ', '\n', '\n\n']) }),
    ),
  }),
  jsonColumns: ['signature', 'textRows'],
});

export const updatePageDetails = pageDetailTable.update;

export function listPages(reader: Reader, scanId: string): Promise<ScanPage[]> {
  return scanPageTable.select(reader, 'WHERE scanId = ? ORDER BY sortIndex', [scanId]);
}

export function listBusyPages(reader: Reader): Promise<ScanPage[]> {
  const clauses = "WHERE status IN ('rendering', 'recognizing') ORDER BY scanId, sortIndex";
  return scanPageTable.select(reader, clauses);
}

export async function findPage(reader: Reader, id: string): Promise<ScanPage | null> {
  return (await scanPageTable.select(reader, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function readTextRows(reader: Reader, pageId: string): Promise<TextRow[]> {
  return (await pageDetailTable.select(reader, 'WHERE id = ?', [pageId]))[0]?.textRows ?? [];
}

/** Returns the signature of the page that was added last, wherever it has been moved since. */
export async function findLatestSignature(
  reader: Reader,
  scanId: string,
): Promise<number[] | null> {
  const clauses = 'WHERE scanId = ? ORDER BY rowid DESC LIMIT 1';
  return (await pageDetailTable.select(reader, clauses, [scanId]))[0]?.signature ?? null;
}

export function deletePageRow(transaction: Transaction, id: string): Promise<number> {
  return transaction.execute('DELETE FROM scanPages WHERE id = ?', [id]);
}
