'worklet';

import type { Size } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

/** `offset` plus the weighted sum of the colour channels. */
export interface ChannelMix {
  red: number;
  green: number;
  blue: number;
  offset: number;
}

export const LUMA_MIX: ChannelMix = { red: 0.299, green: 0.587, blue: 0.114, offset: 0 };

export function extractPlane(rgbaPixels: Uint8Array, size: Size, mix: ChannelMix): LumaImage {
  const { red, green, blue, offset } = mix;
  const values = new Uint8ClampedArray(size.width * size.height);
  for (let index = 0, source = 0; index < values.length; index++, source += 4) {
    values[index] =
      offset +
      red * rgbaPixels[source] +
      green * rgbaPixels[source + 1] +
      blue * rgbaPixels[source + 2];
  }
  return { pixels: new Uint8Array(values.buffer), width: size.width, height: size.height };
}

/** Replaces each value by the maximum of itself and the values `step` before and after it. */
function dilateAlong(values: Uint8Array, step: number, lineLength: number): Uint8Array {
  const dilated = values.slice();
  for (let lineStart = 0; lineStart < values.length; lineStart += lineLength) {
    for (let index = lineStart + step, end = lineStart + lineLength; index < end; index++) {
      const previous = index - step;
      if (values[previous] > dilated[index]) dilated[index] = values[previous];
      if (values[index] > dilated[previous]) dilated[previous] = values[index];
    }
  }
  return dilated;
}

/**
 * Returns the morphological closing of an image with interleaved channels. It removes dark strokes
 * up to twice `radius` wide, such as text, and leaves wider edges where they are.
 */
export function closePixels(pixels: Uint8Array, size: Size, radius: number): Uint8Array {
  const rowLength = pixels.length / size.height;
  const dilateAndInvert = (source: Uint8Array) => {
    let values = source;
    for (let pass = 0; pass < radius; pass++) {
      values = dilateAlong(values, rowLength / size.width, rowLength);
      values = dilateAlong(values, rowLength, values.length);
    }
    for (let index = 0; index < values.length; index++) values[index] = 255 - values[index];
    return values;
  };
  // An erosion is the dilation of the inverse.
  return dilateAndInvert(dilateAndInvert(pixels));
}
