'worklet';

import type { Quad, Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import { scaleQuad } from '@/domain/quad';
import type { LumaImage } from '@/domain/still';

import { runWithDisposal } from '../disposal';
import { decodeImage } from '../images';
import { createFrameBorders, mergeSegments } from './lines';
import { normalizeQuad } from './normalizeQuad';
import { findCandidates } from './quadSearch';
import { refineCorners } from './refineCorners';
import { createScene } from './scene';
import { findSegments, type Segment } from './segments';
import { selectPage } from './selectPage';
import { createStillPlanes, type StillPlanes } from './stillPlanes';
import { STILL_WEIGHTS } from './weights';

const LINE_COUNT = 56;
const CANDIDATE_COUNT = 80;

function findScaledSegments(plane: LumaImage, size: Size, hasPolarity: boolean): Segment[] {
  const scaleX = size.width / plane.width;
  const scaleY = size.height / plane.height;
  return findSegments(plane).map((segment) => ({
    ...segment,
    x: segment.x * scaleX,
    y: segment.y * scaleY,
    length: segment.length * scaleX,
    hasPolarity,
  }));
}

function detectPageInPlanes(planes: StillPlanes): Quad | null {
  const { fineLuma, luma, closedLuma, coarseLuma, chroma } = planes;
  const segmentsByPlane = [
    ...[luma, closedLuma, coarseLuma].map((plane) => findScaledSegments(plane, luma, true)),
    ...chroma.map((plane) => findScaledSegments(plane, luma, false)),
  ];
  const lines = [...mergeSegments(segmentsByPlane, luma, LINE_COUNT), ...createFrameBorders(luma)];
  const candidates = findCandidates(lines, luma, CANDIDATE_COUNT);
  const corners = selectPage(createScene(planes, segmentsByPlane[0]), candidates, STILL_WEIGHTS);
  if (!corners) return null;
  const scaled = scaleQuad(corners, fineLuma.width / luma.width, fineLuma.height / luma.height);
  return normalizeQuad(refineCorners([fineLuma, ...chroma], scaled), fineLuma);
}

/**
 * An `ImageJob` that finds the page in a photo, or null when there is none.
 * @throws `corrupt_image` when `imageBytes` cannot be decoded.
 */
export function detectPageInStill(context: ImagingContext, imageBytes: Uint8Array): Quad | null {
  return detectPageInPlanes(
    runWithDisposal((track) => createStillPlanes(context, track(decodeImage(imageBytes)))),
  );
}
