'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import type { ImagingContext } from '@/domain/imagingContext';
import type { PageLook } from '@/domain/pageLook';

import { runWithDisposal } from '../disposal';
import { getImageSize } from '../images';
import { renderPass } from '../shaderPass';
import { estimateIllumination } from './illumination';

type EnhancedLook = Exclude<PageLook, 'original'>;

/** Levels are fractions of the paper's brightness. */
const TONE_CURVES = {
  auto: { blackLevel: 0.04, whiteLevel: 0.94, gamma: 1.45, saturation: 1 },
  greyscale: { blackLevel: 0.04, whiteLevel: 0.94, gamma: 1.45, saturation: 0 },
  blackAndWhite: { blackLevel: 0.66, whiteLevel: 0.86, gamma: 1, saturation: 0 },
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
    const illumination = track(estimateIllumination(context, page));
    const { blackLevel, whiteLevel, gamma, saturation } = TONE_CURVES[look];
    const scale = [illumination.width() / page.width(), illumination.height() / page.height()];
    return renderPass(context, {
      source: LOOK_SHADER,
      size: getImageSize(page),
      inputs: [
        [page, 'nearest'],
        [illumination, 'linear'],
      ],
      uniforms: [...scale, blackLevel, whiteLevel, gamma, saturation],
    });
  });
}
