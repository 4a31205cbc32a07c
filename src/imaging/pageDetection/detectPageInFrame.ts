'worklet';

import type { Quad } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

import { mergeSegments } from './lines';
import { normalizeQuad } from './polygons';
import { findCandidates } from './quadSearch';
import { findSegments } from './segments';

/** The longer side, in pixels, of the image that `detectPageInFrame` is designed for. */
export const PAGE_ANALYSIS_SIDE = 128;

export function detectPageInFrame(image: LumaImage): Quad | null {
  const [best] = findCandidates(mergeSegments(findSegments(image), image, 16), image, 1);
  return best?.sides.every((side) => side.support > 0.45)
    ? normalizeQuad(best.corners, image)
    : null;
}
