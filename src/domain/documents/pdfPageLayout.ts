import { fitRect, type Rect, type Size } from '../geometry';

export type PaperSize = 'a4' | 'letter' | 'original';

/** Paper sizes are portrait, in points. */
export const A4_SIZE: Size = { width: 595.28, height: 841.89 };
const PAPER_SIZES: Record<Exclude<PaperSize, 'original'>, Size> = {
  a4: A4_SIZE,
  letter: { width: 612, height: 792 },
};
const LETTER_REGIONS = /-(US|CA|MX|PH|CL|CO|CR|GT|PA|PR|VE)(-|$)/i;

export function getDefaultPaperSize(languageTag: string): PaperSize {
  // Extension subtags, as in `-u-ca-gregory`, are not regions.
  const [baseTag] = languageTag.split(/-[a-z]-/i);
  return LETTER_REGIONS.test(baseTag) ? 'letter' : 'a4';
}

/**
 * Centres the image on paper of its own orientation. A photo does not show how large its page is,
 * so `original` has the image's proportions and the width of A4 on its shorter side.
 */
export function layOutPdfPage(imageSize: Size, paperSize: PaperSize): { size: Size; rect: Rect } {
  if (paperSize === 'original') {
    const { width, height } = imageSize;
    // Readers refuse a side above 14,400 points.
    const scale = Math.min(
      A4_SIZE.width / Math.min(width, height),
      14_400 / Math.max(width, height),
    );
    const size = { width: width * scale, height: height * scale };
    return { size, rect: { x: 0, y: 0, ...size } };
  }
  const paper = PAPER_SIZES[paperSize];
  const isLandscape = imageSize.width > imageSize.height;
  const size = isLandscape ? { width: paper.height, height: paper.width } : paper;
  return { size, rect: fitRect(imageSize, size) };
}

/** Converts `frame`, which is normalized to the image, to points on the paper. */
export function projectFrame(frame: Rect, imageRect: Rect): Rect {
  return {
    x: imageRect.x + frame.x * imageRect.width,
    y: imageRect.y + frame.y * imageRect.height,
    width: frame.width * imageRect.width,
    height: frame.height * imageRect.height,
  };
}
