'worklet';

import type { Quad, Size } from '@/domain/geometry';
import { getMaximumCornerDistance, getPolygonArea, isConvexQuad } from '@/domain/quad';

import { estimateRectangle } from '../perspective';
import { BIN_COUNT, getCrossingPosition, intersectLines, type SupportedLine } from './lines';

export interface Side {
  line: SupportedLine;
  /** Mean edge strength between the corners, 0–1. */
  support: number;
  /** Mean edge strength just past the corners, 0–1. A page's edges end at its corners. */
  overshoot: number;
  score: number;
}

export interface Candidate {
  /** In pixels. Side `index` runs from corner `index` to the next. */
  corners: Quad;
  sides: Side[];
}

const MAX_CORNER_COSINE = Math.cos((50 * Math.PI) / 180);
const MIN_OPPOSITE_COSINE = Math.cos((45 * Math.PI) / 180);
/** How far a corner may lie outside the image, as a fraction of its size. */
const CORNER_MARGIN = 0.08;
const MIN_SIDE_BINS = 9;
const OVERSHOOT_BINS = 5;
const MIN_SUPPORT = 0.2;
const NEUTRAL_SUPPORT = 0.5;
const OVERSHOOT_PENALTY = 0.4;
const MIN_AREA_FRACTION = 0.04;
const OUTLINES_PER_CANDIDATE = 25;
const MAX_SKEW = 0.25;
const MAX_FRAME_BORDER_COUNT = 2;
/** Relative to the square root of the area. */
const DUPLICATE_DISTANCE = 0.04;

function getCosine(first: SupportedLine, second: SupportedLine): number {
  return first.directionX * second.directionX + first.directionY * second.directionY;
}

/** Returns the bin of `line` where it forms a possible corner with `other`, or else -1. */
function getCornerBin(line: SupportedLine, other: SupportedLine, size: Size): number {
  if (Math.abs(getCosine(line, other)) > MAX_CORNER_COSINE) return -1;
  const position = getCrossingPosition(line, other);
  const offsetX = (line.x + position * line.directionX) / size.width - 0.5;
  const offsetY = (line.y + position * line.directionY) / size.height - 0.5;
  if (Math.max(Math.abs(offsetX), Math.abs(offsetY)) > 0.5 + CORNER_MARGIN) return -1;
  return Math.min(BIN_COUNT, Math.round(position / line.binLength));
}

/** Measures the side from `startBin` to `endBin` of `line`, with the page on its right. */
function measureSide(line: SupportedLine, startBin: number, endBin: number): Side | null {
  const isForward = startBin < endBin;
  const low = isForward ? startBin : endBin;
  const high = isForward ? endBin : startBin;
  const sums = isForward ? line.rightSupport : line.leftSupport;
  const support = (sums[high] - sums[low]) / (high - low);
  if (high - low < MIN_SIDE_BINS || support < MIN_SUPPORT) return null;
  const before = sums[Math.max(0, low - 1)] - sums[Math.max(0, low - 1 - OVERSHOOT_BINS)];
  const after =
    sums[Math.min(BIN_COUNT, high + 1 + OVERSHOOT_BINS)] - sums[Math.min(BIN_COUNT, high + 1)];
  const overshoot = line.isFrameBorder ? 0 : (before + after) / (2 * OVERSHOOT_BINS);
  const score = Math.sqrt(high - low) * (support - NEUTRAL_SUPPORT - OVERSHOOT_PENALTY * overshoot);
  return { line, support, overshoot, score };
}

/** Returns every clockwise cycle of four supported sides. */
function findOutlines(lines: SupportedLine[], size: Size): { sides: Side[]; score: number }[] {
  const cornerBins = lines.map((line) => lines.map((other) => getCornerBin(line, other, size)));
  const outlines = [];
  for (let top = 0; top < lines.length; top++) {
    const topBins = cornerBins[top];
    for (let bottom = top + 1; bottom < lines.length; bottom++) {
      if (Math.abs(getCosine(lines[top], lines[bottom])) < MIN_OPPOSITE_COSINE) continue;
      const bottomBins = cornerBins[bottom];
      const rights = [];
      const lefts = [];
      // `top` is the lowest index of its outline, so each outline is found once.
      for (let index = top + 1; index < lines.length; index++) {
        if (topBins[index] < 0 || bottomBins[index] < 0) continue;
        const bins = cornerBins[index];
        const right = measureSide(lines[index], bins[top], bins[bottom]);
        const left = measureSide(lines[index], bins[bottom], bins[top]);
        if (right) rights.push({ index, side: right });
        if (left) lefts.push({ index, side: left });
      }
      for (const right of rights) {
        const { directionX, directionY } = right.side.line;
        const isDownward = cornerBins[right.index][top] < cornerBins[right.index][bottom];
        const turnsRight = lines[top].directionX * directionY > lines[top].directionY * directionX;
        for (const left of lefts) {
          const isTopForward = topBins[left.index] < topBins[right.index];
          if ((isTopForward === isDownward) !== turnsRight) continue;
          const topSide = measureSide(lines[top], topBins[left.index], topBins[right.index]);
          const bottomSide =
            topSide && measureSide(lines[bottom], bottomBins[right.index], bottomBins[left.index]);
          if (!topSide || !bottomSide) continue;
          outlines.push({
            sides: [topSide, right.side, bottomSide, left.side],
            score: topSide.score + right.side.score + bottomSide.score + left.side.score,
          });
        }
      }
    }
  }
  return outlines;
}

/** Returns up to `count` distinct quadrilaterals on `lines`, best supported first. */
export function findCandidates(lines: SupportedLine[], size: Size, count: number): Candidate[] {
  const outlines = findOutlines(lines, size).sort((first, second) => second.score - first.score);
  const candidates: Candidate[] = [];
  for (const { sides } of outlines.slice(0, OUTLINES_PER_CANDIDATE * count)) {
    if (candidates.length === count) break;
    if (sides.filter((side) => side.line.isFrameBorder).length > MAX_FRAME_BORDER_COUNT) {
      continue;
    }
    const corners = sides.map((side, index) =>
      intersectLines(side.line, sides[(index + 3) % 4].line),
    ) as Quad;
    const area = getPolygonArea(corners);
    if (!isConvexQuad(corners) || area < MIN_AREA_FRACTION * size.width * size.height) continue;
    const distance = DUPLICATE_DISTANCE * Math.sqrt(area);
    if (
      candidates.every((other) => getMaximumCornerDistance(other.corners, corners) > distance) &&
      estimateRectangle(corners, size).skew <= MAX_SKEW
    ) {
      candidates.push({ corners, sides });
    }
  }
  return candidates;
}
