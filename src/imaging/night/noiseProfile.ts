'worklet';

import { getMedian } from '../statistics';

/** The profile has one pixel per brightness bin, spaced evenly in the square root of brightness. */
export const BIN_COUNT = 12;

const MIN_BIN_SAMPLE_COUNT = 12;

/** The code of a half-level difference, which rounding to 8 bits alone produces. */
const MIN_NOISE_CODE = 11;

/**
 * A frame's difference from itself, shifted, holds all its noise. It bounds the estimate when the
 * other frames show something else; the factor allows for noise that is correlated in space.
 */
const SELF_DIFFERENCE_FACTOR = 1.15;

/** Returns the indices of the sample points in each bin. A sparse bin includes its neighbours. */
function groupPointsByBrightness(pixels: Uint8Array, pointCount: number): number[][] {
  const bins = Array.from({ length: BIN_COUNT }, (): number[] => []);
  for (let point = 0; point < pointCount; point++) {
    bins[Math.floor((pixels[point * 4] / 256) * BIN_COUNT)].push(point);
  }
  return bins.map((bin, index) => {
    let points = bin;
    for (let radius = 1; points.length < MIN_BIN_SAMPLE_COUNT && radius < BIN_COUNT; radius++) {
      points = points.concat(bins[index - radius] ?? [], bins[index + radius] ?? []);
    }
    return points;
  });
}

/**
 * Returns RGBA pixels with the typical difference between two frames at 1, 2 and 4 pixels, for
 * each brightness. `pixels` holds blocks of `pointCount` samples: the brightness, the reference's
 * self-difference, then the difference of each other frame.
 */
export function computeNoiseProfile(pixels: Uint8Array, pointCount: number): Uint8Array {
  const blockCount = pixels.length / 4 / pointCount;
  const profile = new Uint8Array(BIN_COUNT * 4).fill(255);
  groupPointsByBrightness(pixels, pointCount).forEach((points, bin) => {
    for (let channel = 0; channel < 3; channel++) {
      const getBlockMedian = (block: number) =>
        getMedian(points.map((point) => pixels[(block * pointCount + point) * 4 + channel]));
      const frameMedians: number[] = [];
      for (let block = 2; block < blockCount; block++) frameMedians.push(getBlockMedian(block));
      // Blur and motion only raise a frame's median, so a low rank ignores them.
      const temporal = frameMedians.sort((a, b) => a - b)[Math.floor(frameMedians.length / 3)];
      const spatial = getBlockMedian(1) * SELF_DIFFERENCE_FACTOR;
      profile[bin * 4 + channel] = Math.max(MIN_NOISE_CODE, Math.min(temporal, spatial));
    }
  });
  return profile;
}
