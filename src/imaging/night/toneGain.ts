'worklet';

import { clamp } from '@/domain/geometry';

const TARGET_BRIGHTNESS = 0.46;
const MAX_GAIN = 3;

/** Below 1, a dark scene stays darker than a bright one, so that night still looks like night. */
const ADAPTATION = 0.8;

/** Returns the shadow gain that moves the mean brightness of RGBA `pixels` towards the target. */
export function computeToneGain(pixels: Uint8Array): number {
  let sum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    sum += Math.max(pixels[offset], pixels[offset + 1], pixels[offset + 2]);
  }
  const brightness = sum / 255 / (pixels.length / 4);
  const fullGain = (TARGET_BRIGHTNESS * (1 - brightness)) / (brightness * (1 - TARGET_BRIGHTNESS));
  return clamp(fullGain ** ADAPTATION, 1, MAX_GAIN);
}
