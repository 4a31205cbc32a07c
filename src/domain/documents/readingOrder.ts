import type { Size } from '../geometry';
import { collapseWhitespace } from '../text';
import { findColumnRegion } from './columns';
import {
  createDeskewedBoxes,
  getLineHeight,
  getQuantile,
  groupRows,
  type TextBox,
  type TextSpan,
} from './textBoxes';

/** One line of a page's text: the spans that lie side by side, in reading order. */
export interface TextRow {
  spans: TextSpan[];
  startsParagraph: boolean;
}

/** Hebrew, Arabic and the other right-to-left blocks, with their presentation forms. */
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
/** Relative to the usual distance between rows, which is at most `MAX_LINE_PITCH` line heights. */
const PARAGRAPH_DISTANCE = 1.4;
const MAX_LINE_PITCH = 2;

function isRightToLeft(boxes: TextBox[]): boolean {
  const letters = boxes.flatMap((box) => box.span.text.match(/\p{L}/gu) ?? []);
  const rightToLeftLetters = letters.filter((letter) => RIGHT_TO_LEFT_CHARACTER.test(letter));
  return rightToLeftLetters.length * 2 > letters.length;
}

function createTextRows(rows: TextBox[][]): TextRow[] {
  const distances = rows.slice(1).map((row, index) => row[0].centerY - rows[index][0].centerY);
  const linePitch = Math.min(
    getQuantile(distances, 0.25),
    MAX_LINE_PITCH * getLineHeight(rows.flat()),
  );
  return rows.map((row, index) => {
    const direction = row.length > 1 && isRightToLeft(row) ? -1 : 1;
    const sorted = [...row].sort((first, second) => direction * (first.left - second.left));
    return {
      spans: sorted.map((box) => box.span),
      startsParagraph: index === 0 || distances[index - 1] > PARAGRAPH_DISTANCE * linePitch,
    };
  });
}

function orderBoxes(boxes: TextBox[]): TextRow[] {
  const rows = groupRows(boxes);
  const region = findColumnRegion(rows);
  if (!region) return createTextRows(rows);
  const columns = [region.leftBoxes, region.rightBoxes];
  return [
    rows.slice(0, region.startIndex).flat(),
    ...(isRightToLeft(columns.flat()) ? columns.reverse() : columns),
    rows.slice(region.endIndex).flat(),
  ].flatMap(orderBoxes);
}

/** Puts recognized lines into reading order: tables row by row, articles column by column. */
export function orderLines(lines: TextSpan[], pageSize: Size): TextRow[] {
  const spans = lines
    .map(({ text, frame }) => ({ text: collapseWhitespace(text), frame }))
    .filter((span) => span.text !== '');
  return orderBoxes(createDeskewedBoxes(spans, pageSize));
}

export function getRowText(row: TextRow): string {
  return row.spans.map((span) => span.text).join(' ');
}

/** Returns one line for each row, and a blank line between paragraphs. */
export function joinRows(rows: TextRow[]): string {
  return rows
    .map((row, index) => (index > 0 && row.startsParagraph ? '\n' : '') + getRowText(row))
    .join('\n');
}
