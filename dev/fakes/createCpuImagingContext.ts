import { Skia } from '@shopify/react-native-skia';

import { createAppError } from '@/domain/errors';
import type { ImagingContext } from '@/domain/imagingContext';

/** CanvasKit leaks a WebGL context for each offscreen GPU surface, so this uses the CPU. */
export function createCpuImagingContext(
  fontFiles: { family: string; bytes: Uint8Array }[],
  fallbackFamilies: string[] = [],
): ImagingContext {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const { family, bytes } of fontFiles) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`Cannot load a font of the family "${family}".`);
    provider.registerFont(typeface, family);
  }
  return {
    fonts: { provider, fallbackFamilies },
    createSurface(width, height) {
      const surface = Skia.Surface.Make(width, height);
      if (!surface) throw createAppError('out_of_memory', `No ${width} × ${height} surface.`);
      surface.getCanvas().clear(Skia.Color('transparent'));
      return surface;
    },
  };
}
