import { findPage, listPages, readTextRows } from '@/data/scanPageRepository';
import { findScan } from '@/data/scanRepository';
import { getCurrentImage, joinPageTexts, type ScanPage } from '@/domain/documents/page';
import { layOutPdfPage, projectFrame, type PaperSize } from '@/domain/documents/pdfPageLayout';
import { createTextLayer } from '@/domain/documents/textLayer';
import { createAppError } from '@/domain/errors';
import { getScanDirectory } from '@/domain/scan';
import { getLocalTime } from '@/domain/time';
import { createFileName, createLibraryFileStem } from '@/export/fileName';
import { createPdfWriter, type PdfPage } from '@/export/pdf/pdfWriter';

import type { AppContext } from '../appContext';
import { addFileWithName } from '../library/addToLibrary';
import {
  exportEachItem,
  shareExport,
  writeStreamedFile,
  type ExportedFile,
  type ExportOptions,
} from '../sharing/shareExport';
import { waitForProcessing } from './processPages';

async function readProcessedPage(context: AppContext, pageId: string): Promise<ScanPage> {
  await waitForProcessing(context, pageId);
  const page = await findPage(context.database, pageId);
  if (!page) throw createAppError('missing_file', `Page ${pageId} has been removed.`);
  return page;
}

/** An image of an earlier revision could show what the user has cropped away. */
function requireCurrentImage(page: ScanPage) {
  const image = getCurrentImage(page);
  if (!image) throw new Error(`Page ${page.id} has status "${page.status}" and no current image.`);
  return image;
}

async function readTitle(context: AppContext, scanId: string): Promise<string> {
  return (await findScan(context.database, scanId))?.title ?? '';
}

/** Returns the paths that are removed when the document, or one of `pages`, is deleted. */
function listSourcePaths(scanId: string, pages: ScanPage[]): string[] {
  return [getScanDirectory(scanId), ...pages.map((page) => page.source.uri)];
}

async function createPdfPage(
  context: AppContext,
  pageId: string,
  paperSize: PaperSize,
): Promise<PdfPage> {
  const page = await readProcessedPage(context, pageId);
  const image = requireCurrentImage(page);
  const { size, rect } = layOutPdfPage(image, paperSize);
  const spans = createTextLayer(page.text, await readTextRows(context.database, pageId));
  return {
    size,
    images: [{ bytes: await context.services.fileStorage.readBytes(image.uri), rect }],
    textLines: spans.map(({ text, frame }) => ({ text, rect: projectFrame(frame, rect) })),
  };
}

/** Waits for pages that are still being processed. One page at a time is in memory. */
export async function shareDocumentPdf(
  context: AppContext,
  { scanId, paperSize }: { scanId: string; paperSize: PaperSize },
  options: ExportOptions = {},
): Promise<void> {
  const pages = await listPages(context.database, scanId);
  if (pages.length === 0) throw createAppError('missing_file', `Scan ${scanId} has no pages.`);

  async function writePdf(outputDirectory: string): Promise<ExportedFile[]> {
    options.onProgress?.(0, pages.length);
    // The title can come from the first page's text.
    await waitForProcessing(context, pages[0].id);
    const title = await readTitle(context, scanId);
    const path = `${outputDirectory}/${createFileName(title, 'pdf')}`;
    await writeStreamedFile(context, path, async (writer) => {
      const pdf = createPdfWriter(writer, { title });
      await exportEachItem(pages, options, async ({ id }) =>
        pdf.addPage(await createPdfPage(context, id, paperSize)),
      );
      await pdf.finish();
    });
    return [{ path, mimeType: 'application/pdf' }];
  }
  await shareExport(context, writePdf, { ...options, sourcePaths: listSourcePaths(scanId, pages) });
}

/** Shares one JPEG for each of `pageIds`, named by the title and the page number. */
export async function sharePageImages(
  context: AppContext,
  { scanId, pageIds }: { scanId: string; pageIds: string[] },
  options: ExportOptions = {},
): Promise<void> {
  const pages = await listPages(context.database, scanId);
  const allPageIds = pages.map((page) => page.id);

  async function copyImages(outputDirectory: string): Promise<ExportedFile[]> {
    const title = await readTitle(context, scanId);
    const files: ExportedFile[] = [];
    await exportEachItem(pageIds, options, async (pageId) => {
      const image = requireCurrentImage(await readProcessedPage(context, pageId));
      // The number follows the shortened title, so that a long title cannot cut it off.
      const name = createFileName(title, 'jpg').replace(
        /\.jpg$/,
        ` ${allPageIds.indexOf(pageId) + 1}.jpg`,
      );
      const path = `${outputDirectory}/${name}`;
      await context.services.fileStorage.copy(image.uri, path);
      files.push({ path, mimeType: 'image/jpeg' });
    });
    return files;
  }
  const sharedPages = pages.filter((page) => pageIds.includes(page.id));
  const sourcePaths = listSourcePaths(scanId, sharedPages);
  await shareExport(context, copyImages, { ...options, sourcePaths });
}

/** Waits for recognition, so that no page's text is left out. */
export async function readPagesText(context: AppContext, pageIds: string[]): Promise<string> {
  const pages = await Promise.all(pageIds.map((pageId) => readProcessedPage(context, pageId)));
  return joinPageTexts(pages.map((page) => page.text));
}

/** Adds the page's image to the photo library, asking for access if the user has not decided. */
export async function savePageToLibrary(
  context: AppContext,
  pageId: string,
): Promise<'saved' | 'no_access'> {
  const { photoLibrary } = context.services;
  const image = requireCurrentImage(await readProcessedPage(context, pageId));
  const isGranted =
    (await photoLibrary.permission.getStatus()) === 'granted' ||
    (await photoLibrary.permission.request()) === 'granted';
  if (!isGranted) return 'no_access';
  await addFileWithName(context, image.uri, `${createLibraryFileStem(getLocalTime())}.jpg`);
  return 'saved';
}
