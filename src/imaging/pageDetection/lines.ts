'worklet';

import type { Point, Size } from '@/domain/geometry';

import type { Segment } from './segments';

/** An infinite line through `x`, `y` with a unit direction. */
export interface Line extends Point {
  directionX: number;
  directionY: number;
}

/** A line whose `x`, `y` is the start of `BIN_COUNT` bins that span the image. */
export interface SupportedLine extends Line {
  binLength: number;
  /** Cumulative edge strength by bin, for a page on the line's right and on its left. */
  rightSupport: Float32Array;
  leftSupport: Float32Array;
  isFrameBorder: boolean;
}

export const BIN_COUNT = 128;
/** Relative to the longer image side. */
const COLLINEAR_DISTANCE = 0.008;
const MERGE_SINE = 0.06;
const SUPPORT_DISTANCE = 0.011;
const SUPPORT_SINE = 0.17;
/** A page is usually brighter than its background, so the opposite edge counts less. */
const DARK_PAGE_WEIGHT = 0.7;
const DIRECTION_COUNT = 16;
const HALF_PRIORITY_STEP = 30;
const REPETITION_PENALTY = 0.5;
const FRAME_BORDER_STRENGTH = 0.45;

/** Returns how far along `line` it meets `other`. */
export function getCrossingPosition(line: Line, other: Line): number {
  return (
    ((other.x - line.x) * other.directionY - (other.y - line.y) * other.directionX) /
    (line.directionX * other.directionY - line.directionY * other.directionX)
  );
}

export function intersectLines(line: Line, other: Line): Point {
  const position = getCrossingPosition(line, other);
  return { x: line.x + position * line.directionX, y: line.y + position * line.directionY };
}

function selectCollinear(segments: Segment[], line: Line, tolerance: number, maximumSine: number) {
  const { x, y, directionX, directionY } = line;
  const selected: Segment[] = [];
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const offset = (segment.x - x) * directionY - (segment.y - y) * directionX;
    if (offset > tolerance || offset < -tolerance) continue;
    const sine = Math.abs(segment.directionX * directionY - segment.directionY * directionX);
    if (sine < maximumSine && sine * segment.length < 4 * tolerance) selected.push(segment);
  }
  return selected;
}

/** Fits a line to the non-empty `segments` by total least squares. */
export function fitLine(segments: (Line & { length: number; strength: number })[]): Line {
  let [total, sumX, sumY, sumXY, sumSquareDifference] = [0, 0, 0, 0, 0];
  for (const { x, y, directionX, directionY, length, strength } of segments) {
    const weight = length * strength;
    const variance = (length * length) / 12;
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXY += weight * (x * y + variance * directionX * directionY);
    sumSquareDifference +=
      weight * (x * x - y * y + variance * (directionX * directionX - directionY * directionY));
  }
  const [x, y] = [sumX / total, sumY / total];
  const angle =
    Math.atan2(2 * (sumXY / total - x * y), sumSquareDifference / total - x * x + y * y) / 2;
  return { x, y, directionX: Math.cos(angle), directionY: Math.sin(angle) };
}

function measureSupport(line: Line, segments: Segment[], size: Size): SupportedLine {
  const { directionX, directionY } = line;
  const span = 1.1 * Math.hypot(size.width, size.height);
  const binLength = span / BIN_COUNT;
  const start =
    (size.width / 2 - line.x) * directionX + (size.height / 2 - line.y) * directionY - span / 2;
  const x = line.x + start * directionX;
  const y = line.y + start * directionY;
  const rightSupport = new Float32Array(BIN_COUNT + 1);
  const leftSupport = new Float32Array(BIN_COUNT + 1);
  for (const segment of segments) {
    const center = (segment.x - x) * directionX + (segment.y - y) * directionY;
    const isForward = segment.directionX * directionX + segment.directionY * directionY > 0;
    const right = segment.strength * (isForward || !segment.hasPolarity ? 1 : DARK_PAGE_WEIGHT);
    const left = segment.strength * (!isForward || !segment.hasPolarity ? 1 : DARK_PAGE_WEIGHT);
    const lastBin = Math.round((center + segment.length / 2) / binLength);
    for (let bin = Math.round((center - segment.length / 2) / binLength); bin <= lastBin; bin++) {
      if (right > rightSupport[bin]) rightSupport[bin] = right;
      if (left > leftSupport[bin]) leftSupport[bin] = left;
    }
  }
  for (let bin = 1; bin <= BIN_COUNT; bin++) {
    rightSupport[bin] += rightSupport[bin - 1];
    leftSupport[bin] += leftSupport[bin - 1];
  }
  const isFrameBorder = false;
  return { x, y, directionX, directionY, binLength, rightSupport, leftSupport, isFrameBorder };
}

/** Returns the image's four borders, which substitute for the sides of a page that they cut. */
export function createFrameBorders(size: Size): SupportedLine[] {
  const { width, height } = size;
  return [
    { x: width / 2, y: 0, directionX: 1, directionY: 0, length: width },
    { x: width, y: height / 2, directionX: 0, directionY: 1, length: height },
    { x: width / 2, y: height, directionX: -1, directionY: 0, length: width },
    { x: 0, y: height / 2, directionX: 0, directionY: -1, length: height },
  ].map((border) => {
    const segment = { ...border, strength: FRAME_BORDER_STRENGTH, step: 0, hasPolarity: true };
    return { ...measureSupport(border, [segment], size), isFrameBorder: true };
  });
}

/**
 * Orders `segments` by how much they look like the boundary of a surface. Each one lowers the
 * priority of later ones in its direction, so that stripes or wood grain cannot fill the list.
 */
function rankSegments(segments: Segment[]): Segment[] {
  const countsByDirection = new Array<number>(DIRECTION_COUNT).fill(0);
  const entries = segments.map((segment) => ({
    segment,
    priority: segment.length * (0.1 + segment.step / (segment.step + HALF_PRIORITY_STEP)),
  }));
  const sortEntries = () => entries.sort((first, second) => second.priority - first.priority);
  for (const entry of sortEntries()) {
    const turns = Math.atan2(entry.segment.directionY, entry.segment.directionX) / (2 * Math.PI);
    const direction = Math.round((turns + 1) * DIRECTION_COUNT) % DIRECTION_COUNT;
    entry.priority /= 1 + REPETITION_PENALTY * countsByDirection[direction]++;
  }
  return sortEntries().map((entry) => entry.segment);
}

/** Merges collinear segments into at most `lineCount` lines. The planes seed them round-robin. */
export function mergeSegments(segmentsByPlane: Segment[][], size: Size, lineCount: number) {
  const side = Math.max(size.width, size.height);
  const segments = segmentsByPlane.flat();
  const rankings = segmentsByPlane.map(rankSegments);
  const merged = new Set<Segment>();
  const lines: SupportedLine[] = [];
  for (let rank = 0; rank < segments.length && lines.length < lineCount; rank++) {
    for (const ranking of rankings) {
      const seed = ranking[rank];
      if (!seed || merged.has(seed)) continue;
      const members = selectCollinear(segments, seed, COLLINEAR_DISTANCE * side, MERGE_SINE);
      const line = fitLine(members.filter((member) => !merged.has(member)));
      for (const member of members) merged.add(member);
      lines.push(
        measureSupport(
          line,
          selectCollinear(segments, line, SUPPORT_DISTANCE * side, SUPPORT_SINE),
          size,
        ),
      );
    }
  }
  return lines;
}
