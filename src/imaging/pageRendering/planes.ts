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

/** Returns the value that the fraction `rank` of the non-empty `values` is below. */
export function getQuantile(values: ArrayLike<number>, rank: number): number {
  return new Float32Array(values).sort()[Math.round(rank * (values.length - 1))];
}
