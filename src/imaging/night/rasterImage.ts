import type { SkImage } from '@shopify/react-native-skia';

import { createAppError } from '@/domain/errors';

/** Returns `image` in CPU memory, where any thread can use and dispose it. The caller owns both. */
export function copyToRasterImage(image: SkImage): SkImage {
  'worklet';
  const rasterImage = image.makeNonTextureImage();
  if (!rasterImage) {
    throw createAppError(
      'out_of_memory',
      `Cannot copy ${image.width()} × ${image.height()} pixels.`,
    );
  }
  return rasterImage;
}
