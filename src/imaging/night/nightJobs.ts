'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import { NIGHT_MAX_SIDE } from '@/domain/night';
import type { StillSource } from '@/domain/still';

import { runWithDisposal } from '../disposal';
import { copyToRasterImage, getImageSize, readResizedPixels, resizeImage } from '../images';
import { measureSharpness } from '../sharpness';
import {
  decodeStill,
  finishStill,
  type DecodedStill,
  type EncodedStill,
  type FinishOptions,
} from '../still';
import { denoiseMerge } from './denoiseMerge';
import { developImage, type Tones } from './developImage';
import { mergeAlignedFrames } from './mergeAlignedFrames';

/** `image` is a raster image of at most `NIGHT_MAX_SIDE`. */
export interface NightFrame extends DecodedStill {
  sharpness: number;
}

export interface MergeInput {
  reference: SkImage;
  alignedFrames: SkImage[];
  /** One image is returned for each entry. */
  tones: Tones[];
}

/** Above this, the other frames together added less than half of one more frame. */
const MAX_MEAN_NOISE_FRACTION = 0.8;
const NOISE_FRACTION_SAMPLE_SIDE = 16;

/** The image job that decodes a frame and limits its size. The sender keeps `source`. */
export function prepareFrame(context: ImagingContext, source: StillSource): NightFrame {
  return runWithDisposal((track) => {
    const decoded = decodeStill(context, source);
    if (source.type === 'jpeg') track(decoded.image);
    const size = limitSize(getImageSize(decoded.image), NIGHT_MAX_SIDE);
    const isOversized = size.width < decoded.image.width();
    const image = isOversized ? track(resizeImage(context, decoded.image, size)) : decoded.image;
    return {
      sharpness: measureSharpness(context, image),
      colorProfile: decoded.colorProfile,
      image: copyToRasterImage(image),
    };
  });
}

function requireNoiseReduction(context: ImagingContext, noiseFraction: SkImage): void {
  const size = limitSize(getImageSize(noiseFraction), NOISE_FRACTION_SAMPLE_SIDE);
  const pixels = readResizedPixels(context, noiseFraction, size);
  let sum = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) sum += pixels[offset];
  const mean = sum / 255 / (pixels.length / 4);
  if (mean > MAX_MEAN_NOISE_FRACTION) {
    throw new Error(`The frames do not match: the mean noise fraction is ${mean.toFixed(2)}.`);
  }
}

/**
 * The image job that merges, denoises and develops. Returns raster images, which the receiver
 * disposes.
 * @throws when `alignedFrames` hardly match `reference`.
 */
export function mergeFrames(context: ImagingContext, input: MergeInput): SkImage[] {
  return runWithDisposal((track) => {
    const merge = mergeAlignedFrames(context, input.reference, input.alignedFrames, track);
    requireNoiseReduction(context, merge.noiseFraction);
    const layers = denoiseMerge(context, merge, track);
    return input.tones
      .map((tones) => track(developImage(context, layers, tones)))
      .map((image) => copyToRasterImage(image));
  });
}

/** The image job that draws the watermark and encodes. The sender keeps `still.image`. */
export function encodeNightStill(
  context: ImagingContext,
  input: { still: DecodedStill; options: FinishOptions },
): EncodedStill {
  const { image, colorProfile } = input.still;
  return finishStill(
    context,
    { size: getImageSize(image), colorProfile, draw: (canvas) => canvas.drawImage(image, 0, 0) },
    input.options,
  );
}
