'worklet';

import type { Point, Quad } from './geometry';

export function scaleQuad(quad: Quad, scaleX: number, scaleY: number): Quad {
  return quad.map(({ x, y }) => ({ x: x * scaleX, y: y * scaleY })) as Quad;
}

/** Whether `quad` is strictly convex and clockwise, as every view of a page is. */
export function isConvexQuad(quad: Quad): boolean {
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4];
    const opposite = quad[(index + 2) % 4];
    return (
      (next.x - corner.x) * (opposite.y - next.y) > (next.y - corner.y) * (opposite.x - next.x)
    );
  });
}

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
