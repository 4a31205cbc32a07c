'worklet';

import { clamp, type Quad, type Size } from '@/domain/geometry';
import { isConvexQuad } from '@/domain/quad';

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
