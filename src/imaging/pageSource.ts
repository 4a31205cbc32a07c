'worklet';

import { Skia } from '@shopify/react-native-skia';

import { limitSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import { isJpeg, parseJpeg } from '@/export/jpeg';

import { runWithDisposal } from './disposal';
import { decodeImage, encodeBareJpeg, getImageSize, renderImage, resizeImage } from './images';
import { requireSupportedSize } from './still';

/** Leaves a page that fills three quarters of the photo its full 200 dpi. */
const MAX_SOURCE_SIDE = 3200;
const SOURCE_QUALITY = 90;

export interface EncodedSource extends Size {
  bytes: Uint8Array;
}

/**
 * An `ImageJob` that turns a photo or an imported image into an upright, opaque JPEG without
 * metadata, from which its page is rendered.
 * @throws `corrupt_image` or `image_too_large`, before any pixel is decoded.
 */
export function encodePageSource(context: ImagingContext, imageBytes: Uint8Array): EncodedSource {
  // Skia would decode a truncated JPEG without an error.
  if (isJpeg(imageBytes)) requireSupportedSize(parseJpeg(imageBytes).size);
  return runWithDisposal((track) => {
    const image = track(decodeImage(imageBytes));
    requireSupportedSize(getImageSize(image));
    const size = limitSize(getImageSize(image), MAX_SOURCE_SIDE);
    const resized = size.width < image.width() ? track(resizeImage(context, image, size)) : image;
    const opaque = renderImage(context, size, (canvas) => {
      canvas.clear(Skia.Color('white'));
      canvas.drawImage(resized, 0, 0);
    });
    const bytes = encodeBareJpeg(track(opaque), SOURCE_QUALITY);
    return { width: size.width, height: size.height, bytes };
  });
}
