import type { Rect, Size } from '../geometry';

/** Text with its frame, normalized to 0–1 of the page. */
export interface TextSpan {
  text: string;
  frame: Rect;
}

/** A span in pixels, with the page's skew removed. */
export interface TextBox {
  span: TextSpan;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** Up to about 3.4° each way, the smallest first so that it wins a tie. */
const SKEW_SLOPES = Array.from({ length: 31 }, (_, index) =>
  index % 2 === 0 ? index * -0.002 : (index + 1) * 0.002,
);
/** In line heights. */
const ALIGNMENT_TOLERANCE = 0.4;
const ROW_TOLERANCE = 0.55;

/** Rounds the rank down, so the median of two values is the lower one. Returns 0 for no values. */
export function getLowerQuantile(values: number[], fraction: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.floor((sorted.length - 1) * fraction)] ?? 0;
}

export function getLineHeight(boxes: TextBox[]): number {
  const heights = boxes.map((box) => box.height);
  return Math.max(1, getLowerQuantile(heights, 0.5));
}

function createBox(span: TextSpan, pageSize: Size, slope: number): TextBox {
  const width = span.frame.width * pageSize.width;
  const height = span.frame.height * pageSize.height;
  const x = span.frame.x * pageSize.width + width / 2;
  const y = span.frame.y * pageSize.height + height / 2;
  return {
    span,
    left: x + y * slope - width / 2,
    right: x + y * slope + width / 2,
    centerY: y - x * slope,
    // The upright frame of a sloping line is taller than its text.
    height: Math.max(height / 4, height - width * Math.abs(slope)),
  };
}

/**
 * Is highest when `values` form tight clusters. The square root keeps one long margin from
 * outweighing many short rows.
 */
function scoreAlignment(values: number[], tolerance: number): number {
  const sorted = Float64Array.from(values).sort();
  let score = 0;
  let windowStart = 0;
  let windowSum = 0;
  sorted.forEach((value, index) => {
    while (value - sorted[windowStart] > tolerance) windowSum -= sorted[windowStart++];
    const neighbourCount = index - windowStart;
    const closeness = neighbourCount - (neighbourCount * value - windowSum) / tolerance;
    score += Math.sqrt(1 + closeness);
    windowSum += value;
  });
  return score;
}

/** Removes the skew at which the most rows, left edges and right edges line up. */
export function createDeskewedBoxes(spans: TextSpan[], pageSize: Size): TextBox[] {
  const createBoxes = (slope: number) => spans.map((span) => createBox(span, pageSize, slope));
  const tolerance = getLineHeight(createBoxes(0)) * ALIGNMENT_TOLERANCE;
  const scores = SKEW_SLOPES.map((slope) => {
    const boxes = createBoxes(slope);
    return (['centerY', 'left', 'right'] as const)
      .map((edge) => boxes.map((box) => box[edge]))
      .reduce((sum, values) => sum + scoreAlignment(values, tolerance), 0);
  });
  return createBoxes(SKEW_SLOPES[scores.indexOf(Math.max(...scores))]);
}

function canJoinRow(row: TextBox[], box: TextBox): boolean {
  const tolerance = Math.max(row[0].height, box.height) * ROW_TOLERANCE;
  const isBeside = (other: TextBox) =>
    Math.min(other.right, box.right) - Math.max(other.left, box.left) < box.height;
  return box.centerY - row[0].centerY <= tolerance && row.every(isBeside);
}

/** Groups the boxes that lie side by side, from the top down. */
export function groupRows(boxes: TextBox[]): TextBox[][] {
  const rows: TextBox[][] = [];
  const sorted = [...boxes].sort(
    (first, second) => first.centerY - second.centerY || first.left - second.left,
  );
  for (const box of sorted) {
    const row = rows.at(-1);
    if (row && canJoinRow(row, box)) row.push(box);
    else rows.push([box]);
  }
  return rows;
}
