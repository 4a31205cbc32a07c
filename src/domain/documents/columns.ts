import { getLineHeight, getLowerQuantile, type TextBox } from './textBoxes';

/** Consecutive rows whose text runs in columns on both sides of one gutter. */
export interface ColumnRegion {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  leftBoxes: TextBox[];
  rightBoxes: TextBox[];
}

const MIN_COLUMN_LINE_COUNT = 2;
/** In line heights. */
const MIN_COLUMN_WIDTH = 7;
const MAX_ROW_DISTANCE = 3.8;
/** Running text fills most of its column, whereas table cells differ in width. */
const MIN_FILL_RATIO = 0.7;
const MAX_DIGIT_RATIO = 0.2;
const MAX_GUTTER_RATIO = 0.5;

function getWidthQuantile(boxes: TextBox[], fraction: number): number {
  const widths = boxes.map((box) => box.right - box.left);
  return getLowerQuantile(widths, fraction);
}

function isRunningText(boxes: TextBox[]): boolean {
  if (boxes.length < MIN_COLUMN_LINE_COUNT) return false;
  const width = getWidthQuantile(boxes, 0.5);
  if (width < MIN_COLUMN_WIDTH * getLineHeight(boxes)) return false;
  if (width < MIN_FILL_RATIO * getWidthQuantile(boxes, 0.9)) return false;
  const text = boxes.map((box) => box.span.text).join('');
  return (text.match(/\p{Nd}/gu)?.length ?? 0) <= MAX_DIGIT_RATIO * text.length;
}

function hasTextColumns({ leftBoxes, rightBoxes }: ColumnRegion): boolean {
  if (!isRunningText(leftBoxes) || !isRunningText(rightBoxes)) return false;
  const gutterWidth =
    Math.min(...rightBoxes.map((box) => box.left)) - Math.max(...leftBoxes.map((box) => box.right));
  const columnWidth = Math.max(getWidthQuantile(leftBoxes, 1), getWidthQuantile(rightBoxes, 1));
  return gutterWidth <= MAX_GUTTER_RATIO * columnWidth;
}

/** Splits `rows` wherever a box crosses `gutterX` or a wide blank band crosses the page. */
function listRegions(rows: TextBox[][], gutterX: number, lineHeight: number): ColumnRegion[] {
  const regions: ColumnRegion[] = [];
  rows.forEach((row, index) => {
    if (row.some((box) => box.left < gutterX && box.right > gutterX)) return;
    const isContinuation =
      regions.at(-1)?.endIndex === index &&
      row[0].centerY - rows[index - 1][0].centerY <= MAX_ROW_DISTANCE * lineHeight;
    if (!isContinuation) {
      regions.push({ startIndex: index, endIndex: index, leftBoxes: [], rightBoxes: [] });
    }
    const region = regions[regions.length - 1];
    region.endIndex = index + 1;
    for (const box of row) (box.left < gutterX ? region.leftBoxes : region.rightBoxes).push(box);
  });
  return regions;
}

/** Returns the tallest region of text columns. A table is not one: it is read row by row. */
export function findColumnRegion(rows: TextBox[][]): ColumnRegion | undefined {
  const boxes = rows.flat();
  const lineHeight = getLineHeight(boxes);
  const step = lineHeight / 2;
  const gutterXs = new Set(boxes.map((box) => Math.floor(box.left / step) * step));
  const countRows = (region: ColumnRegion) => region.endIndex - region.startIndex;
  return [...gutterXs]
    .flatMap((gutterX) => listRegions(rows, gutterX, lineHeight))
    .sort((first, second) => countRows(second) - countRows(first))
    .find(hasTextColumns);
}
