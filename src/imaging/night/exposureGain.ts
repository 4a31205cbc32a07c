'worklet';

import { clamp, type Size } from '@/domain/geometry';

import { getMedian } from '../statistics';
import type { FlowSample } from './cameraMotion';

/** RGBA images of `size`, in which one pixel covers `flowScale` pixels of flow. */
export interface ExposureImages {
  reference: Uint8Array;
  frame: Uint8Array;
  size: Size;
  flowScale: number;
}

/** A larger ratio is a different scene rather than flicker. */
const MAX_GAIN = 1.3;

/** Darker values are too coarse for a ratio, and brighter ones may be clipped. */
const MIN_LEVEL = 16;
const MAX_LEVEL = 240;

/** Returns the bilinear RGB value at `x` and `y`, which are pixel indices, or null outside. */
function sampleColor(pixels: Uint8Array, size: Size, x: number, y: number): number[] | null {
  if (x < 0 || y < 0 || x >= size.width - 1 || y >= size.height - 1) return null;
  const top = (Math.floor(y) * size.width + Math.floor(x)) * 4;
  const bottom = top + size.width * 4;
  const sampleRow = (offset: number) =>
    pixels[offset] * (1 - (x % 1)) + pixels[offset + 4] * (x % 1);
  return [0, 1, 2].map(
    (channel) => sampleRow(top + channel) * (1 - (y % 1)) + sampleRow(bottom + channel) * (y % 1),
  );
}

/**
 * Returns the factor for each colour channel that matches the frame to the reference. Lamps
 * flicker, and not every camera can lock its exposure.
 */
export function computeExposureGain(images: ExposureImages, samples: FlowSample[]): number[] {
  const { reference, frame, size, flowScale } = images;
  const ratios: number[][] = [[], [], []];
  for (const { position, flow } of samples) {
    const x = (position.x + 0.5) * size.width - 0.5;
    const y = (position.y + 0.5) * size.height - 0.5;
    const referenceColor = sampleColor(reference, size, x, y);
    const frameColor = sampleColor(frame, size, x + flow.x / flowScale, y + flow.y / flowScale);
    if (!referenceColor || !frameColor) continue;
    for (let channel = 0; channel < 3; channel++) {
      const level = (referenceColor[channel] + frameColor[channel]) / 2;
      if (level < MIN_LEVEL || level > MAX_LEVEL) continue;
      ratios[channel].push(referenceColor[channel] / frameColor[channel]);
    }
  }
  return ratios.map((values) =>
    values.length <= samples.length / 8 ? 1 : clamp(getMedian(values), 1 / MAX_GAIN, MAX_GAIN),
  );
}
