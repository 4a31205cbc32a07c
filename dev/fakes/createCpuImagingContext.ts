import { Skia } from '@shopify/react-native-skia';

import { createAppError } from '@/domain/errors';
import type { FontSet, ImagingContext } from '@/domain/imagingContext';

/** CanvasKit leaks a WebGL context for each offscreen GPU surface, so this uses the CPU. */
export function createCpuImagingContext(fonts: FontSet): ImagingContext {
  return {
    fonts,
    createSurface(width, height) {
      const surface = Skia.Surface.Make(width, height);
      if (!surface) throw createAppError('out_of_memory', `No ${width} × ${height} surface.`);
      surface.getCanvas().clear(Skia.Color('transparent'));
      return surface;
    },
  };
}
