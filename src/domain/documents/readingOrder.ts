import type { Size } from '../geometry';
import { collapseWhitespace } from '../text';
import { isRightToLeft } from '../textDirection';
import { findColumnRegion } from './columns';
import {
  createDeskewedBoxes,
  getLineHeight,
  getLowerQuantile,
  groupRows,
  type TextBox,
  type TextSpan,
} from './textBoxes';

/** A printed line: the spans that lie side by side, in reading order. */
export interface TextRow {
  spans: TextSpan[];
  /** What precedes the row in the text: a space if the print merely wrapped, or line breaks. */
  separator: ' ' | '\n' | '\n\n';
}

/** Relative to the usual distance between rows, which is at most `MAX_LINE_PITCH` line heights. */
const PARAGRAPH_DISTANCE = 1.4;
const MAX_LINE_PITCH = 2;
/** A row that wraps has this many words, and this share of the widest row's width. */
const MIN_WRAPPED_WORD_COUNT = 5;
const MIN_WRAPPED_WIDTH = 0.8;
const LIST_MARKER = /^([^\p{L}\p{N}]|[\p{L}\p{N}]{1,3}[.)]) /u;

function isMostlyRightToLeft(boxes: TextBox[]): boolean {
  const letters = boxes.flatMap((box) => box.span.text.match(/\p{L}/gu) ?? []);
  const rightToLeftLetters = letters.filter(isRightToLeft);
  return rightToLeftLetters.length * 2 > letters.length;
}

/** Whether a sentence runs on from `previousRow`, which is full, into `row`. */
function isWrapped(previousRow: TextBox[], row: TextBox[], blockWidth: number): boolean {
  if (previousRow.length > 1 || row.length > 1) return false;
  const [{ span, left, right }] = previousRow;
  const { text } = row[0].span;
  return (
    right - left >= MIN_WRAPPED_WIDTH * blockWidth &&
    span.text.split(' ').length >= MIN_WRAPPED_WORD_COUNT &&
    !span.text.endsWith('-') &&
    !LIST_MARKER.test(text) &&
    (/[\p{Ll},]$/u.test(span.text) || /^\p{Ll}/u.test(text))
  );
}

function createTextRows(rows: TextBox[][]): TextRow[] {
  const distances = rows.slice(1).map((row, index) => row[0].centerY - rows[index][0].centerY);
  const linePitch = Math.min(
    getLowerQuantile(distances, 0.25),
    MAX_LINE_PITCH * getLineHeight(rows.flat()),
  );
  const blockWidth = Math.max(...rows.flat().map((box) => box.right - box.left));
  function getSeparator(index: number): TextRow['separator'] {
    if (index === 0 || distances[index - 1] > PARAGRAPH_DISTANCE * linePitch) return '\n\n';
    return isWrapped(rows[index - 1], rows[index], blockWidth) ? ' ' : '\n';
  }
  return rows.map((row, index) => {
    const direction = row.length > 1 && isMostlyRightToLeft(row) ? -1 : 1;
    const sorted = [...row].sort((first, second) => direction * (first.left - second.left));
    return {
      spans: sorted.map((box) => box.span),
      separator: getSeparator(index),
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
    ...(isMostlyRightToLeft(columns.flat()) ? columns.reverse() : columns),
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

export function joinRows(rows: TextRow[]): string {
  return rows.map((row, index) => (index > 0 ? row.separator : '') + getRowText(row)).join('');
}
