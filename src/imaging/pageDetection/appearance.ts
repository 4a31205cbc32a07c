'worklet';

import { getDistance, type Point, type Quad } from '@/domain/geometry';
import { getPolygonArea } from '@/domain/quad';
import type { LumaImage } from '@/domain/still';

import { createHomography, projectPoint } from '../perspective';
import { getMean, getQuantile } from '../statistics';

/** `chroma` is empty for a live frame. */
export interface ColorImage {
  luma: LumaImage;
  chroma: LumaImage[];
}

/** The surface around a point, disregarding print. */
interface Patch {
  luma: number;
  blueness: number;
  greenness: number;
  /** From 0 for a plain surface to 1 for print or texture. */
  ink: number;
}

/** Means along one side, each 0–1. */
export interface SideAppearance {
  /** How much the surface changes across the side. */
  contrast: number;
  /** How much the margin differs from the surface further outside. */
  farContrast: number;
  /** How much of the side is brighter inside than outside. */
  brighterInside: number;
  /** How much the margin differs from the surface further inside. */
  marginChange: number;
  marginInk: number;
  /** How much the margin looks like the paper. */
  marginPaper: number;
  /** Print further outside, on a surface like the margin: the page continues there. */
  outsideInk: number;
}

export interface Appearance {
  paper: Patch;
  ink: number;
  sides: SideAppearance[];
}

const GRID_SIDE = 7;
/** The number of evenly spaced sample positions along a side. */
const STATION_COUNT = 10;
/** Distances from a side, relative to the square root of the area. */
const MARGIN_DISTANCE = 0.028;
const FAR_DISTANCE = 0.1;

/** Returns the index of the pixel at `x`, `y`, kept one pixel inside the border. */
function getInnerIndex(image: LumaImage, x: number, y: number): number {
  const { width, height } = image;
  const column = x < 1 ? 1 : x > width - 2 ? width - 2 : x | 0;
  const row = y < 1 ? 1 : y > height - 2 ? height - 2 : y | 0;
  return row * width + column;
}

export function samplePatch(image: ColorImage, x: number, y: number): Patch {
  const { pixels, width } = image.luma;
  const index = getInnerIndex(image.luma, x, y);
  const center = pixels[index];
  const left = pixels[index - 1];
  const right = pixels[index + 1];
  const above = pixels[index - width];
  const below = pixels[index + width];
  const luma = Math.max(center, left, right, above, below);
  const roughness =
    (Math.abs(2 * center - left - right) + Math.abs(2 * center - above - below)) / (luma + 20);
  const ink = (roughness * roughness) / (roughness * roughness + 0.01);
  if (image.chroma.length === 0) return { luma, blueness: 0, greenness: 0, ink };

  const [blue, green] = image.chroma;
  const scale = blue.width / width;
  const chromaIndex = getInnerIndex(blue, x * scale, y * scale);
  const blueness = (blue.pixels[chromaIndex] - 128) / (luma + 20);
  return { luma, blueness, greenness: (green.pixels[chromaIndex] - 128) / (luma + 20), ink };
}

/** Returns 0–1. Brightness counts less than hue, because a shadow changes only brightness. */
function comparePatches(first: Patch, second: Patch): number {
  const luma = (first.luma - second.luma) / (first.luma + second.luma + 20);
  const blueness = first.blueness - second.blueness;
  const greenness = first.greenness - second.greenness;
  const distance = Math.sqrt(luma * luma + blueness * blueness + greenness * greenness);
  return distance / (distance + 0.06);
}

function measureSide(image: ColorImage, start: Point, end: Point, scale: number, paper: Patch) {
  const length = getDistance(start, end);
  const inwardX = (scale * (start.y - end.y)) / length;
  const inwardY = (scale * (end.x - start.x)) / length;
  const near = Math.max(MARGIN_DISTANCE, 2.5 / scale);
  const side: SideAppearance = {
    contrast: 0,
    farContrast: 0,
    brighterInside: 0,
    marginChange: 0,
    marginInk: 0,
    marginPaper: 0,
    outsideInk: 0,
  };
  for (let station = 0; station < STATION_COUNT; station++) {
    const fraction = (station + 1) / (STATION_COUNT + 1);
    const x = start.x + fraction * (end.x - start.x);
    const y = start.y + fraction * (end.y - start.y);
    const margin = samplePatch(image, x + near * inwardX, y + near * inwardY);
    const outside = samplePatch(image, x - near * inwardX, y - near * inwardY);
    const farInside = samplePatch(image, x + FAR_DISTANCE * inwardX, y + FAR_DISTANCE * inwardY);
    const farOutside = samplePatch(image, x - FAR_DISTANCE * inwardX, y - FAR_DISTANCE * inwardY);
    const farContrast = comparePatches(margin, farOutside);
    side.contrast += comparePatches(margin, outside) / STATION_COUNT;
    side.brighterInside += Number(margin.luma > outside.luma) / STATION_COUNT;
    side.marginChange += comparePatches(margin, farInside) / STATION_COUNT;
    side.marginInk += margin.ink / STATION_COUNT;
    side.outsideInk += ((1 - farContrast) * farOutside.ink) / STATION_COUNT;
    side.marginPaper += (1 - comparePatches(margin, paper)) / STATION_COUNT;
    side.farContrast += farContrast / STATION_COUNT;
  }
  return side;
}

/** Samples the surfaces inside and around `corners`, which are in pixels of `image.luma`. */
export function measureAppearance(image: ColorImage, corners: Quad): Appearance {
  const homography = createHomography(corners);
  const patches: Patch[] = [];
  for (let row = 1; row <= GRID_SIDE; row++) {
    for (let column = 1; column <= GRID_SIDE; column++) {
      const { x, y } = projectPoint(homography, column / (GRID_SIDE + 1), row / (GRID_SIDE + 1));
      patches.push(samplePatch(image, x, y));
    }
  }
  const getPatchQuantile = (key: keyof Patch, rank: number) =>
    getQuantile(
      patches.map((patch) => patch[key]),
      rank,
    );
  const paper = {
    luma: getPatchQuantile('luma', 0.7),
    blueness: getPatchQuantile('blueness', 0.5),
    greenness: getPatchQuantile('greenness', 0.5),
    ink: 0,
  };
  const scale = Math.sqrt(getPolygonArea(corners));
  return {
    paper,
    ink: getMean(patches.map((patch) => patch.ink)),
    sides: corners.map((corner, index) =>
      measureSide(image, corner, corners[(index + 1) % 4], scale, paper),
    ),
  };
}
