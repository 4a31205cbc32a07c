'worklet';

import { clamp, type Size } from '@/domain/geometry';

import { getMedian, type FlowSample } from './cameraMotion';

/** A larger ratio is a different scene rather than flicker. */
const MAX_GAIN = 1.3;

/** Darker values are too coarse for a ratio, and brighter ones may be clipped. */
const USABLE_LEVELS = { minimum: 16, maximum: 240 };

/**
 * Returns the factor for each colour channel that matches the frame to the reference. Lamps
 * flicker, and not every camera can lock its exposure. Both images are RGBA of `size`, and one of
 * their pixels covers `flowScale` pixels of flow.
 */
export function computeExposureGain(
  images: { reference: Uint8Array; frame: Uint8Array; size: Size; flowScale: number },
  samples: FlowSample[],
): number[] {
  const { reference, frame, size, flowScale } = images;
  const getOffset = (x: number, y: number) =>
    4 *
    (clamp(Math.floor(y), 0, size.height - 1) * size.width +
      clamp(Math.floor(x), 0, size.width - 1));
  const ratios: number[][] = [[], [], []];
  for (const { position, flow } of samples) {
    const x = Math.floor((position.x + 0.5) * size.width) + 0.5;
    const y = Math.floor((position.y + 0.5) * size.height) + 0.5;
    const referenceOffset = getOffset(x, y);
    const frameOffset = getOffset(x + flow.x / flowScale, y + flow.y / flowScale);
    for (let channel = 0; channel < 3; channel++) {
      const referenceLevel = reference[referenceOffset + channel];
      const frameLevel = frame[frameOffset + channel];
      const level = (referenceLevel + frameLevel) / 2;
      if (level < USABLE_LEVELS.minimum || level > USABLE_LEVELS.maximum) continue;
      ratios[channel].push(referenceLevel / frameLevel);
    }
  }
  return ratios.map((values) =>
    values.length < samples.length / 8 ? 1 : clamp(getMedian(values), 1 / MAX_GAIN, MAX_GAIN),
  );
}
