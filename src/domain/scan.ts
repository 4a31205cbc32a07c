import { z } from 'zod/v3';

import { CODE_FORMATS } from './codeFormat';
import { PAYLOAD_TYPES } from './codes/payload';
import { collapseWhitespace, truncateText } from './text';

export const MAX_SCAN_COUNT = 1000;
export const SCAN_COUNT_WARNING_THRESHOLD = 950;
const MAX_EXCERPT_LENGTH = 120;

/** What a row of the history needs. It holds no long text. */
export const scanSummarySchema = z.object({
  id: z.string(),
  type: z.enum(['code', 'document']),
  createdAt: z.string().datetime(),
  codeFormat: z.enum(CODE_FORMATS).nullable(),
  payloadType: z.enum(PAYLOAD_TYPES).nullable(),
  title: z.string(),
  /** The start of a document's text. */
  preview: z.string(),
  pageCount: z.number().int().nonnegative(),
});
export type ScanSummary = z.infer<typeof scanSummarySchema>;
export type ScanType = ScanSummary['type'];

export const scanSchema = scanSummarySchema.extend({
  isLink: z.boolean(),
  payload: z.string().nullable(),
  imageUri: z.string().nullable(),
  /** The text of all pages. */
  ocrText: z.string().nullable(),
  ocrLanguage: z.string().nullable(),
});
export type Scan = z.infer<typeof scanSchema>;

/** Holds every file of a scan, and is removed with it. */
export function getScanDirectory(scanId: string): string {
  return `scans/${scanId}`;
}

/** Returns the start of `text` as one line, for a list row. */
export function createExcerpt(text: string): string {
  const start = truncateText(text.trimStart(), MAX_EXCERPT_LENGTH * 4);
  return truncateText(collapseWhitespace(start), MAX_EXCERPT_LENGTH);
}

/** Returns a document without pages. */
export function createDocumentScan(fields: Pick<Scan, 'id' | 'title' | 'createdAt'>): Scan {
  return {
    ...fields,
    type: 'document',
    codeFormat: null,
    payloadType: null,
    preview: '',
    pageCount: 0,
    isLink: false,
    payload: null,
    imageUri: null,
    ocrText: null,
    ocrLanguage: null,
  };
}
