import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import type { Quad, Size } from '@/domain/geometry';
import type { FontSet } from '@/domain/imagingContext';
import { createParagraph } from '@/imaging/text';
import type { RecognizedLine } from '@/services/TextRecognizer';

const PAGE_SIZE = { width: 595, height: 842 };
const TEXT_LINES = [
  'Inspection report',
  '',
  'The north facade was checked on 11 January.',
  'Two anchor points need new bolts before the',
  'scaffold is loaded. Drainage is clear and the',
  'access gate locks correctly.',
  '',
  'The roof membrane shows no damage. Gutters',
  'on the east side were cleaned during the visit.',
  '',
  'The next visit is planned for 25 January.',
];

export const SAMPLE_PAGE_LINES: RecognizedLine[] = TEXT_LINES.map((text, index) => ({
  text,
  frame: {
    x: 0.1,
    y: 0.09 + index * 0.04,
    width: text.length * (index === 0 ? 0.028 : 0.0172),
    height: index === 0 ? 0.045 : 0.03,
  },
})).filter((line) => line.text !== '');

/** Where the page lies in the scene: a parallelogram, so that an affine transform draws it. */
export const SAMPLE_PAGE_QUAD: Quad = [
  { x: 0.13, y: 0.14 },
  { x: 0.81, y: 0.11 },
  { x: 0.87, y: 0.83 },
  { x: 0.19, y: 0.86 },
];

/** Draws a printed page on a desk. */
export function drawSamplePage(canvas: SkCanvas, size: Size, fonts: FontSet): void {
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
  SAMPLE_PAGE_LINES.forEach(({ text, frame }, index) => {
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
