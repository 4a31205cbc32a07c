'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { LumaImage } from '@/domain/still';

import { runWithDisposal } from '../disposal';
import { getImageSize, readRgbaPixels, resizeImage } from '../images';
import { closePixels, extractPlane, LUMA_MIX, type ChannelMix } from '../planes';

/** One photo at the scales and in the channels where different page edges show. */
export interface StillPlanes {
  fineLuma: LumaImage;
  luma: LumaImage;
  /** Without text, cables and other thin dark strokes. */
  closedLuma: LumaImage;
  coarseLuma: LumaImage;
  chroma: LumaImage[];
}

const FINE_SIDE = 640;
const CLOSING_RADIUS = 2;
/** Amplified, because white paper differs from a pale desk by only a few levels. */
const CHROMA_MIXES: ChannelMix[] = [
  { red: -0.9, green: 0, blue: 0.9, offset: 128 },
  { red: -0.6, green: 1.2, blue: -0.6, offset: 128 },
];

export function createStillPlanes(context: ImagingContext, photo: SkImage): StillPlanes {
  return runWithDisposal((track) => {
    const resizeToSide = (image: SkImage, side: number) => {
      const scale = side / Math.max(image.width(), image.height());
      return track(resizeImage(context, image, scaleSize(getImageSize(image), scale)));
    };
    const readPlane = (image: SkImage, mix: ChannelMix) =>
      extractPlane(readRgbaPixels(image), getImageSize(image), mix);

    const fine = resizeToSide(photo, FINE_SIDE);
    const medium = resizeToSide(fine, FINE_SIDE / 2);
    const coarse = resizeToSide(medium, FINE_SIDE / 4);
    const reduced = resizeToSide(medium, FINE_SIDE / 3);
    const reducedLuma = readPlane(reduced, LUMA_MIX);
    return {
      fineLuma: readPlane(fine, LUMA_MIX),
      luma: readPlane(medium, LUMA_MIX),
      closedLuma: {
        ...reducedLuma,
        pixels: closePixels(reducedLuma.pixels, reducedLuma, CLOSING_RADIUS),
      },
      coarseLuma: readPlane(coarse, LUMA_MIX),
      chroma: CHROMA_MIXES.map((mix) => readPlane(reduced, mix)),
    };
  });
}
