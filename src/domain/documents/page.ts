import { z } from 'zod/v3';

import type { Quad } from '../geometry';
import { PAGE_LOOKS } from '../pageLook';
import { settingsSchema } from '../settings';
import { collapseWhitespace, truncateText } from '../text';

export const MAX_PAGE_COUNT = 100;
export const MAX_PAGE_TEXT_LENGTH = 20_000;
export const MAX_TITLE_LENGTH = 80;
const DEFAULT_TITLE = 'Scanned document';

export const WHOLE_IMAGE_QUAD: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

const pointSchema = z.object({ x: z.number(), y: z.number() });
const sizeSchema = z.object({
  width: z.number().int().positive(),
  height: z.number().int().positive(),
});

export const scanPageSchema = z.object({
  id: z.string(),
  scanId: z.string(),
  /** Ascends through the document, with gaps where pages were removed. */
  sortIndex: z.number().int(),
  /** Increases with each adjustment, so that the result of earlier work is discarded. */
  revision: z.number().int(),
  status: z.enum(['rendering', 'recognizing', 'ready', 'render_failed', 'recognition_failed']),
  /** The whole upright photo, without metadata. */
  source: sizeSchema.extend({ uri: z.string() }),
  quad: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
  look: z.enum(PAGE_LOOKS),
  quarterTurns: z.number().int().min(0).max(3),
  script: settingsSchema.shape.ocrScript.unwrap(),
  /** Null before the first render, and of an earlier revision until a later one succeeds. */
  image: sizeSchema.extend({ uri: z.string(), thumbnailUri: z.string() }).nullable(),
  isTextEdited: z.boolean(),
  isTextTruncated: z.boolean(),
  text: z.string(),
});
export type ScanPage = z.infer<typeof scanPageSchema>;
export type PageImage = NonNullable<ScanPage['image']>;

export function isPageBusy({ status }: ScanPage): boolean {
  return status === 'rendering' || status === 'recognizing';
}

/** Returns the image that shows the page's current corners, look and rotation, if it exists. */
export function getCurrentImage({ status, image }: ScanPage): PageImage | null {
  return status === 'rendering' || status === 'render_failed' ? null : image;
}

export function getImagePaths({ image }: ScanPage): string[] {
  return image ? [image.uri, image.thumbnailUri] : [];
}

export function getPagePaths(page: ScanPage): string[] {
  return [page.source.uri, ...getImagePaths(page)];
}

export function limitPageText(text: string): Pick<ScanPage, 'text' | 'isTextTruncated'> {
  const limitedText = truncateText(text, MAX_PAGE_TEXT_LENGTH);
  return { text: limitedText, isTextTruncated: limitedText.length < text.length };
}

export function joinPageTexts(texts: string[]): string {
  return texts
    .map((text) => text.trim())
    .filter(Boolean)
    .join('\n\n');
}

export function normalizeTitle(title: string): string {
  return truncateText(collapseWhitespace(title), MAX_TITLE_LENGTH).trim();
}

/** Returns the first line of `text` that holds a word, for a document that the user has not named. */
export function deriveTitle(text: string): string {
  const line = text.split('\n', 20).find((candidate) => /[\p{L}\p{M}]{2}/u.test(candidate));
  return line ? normalizeTitle(line) : DEFAULT_TITLE;
}
