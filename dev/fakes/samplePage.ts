import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Quad, Size } from '@/domain/geometry';
import type { FontSet } from '@/domain/imagingContext';
import type { LumaImage } from '@/domain/still';
import { createHomography, invertHomography, projectPoint } from '@/imaging/perspective';
import { createParagraph } from '@/imaging/text';
import type { RecognizedLine } from '@/services/TextRecognizer';

import { SAMPLE_SHEETS, type SheetName } from './sampleSheets';

const PAGE_SIZE = { width: 595, height: 842 };
const FRAME_SIZE = { width: 96, height: 128 };

/** Returns what a recognizer finds on `sheet`. A tab starts a second cell. */
export function getSampleLines(sheet: SheetName): RecognizedLine[] {
  return SAMPLE_SHEETS[sheet].split('\n').flatMap((line, index) =>
    line
      .split('\t')
      .filter(Boolean)
      .map((text, cellIndex) => ({
        text,
        frame: {
          x: 0.1 + cellIndex * 0.6,
          y: 0.09 + index * 0.04,
          width: text.length * (index === 0 ? 0.028 : 0.0172),
          height: index === 0 ? 0.045 : 0.03,
        },
      })),
  );
}

/** Where the page lies in the scene: a parallelogram, so that an affine transform draws it. */
export const SAMPLE_PAGE_QUAD: Quad = [
  { x: 0.13, y: 0.14 },
  { x: 0.81, y: 0.11 },
  { x: 0.87, y: 0.83 },
  { x: 0.19, y: 0.86 },
];

/** Draws a printed page on a desk. */
export function drawSamplePage(
  canvas: SkCanvas,
  size: Size,
  fonts: FontSet,
  sheet: SheetName,
): void {
  canvas.clear(Skia.Color('#5B4129'));
  const [origin, right, , bottom] = SAMPLE_PAGE_QUAD;
  canvas.scale(size.width, size.height);
  canvas.concat([
    right.x - origin.x,
    bottom.x - origin.x,
    origin.x,
    right.y - origin.y,
    bottom.y - origin.y,
    origin.y,
    0,
    0,
    1,
  ]);
  canvas.scale(1 / PAGE_SIZE.width, 1 / PAGE_SIZE.height);

  const paint = Skia.Paint();
  paint.setColor(Skia.Color('#EFEBE2'));
  canvas.drawRect({ x: 0, y: 0, ...PAGE_SIZE }, paint);
  paint.dispose();
  getSampleLines(sheet).forEach(({ text, frame }, index) => {
    const style = {
      color: Skia.Color('#1C1C1E'),
      fontSize: index === 0 ? 32 : 21,
      fontStyle: { weight: index === 0 ? 800 : 500 },
    };
    const paragraph = createParagraph(fonts, text, style, PAGE_SIZE.width);
    paragraph.paint(canvas, frame.x * PAGE_SIZE.width, frame.y * PAGE_SIZE.height);
    paragraph.dispose();
  });
}

/** Returns a live frame in which each line of `sheet` is a grey bar, as it is at this size. */
export function createSampleFrame(sheet: SheetName, quad: Quad = SAMPLE_PAGE_QUAD): LumaImage {
  const { width, height } = FRAME_SIZE;
  const frames = getSampleLines(sheet).map((line) => line.frame);
  const homography = invertHomography(createHomography(quad));
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const [column, row] = [index % width, Math.floor(index / width)];
    const { x, y } = projectPoint(homography, (column + 0.5) / width, (row + 0.5) / height);
    if (Math.min(x, y) < 0 || Math.max(x, y) > 1) return 70;
    const isPrinted = frames.some(
      (frame) => x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + 0.04,
    );
    return isPrinted ? 170 : 230;
  });
  return { pixels, width, height };
}
