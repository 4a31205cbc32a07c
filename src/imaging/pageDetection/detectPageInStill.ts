'worklet';

import { limitSize, type Quad } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from '../disposal';
import { decodeImage, getImageSize, readRgbaPixels, resizeImage } from '../images';
import { extractPlane, LUMA_MIX } from '../pageRendering/planes';
import { detectPageInFrame } from './detectPageInFrame';

export function detectPageInStill(context: ImagingContext, imageBytes: Uint8Array): Quad | null {
  return runWithDisposal((track) => {
    const photo = track(decodeImage(imageBytes));
    const size = limitSize(getImageSize(photo), 256);
    const pixels = readRgbaPixels(track(resizeImage(context, photo, size)));
    return detectPageInFrame(extractPlane(pixels, size, LUMA_MIX));
  });
}
