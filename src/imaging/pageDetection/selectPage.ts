'worklet';

import type { Quad } from '@/domain/geometry';

import { getQuantile } from '../pageRendering/planes';
import type { ColorImage } from './appearance';
import { measureFeatures, type Features, type Scene } from './features';
import type { Candidate } from './quadSearch';
import type { Segment } from './segments';

const WHITE_LEVEL_SAMPLE_COUNT = 400;
const PRINT_SEGMENT_COUNT = 150;

export function createScene(image: ColorImage, segments: Segment[]): Scene {
  const { pixels } = image.luma;
  // Steps of the golden ratio spread the samples evenly, whatever the image's width.
  const samples = new Uint8Array(WHITE_LEVEL_SAMPLE_COUNT).map(
    (_, index) => pixels[Math.floor(((index * 0.618034) % 1) * pixels.length)],
  );
  return {
    luma: image.luma,
    chroma: image.chroma,
    whiteLevel: Math.max(1, getQuantile(samples, 0.97)),
    segments: [...segments]
      .sort((first, second) => second.length - first.length)
      .slice(0, PRINT_SEGMENT_COUNT),
  };
}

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
