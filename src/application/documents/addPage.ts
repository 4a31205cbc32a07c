import type { Transaction } from '@/data/database';
import { insertDocument } from '@/data/documentRepository';
import {
  deletePageRow,
  listPages,
  scanPageTable,
  updatePageDetails,
} from '@/data/scanPageRepository';
import { findScan, insertScan } from '@/data/scanRepository';
import { clearUnreferencedFiles } from '@/data/unreferencedFileRepository';
import { rejectAfterTimeout } from '@/domain/async';
import { getDefaultScript } from '@/domain/documents/ocrScript';
import {
  getPagePaths,
  MAX_PAGE_COUNT,
  WHOLE_IMAGE_QUAD,
  type ScanPage,
} from '@/domain/documents/page';
import type { Quad } from '@/domain/geometry';
import { createDocumentScan, getScanDirectory } from '@/domain/scan';
import type { OcrScript } from '@/domain/settings';
import type { LumaImage } from '@/domain/still';
import { createPageSignature } from '@/imaging/pageSignature';
import { encodePageSource } from '@/imaging/pageSource';

import type { AppContext } from '../appContext';
import { changeDocumentWithFiles, createPageFilePath } from './documentWrites';
import { startProcessing } from './processPages';

export const DETECTION_TIMEOUT_MS = 5000;

export interface AnalyzedFrame {
  image: LumaImage;
  quad: Quad | null;
}

export interface PageTarget {
  /** The document is created with its first page. */
  scanId: string;
  /** The page whose position the new one takes. */
  replacedPageId?: string;
}

export interface AddPageRequest extends PageTarget {
  imageBytes: Uint8Array;
  /** What the viewfinder showed, by which automatic capture recognizes this page again. */
  liveFrame?: AnalyzedFrame;
}

export interface AddedPage {
  pageId: string;
  /** If false, the page is the whole image. */
  isPageDetected: boolean;
}

function detectPage(context: AppContext, imageBytes: Uint8Array): Promise<Quad | null> {
  const detection = context.services.pageDetector.detectInStill(imageBytes);
  return rejectAfterTimeout(detection, DETECTION_TIMEOUT_MS).catch(() => null);
}

async function selectScript({ preferences, services }: AppContext): Promise<OcrScript> {
  const script =
    preferences.getState().settings.ocrScript ?? getDefaultScript(services.system.getLanguageTag());
  const supportedScripts = await services.textRecognizer.getSupportedScripts().catch(() => null);
  return supportedScripts?.includes(script) === false ? 'latin' : script;
}

/** Returns the paths of the scans that a new history entry displaces. */
async function createDocumentIfMissing(transaction: Transaction, id: string): Promise<string[]> {
  if (await findScan(transaction, id)) return [];
  const scan = createDocumentScan({ id, title: '', createdAt: new Date().toISOString() });
  const releasedPaths = await insertScan(transaction, scan);
  await insertDocument(transaction, id);
  // Retaking the only page deletes the document and creates it again, in the same directory.
  await clearUnreferencedFiles(transaction, [getScanDirectory(id)]);
  return releasedPaths;
}

/** Returns the paths of the replaced page. */
async function insertPage(
  transaction: Transaction,
  page: Omit<ScanPage, 'sortIndex'>,
  replacedPageId: string | undefined,
): Promise<string[]> {
  const pages = await listPages(transaction, page.scanId);
  const replacedPage = pages.find(({ id }) => id === replacedPageId);
  if (replacedPage) await deletePageRow(transaction, replacedPage.id);
  else if (pages.length >= MAX_PAGE_COUNT) {
    throw new RangeError(
      `Scan ${page.scanId} already has MAX_PAGE_COUNT (${MAX_PAGE_COUNT}) pages.`,
    );
  }
  const sortIndex = replacedPage?.sortIndex ?? (pages.at(-1)?.sortIndex ?? -1) + 1;
  await scanPageTable.insert(transaction, { ...page, sortIndex });
  return replacedPage ? getPagePaths(replacedPage) : [];
}

/** Resolves once the photo is stored. Rendering and recognition continue in the background. */
export async function addPage(context: AppContext, request: AddPageRequest): Promise<AddedPage> {
  const { scanId, replacedPageId, imageBytes, liveFrame } = request;
  await context.mediaStore.requireFreeSpace();
  const { bytes, ...size } = await context.services.imageWorker.run(encodePageSource, imageBytes);
  const detectedQuad = await detectPage(context, bytes);
  const quad = detectedQuad ?? WHOLE_IMAGE_QUAD;
  const signature = liveFrame ? createPageSignature(liveFrame.image, liveFrame.quad ?? quad) : null;
  const page: Omit<ScanPage, 'sortIndex'> = {
    id: context.services.system.createUuid(),
    scanId,
    revision: 0,
    status: 'rendering',
    source: { uri: createPageFilePath(context, scanId), ...size },
    quad,
    look: 'auto',
    quarterTurns: 0,
    script: await selectScript(context),
    image: null,
    isTextEdited: false,
    isTextTruncated: false,
    text: '',
  };
  const files = [{ path: page.source.uri, bytes }];
  await changeDocumentWithFiles(context, scanId, files, async (transaction) => {
    const displacedPaths = await createDocumentIfMissing(transaction, scanId);
    const replacedPaths = await insertPage(transaction, page, replacedPageId);
    await updatePageDetails(transaction, page.id, { signature });
    return [...displacedPaths, ...replacedPaths];
  });
  startProcessing(context, page.id);
  return { pageId: page.id, isPageDetected: detectedQuad !== null };
}
