import type { Rect } from '../geometry';
import { collapseWhitespace } from '../text';
import { getRowText, type TextRow } from './readingOrder';
import type { TextSpan } from './textBoxes';

/** The lines of the user's text that go where `row` was recognized. */
interface LineAssignment {
  row: TextRow;
  lines: string[];
}

/** Holds typed text on a page where nothing was recognized. */
const BLANK_PAGE_ROW: TextRow = {
  spans: [{ text: ' '.repeat(80), frame: { x: 0.08, y: 0.06, width: 0.84, height: 0.88 } }],
  separator: '\n',
};
/** Relative to the row's width for each character. Taller glyphs break text extraction. */
const MAX_LINE_HEIGHT = 3;
/** Text up to this many times as long as the recognized row stays on one line. */
const MAX_COMPRESSION = 1.5;

/** Breaks `lines` again where the print wrapped, wherever such a row is still intact. */
function restoreLineBreaks(lines: string[], rows: TextRow[]): string[] {
  const rowTexts = new Set(rows.map(getRowText));
  const wrappedTexts = rows
    .filter((row, index) => row.separator === ' ' || rows[index + 1]?.separator === ' ')
    .map(getRowText);
  const result = [...lines];
  // The longest first, so that a short last row cannot match inside another row.
  for (const text of wrappedTexts.sort((first, second) => second.length - first.length)) {
    const getOffset = (line: string) => ` ${line} `.indexOf(` ${text} `);
    const index = result.findIndex((line) => !rowTexts.has(line) && getOffset(line) >= 0);
    if (index === -1) continue;
    const line = result[index];
    const offset = getOffset(line);
    const parts = [line.slice(0, offset), text, line.slice(offset + text.length)];
    result.splice(index, 1, ...parts.map((part) => part.trim()).filter(Boolean));
  }
  return result;
}

/** Returns, for each line, the index of an identical row, or -1. No row is used twice. */
function matchLines(lines: string[], rows: TextRow[]): number[] {
  const indexesByText = new Map<string, number[]>();
  rows.map(getRowText).forEach((text, index) => {
    const indexes = indexesByText.get(text) ?? [];
    indexes.push(index);
    indexesByText.set(text, indexes);
  });
  return lines.map((line) => indexesByText.get(line)?.shift() ?? -1);
}

/** Divides the words of `text` into parts whose lengths are proportional to `weights`. */
function divideWords(text: string, weights: number[]): string[] {
  const scale = text.length / weights.reduce((sum, weight) => sum + weight, 0);
  const parts: string[][] = weights.map(() => []);
  let partIndex = 0;
  let partEnd = weights[0] * scale;
  for (const { 0: word, index } of text.matchAll(/\S+/g)) {
    while (index + word.length / 2 > partEnd && partIndex < weights.length - 1) {
      partEnd += weights[++partIndex] * scale;
    }
    parts[partIndex].push(word);
  }
  return parts.map((words) => words.join(' '));
}

/** Assigns changed `lines` to the `rows` that they replace, skipping deleted rows. */
function assignChangedLines(lines: string[], rows: TextRow[]): LineAssignment[] {
  const text = lines.join(' ');
  const words = new Set(text.split(' '));
  const relatedRows = rows.filter((row) => {
    const rowWords = getRowText(row).split(' ');
    return rowWords.filter((word) => words.has(word)).length * 2 >= rowWords.length;
  });
  const targetRows = rows.length === lines.length || relatedRows.length === 0 ? rows : relatedRows;
  const lengths = targetRows.map((row) => getRowText(row).length);
  const parts = targetRows.length === lines.length ? lines : divideWords(text, lengths);
  return targetRows.map((row, index) => ({ row, lines: [parts[index]].filter(Boolean) }));
}

function assignLines(lines: string[], rows: TextRow[]): LineAssignment[] {
  const rowIndexes = matchLines(lines, rows);
  const usedRowIndexes = new Set(rowIndexes);
  const assignments: LineAssignment[] = [];
  let pendingLines: string[] = [];
  let nextRowIndex = 0;

  function assignPendingLines(): void {
    if (pendingLines.length === 0) return;
    const freeRows: TextRow[] = [];
    while (nextRowIndex < rows.length && !usedRowIndexes.has(nextRowIndex)) {
      usedRowIndexes.add(nextRowIndex);
      freeRows.push(rows[nextRowIndex++]);
    }
    if (freeRows.length > 0) assignments.push(...assignChangedLines(pendingLines, freeRows));
    else if (assignments.length > 0)
      assignments[assignments.length - 1].lines.push(...pendingLines);
    else return;
    pendingLines = [];
  }

  lines.forEach((line, lineIndex) => {
    const rowIndex = rowIndexes[lineIndex];
    if (rowIndex === -1) return void pendingLines.push(line);
    assignPendingLines();
    // Lines that were added above the first row are still pending, and share that row.
    assignments.push({ row: rows[rowIndex], lines: [...pendingLines, line] });
    pendingLines = [];
    nextRowIndex = rowIndex + 1;
  });
  assignPendingLines();
  return assignments.length > 0 ? assignments : [{ row: BLANK_PAGE_ROW, lines }];
}

function getRowFrame({ spans }: TextRow): Rect {
  const x = Math.min(...spans.map(({ frame }) => frame.x));
  const y = Math.min(...spans.map(({ frame }) => frame.y));
  const right = Math.max(...spans.map(({ frame }) => frame.x + frame.width));
  const bottom = Math.max(...spans.map(({ frame }) => frame.y + frame.height));
  return { x, y, width: right - x, height: bottom - y };
}

function wrapLine(line: string, rowLength: number): string[] {
  const lineCount = Math.ceil(Math.sqrt(line.length / (rowLength * MAX_COMPRESSION)));
  return divideWords(line, Array(lineCount).fill(1)).filter(Boolean);
}

function layOutAssignment({ row, lines }: LineAssignment): TextSpan[] {
  const rowText = getRowText(row);
  if (lines.length === 1 && lines[0] === rowText) return row.spans;
  const frame = getRowFrame(row);
  const texts = lines.flatMap((line) => wrapLine(line, rowText.length));
  const columnCount = Math.max(rowText.length, ...texts.map((text) => text.length));
  const characterWidth = frame.width / columnCount;
  const height = Math.min(frame.height / texts.length, characterWidth * MAX_LINE_HEIGHT);
  return texts.map((text, index) => ({
    text,
    frame: { x: frame.x, y: frame.y + index * height, width: text.length * characterWidth, height },
  }));
}

/**
 * Positions exactly the words of `text`, in its order. The recognized `rows` supply frames only,
 * so nothing that the user removed or replaced can reach the layer.
 */
export function createTextLayer(text: string, rows: TextRow[]): TextSpan[] {
  const lines = text.split('\n').map(collapseWhitespace).filter(Boolean);
  return assignLines(restoreLineBreaks(lines, rows), rows).flatMap(layOutAssignment);
}
