'worklet';

import { clamp, getDistance, type Point, type Quad } from '../geometry';

/** How near, as a share of the image, a corner may come to a line through two others. */
export const MIN_CORNER_CLEARANCE = 0.03;
const NARROW_CORNER_CLEARANCE = 0.002;
const BISECTION_COUNT = 12;

/** Returns the lowest altitude of any three corners' triangle. It is negative if `quad` folds. */
export function getCornerClearance(quad: Quad): number {
  const altitudes = quad.map((corner, index) => {
    const next = quad[(index + 1) % 4];
    const previous = quad[(index + 3) % 4];
    const doubleArea =
      (next.x - corner.x) * (previous.y - corner.y) - (next.y - corner.y) * (previous.x - corner.x);
    const longestSide = Math.max(
      getDistance(next, corner),
      getDistance(previous, corner),
      getDistance(next, previous),
    );
    return doubleArea / longestSide;
  });
  return Math.min(...altitudes);
}

/** Moves a corner as far towards `target` as it can go inside the image with `quad` convex. */
export function moveCorner(quad: Quad, cornerIndex: number, target: Point): Quad {
  const start = quad[cornerIndex];
  const end = { x: clamp(target.x, 0, 1), y: clamp(target.y, 0, 1) };
  const getQuadAt = (fraction: number) => {
    const moved = {
      x: end.x + (start.x - end.x) * (1 - fraction),
      y: end.y + (start.y - end.y) * (1 - fraction),
    };
    return quad.map((corner, index) => (index === cornerIndex ? moved : corner)) as Quad;
  };
  // A detected outline can be narrower than the minimum, and must still be adjustable.
  const clearance = getCornerClearance(quad);
  const minimumClearance =
    clearance < MIN_CORNER_CLEARANCE
      ? Math.min(clearance, NARROW_CORNER_CLEARANCE)
      : MIN_CORNER_CLEARANCE;
  if (getCornerClearance(getQuadAt(1)) >= minimumClearance) return getQuadAt(1);

  let validFraction = 0;
  for (let step = 1; step <= BISECTION_COUNT; step++) {
    const fraction = validFraction + 0.5 ** step;
    if (getCornerClearance(getQuadAt(fraction)) >= minimumClearance) validFraction = fraction;
  }
  return validFraction === 0 ? quad : getQuadAt(validFraction);
}
