import { getDistance, type Quad } from '../geometry';
import { getMaximumCornerDistance } from '../quad';

export interface OutlineState {
  /** What the viewfinder draws. */
  quad: Quad | null;
  /** The previous frame's detection, if it was not at the outline. */
  candidate: Quad | null;
  missCount: number;
}

export const INITIAL_OUTLINE: OutlineState = { quad: null, candidate: null, missCount: 0 };

/** Detections whose corners are further apart than this share of the frame disagree. */
const MAX_TRACKING_DISTANCE = 0.1;
const MAX_MISS_COUNT = 3;
const SMOOTHING_WEIGHT = 0.5;

function isNear(first: Quad, second: Quad): boolean {
  return getMaximumCornerDistance(first, second) <= MAX_TRACKING_DISTANCE;
}

/** Near 45° the detector can start at either corner, so corners are paired by distance. */
function blendQuads(current: Quad, detected: Quad): Quad {
  const distances = detected.map((corner) => getDistance(corner, current[0]));
  const offset = distances.indexOf(Math.min(...distances));
  return current.map(({ x, y }, index) => {
    const target = detected[(index + offset) % 4];
    return { x: x + (target.x - x) * SMOOTHING_WEIGHT, y: y + (target.y - y) * SMOOTHING_WEIGHT };
  }) as Quad;
}

/** The outline appears or jumps only when two frames agree, and outlasts a few missed frames. */
export function updateOutline(state: OutlineState, detected: Quad | null): OutlineState {
  if (detected && state.quad && isNear(state.quad, detected)) {
    return { ...INITIAL_OUTLINE, quad: blendQuads(state.quad, detected) };
  }
  if (detected && state.candidate && isNear(state.candidate, detected)) {
    return { ...INITIAL_OUTLINE, quad: detected };
  }
  const missCount = state.missCount + 1;
  return { quad: missCount > MAX_MISS_COUNT ? null : state.quad, candidate: detected, missCount };
}
