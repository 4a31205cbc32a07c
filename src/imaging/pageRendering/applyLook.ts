'worklet';

import { FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import type { ImagingContext } from '@/domain/imagingContext';
import type { PageLook } from '@/domain/pageLook';

import { runWithDisposal } from '../disposal';
import { getImageSize, renderImage } from '../images';
import { estimateIllumination } from './illumination';

type EnhancedLook = Exclude<PageLook, 'original'>;

/** Levels are fractions of the paper's brightness. */
const TONE_CURVES = {
  auto: { blackLevel: 0.1, whiteLevel: 0.93, gamma: 1.25, saturation: 1 },
  greyscale: { blackLevel: 0.1, whiteLevel: 0.93, gamma: 1.25, saturation: 0 },
  blackAndWhite: { blackLevel: 0.62, whiteLevel: 0.82, gamma: 1, saturation: 0 },
};

const LOOK_SHADER = `
uniform shader page;
uniform shader illumination;
uniform float2 illuminationScale;
uniform float blackLevel;
uniform float whiteLevel;
uniform float gamma;
uniform float saturation;

half4 main(float2 position) {
  float3 paper = max(illumination.eval(position * illuminationScale).rgb, 0.1);
  float3 reflectance = page.eval(position).rgb / paper;
  float3 color = mix(float3(dot(reflectance, float3(0.299, 0.587, 0.114))), reflectance, saturation);
  return half4(pow(saturate((color - blackLevel) / (whiteLevel - blackLevel)), float3(gamma)), 1);
}`;

/** Divides `page` by its illumination and applies the tone curve. The caller disposes the result. */
export function applyLook(context: ImagingContext, page: SkImage, look: EnhancedLook): SkImage {
  return runWithDisposal((track) => {
    const effect = Skia.RuntimeEffect.Make(LOOK_SHADER);
    if (!effect) throw new Error('Cannot compile LOOK_SHADER.');
    track(effect);
    const createShader = (image: SkImage, filterMode: FilterMode) =>
      track(image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filterMode, MipmapMode.None));

    const illumination = track(estimateIllumination(context, page));
    const { blackLevel, whiteLevel, gamma, saturation } = TONE_CURVES[look];
    const scale = [illumination.width() / page.width(), illumination.height() / page.height()];
    const shader = effect.makeShaderWithChildren(
      [...scale, blackLevel, whiteLevel, gamma, saturation],
      [createShader(page, FilterMode.Nearest), createShader(illumination, FilterMode.Linear)],
    );
    const paint = track(Skia.Paint());
    paint.setShader(track(shader));
    return renderImage(context, getImageSize(page), (canvas) => canvas.drawPaint(paint));
  });
}
