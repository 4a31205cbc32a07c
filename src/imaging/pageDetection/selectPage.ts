'worklet';

import type { Quad } from '@/domain/geometry';

import { measureFeatures, type Features } from './features';
import type { Candidate } from './quadSearch';
import type { Scene } from './scene';

/** Returns the corners with the highest weighted sum of features, or null if none is positive. */
export function selectPage(scene: Scene, candidates: Candidate[], weights: Features): Quad | null {
  const names = Object.keys(weights) as (keyof Features)[];
  let best: Quad | null = null;
  let bestScore = 0;
  for (const candidate of candidates) {
    const features = measureFeatures(scene, candidate);
    const score = names.reduce((sum, name) => sum + weights[name] * features[name], 0);
    if (score > bestScore) {
      best = candidate.corners;
      bestScore = score;
    }
  }
  return best;
}
