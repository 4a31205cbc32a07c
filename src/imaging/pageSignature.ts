import { clamp, type Quad, type Rect } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

import { createHomography, projectPoint } from './perspective';

/**
 * A page's print on a square grid, in thousandths of the local brightness. It does not depend on
 * the page's position, perspective or lighting.
 */
export type PageSignature = number[];

const GRID_SIDE = 24;
const CELL_INDEXES = Array.from({ length: GRID_SIDE ** 2 }, (_, index) => index);
/** Keeps the desk out of the samples when the corners are slightly wrong. */
const PAGE_INSET = 0.05;
const SAMPLES_PER_CELL = 3;
/** A cell averages twice its own width, or else the lines of dense text would alias. */
const CELL_WINDOW = 2 * SAMPLES_PER_CELL;
const SAMPLE_SIDE = (GRID_SIDE + 1) * SAMPLES_PER_CELL;
const BRIGHTNESS_RADIUS = 4;
/** In cells. They absorb the detector's error. */
const COMPARISON_SHIFTS = [0, -0.4, 0.4];
/** A difference below this is sensor noise, even on a blank page. */
const NOISE_LEVEL = 6;
const MAX_RELATIVE_DIFFERENCE = 0.55;

function sampleBilinear(values: ArrayLike<number>, width: number, x: number, y: number): number {
  const left = clamp(Math.floor(x), 0, width - 2);
  const top = clamp(Math.floor(y), 0, values.length / width - 2);
  const weightX = clamp(x - left, 0, 1);
  const weightY = clamp(y - top, 0, 1);
  const index = top * width + left;
  const upper = values[index] * (1 - weightX) + values[index + 1] * weightX;
  const lower = values[index + width] * (1 - weightX) + values[index + width + 1] * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

function mapCells(getValue: (column: number, row: number) => number): number[] {
  return CELL_INDEXES.map((index) => getValue(index % GRID_SIDE, Math.floor(index / GRID_SIDE)));
}

function averageWindow(values: number[], side: number, { x, y, width, height }: Rect): number {
  let sum = 0;
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) sum += values[row * side + column];
  }
  return sum / (width * height);
}

function getLocalBrightness(cells: number[], column: number, row: number): number {
  // A window that stays centred at the edges cancels a gradient of light there too.
  const radiusX = Math.min(BRIGHTNESS_RADIUS, column, GRID_SIDE - 1 - column);
  const radiusY = Math.min(BRIGHTNESS_RADIUS, row, GRID_SIDE - 1 - row);
  return averageWindow(cells, GRID_SIDE, {
    x: column - radiusX,
    y: row - radiusY,
    width: 2 * radiusX + 1,
    height: 2 * radiusY + 1,
  });
}

/** Returns the rectified page as `SAMPLE_SIDE` × `SAMPLE_SIDE` values, all above zero. */
function samplePage({ pixels, width, height }: LumaImage, quad: Quad): number[] {
  const homography = createHomography(quad);
  const positions = Array.from(
    { length: SAMPLE_SIDE },
    (_, index) => PAGE_INSET + ((index + 0.5) / SAMPLE_SIDE) * (1 - 2 * PAGE_INSET),
  );
  return positions.flatMap((pageY) =>
    positions.map((pageX) => {
      const { x, y } = projectPoint(homography, pageX, pageY);
      return 1 + sampleBilinear(pixels, width, x * width - 0.5, y * height - 0.5);
    }),
  );
}

export function createPageSignature(image: LumaImage, quad: Quad): PageSignature {
  const samples = samplePage(image, quad);
  const cells = mapCells((column, row) =>
    averageWindow(samples, SAMPLE_SIDE, {
      x: column * SAMPLES_PER_CELL,
      y: row * SAMPLES_PER_CELL,
      width: CELL_WINDOW,
      height: CELL_WINDOW,
    }),
  );
  return mapCells((column, row) => {
    const ratio = cells[row * GRID_SIDE + column] / getLocalBrightness(cells, column, row);
    return Math.round(1000 * (ratio - 1));
  });
}

function getRootMeanSquare(values: number[]): number {
  return Math.sqrt(values.reduce((sum, value) => sum + value * value, 0) / values.length);
}

function rotateSignature(signature: PageSignature): PageSignature {
  return mapCells((column, row) => signature[(GRID_SIDE - 1 - column) * GRID_SIDE + row]);
}

/** Whether the signatures show the same print, in any of the four orientations. */
export function isSamePage(first: PageSignature, second: PageSignature): boolean {
  const contrast = Math.max(getRootMeanSquare(first), getRootMeanSquare(second));
  const tolerance = Math.max(NOISE_LEVEL, MAX_RELATIVE_DIFFERENCE * contrast);
  const maximumSum = tolerance ** 2 * CELL_INDEXES.length;
  const matchesFirst = (candidate: PageSignature, shiftX: number, shiftY: number) => {
    let sum = 0;
    return first.every((value, index) => {
      const column = index % GRID_SIDE;
      const row = (index - column) / GRID_SIDE;
      sum += (value - sampleBilinear(candidate, GRID_SIDE, column + shiftX, row + shiftY)) ** 2;
      return sum <= maximumSum;
    });
  };
  const orientations = [second];
  while (orientations.length < 4) orientations.unshift(rotateSignature(orientations[0]));
  return orientations
    .reverse()
    .some((candidate) =>
      COMPARISON_SHIFTS.some((shiftY) =>
        COMPARISON_SHIFTS.some((shiftX) => matchesFirst(candidate, shiftX, shiftY)),
      ),
    );
}
