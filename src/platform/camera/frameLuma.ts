'worklet';

import type { Frame } from 'react-native-vision-camera';

import { limitSize } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

import { getFirstPlane, getFrameRotation, rotateSize } from './frameLayout';

/**
 * Returns the byte offsets of four evenly spaced samples for each of `outputLength` pixels, along
 * a buffer axis of `sourceLength` pixels that are `stride` bytes apart.
 */
function getSampleOffsets(
  outputLength: number,
  sourceLength: number,
  stride: number,
  isReversed: boolean,
): Int32Array {
  const offsets = new Int32Array(outputLength * 4);
  for (let index = 0; index < offsets.length; index++) {
    const position = Math.floor(((index + 0.5) * sourceLength) / offsets.length);
    offsets[index] = (isReversed ? sourceLength - 1 - position : position) * stride;
  }
  return offsets;
}

/**
 * Reduces the YUV `frame` to the viewfinder's portrait orientation, with a longer side of at most
 * `maximumSide`. Each pixel averages 4 × 4 samples, so the cost depends only on the output size.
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
    const row0 = yOffsets[4 * y];
    const row1 = yOffsets[4 * y + 1];
    const row2 = yOffsets[4 * y + 2];
    const row3 = yOffsets[4 * y + 3];
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let index = 4 * x; index < 4 * x + 4; index++) {
        const column = xOffsets[index];
        sum +=
          bytes[row0 + column] + bytes[row1 + column] + bytes[row2 + column] + bytes[row3 + column];
      }
      pixels[y * width + x] = (sum + 8) >> 4;
    }
  }
  return { pixels, width, height };
}
