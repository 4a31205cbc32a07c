'worklet';

import { clamp } from '@/domain/geometry';

/** 16 levels for each of red, green and blue. */
const BIN_COUNT = 4096;
const AXIS_STRIDES = [1, 16, 256];
const NEIGHBOR_WEIGHT = 0.11;
/** Added to each bin's share, so that a rare colour is no evidence for either side. */
const MIN_SHARE = 1e-4;
const MAX_LIKELIHOOD_RATIO = 20;
/** The exponent of the likelihood ratio. Below 1, colour decides only where the model is unsure. */
const COLOR_WEIGHT = 0.5;

/** Blurs `counts` along the three colour axes and scales it to a sum of 1. */
function createDistribution(counts: Float32Array): Float32Array {
  const total = counts.reduce((sum, count) => sum + count, 1);
  let shares = counts.map((count) => count / total);
  for (const stride of AXIS_STRIDES) {
    const source = shares;
    shares = source.map((share, bin) => {
      const level = Math.floor(bin / stride) % 16;
      const lower = level > 0 ? source[bin - stride] : share;
      const higher = level < 15 ? source[bin + stride] : share;
      return share + NEIGHBOR_WEIGHT * (lower + higher - 2 * share);
    });
  }
  return shares;
}

/**
 * Updates `probabilities` by Bayes' rule with the colour histograms of the person and of the
 * background in `rgba`. Returns opaque grey RGBA pixels.
 */
export function applyColorModel(probabilities: Float32Array, rgba: Uint8Array): Uint8Array {
  const bins = new Uint16Array(probabilities.length);
  const personCounts = new Float32Array(BIN_COUNT);
  const backgroundCounts = new Float32Array(BIN_COUNT);
  for (let index = 0, offset = 0; index < bins.length; index++, offset += 4) {
    const bin = ((rgba[offset] >> 4) << 8) | (rgba[offset + 1] & 0xf0) | (rgba[offset + 2] >> 4);
    const person = probabilities[index];
    const background = 1 - person;
    bins[index] = bin;
    personCounts[bin] += person * person * person;
    backgroundCounts[bin] += background * background * background;
  }

  const backgroundShares = createDistribution(backgroundCounts);
  const oddsFactors = createDistribution(personCounts).map((share, bin) => {
    const ratio = (share + MIN_SHARE) / (backgroundShares[bin] + MIN_SHARE);
    return clamp(ratio, 1 / MAX_LIKELIHOOD_RATIO, MAX_LIKELIHOOD_RATIO) ** COLOR_WEIGHT;
  });

  const pixels = new Uint8Array(rgba.length).fill(255);
  for (let index = 0, offset = 0; index < bins.length; index++, offset += 4) {
    const person = probabilities[index] * oddsFactors[bins[index]];
    const level = (255 * person) / (person + 1 - probabilities[index]) + 0.5;
    pixels[offset] = pixels[offset + 1] = pixels[offset + 2] = level;
  }
  return pixels;
}
