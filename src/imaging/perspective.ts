'worklet';

import type { Point, Quad, Size } from '@/domain/geometry';

/** A row-major 3 × 3 matrix. */
export type Homography = number[];

export interface RectangleEstimate {
  /** Width divided by height. */
  aspectRatio: number;
  /** The cosine of the angle between adjacent sides in space, 0 for a true rectangle. */
  skew: number;
}

/** A phone's main lens, about 27 mm equivalent, relative to the longer image side. */
const TYPICAL_FOCAL_LENGTH = 0.78;
const LOG_FOCAL_LENGTH_DEVIATION = 0.25;
const SKEW_DEVIATION = 0.02;
const FOCAL_LENGTH_FACTORS = Array.from({ length: 41 }, (_, index) => 1.05 ** (index - 14));

/** Returns the homography that maps the unit square's corners to those of `quad`. */
export function createHomography(quad: Quad): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const excessX = topLeft.x - topRight.x - bottom.x;
  const excessY = topLeft.y - topRight.y - bottom.y;
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (excessX * bottom.y - bottom.x * excessY) / determinant;
  const perspectiveY = (right.x * excessY - excessX * right.y) / determinant;
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

export function invertHomography(homography: Homography): Homography {
  const getEntry = (row: number, column: number) => homography[(row % 3) * 3 + (column % 3)];
  const adjugate = homography.map((_, index) => {
    const row = index % 3;
    const column = Math.floor(index / 3);
    return (
      getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
      getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1)
    );
  });
  const determinant =
    homography[0] * adjugate[0] + homography[1] * adjugate[3] + homography[2] * adjugate[6];
  return adjugate.map((entry) => entry / determinant);
}

export function projectPoint(homography: Homography, x: number, y: number): Point {
  const depth = homography[6] * x + homography[7] * y + homography[8];
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) / depth,
    y: (homography[3] * x + homography[4] * y + homography[5]) / depth,
  };
}

/**
 * Recovers the rectangle in space that projects to `pixelQuad`. The right focal length makes the
 * directions of the two vanishing points perpendicular. With parallel sides every focal length
 * does, so a prior around the typical lens decides.
 */
export function estimateRectangle(pixelQuad: Quad, imageSize: Size): RectangleEstimate {
  const [acrossX, downX, , acrossY, downY, , acrossDepth, downDepth] = createHomography(
    pixelQuad.map(({ x, y }) => ({
      x: x - imageSize.width / 2,
      y: y - imageSize.height / 2,
    })) as Quad,
  );
  const typicalFocalLength = TYPICAL_FOCAL_LENGTH * Math.max(imageSize.width, imageSize.height);
  let estimate = { aspectRatio: 1, skew: 1 };
  let lowestCost = Infinity;
  for (const factor of FOCAL_LENGTH_FACTORS) {
    const acrossZ = acrossDepth * factor * typicalFocalLength;
    const downZ = downDepth * factor * typicalFocalLength;
    const width = Math.hypot(acrossX, acrossY, acrossZ);
    const height = Math.hypot(downX, downY, downZ);
    const skew = Math.abs(acrossX * downX + acrossY * downY + acrossZ * downZ) / (width * height);
    // The logarithm bounds the influence of a misplaced corner, which no focal length explains.
    const cost =
      4 * Math.log(1 + (skew / SKEW_DEVIATION) ** 2) +
      (Math.log(factor) / LOG_FOCAL_LENGTH_DEVIATION) ** 2;
    if (cost < lowestCost) {
      lowestCost = cost;
      estimate = { aspectRatio: width / height, skew };
    }
  }
  return estimate;
}
