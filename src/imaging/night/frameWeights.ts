'worklet';

import { clamp } from '@/domain/geometry';

/** The code of a sample outside the area that the frame covers. */
const MISSING_CODE = 255;
const EDGE_QUANTILE = 0.95;

/** Edge contrast relative to the reference's. Resampling alone lowers it to about 0.95. */
const BLURRED_CONTRAST = 0.65;
const SHARP_CONTRAST = 0.9;

function getEdgeContrast(pixels: Uint8Array): number {
  const codes = new Uint8Array(pixels.length / 4);
  let codeCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    if (pixels[offset] !== MISSING_CODE) codes[codeCount++] = pixels[offset];
  }
  return (codes.sort()[codes.length - 1 - Math.floor(codeCount * (1 - EDGE_QUANTILE))] + 1) ** 2;
}

/**
 * Returns a weight from 0 (blurred) to 1 (sharp) for each frame. A blurred frame erases faint
 * texture without exceeding the noise anywhere, so local weights cannot reject it. `pixels` holds
 * blocks of `pointCount` self-differences: the reference's, then each other frame's.
 */
export function computeFrameWeights(pixels: Uint8Array, pointCount: number): number[] {
  const contrasts: number[] = [];
  for (let offset = 0; offset < pixels.length; offset += pointCount * 4) {
    contrasts.push(getEdgeContrast(pixels.subarray(offset, offset + pointCount * 4)));
  }
  return contrasts
    .slice(1)
    .map((contrast) => contrast / contrasts[0])
    .map((ratio) => (ratio - BLURRED_CONTRAST) / (SHARP_CONTRAST - BLURRED_CONTRAST))
    .map((sharpness) => clamp(sharpness, 0, 1) ** 2);
}
