'worklet';

import type { Point } from '@/domain/geometry';
import type { LumaImage } from '@/domain/still';

/** A straight edge around its centre `x`, `y`. */
export interface Segment extends Point {
  /** A unit vector. The brighter side is on its right, as inside a clockwise outline. */
  directionX: number;
  directionY: number;
  length: number;
  /** From 0 for a barely visible edge to 1. */
  strength: number;
  /** The difference in level between the surfaces on either side. Low for a thin line. */
  step: number;
  /** False for an edge between hues, which has no brighter side. */
  hasPolarity: boolean;
}

interface EdgeMap {
  gradientsX: Int16Array;
  gradientsY: Int16Array;
  /** 1 where the gradient peaks across an edge and no segment holds the pixel yet. */
  isEdge: Uint8Array;
  edgeIndices: number[];
}

/** Sobel magnitudes, which are four times the height of a step. */
const MIN_MAGNITUDE = 8;
const HALF_STRENGTH_MAGNITUDE = 11;
const MIN_ALIGNMENT = Math.cos(Math.PI / 11);
const MIN_PIXEL_COUNT = 7;
const GAP_LENGTH = 4;
const STEP_DISTANCE = 3;

function createEdgeMap(image: LumaImage): EdgeMap {
  const { pixels, width } = image;
  const gradientsX = new Int16Array(pixels.length);
  const gradientsY = new Int16Array(pixels.length);
  const energies = new Int32Array(pixels.length);
  const minimumEnergy = MIN_MAGNITUDE * MIN_MAGNITUDE;
  const strongIndices: number[] = [];
  for (let rowStart = width; rowStart < pixels.length - width; rowStart += width) {
    // The Sobel kernel is separable, so each column's sum and difference serve three pixels.
    let leftSum = 0;
    let leftDifference = 0;
    let sum = 0;
    let difference = 0;
    for (let right = rowStart, rowEnd = rowStart + width; right < rowEnd; right++) {
      const above = pixels[right - width];
      const below = pixels[right + width];
      const rightSum = above + 2 * pixels[right] + below;
      const gradientX = rightSum - leftSum;
      const gradientY = leftDifference + 2 * difference + below - above;
      const energy = gradientX * gradientX + gradientY * gradientY;
      if (energy >= minimumEnergy && right > rowStart + 1) {
        const index = right - 1;
        gradientsX[index] = gradientX;
        gradientsY[index] = gradientY;
        energies[index] = energy;
        strongIndices.push(index);
      }
      leftSum = sum;
      sum = rightSum;
      leftDifference = difference;
      difference = below - above;
    }
  }

  const isEdge = new Uint8Array(pixels.length);
  const edgeIndices: number[] = [];
  for (let position = 0; position < strongIndices.length; position++) {
    const index = strongIndices[position];
    const energy = energies[index];
    const gradientX = gradientsX[index];
    const step = 2 * gradientX * gradientX > energy ? 1 : width;
    if (energy > energies[index - step] && energy >= energies[index + step]) {
      isEdge[index] = 1;
      edgeIndices.push(index);
    }
  }
  return { gradientsX, gradientsY, isEdge, edgeIndices };
}

/** Removes from `edges` the connected pixels whose gradient agrees with that at `seedIndex`. */
function growChain(edges: EdgeMap, seedIndex: number, width: number): number[] {
  const { gradientsX, gradientsY, isEdge } = edges;
  const minimumSquaredAlignment = MIN_ALIGNMENT * MIN_ALIGNMENT;
  const chain = [seedIndex];
  let sumX = gradientsX[seedIndex];
  let sumY = gradientsY[seedIndex];
  // The last two offsets lead along the edge, across a gap where another edge meets it.
  const gapScale = GAP_LENGTH / Math.hypot(sumX, sumY);
  const gap = Math.round(sumX * gapScale) * width - Math.round(sumY * gapScale);
  const offsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1, gap, -gap];
  isEdge[seedIndex] = 0;
  for (let position = 0; position < chain.length; position++) {
    const origin = chain[position];
    for (let neighbor = 0; neighbor < offsets.length; neighbor++) {
      const index = origin + offsets[neighbor];
      if (!isEdge[index]) continue;
      const x = gradientsX[index];
      const y = gradientsY[index];
      const product = x * sumX + y * sumY;
      const limit = minimumSquaredAlignment * (x * x + y * y) * (sumX * sumX + sumY * sumY);
      if (product < 0 || product * product < limit) continue;
      isEdge[index] = 0;
      chain.push(index);
      sumX += x;
      sumY += y;
    }
  }
  return chain;
}

/** Returns the mean difference between the pixels `offset` indices after and before `chain`. */
function measureStep(pixels: Uint8Array, chain: number[], offset: number): number {
  let sum = 0;
  for (let position = 0; position < chain.length; position += 2) {
    sum += pixels[chain[position] + offset] - pixels[chain[position] - offset] || 0;
  }
  return Math.max(0, (2 * sum) / chain.length);
}

/** Fits a segment to the pixels of `chain` by total least squares. */
function fitSegment(edges: EdgeMap, chain: number[], image: LumaImage): Segment {
  const { pixels, width } = image;
  const count = chain.length;
  let [sumX, sumY, sumXX, sumXY, sumYY, gradientX, gradientY] = [0, 0, 0, 0, 0, 0, 0];
  for (let position = 0; position < count; position++) {
    const index = chain[position];
    const x = index % width;
    const y = (index - x) / width;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumXY += x * y;
    sumYY += y * y;
    gradientX += edges.gradientsX[index];
    gradientY += edges.gradientsY[index];
  }
  const varianceX = (sumXX - (sumX * sumX) / count) / count;
  const varianceY = (sumYY - (sumY * sumY) / count) / count;
  const covariance = (sumXY - (sumX * sumY) / count) / count;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const sign = Math.cos(angle) * gradientY > Math.sin(angle) * gradientX ? 1 : -1;
  const magnitude = Math.hypot(gradientX, gradientY) / count;
  const stepScale = STEP_DISTANCE / (magnitude * count);
  const stepOffset = Math.round(gradientY * stepScale) * width + Math.round(gradientX * stepScale);
  return {
    x: sumX / count + 0.5,
    y: sumY / count + 0.5,
    directionX: sign * Math.cos(angle),
    directionY: sign * Math.sin(angle),
    length: Math.sqrt(12 * (varianceX + varianceY)),
    strength: magnitude / (magnitude + HALF_STRENGTH_MAGNITUDE),
    step: measureStep(pixels, chain, stepOffset),
    hasPolarity: true,
  };
}

/** Returns the straight edges of `image`. Texture and text yield few, since their edges are short. */
export function findSegments(image: LumaImage): Segment[] {
  const edges = createEdgeMap(image);
  const { edgeIndices, isEdge } = edges;
  const segments: Segment[] = [];
  for (let position = 0; position < edgeIndices.length; position++) {
    if (!isEdge[edgeIndices[position]]) continue;
    const chain = growChain(edges, edgeIndices[position], image.width);
    if (chain.length >= MIN_PIXEL_COUNT) segments.push(fitSegment(edges, chain, image));
  }
  return segments;
}
