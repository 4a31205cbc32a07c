'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import type { ImagingContext } from '@/domain/imagingContext';

import type { Track } from '../disposal';
import { getImageSize } from '../images';
import { getGridSize } from './grid';
import { renderPass } from '../shaderPass';
import {
  CHROMA_SLOPE_SHADER,
  DENOISE_COLOR_SHADER,
  DENOISE_LUMA_SHADER,
  HALVE_SHADER,
  REPLACE_BASE_SHADER,
} from './denoiseShaders';
import type { Merge } from './mergeAlignedFrames';
import { BLOCK_SIDE } from './mergeShaders';

/** The parts that `developImage` combines, so that the result is rounded to 8 bits only once. */
export interface DenoisedLayers {
  /** Full size, with 16 bits. */
  luma: SkImage;
  /** Full size; only its finest detail is still noisy. */
  detail: SkImage;
  /** Half size. */
  base: SkImage;
  /** Half size. */
  chromaSlope: SkImage;
  noiseProfile: SkImage;
}

/**
 * For full, half and quarter size: the shrinkage threshold relative to the measured noise, and the
 * most luma noise that is plausible, relative to that at full size.
 */
const LEVELS = [
  { strength: 1.6, maxLumaNoiseRatio: 1 },
  { strength: 0.8, maxLumaNoiseRatio: 0.7 },
  { strength: 0.7, maxLumaNoiseRatio: 0.4 },
];

/** Denoises from coarse to fine, since a camera's noise has blotches larger than one DCT block. */
export function denoiseMerge(context: ImagingContext, merge: Merge, track: Track): DenoisedLayers {
  const halveImage = (image: SkImage) =>
    track(
      renderPass(context, {
        source: HALVE_SHADER,
        size: getGridSize(image, 2),
        inputs: [[image, 'linear']],
        uniforms: [],
      }),
    );
  const replaceBase = (image: SkImage, noisyBase: SkImage, denoisedBase: SkImage) =>
    track(
      renderPass(context, {
        source: REPLACE_BASE_SHADER,
        size: getImageSize(image),
        inputs: [
          [image, 'nearest'],
          [noisyBase, 'linear'],
          [denoisedBase, 'linear'],
        ],
        uniforms: [],
      }),
    );
  const denoiseLevel = (image: SkImage, level: number) =>
    track(
      renderPass(context, {
        source: level === 0 ? DENOISE_LUMA_SHADER : DENOISE_COLOR_SHADER,
        size: getImageSize(image),
        inputs: [
          [image, 'nearest'],
          [merge.noiseProfile, 'linear'],
          [merge.noiseFraction, 'linear'],
        ],
        uniforms: LEVELS.map((_, index) => Number(index === level)).concat(
          2 ** level / BLOCK_SIDE,
          LEVELS[level].strength,
          LEVELS[level].maxLumaNoiseRatio,
        ),
      }),
    );

  const half = halveImage(merge.image);
  const quarter = halveImage(half);
  const base = denoiseLevel(replaceBase(half, quarter, denoiseLevel(quarter, 2)), 1);
  const detail = replaceBase(merge.image, half, base);
  const chromaSlope = track(
    renderPass(context, {
      source: CHROMA_SLOPE_SHADER,
      size: getImageSize(base),
      inputs: [[base, 'nearest']],
      uniforms: [],
    }),
  );
  return {
    luma: denoiseLevel(detail, 0),
    detail,
    base,
    chromaSlope,
    noiseProfile: merge.noiseProfile,
  };
}
