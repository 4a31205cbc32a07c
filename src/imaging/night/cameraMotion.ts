'worklet';

import type { Point } from '@/domain/geometry';

import { getMedian } from '../statistics';

/** The flow measured at `position`, which is normalized to −0.5…0.5 of the image. */
export interface FlowSample {
  position: Point;
  flow: Point;
  weight: number;
}

/**
 * The flow of a rotating camera: three affine terms for x, three for y, and two perspective terms.
 */
export type CameraMotion = number[];

const PARAMETER_COUNT = 8;

/** The error in pixels at which a sample loses most of its weight, for each iteration. */
const OUTLIER_SCALES = [8, 4, 2, 1, 0.5, 0.3, 0.3];

/** Pulls each parameter towards its last value, so that an unconstrained one does not change. */
const DAMPING = 1e-4;

export function getCameraFlow(motion: CameraMotion, { x, y }: Point): Point {
  const perspective = motion[6] * x + motion[7] * y;
  return {
    x: motion[0] + motion[1] * x + motion[2] * y + perspective * x,
    y: motion[3] + motion[4] * x + motion[5] * y + perspective * y,
  };
}

/** Adds one weighted equation to the augmented normal matrix. `terms` ends with its right side. */
function addEquation(matrix: number[][], terms: number[], weight: number): void {
  for (let row = 0; row < PARAMETER_COUNT; row++) {
    const factor = terms[row] * weight;
    if (factor === 0) continue;
    const values = matrix[row];
    for (let column = 0; column <= PARAMETER_COUNT; column++) {
      values[column] += factor * terms[column];
    }
  }
}

/** Gauss-Jordan elimination. `matrix` is positive definite, so it needs no pivoting. */
function solveEquations(matrix: number[][]): number[] {
  for (let pivot = 0; pivot < PARAMETER_COUNT; pivot++) {
    for (let row = 0; row < PARAMETER_COUNT; row++) {
      if (row === pivot) continue;
      const factor = matrix[row][pivot] / matrix[pivot][pivot];
      matrix[row] = matrix[row].map((value, column) => value - factor * matrix[pivot][column]);
    }
  }
  return matrix.map((values, row) => values[PARAMETER_COUNT] / values[row]);
}

function refineMotion(motion: CameraMotion, samples: FlowSample[], scale: number): CameraMotion {
  const matrix = motion.map((_, row) => {
    const values = new Array<number>(PARAMETER_COUNT + 1).fill(0);
    values[row] = DAMPING;
    return values;
  });
  for (const sample of samples) {
    const { x, y } = sample.position;
    const predicted = getCameraFlow(motion, sample.position);
    const errorX = sample.flow.x - predicted.x;
    const errorY = sample.flow.y - predicted.y;
    const weight = sample.weight / (1 + (errorX ** 2 + errorY ** 2) / scale ** 2) ** 2;
    addEquation(matrix, [1, x, y, 0, 0, 0, x * x, x * y, errorX], weight);
    addEquation(matrix, [0, 0, 0, 1, x, y, x * y, y * y, errorY], weight);
  }
  return solveEquations(matrix).map((step, index) => motion[index] + step);
}

/** Fits the motion of the majority of `samples`, by iteratively reweighted least squares. */
export function fitCameraMotion(samples: FlowSample[]): CameraMotion {
  const medianX = getMedian(samples.map((sample) => sample.flow.x));
  const medianY = getMedian(samples.map((sample) => sample.flow.y));
  return OUTLIER_SCALES.reduce<CameraMotion>(
    (motion, scale) => refineMotion(motion, samples, scale),
    [medianX, 0, 0, medianY, 0, 0, 0, 0],
  );
}
