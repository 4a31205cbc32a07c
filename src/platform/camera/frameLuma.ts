'worklet';

import type { Frame } from 'react-native-vision-camera';

import { limitSize } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

import { getFirstPlane, getFrameRotation, rotateSize } from './frameLayout';

/**
 * Returns the byte offsets of two evenly spaced samples for each of `outputLength` pixels, along
 * a buffer axis of `sourceLength` pixels that are `stride` bytes apart.
 */
function getSampleOffsets(
  outputLength: number,
  sourceLength: number,
  stride: number,
  isReversed: boolean,
): Int32Array {
  const offsets = new Int32Array(outputLength * 2);
  for (let index = 0; index < offsets.length; index++) {
    const position = Math.floor(((index + 0.5) * sourceLength) / offsets.length);
    offsets[index] = (isReversed ? sourceLength - 1 - position : position) * stride;
  }
  return offsets;
}

/**
 * Reduces the YUV `frame` to the viewfinder's portrait orientation, with a longer side of at most
 * `maximumSide`. Each pixel averages four samples, so the cost depends only on the output size.
 */
export function createLumaImage(frame: Frame, maximumSide: number): LumaImage {
  const { bytes, bytesPerRow } = getFirstPlane(frame);
  const rotation = getFrameRotation(frame);
  const portraitSize = rotateSize(frame, rotation);
  const { width, height } = limitSize(portraitSize, maximumSide);

  const [xStride, yStride] = rotation % 180 === 0 ? [1, bytesPerRow] : [bytesPerRow, 1];
  const isXReversed = (rotation === 90 || rotation === 180) !== frame.isMirrored;
  const xOffsets = getSampleOffsets(width, portraitSize.width, xStride, isXReversed);
  const yOffsets = getSampleOffsets(height, portraitSize.height, yStride, rotation >= 180);

  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const top = yOffsets[2 * y];
    const bottom = yOffsets[2 * y + 1];
    for (let x = 0; x < width; x++) {
      const left = xOffsets[2 * x];
      const right = xOffsets[2 * x + 1];
      const sum =
        bytes[top + left] + bytes[top + right] + bytes[bottom + left] + bytes[bottom + right];
      pixels[y * width + x] = (sum + 2) >> 2;
    }
  }
  return { pixels, width, height };
}
