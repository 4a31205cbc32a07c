'worklet';

import { MODEL_SIDE } from './modelInput';

/** The person's region is resampled to this grid, so that 70% of its rows fill the model. */
export const GRID_SIZE = { width: MODEL_SIDE, height: 368 };
export const LOWER_VIEW_ROW = GRID_SIZE.height - MODEL_SIDE;

/** The second pass shows the model the whole region, its upper part and its lower part. */
export interface Views<View> {
  whole: View;
  upper: View;
  lower: View;
}

/** A model input or output for one view, as it is and mirrored. */
export interface TensorPair {
  direct: Float32Array;
  mirrored: Float32Array;
}

/** The IoU with the whole view below which a partial view is ignored. */
const MIN_VIEW_AGREEMENT = 0.75;
/** A partial view fades out over these rows, towards the edge that cuts through the person. */
const FADE_ROW_COUNT = 38;

/** Returns the intersection over union of two probability maps at threshold 0.5. */
export function computeIou(first: Float32Array, second: Float32Array): number {
  let intersection = 0;
  let union = 0;
  for (let index = 0; index < first.length; index++) {
    if (first[index] > 0.5) {
      union++;
      if (second[index] > 0.5) intersection++;
    } else if (second[index] > 0.5) {
      union++;
    }
  }
  return union === 0 ? 0 : intersection / union;
}

function mirrorRows(probabilities: Float32Array): Float32Array {
  const mirrored = probabilities.slice();
  for (let start = 0; start < mirrored.length; start += MODEL_SIDE) {
    mirrored.subarray(start, start + MODEL_SIDE).reverse();
  }
  return mirrored;
}

function stretchToGrid(probabilities: Float32Array): Float32Array {
  const grid = new Float32Array(MODEL_SIDE * GRID_SIZE.height);
  for (let row = 0; row < GRID_SIZE.height; row++) {
    const y = Math.max(0, ((row + 0.5) * MODEL_SIDE) / GRID_SIZE.height - 0.5);
    const fraction = y % 1;
    let above = Math.floor(y) * MODEL_SIDE;
    let below = Math.min(MODEL_SIDE - 1, Math.floor(y) + 1) * MODEL_SIDE;
    for (let index = row * MODEL_SIDE, end = index + MODEL_SIDE; index < end; index++) {
      grid[index] = probabilities[above++] * (1 - fraction) + probabilities[below++] * fraction;
    }
  }
  return grid;
}

function averageMaps(first: Float32Array, second: Float32Array): Float32Array {
  const mean = new Float32Array(first.length);
  for (let index = 0; index < mean.length; index++)
    mean[index] = (first[index] + second[index]) / 2;
  return mean;
}

export interface FusedViews {
  /** Of `GRID_SIZE`. */
  probabilities: Float32Array;
  /** The IoU of the whole view and its mirror image. */
  mirrorAgreement: number;
  /** The mean IoU of the upper views with the whole view. */
  upperAgreement: number;
}

/** Averages the outputs on the grid. A partial view lacks context and can fail, so it is checked. */
export function fuseViews(outputs: Views<TensorPair>): FusedViews {
  const wholeMirrored = mirrorRows(outputs.whole.mirrored);
  const whole = stretchToGrid(averageMaps(outputs.whole.direct, wholeMirrored));
  const probabilities = whole.slice();
  const rowWeights = new Float32Array(GRID_SIZE.height).fill(2);

  const addPartialView = (view: Float32Array, firstRow: number) => {
    const agreement = computeIou(view, whole.subarray(firstRow * MODEL_SIDE));
    if (agreement < MIN_VIEW_AGREEMENT) return agreement;
    for (let row = 0; row < MODEL_SIDE; row++) {
      const weight = Math.min(1, (firstRow === 0 ? MODEL_SIDE - row : row) / FADE_ROW_COUNT);
      rowWeights[firstRow + row] += weight;
      const share = weight / rowWeights[firstRow + row];
      let target = (firstRow + row) * MODEL_SIDE;
      for (let index = row * MODEL_SIDE, end = index + MODEL_SIDE; index < end; index++, target++) {
        probabilities[target] += (view[index] - probabilities[target]) * share;
      }
    }
    return agreement;
  };
  const addPair = (pair: TensorPair, firstRow: number) =>
    (addPartialView(pair.direct, firstRow) + addPartialView(mirrorRows(pair.mirrored), firstRow)) /
    2;

  const upperAgreement = addPair(outputs.upper, 0);
  addPair(outputs.lower, LOWER_VIEW_ROW);
  const mirrorAgreement = computeIou(outputs.whole.direct, wholeMirrored);
  return { probabilities, mirrorAgreement, upperAgreement };
}
