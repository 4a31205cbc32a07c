'worklet';

import { Skia, type SkCanvas, type SkParagraph } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/domain/geometry';
import type { FontSet } from '@/domain/imagingContext';
import type { Watermark, WatermarkStyle } from '@/domain/watermark';

import { runWithDisposal, type Track } from './disposal';
import { createParagraph } from './text';

/** Lengths are in units: the frame's shorter side is this many at size M. */
const SHORT_SIDE_UNITS = 390;
const SIZE_FACTORS = { S: 0.8, M: 1, L: 1.25 };
const MARGIN = 14;
const PADDING = { x: 12, y: 9 };
const PLATE_RADIUS = 10;
const DIVIDER = { width: 2.5, gap: 8, inset: 7, colorHex: '#FF6B5E' };
const HORIZONTAL_ALIGNMENTS = {
  top_left: 0,
  bottom_left: 0,
  bottom_center: 0.5,
  top_right: 1,
  bottom_right: 1,
};
const FONTS = {
  checkInHeadline: { fontSize: 33, weight: 800, letterSpacing: -0.6 },
  memoryHeadline: { fontSize: 19, weight: 600, letterSpacing: 1.6 },
  detail: { fontSize: 11.5, weight: 600, letterSpacing: 0 },
  line: { fontSize: 12.5, weight: 600, letterSpacing: 0 },
};

/** A paragraph, and optionally a second one beside it after a divider. */
interface Row extends Size {
  paragraph: SkParagraph;
  sideParagraph: SkParagraph | null;
}

function createColor(colorHex: string, alpha: number): Float32Array {
  const [red, green, blue] = Skia.Color(colorHex);
  return Float32Array.of(red, green, blue, alpha);
}

/** Returns the colour behind the text: dark for light text, and light for dark text. */
function createBackdropColor(style: WatermarkStyle, alpha: number): Float32Array {
  const [red, green, blue] = Skia.Color(style.colorHex);
  const isTextLight = 0.3 * red + 0.59 * green + 0.11 * blue > 0.4;
  return createColor(isTextLight ? '#08111B' : '#FFFFFF', (alpha * style.opacity) / 100);
}

function layOutRows(fonts: FontSet, watermark: Watermark, width: number, track: Track): Row[] {
  const { content, style } = watermark;
  const createRow = (text: string, font: typeof FONTS.line): Row => {
    const textStyle = {
      color: createColor(style.colorHex, style.opacity / 100),
      fontSize: font.fontSize,
      fontStyle: { weight: font.weight },
      letterSpacing: font.letterSpacing,
      fontFeatures: [{ name: 'tnum', value: 1 }],
    };
    const paragraph = track(createParagraph(fonts, text, textStyle, width));
    const size = { width: paragraph.getLongestLine(), height: paragraph.getHeight() };
    return { ...size, paragraph, sideParagraph: null };
  };

  const lineRows = content.lines.map((line) => createRow(line, FONTS.line));
  if (!content.headline) return lineRows;
  const headlineFont = style.layout === 'memory' ? FONTS.memoryHeadline : FONTS.checkInHeadline;
  const headline = createRow(content.headline, headlineFont);
  if (content.headlineDetails.length === 0) return [headline, ...lineRows];

  const details = createRow(content.headlineDetails.join('\n'), FONTS.detail);
  const combinedWidth = headline.width + 2 * DIVIDER.gap + DIVIDER.width + details.width;
  if (combinedWidth > width) {
    return [headline, createRow(content.headlineDetails.join(' · '), FONTS.line), ...lineRows];
  }
  return [{ ...headline, width: combinedWidth, sideParagraph: details.paragraph }, ...lineRows];
}

function fillRoundedRect(canvas: SkCanvas, rect: Rect, radius: number, color: Float32Array): void {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(color);
  canvas.drawRRect({ rect, rx: radius, ry: radius }, paint);
  paint.dispose();
}

function drawRow(canvas: SkCanvas, row: Row, x: number, y: number, opacity: number): void {
  row.paragraph.paint(canvas, x, y);
  if (!row.sideParagraph) return;
  const divider = {
    x: x + row.paragraph.getLongestLine() + DIVIDER.gap,
    y: y + DIVIDER.inset,
    width: DIVIDER.width,
    height: row.height - 2 * DIVIDER.inset,
  };
  const dividerColor = createColor(DIVIDER.colorHex, opacity / 100);
  fillRoundedRect(canvas, divider, DIVIDER.width / 2, dividerColor);
  const sideY = y + (row.height - row.sideParagraph.getHeight()) / 2;
  row.sideParagraph.paint(canvas, divider.x + DIVIDER.width + DIVIDER.gap, sideY);
}

/** Starts a layer whose content gets a soft outline, for text that has no plate behind it. */
function saveOutlinedLayer(
  canvas: SkCanvas,
  bounds: Rect,
  color: Float32Array,
  track: Track,
): void {
  const inner = track(Skia.ImageFilter.MakeDropShadow(0, 0, 0.6, 0.6, color, null));
  const paint = track(Skia.Paint());
  paint.setImageFilter(track(Skia.ImageFilter.MakeDropShadow(0, 0, 1, 1, color, inner)));
  // The native saveLayer reads a plain rectangle object after freeing it.
  canvas.saveLayer(paint, track(Skia.XYWHRect(bounds.x, bounds.y, bounds.width, bounds.height)));
}

/**
 * Draws `watermark` on an upright frame of `size`. The layout depends only on the frame's aspect
 * ratio, so the viewfinder, the setup sample, stills and video overlays all agree.
 */
export function drawWatermark(
  canvas: SkCanvas,
  size: Size,
  watermark: Watermark,
  fonts: FontSet,
): void {
  const { style } = watermark;
  const sizeFactor = SIZE_FACTORS[style.size];
  const pixelsPerUnit = (Math.min(size.width, size.height) / SHORT_SIDE_UNITS) * sizeFactor;
  const margin = MARGIN / sizeFactor;
  const maximumTextWidth = SHORT_SIDE_UNITS / sizeFactor - 2 * (margin + PADDING.x);
  const alignment = HORIZONTAL_ALIGNMENTS[style.position];

  runWithDisposal((track) => {
    const rows = layOutRows(fonts, watermark, maximumTextWidth, track);
    const textWidth = Math.max(...rows.map((row) => row.width));
    const width = textWidth + 2 * PADDING.x;
    const height = rows.reduce((total, row) => total + row.height, 2 * PADDING.y);
    const x = margin + (size.width / pixelsPerUnit - 2 * margin - width) * alignment;
    const isAtTop = style.position.startsWith('top');
    const y = isAtTop ? margin : size.height / pixelsPerUnit - margin - height;

    const saveCount = canvas.save();
    canvas.scale(pixelsPerUnit, pixelsPerUnit);
    if (style.layout === 'memory') {
      saveOutlinedLayer(canvas, { x, y, width, height }, createBackdropColor(style, 1), track);
    } else {
      const plateColor = createBackdropColor(style, 0.6);
      fillRoundedRect(canvas, { x, y, width, height }, PLATE_RADIUS, plateColor);
    }
    let rowY = y + PADDING.y;
    for (const row of rows) {
      const rowX = x + PADDING.x + (textWidth - row.width) * alignment;
      drawRow(canvas, row, rowX, rowY, style.opacity);
      rowY += row.height;
    }
    canvas.restoreToCount(saveCount);
  });
}
