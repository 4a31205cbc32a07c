'worklet';

import { clamp, type Point, type Quad, type Size } from '@/domain/geometry';

import { isConvexQuad } from '../pageRendering/perspective';

/** Positive for a clockwise polygon. */
export function getPolygonArea(points: Point[]): number {
  return points.reduce((area, point, index) => {
    const next = points[(index + 1) % points.length];
    return area + (point.x * next.y - next.x * point.y) / 2;
  }, 0);
}

/** Returns the largest distance from a corner of `first` to the nearest corner of `second`. */
export function getMaximumCornerDistance(first: Quad, second: Quad): number {
  let maximum = 0;
  for (let index = 0; index < 4; index++) {
    let nearest = Infinity;
    for (let other = 0; other < 4; other++) {
      const x = first[index].x - second[other].x;
      const y = first[index].y - second[other].y;
      if (x * x + y * y < nearest) nearest = x * x + y * y;
    }
    if (nearest > maximum) maximum = nearest;
  }
  return Math.sqrt(maximum);
}

/** Converts clockwise pixel `corners` to a `Quad` inside the image, or null if it degenerates. */
export function normalizeQuad(corners: Quad, size: Size): Quad | null {
  const angles = corners.map((corner, index) => {
    const [next, opposite, previous] = [1, 2, 3].map((step) => corners[(index + step) % 4]);
    const x = next.x - corner.x + opposite.x - previous.x;
    return Math.abs(Math.atan2(next.y - corner.y + opposite.y - previous.y, x));
  });
  const topLeftIndex = angles.indexOf(Math.min(...angles));
  const quad = corners.map((_, index) => {
    const { x, y } = corners[(topLeftIndex + index) % 4];
    return { x: clamp(x / size.width, 0, 1), y: clamp(y / size.height, 0, 1) };
  }) as Quad;
  return isConvexQuad(quad) ? quad : null;
}
