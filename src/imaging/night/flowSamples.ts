'worklet';

import type { Size } from '@/domain/geometry';

import { FLOW_STEPS_PER_PIXEL, FLOW_ZERO_CODE } from './alignmentShaders';
import type { FlowSample } from './cameraMotion';

export interface TexturedTile {
  column: number;
  row: number;
  weight: number;
}

const REGION_COUNT_ON_LONGER_SIDE = 20;

/** The texture value at which a tile has half of the full weight. */
const HALF_WEIGHT_TEXTURE = 24;

/**
 * Returns the most textured tile of each region, so that a detailed subject cannot outweigh the
 * background. Border tiles are left out, because their content can leave the frame.
 */
export function selectTexturedTiles(texturePixels: Uint8Array, grid: Size): TexturedTile[] {
  const side = Math.ceil(Math.max(grid.width, grid.height) / REGION_COUNT_ON_LONGER_SIDE);
  const tiles: TexturedTile[] = [];
  for (let top = 1; top < grid.height - 1; top += side) {
    for (let left = 1; left < grid.width - 1; left += side) {
      let best = { column: left, row: top, weight: 0 };
      for (let row = top; row < Math.min(top + side, grid.height - 1); row++) {
        for (let column = left; column < Math.min(left + side, grid.width - 1); column++) {
          const energy = texturePixels[(row * grid.width + column) * 4] ** 2;
          const weight = energy / (energy + HALF_WEIGHT_TEXTURE ** 2);
          if (weight > best.weight) best = { column, row, weight };
        }
      }
      tiles.push(best);
    }
  }
  return tiles;
}

/** Mirrors `decodeFlow` in alignmentShaders.ts. */
export function readFlowSamples(
  flowPixels: Uint8Array,
  grid: Size,
  tiles: TexturedTile[],
): FlowSample[] {
  const decodeAxis = (high: number, low: number) =>
    (high * 16 + low - FLOW_ZERO_CODE) / FLOW_STEPS_PER_PIXEL;
  return tiles.map(({ column, row, weight }) => {
    const offset = (row * grid.width + column) * 4;
    return {
      position: { x: (column + 0.5) / grid.width - 0.5, y: (row + 0.5) / grid.height - 0.5 },
      flow: {
        x: decodeAxis(flowPixels[offset], flowPixels[offset + 2] >> 4),
        y: decodeAxis(flowPixels[offset + 1], flowPixels[offset + 2] & 15),
      },
      weight,
    };
  });
}
