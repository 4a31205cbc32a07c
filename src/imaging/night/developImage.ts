'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { getImageSize, readResizedPixels } from '../images';
import { renderPass } from '../shaderPass';
import type { DenoisedLayers } from './denoiseMerge';
import { DEVELOP_SHADER } from './developShader';
import { computeToneGain } from './toneGain';

/** `original` keeps the exposure of the frames, for comparison with a ground truth. */
export type Tones = 'lifted' | 'original';

const METERING_SIDE = 48;

function measureToneGain(context: ImagingContext, image: SkImage): number {
  const size = limitSize(getImageSize(image), METERING_SIDE);
  return computeToneGain(readResizedPixels(context, image, size));
}

/** Returns the finished picture, which the caller disposes. */
export function developImage(
  context: ImagingContext,
  layers: DenoisedLayers,
  tones: Tones,
): SkImage {
  return renderPass(context, {
    source: DEVELOP_SHADER,
    size: getImageSize(layers.luma),
    inputs: [
      [layers.luma, 'nearest'],
      [layers.detail, 'nearest'],
      [layers.base, 'linear'],
      [layers.chromaSlope, 'linear'],
      [layers.noiseProfile, 'linear'],
    ],
    uniforms: tones === 'lifted' ? [measureToneGain(context, layers.base), 1 / 255] : [1, 0],
  });
}
