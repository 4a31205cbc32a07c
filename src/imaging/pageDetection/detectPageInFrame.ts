'worklet';

import type { Quad } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

import { mergeSegments } from './lines';
import { normalizeQuad } from './normalizeQuad';
import { findCandidates } from './quadSearch';
import { createScene } from './scene';
import { findSegments } from './segments';
import { selectPage } from './selectPage';
import { FRAME_WEIGHTS } from './weights';

/** The longer side, in pixels, of the image that `detectPageInFrame` is designed for. */
export const PAGE_ANALYSIS_SIDE = 128;

const LINE_COUNT = 24;
const CANDIDATE_COUNT = 6;

/** Finds a page whose four sides are in view, so that a cut page is not captured automatically. */
export function detectPageInFrame(image: LumaImage): Quad | null {
  const segments = findSegments(image);
  const lines = mergeSegments([segments], image, LINE_COUNT);
  const candidates = findCandidates(lines, image, CANDIDATE_COUNT);
  const scene = createScene({ luma: image, chroma: [] }, segments);
  const corners = selectPage(scene, candidates, FRAME_WEIGHTS);
  return corners && normalizeQuad(corners, image);
}
