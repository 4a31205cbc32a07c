'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { limitSize, scaleRect, scaleSize } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { PortraitBlur } from '@/domain/settings';

import { runWithDisposal } from '../disposal';
import { getImageSize, resizeImage } from '../images';
import { drawPass, renderPass } from '../shaderPass';
import { getPixelTaps, unrollTaps } from './discSampling';
import type { Matte } from './matte';

/** The radius of the bokeh disc, as a fraction of the photo's longer side. */
const BLUR_RADII: Record<PortraitBlur, number> = { low: 0.009, medium: 0.015, high: 0.024 };
/** The photo is reduced until the disc has this radius in pixels. */
const WORKING_RADIUS = 5.2;

/**
 * Outputs each pixel's weight in the blur as alpha: 0 on and near the person, and highest near
 * white, where the sensor clipped the light. The square of the output is the weighted colour in
 * approximately linear light, and storing the root keeps shadows precise in 8 bits.
 */
const WEIGHT_SHADER = `
uniform shader photo;
uniform shader mask;
uniform float4 region;
uniform float2 maskSize;
uniform float margin;
const float MIDTONE_ALPHA = 0.5;

float getProbability(float2 position) {
  float2 point = (position - region.xy) / region.zw;
  return mask.eval(point * maskSize).r;
}

half4 main(float2 position) {
  float person = 0;
  if (position == clamp(position, region.xy - margin, region.xy + region.zw + margin)) {
    ${unrollTaps(getPixelTaps(1), 'person = max(person, getProbability(position + TAP * margin));')}
  }
  float4 color = photo.eval(position);
  float highlight = smoothstep(0.75, 1, max(color.r, max(color.g, color.b)));
  return half4(color * mix(MIDTONE_ALPHA, 1, highlight) * (1 - smoothstep(0.2, 0.5, person)));
}`;

/** Averages a disc of the output of `WEIGHT_SHADER`. Alpha is 0 where it holds no background. */
const BOKEH_SHADER = `
uniform shader weighted;
uniform float tapScale;

half4 main(float2 position) {
  float4 sum = float4(0);
  float4 texel;
  ${unrollTaps(
    getPixelTaps(WORKING_RADIUS),
    'texel = weighted.eval(position + TAP * tapScale); sum += texel * texel;',
  )}
  return half4(float4(sqrt(sum.rgb / max(sum.a, 0.001)), 1) * saturate(4 * sum.a));
}`;

const ENLARGE_SHADER = `
uniform shader image;
half4 main(float2 position) {
  return image.eval(position / 2);
}`;

/** Adds faint grain, without which smooth 8-bit gradients show bands. */
const GRAIN_SHADER = `
uniform shader blurred;
uniform float2 scale;
const float AMPLITUDE = 4.0 / 255;

half4 main(float2 position) {
  float3 hash = fract(position.xyx * 0.1031);
  hash += dot(hash, hash.yzx + 33.33);
  float noise = fract((hash.x + hash.y) * hash.z) - 0.5;
  float4 color = blurred.eval(position * scale);
  return half4(clamp(color.rgb + noise * AMPLITUDE, 0, color.a), color.a);
}`;

/**
 * Returns the blurred background of `photo` at a reduced size, free of the person's colours.
 * The caller disposes it.
 */
export function blurBackground(
  context: ImagingContext,
  photo: SkImage,
  matte: Matte,
  blur: PortraitBlur,
): SkImage {
  return runWithDisposal((track) => {
    const size = limitSize(getImageSize(photo), WORKING_RADIUS / BLUR_RADII[blur]);
    const radius = BLUR_RADII[blur] * Math.max(size.width, size.height);
    const region = scaleRect(
      matte.region,
      size.width / photo.width(),
      size.height / photo.height(),
    );
    const { mask } = matte;
    const margin = 0.75 + region.height / mask.height();

    const weighted = renderPass(context, {
      source: WEIGHT_SHADER,
      size,
      inputs: [
        [track(resizeImage(context, photo, size)), 'nearest'],
        [mask, 'nearest'],
      ],
      uniforms: [
        region.x,
        region.y,
        region.width,
        region.height,
        mask.width(),
        mask.height(),
        margin,
      ],
    });
    const blurred = renderPass(context, {
      source: BOKEH_SHADER,
      size,
      inputs: [[track(weighted), 'nearest']],
      uniforms: [radius / WORKING_RADIUS],
    });
    // Bilinear enlargement alone would show the pixel grid in the rims of the discs.
    return renderPass(context, {
      source: ENLARGE_SHADER,
      size: scaleSize(size, 2),
      inputs: [[track(blurred), 'cubic']],
      uniforms: [],
    });
  });
}

/** Draws `photo` covered by `blurred`, the result of `blurBackground`. */
export function drawBackground(canvas: SkCanvas, photo: SkImage, blurred: SkImage): void {
  canvas.drawImage(photo, 0, 0);
  drawPass(canvas, {
    source: GRAIN_SHADER,
    size: getImageSize(photo),
    inputs: [[blurred, 'linear']],
    uniforms: [blurred.width() / photo.width(), blurred.height() / photo.height()],
  });
}
