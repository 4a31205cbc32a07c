import type { Capture } from '@/domain/capture';
import { A4_SIZE } from '@/domain/documents/pdfPageLayout';
import { fitRect, type Point } from '@/domain/geometry';
import { createPdfWriter, type PdfPage, type PdfWriter } from '@/export/pdf/pdfWriter';
import { renderReportPhoto } from '@/imaging/report/renderReportPhoto';
import {
  renderTextPanel,
  type PanelParagraph,
  type TextPanel,
} from '@/imaging/report/renderTextPanel';

import type { AppContext } from '../appContext';
import {
  createCollectionFileName,
  exportEachCapture,
  getExportedCoordinates,
  loadCaptures,
  requireExportSpace,
  sumByteCounts,
  type CaptureExportOptions,
} from './captureExport';
import { requireWithinLimit } from './exportLimits';
import {
  createCaptionText,
  createFooterText,
  createHeadingText,
  formatReportPeriod,
  REPORT_TITLE,
} from './reportText';
import { shareExport, writeStreamedFile } from './shareExport';

const MARGIN = 44;
const GAP = 22;
const CONTENT_WIDTH = A4_SIZE.width - 2 * MARGIN;
const FOOTER_TOP = A4_SIZE.height - MARGIN;
/** Two entries fit below the heading of the first page. */
const PHOTO_BOX = { width: 300, height: 320 };
const CAPTION_WIDTH = CONTENT_WIDTH - PHOTO_BOX.width - GAP;
const RULE_SIZE = { width: CONTENT_WIDTH, height: 0.5 };
/** For a photo with its caption. With headings and footers, 60 entries stay below 15 MB. */
const MAX_ENTRY_BYTE_COUNT = 240_000;

const createEmptyPage = (): Required<PdfPage> => ({
  size: A4_SIZE,
  images: [],
  textLines: [],
  rules: [],
});

function addPanel(page: PdfPage, panel: TextPanel, origin: Point): void {
  page.images.push({ bytes: panel.bytes, rect: { ...origin, ...panel.size } });
  for (const { text, rect } of panel.lines) {
    page.textLines.push({ text, rect: { ...rect, x: origin.x + rect.x, y: origin.y + rect.y } });
  }
}

/** Stacks entries down each page, a photo beside its caption. One page is in memory at a time. */
async function writeReport(
  context: AppContext,
  captures: Capture[],
  pdf: PdfWriter,
  options: CaptureExportOptions,
): Promise<void> {
  const { fileStorage, imageWorker } = context.services;
  const renderText = (paragraphs: PanelParagraph[], width: number) =>
    imageWorker.run(renderTextPanel, { paragraphs, width });
  const period = formatReportPeriod(captures);
  const heading = await renderText(createHeadingText(captures), CONTENT_WIDTH);
  let page = createEmptyPage();
  let pageNumber = 1;
  let top = MARGIN + heading.size.height + GAP;
  addPanel(page, heading, { x: MARGIN, y: MARGIN });

  async function finishPage(): Promise<void> {
    const footer = await renderText(createFooterText(period, pageNumber), CONTENT_WIDTH);
    addPanel(page, footer, { x: MARGIN, y: FOOTER_TOP });
    await pdf.addPage(page);
    page = createEmptyPage();
    pageNumber += 1;
    top = MARGIN;
  }

  await exportEachCapture(captures, options, async (capture, index) => {
    const coordinates = getExportedCoordinates(capture, options);
    const caption = await renderText(
      createCaptionText(capture, { index, count: captures.length }, coordinates),
      CAPTION_WIDTH,
    );
    const path = capture.kind === 'video' ? capture.thumbnailUri : capture.localUri;
    const photo = await imageWorker.run(renderReportPhoto, {
      jpegBytes: await fileStorage.readBytes(path),
      maximumByteCount: MAX_ENTRY_BYTE_COUNT - caption.bytes.length,
    });
    const { width, height } = fitRect(photo.size, PHOTO_BOX);
    const entryHeight = Math.max(height, caption.size.height);
    if (top + entryHeight + GAP > FOOTER_TOP) await finishPage();
    page.rules.push({ x: MARGIN, y: top - GAP / 2, ...RULE_SIZE });
    page.images.push({ bytes: photo.bytes, rect: { x: MARGIN, y: top, width, height } });
    addPanel(page, caption, { x: MARGIN + width + GAP, y: top });
    top += entryHeight + GAP;
  });
  await finishPage();
  await pdf.finish();
}

/** Shares one PDF with each photo, or a video's first frame, and its time, place and note. */
export async function shareReport(
  context: AppContext,
  ids: string[],
  options: CaptureExportOptions = {},
): Promise<void> {
  const captures = await loadCaptures(context, ids);
  requireWithinLimit('report', { itemCount: captures.length, byteCount: sumByteCounts(captures) });

  const writeFiles = async (outputDirectory: string) => {
    await requireExportSpace(context, captures.length * MAX_ENTRY_BYTE_COUNT);
    const path = `${outputDirectory}/${createCollectionFileName(REPORT_TITLE, captures, 'pdf')}`;
    const title = `${REPORT_TITLE}, ${formatReportPeriod(captures)}`;
    await writeStreamedFile(context, path, (writer) =>
      writeReport(context, captures, createPdfWriter(writer, { title }), options),
    );
    return [{ path, mimeType: 'application/pdf' }];
  };
  const sourcePaths = captures.map((capture) => capture.localUri);
  await shareExport(context, writeFiles, { ...options, sourcePaths });
}
