import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

/** Returns the column and row count of the square cells that cover `image`. */
export function getGridSize(image: SkImage, cellSide: number): Size {
  'worklet';
  return {
    width: Math.ceil(image.width() / cellSide),
    height: Math.ceil(image.height() / cellSide),
  };
}
