'worklet';

import { FILTERS, type ColorGrade } from './filters';
import type { ColorSettings } from './recipe';

/** Four rows (red, green, blue, alpha) of four factors and an offset, for values from 0 to 1. */
export type ColorMatrix = number[];

export const IDENTITY_MATRIX = [1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0];
const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

function createGradeMatrix({ saturation, black, white }: ColorGrade): ColorMatrix {
  const rows = [0, 1, 2].flatMap((row) => {
    const factors = LUMA_WEIGHTS.map((weight, column) => {
      const factor = weight * (1 - saturation) + (column === row ? saturation : 0);
      return factor * (white[row] - black[row]);
    });
    return [...factors, 0, black[row]];
  });
  return [...rows, 0, 0, 0, 1, 0];
}

/** Returns the matrix that applies `first` and then `second`. */
function composeMatrices(first: ColorMatrix, second: ColorMatrix): ColorMatrix {
  return second.map((value, index) => {
    const column = index % 5;
    let sum = column === 4 ? value : 0;
    for (let term = 0; term < 4; term++) {
      sum += second[index - column + term] * first[term * 5 + column];
    }
    return sum;
  });
}

function createFilterMatrix({ filterId, filterIntensity }: ColorSettings): ColorMatrix {
  if (!filterId) return IDENTITY_MATRIX;
  return createGradeMatrix(FILTERS[filterId]).map((value, index) => {
    const neutralValue = IDENTITY_MATRIX[index];
    return neutralValue + ((value - neutralValue) * filterIntensity) / 100;
  });
}

function createAdjustmentMatrix(settings: ColorSettings): ColorMatrix {
  const brightness = settings.brightness / 100;
  const contrastFactor = 2 ** (settings.contrast / 130);
  const applyContrast = (value: number) => 0.5 + (value - 0.5) * contrastFactor;
  // Brightening also lifts the shadows, since gain alone would clip the highlights first.
  const black = applyContrast(Math.max(0, 0.12 * brightness));
  const white = applyContrast(1 + 0.5 * brightness);
  return createGradeMatrix({
    saturation: 1 + settings.saturation / 100,
    black: [black, black, black],
    white: [white, white, white],
  });
}

/** Returns the filter and then the three adjustments, as one matrix. */
export function createColorMatrix(settings: ColorSettings): ColorMatrix {
  return composeMatrices(createFilterMatrix(settings), createAdjustmentMatrix(settings));
}
