import { Skia, type SkSurface } from '@shopify/react-native-skia';
import type { CanvasKit, Surface } from 'canvaskit-wasm';

import { createAppError } from '@/domain/errors';
import type { ImagingContext } from '@/domain/imagingContext';

/**
 * The phone's surfaces hold premultiplied alpha, and the web build's `Surface.Make` does not. So
 * that both blend alike, this puts a premultiplied CanvasKit surface into Skia's wrapper.
 */
function createPremultipliedSurface(width: number, height: number): SkSurface {
  const wrapper = Skia.Surface.Make(1, 1) as SkSurface & { CanvasKit: CanvasKit; ref: Surface };
  const { CanvasKit: canvasKit, ref: template } = wrapper;
  const surface = template.makeSurface({
    width,
    height,
    alphaType: canvasKit.AlphaType.Premul,
    colorType: canvasKit.ColorType.RGBA_8888,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  template.dispose();
  if (!surface) throw createAppError('out_of_memory', `No ${width} × ${height} surface.`);
  wrapper.ref = surface;
  return wrapper;
}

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
    createSurface: createPremultipliedSurface,
  };
}
