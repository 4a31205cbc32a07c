'worklet';

import type { Point } from '@/domain/geometry';

import { getMean, getQuantile } from '../statistics';
import { samplePatch, type ColorImage } from './appearance';
import type { Segment } from './segments';

/** What all candidates of one image are measured against. */
export interface Scene extends ColorImage {
  /** The luma of the image's brightest surfaces. */
  whiteLevel: number;
  /** The share of the image's border that is plain and white, as when a page fills the frame. */
  whiteBorder: number;
  /** Grid points that look like print on a bright surface. */
  printPoints: Point[];
  /** The longest segments of `luma`, which include lines of text and table rules. */
  segments: Segment[];
}

const GRID_SIDE = 20;
const BRIGHT_FRACTION = 0.75;
const PRINT_SEGMENT_COUNT = 150;

export function createScene(image: ColorImage, segments: Segment[]): Scene {
  const { luma, chroma } = image;
  const samples = Array.from({ length: GRID_SIDE * GRID_SIDE }, (_, index) => {
    const column = index % GRID_SIDE;
    const row = Math.floor(index / GRID_SIDE);
    const x = ((column + 0.5) / GRID_SIDE) * luma.width;
    const y = ((row + 0.5) / GRID_SIDE) * luma.height;
    const isOnBorder = Math.min(column, row) === 0 || Math.max(column, row) === GRID_SIDE - 1;
    return { x, y, isOnBorder, patch: samplePatch(image, x, y) };
  });
  const levels = samples.map(({ patch }) => patch.luma);
  const whiteLevel = Math.max(1, getQuantile(levels, 0.97));
  const brightLevel = BRIGHT_FRACTION * whiteLevel;
  return {
    luma,
    chroma,
    whiteLevel,
    whiteBorder: getMean(
      samples
        .filter(({ isOnBorder }) => isOnBorder)
        .map(({ patch }) => (patch.luma >= brightLevel ? 1 - patch.ink : 0)),
    ),
    printPoints: samples.filter(({ patch }) => patch.luma >= brightLevel && patch.ink > 0.5),
    segments: [...segments]
      .sort((first, second) => second.length - first.length)
      .slice(0, PRINT_SEGMENT_COUNT),
  };
}
