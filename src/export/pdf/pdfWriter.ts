import { createAppError } from '@/domain/errors';
import type { Rect, Size } from '@/domain/geometry';

import type { ByteSink } from '../byteSink';
import { joinColorProfile, parseJpeg } from '../jpeg';
import { createObjectWriter, type ObjectWriter } from './objectWriter';
import { formatNumbers, formatTextString } from './syntax';
import { createTextLayerWriter, type PdfTextLine } from './textLayer';

export type { PdfTextLine };

export interface PdfImage {
  /** An upright greyscale or colour JPEG. It is embedded unchanged, with any metadata. */
  bytes: Uint8Array;
  rect: Rect;
}

/** Lengths are in points, from the top left corner of the page. */
export interface PdfPage {
  size: Size;
  images: PdfImage[];
  /** In reading order. */
  textLines: PdfTextLine[];
  /** Thin rectangles, filled in light grey. */
  rules?: Rect[];
}

/** Await each call before the next. Nothing of a page stays in memory after `addPage`. */
export interface PdfWriter {
  addPage(page: PdfPage): Promise<void>;
  /** Completes the document. The caller closes the sink. */
  finish(): Promise<void>;
}

const DEVICE_COLOR_SPACES: Record<number, string> = { 1: '/DeviceGray', 3: '/DeviceRGB' };

const FILL_RULE = '0.85 g 0 0 1 1 re f';

/** Maps the unit square onto `rect`. A PDF's origin is the bottom left corner of the page. */
function formatMatrix({ x, y, width, height }: Rect, pageSize: Size): string {
  return formatNumbers(width, 0, 0, height, x, pageSize.height - y - height);
}

async function writeImage(objects: ObjectWriter, bytes: Uint8Array): Promise<string> {
  const { size, componentCount, colorProfileSegments } = parseJpeg(bytes);
  let colorSpace = DEVICE_COLOR_SPACES[componentCount];
  if (!colorSpace) {
    throw createAppError('unsupported_image', `componentCount is ${componentCount}, not 1 or 3.`);
  }
  // PDF readers ignore the profile inside a JPEG.
  if (colorProfileSegments.length > 0) {
    const profile = await objects.writeStream(
      `/N ${componentCount} /Alternate ${colorSpace}`,
      joinColorProfile(colorProfileSegments),
    );
    colorSpace = `[/ICCBased ${profile}]`;
  }
  return objects.writeStream(
    `/Type /XObject /Subtype /Image /Width ${size.width} /Height ${size.height} ` +
      `/ColorSpace ${colorSpace} /BitsPerComponent 8 /Filter /DCTDecode`,
    bytes,
  );
}

/** Streams a PDF of JPEG images with an invisible text layer for search and copying. */
export function createPdfWriter(sink: ByteSink, { title }: { title: string }): PdfWriter {
  const objects = createObjectWriter(sink);
  const pageTree = objects.reserveReference();
  const textLayer = createTextLayerWriter(objects);
  const pages: string[] = [];

  return {
    async addPage({ size, images, textLines, rules = [] }) {
      const imageResources: string[] = [];
      const operators = rules.map((rect) => `q ${formatMatrix(rect, size)} cm ${FILL_RULE} Q`);
      for (const [index, { bytes, rect }] of images.entries()) {
        imageResources.push(`/Image${index} ${await writeImage(objects, bytes)}`);
        operators.push(`q ${formatMatrix(rect, size)} cm /Image${index} Do Q`);
      }
      const textOperators = textLines.map((line) => textLayer.createOperators(line, size.height));
      const contents = await objects.writeStream('', [...operators, ...textOperators].join('\n'));
      const page = await objects.writeDictionary(
        `/Type /Page /Parent ${pageTree} /Contents ${contents} ` +
          `/MediaBox [0 0 ${formatNumbers(size.width, size.height)}] ` +
          `/Resources << ${textLayer.fontResource} /XObject << ${imageResources.join(' ')} >> >>`,
      );
      pages.push(page);
    },
    async finish() {
      await textLayer.writeFont();
      await objects.writeDictionary(
        `/Type /Pages /Count ${pages.length} /Kids [${pages.join(' ')}]`,
        pageTree,
      );
      const catalog = await objects.writeDictionary(`/Type /Catalog /Pages ${pageTree}`);
      const info = await objects.writeDictionary(
        `/Title ${formatTextString(title)} /Producer (Jotlens)`,
      );
      await objects.writeTrailer(`/Root ${catalog} /Info ${info}`);
    },
  };
}
