'worklet';

import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from '../disposal';
import { getImageSize, renderImage } from '../images';

/**
 * Returns the morphological closing of `image`, which the caller disposes. It removes dark strokes
 * up to twice `radius` wide, such as text, and leaves wider edges where they are.
 */
export function closeImage(context: ImagingContext, image: SkImage, radius: number): SkImage {
  return runWithDisposal((track) => {
    const dilation = track(Skia.ImageFilter.MakeDilate(radius, radius, null));
    const paint = track(Skia.Paint());
    paint.setImageFilter(track(Skia.ImageFilter.MakeErode(radius, radius, dilation)));
    return renderImage(context, getImageSize(image), (canvas) => {
      // The erosion can leave the border transparent.
      canvas.drawImage(image, 0, 0);
      canvas.drawImage(image, 0, 0, paint);
    });
  });
}
