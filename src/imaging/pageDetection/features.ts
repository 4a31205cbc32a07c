'worklet';

import { clamp, type Quad } from '@/domain/geometry';

import {
  createHomography,
  estimateRectangle,
  invertHomography,
  projectPoint,
} from '../pageRendering/perspective';
import { getMean, measureAppearance, type ColorImage } from './appearance';
import { getPolygonArea } from './polygons';
import type { Candidate } from './quadSearch';
import type { Segment } from './segments';

/** What all candidates of one image are measured against. */
export interface Scene extends ColorImage {
  /** The luma of the image's brightest surfaces. */
  whiteLevel: number;
  /** The longest segments of `luma`, which include lines of text and table rules. */
  segments: Segment[];
}

/** Halfway between Letter and A4. */
const TYPICAL_LOG_ASPECT_RATIO = 0.32;
const HALF_ALIGNMENT_SLOPE = 0.04;
/** In pixels. It keeps a few stray segments from counting as aligned print. */
const UNALIGNED_PRIOR_LENGTH = 100;
/** A blank rectangle below this fraction of the image is more likely a charger than a page. */
const SMALL_AREA_FRACTION = 0.16;

/** Returns the share of the segments inside `corners` that run parallel to its sides. */
function measurePrintAlignment(corners: Quad, aspectRatio: number, segments: Segment[]): number {
  const inverse = invertHomography(createHomography(corners));
  let totalLength = UNALIGNED_PRIOR_LENGTH;
  let alignedLength = 0;
  for (const { x, y, directionX, directionY, length } of segments) {
    const center = projectPoint(inverse, x, y);
    if (Math.abs(center.x - 0.5) > 0.45 || Math.abs(center.y - 0.5) > 0.45) continue;
    const next = projectPoint(inverse, x + directionX, y + directionY);
    const across = Math.abs(next.x - center.x) * aspectRatio;
    const down = Math.abs(next.y - center.y);
    totalLength += length;
    alignedLength +=
      length / (1 + (Math.min(across / down, down / across) / HALF_ALIGNMENT_SLOPE) ** 2);
  }
  return alignedLength / totalLength;
}

/** Returns the evidence for and against `candidate` being a page. Each value spans about 1. */
export function measureFeatures(scene: Scene, candidate: Candidate) {
  const { corners } = candidate;
  const { width, height } = scene.luma;
  const appearance = measureAppearance(scene, corners);
  const { aspectRatio, skew } = estimateRectangle(corners, scene.luma);
  const areaFraction = getPolygonArea(corners) / (width * height);
  const print = Math.min(1, 6 * appearance.ink);
  const centerX = getMean(corners.map(({ x }) => x)) / width;
  const centerY = getMean(corners.map(({ y }) => y)) / height;

  const isVisible = (_: unknown, index: number) => !candidate.sides[index].line.isFrameBorder;
  const edges = candidate.sides.filter(isVisible);
  const visibleSides = appearance.sides.filter(isVisible);
  const supports = edges.map((edge) => edge.support);
  const overshoots = edges.map((edge) => edge.overshoot);
  const contrasts = visibleSides.map((side) => side.contrast);
  const marginInks = appearance.sides.map((side) => side.marginInk);

  return {
    bias: 1,
    logArea: Math.log(areaFraction) / 3,
    centerDistance: 3 * Math.hypot(centerX - 0.5, centerY - 0.5),
    skew: skew / (skew + 0.04),
    unusualFormat: Math.min(
      1,
      4 * Math.abs(Math.abs(Math.log(aspectRatio)) - TYPICAL_LOG_ASPECT_RATIO),
    ),
    frameBorderCount: 4 - edges.length,
    brightness: Math.min(1, appearance.paper.luma / scene.whiteLevel),
    print,
    printAlignment: measurePrintAlignment(corners, aspectRatio, scene.segments),
    smallAndBlank: (1 - print) * clamp(2 - (2 * areaFraction) / SMALL_AREA_FRACTION, 0, 1),
    meanSupport: getMean(supports),
    minimumSupport: Math.min(...supports),
    meanOvershoot: getMean(overshoots),
    maximumOvershoot: Math.max(...overshoots),
    meanContrast: getMean(contrasts),
    minimumContrast: Math.min(...contrasts),
    minimumFarContrast: Math.min(...visibleSides.map((side) => side.farContrast)),
    brighterInside: getMean(visibleSides.map((side) => side.brighterInside)),
    marginPaper: getMean(appearance.sides.map((side) => side.marginPaper)),
    marginChange: getMean(appearance.sides.map((side) => side.marginChange)),
    meanMarginInk: getMean(marginInks),
    maximumMarginInk: Math.max(...marginInks),
    maximumOutsideInk: Math.max(...visibleSides.map((side) => side.outsideInk)),
  };
}

export type Features = ReturnType<typeof measureFeatures>;
