'worklet';

import type { Rect } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { applyColorModel } from './colorModel';
import { fuseViews, type FusedViews, type TensorPair, type Views } from './fuseViews';

export interface PersonMask {
  /** Normalized to 0–1 of the photo. Everything outside it is background. */
  region: Rect;
  /** The person probabilities in `region`, as grey RGBA pixels of `GRID_SIZE`. */
  pixels: Uint8Array;
}

export interface SecondPassResult {
  region: Rect;
  gridPixels: Uint8Array;
  outputs: Views<TensorPair>;
}

const MIN_CERTAINTY = 0.6;
/** Sufficient when the views also agree by `MIN_AGREEMENT`. */
const MIN_CERTAINTY_WITH_AGREEMENT = 0.4;
const MIN_AGREEMENT = 0.8;

/** Returns the share of the possible person pixels that are almost certain. */
function computeCertainty(probabilities: Float32Array): number {
  let possibleCount = 0;
  let certainCount = 0;
  for (let index = 0; index < probabilities.length; index++) {
    if (probabilities[index] > 0.1) possibleCount++;
    if (probabilities[index] > 0.9) certainCount++;
  }
  return certainCount / Math.max(1, possibleCount);
}

/** The model also responds to objects, but then its mask changes from view to view. */
function isPerson(fused: FusedViews): boolean {
  const doViewsAgree = Math.min(fused.mirrorAgreement, fused.upperAgreement) >= MIN_AGREEMENT;
  const minimumCertainty = doViewsAgree ? MIN_CERTAINTY_WITH_AGREEMENT : MIN_CERTAINTY;
  return computeCertainty(fused.probabilities) >= minimumCertainty;
}

/** Returns null when the second pass does not confirm a person. */
export function createPersonMask(
  _context: ImagingContext,
  { region, gridPixels, outputs }: SecondPassResult,
): PersonMask | null {
  const fused = fuseViews(outputs);
  if (!isPerson(fused)) return null;
  return { region, pixels: applyColorModel(fused.probabilities, gridPixels) };
}
