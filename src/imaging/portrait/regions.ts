'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { scaleRect, type Rect, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from '../disposal';
import { renderImage, resizeImage } from '../images';

/** Converts the normalized `region` to the nearest whole pixels of `size`. */
export function getPixelRegion(region: Rect, size: Size): Rect {
  const scaled = scaleRect(region, size.width, size.height);
  const x = Math.round(scaled.x);
  const y = Math.round(scaled.y);
  return {
    x,
    y,
    width: Math.round(scaled.x + scaled.width) - x,
    height: Math.round(scaled.y + scaled.height) - y,
  };
}

/** Returns the whole-pixel `region` of `image` at `size`. The caller disposes the result. */
export function cropImage(
  context: ImagingContext,
  image: SkImage,
  region: Rect,
  size: Size,
): SkImage {
  return runWithDisposal((track) => {
    const crop = track(
      renderImage(context, region, (canvas) => canvas.drawImage(image, -region.x, -region.y)),
    );
    return resizeImage(context, crop, size);
  });
}
