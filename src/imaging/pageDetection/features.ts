'worklet';

import { clamp, type Point, type Quad } from '@/domain/geometry';
import { getPolygonArea } from '@/domain/quad';

import {
  createHomography,
  estimateRectangle,
  invertHomography,
  projectPoint,
} from '../perspective';
import { getMean } from '../statistics';
import { measureAppearance } from './appearance';
import type { Candidate } from './quadSearch';
import type { Scene } from './scene';
import type { Segment } from './segments';

/** Halfway between Letter and A4. */
const TYPICAL_LOG_ASPECT_RATIO = 0.32;
const HALF_PRINT_POINT_COUNT = 10;
const HALF_ALIGNMENT_SLOPE = 0.04;
/** In pixels. It keeps a few stray segments from counting as aligned print. */
const UNALIGNED_PRIOR_LENGTH = 100;
/** A blank rectangle below this fraction of the image is more likely a charger than a page. */
const SMALL_AREA_FRACTION = 0.16;

/** Rises linearly from 0 at `start` to 1 at `end`, and is constant beyond them. */
function getRampValue(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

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

/** Returns 0–1 for the amount of print that lies clear of `corners`. */
function measurePrintOutside(corners: Quad, printPoints: Point[]): number {
  const inverse = invertHomography(createHomography(corners));
  const count = printPoints.filter((point) => {
    const { x, y } = projectPoint(inverse, point.x, point.y);
    return Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) > 0.53;
  }).length;
  return count / (count + HALF_PRINT_POINT_COUNT);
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
  const brighterInside = getMean(visibleSides.map((side) => side.brighterInside));
  // A table or picture on a page that fills the frame is no brighter than the paper around it.
  const paperAround =
    getRampValue(scene.whiteBorder, 0.85, 0.97) * getRampValue(brighterInside, 1, 0.5);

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
    smallAndBlank:
      (1 - print) * getRampValue(areaFraction, SMALL_AREA_FRACTION, SMALL_AREA_FRACTION / 2),
    tableOnPage: paperAround * getRampValue(getMean(contrasts), 0.34, 0.22),
    pictureOnPage:
      paperAround * getRampValue(measurePrintOutside(corners, scene.printPoints), 0.4, 0.7),
    meanSupport: getMean(supports),
    minimumSupport: Math.min(...supports),
    meanOvershoot: getMean(overshoots),
    maximumOvershoot: Math.max(...overshoots),
    meanContrast: getMean(contrasts),
    minimumContrast: Math.min(...contrasts),
    // One side runs along print, with the same paper before and after it.
    sideOnPaper: getRampValue(Math.min(...contrasts) / (Math.max(...contrasts) + 0.01), 0.2, 0.08),
    minimumFarContrast: Math.min(...visibleSides.map((side) => side.farContrast)),
    brighterInside,
    marginPaper: getMean(appearance.sides.map((side) => side.marginPaper)),
    marginChange: getMean(appearance.sides.map((side) => side.marginChange)),
    meanMarginInk: getMean(marginInks),
    maximumMarginInk: Math.max(...marginInks),
    maximumOutsideInk: Math.max(...visibleSides.map((side) => side.outsideInk)),
  };
}

export type Features = ReturnType<typeof measureFeatures>;
