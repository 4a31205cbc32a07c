'worklet';

import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { limitSize, type Rect } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';

import type { Track } from '../disposal';
import { createRgbaImage, getImageSize, resizeImage } from '../images';
import { drawPass, renderPass } from '../shaderPass';
import { getSpiralTaps, unrollTaps } from './discSampling';
import { GRID_SIZE } from './fuseViews';
import { cropImage, getPixelRegion } from './regions';
import type { PersonMask } from './personMask';

/** The longer side of the image in which the mask is fitted to the photo's edges. */
const GUIDE_SIDE = 384;
/** One joint bilateral pass for each radius, in pixels of the guide. */
const FILTER_RADII = [7, 5, 3];
/** Removes specks and steps from the filtered mask. */
const SMOOTHING_RADIUS = 1.4;
/** How far from the outline the colours of both sides are known. */
const COLOR_RADIUS = 5.5;

const JOINT_BILATERAL_SHADER = `
uniform shader mask;
uniform shader guide;
uniform float radius;
const float COLOR_SCALE = 0.08;

float2 weighNeighbor(float2 neighbor, float3 color) {
  float3 difference = guide.eval(neighbor).rgb - color;
  float similarity = 1 / (1 + dot(difference, difference) / (COLOR_SCALE * COLOR_SCALE));
  return similarity * similarity * float2(mask.eval(neighbor).r, 1);
}

half4 main(float2 position) {
  float3 color = guide.eval(position).rgb;
  float2 sum = 0.1 * float2(mask.eval(position).r, 1);
  ${unrollTaps(getSpiralTaps(12), 'sum += weighNeighbor(position + TAP * radius, color);')}
  return half4(half3(sum.x / sum.y), 1);
}`;

/** Keeps the pixels that clearly lie on one side of the outline: 1 is the person's. */
const ONE_SIDE_SHADER = `
uniform shader mask;
uniform shader guide;
uniform float side;

half4 main(float2 position) {
  return guide.eval(position) * half(1 - smoothstep(0.05, 0.3, abs(mask.eval(position).r - side)));
}`;

/** Averages the opaque colours within `radius`. Alpha is 0 where there are none. */
const AVERAGE_SHADER = `
uniform shader colors;
uniform float radius;

half4 main(float2 position) {
  float4 sum = float4(0);
  ${unrollTaps(getSpiralTaps(16), 'sum += colors.eval(position + TAP * radius);')}
  return half4(sum / max(sum.a, 1.5));
}`;

/**
 * Outputs the person alone, premultiplied. Near the outline, alpha is the position of the pixel's
 * colour between the local background and person colours, which resolves detail finer than the
 * mask. The background's share is then removed from the colour, so that it leaves no fringe.
 */
const PERSON_SHADER = `
uniform shader photo;
uniform shader mask;
uniform shader personColors;
uniform shader backgroundColors;
uniform float2 origin;
uniform float2 maskScale;

half4 unmixColor(float3 color, float probability, float2 maskPosition) {
  float4 nearPerson = personColors.eval(maskPosition);
  float4 nearBackground = backgroundColors.eval(maskPosition);
  float3 background = nearBackground.rgb / max(nearBackground.a, 0.004);
  float3 person = nearPerson.rgb / max(nearPerson.a, 0.004);
  float3 axis = person - background;
  float contrast = max(length(axis), 0.004);
  float share = saturate(dot(color - background, axis) / (contrast * contrast));
  float3 residual = color - mix(background, person, share);
  float proximity = smoothstep(0.3, 1, min(nearPerson.a, nearBackground.a));
  float confidence = proximity * smoothstep(0.08, 0.25, contrast) *
      (1 - smoothstep(0.15, 0.5, length(residual) / contrast));
  // The mask bounds the estimate, so that similar colours nearby do not become specks or holes.
  float estimate = clamp((share - 0.1) / 0.8, smoothstep(0.6, 0.95, probability),
      smoothstep(0.15, 0.5, probability));
  float alpha = mix(smoothstep(0.3, 0.7, probability), estimate, confidence);

  float3 unmixed = saturate(person + alpha * (color - mix(background, person, alpha)));
  return half4(mix(color, unmixed, confidence) * alpha, alpha);
}

half4 main(float2 position) {
  float probability = mask.eval(position * maskScale).r;
  float3 color = photo.eval(position + origin).rgb;
  half4 result = half4(color, 1) * step(0.5, probability);
  if (probability > 0.15 && probability < 0.95) {
    result = unmixColor(color, probability, position * maskScale);
  }
  return result;
}`;

/** The refined mask and the colours on both sides of its outline. The images cover `region`. */
export interface Matte {
  /** In pixels of the photo. */
  region: Rect;
  mask: SkImage;
  personColors: SkImage;
  backgroundColors: SkImage;
}

/** Fits `personMask` to the edges of `photo`. The images of the result belong to `track`. */
export function createMatte(
  context: ImagingContext,
  photo: SkImage,
  personMask: PersonMask,
  track: Track,
): Matte {
  const region = getPixelRegion(personMask.region, getImageSize(photo));
  const size = limitSize(region, GUIDE_SIDE);
  const guide = track(cropImage(context, photo, region, size));
  const filterMask = (mask: SkImage, source: string, uniform: number) =>
    track(
      renderPass(context, {
        source,
        size,
        inputs: [
          [mask, 'nearest'],
          [guide, 'nearest'],
        ],
        uniforms: [uniform],
      }),
    );

  const fittedMask = FILTER_RADII.reduce(
    (previous, radius) => filterMask(previous, JOINT_BILATERAL_SHADER, radius),
    track(resizeImage(context, track(createRgbaImage(personMask.pixels, GRID_SIZE)), size)),
  );
  const averageColors = (image: SkImage, radius: number) =>
    track(
      renderPass(context, {
        source: AVERAGE_SHADER,
        size,
        inputs: [[image, 'nearest']],
        uniforms: [radius],
      }),
    );
  const mask = averageColors(fittedMask, SMOOTHING_RADIUS);
  return {
    region,
    mask,
    personColors: averageColors(filterMask(mask, ONE_SIDE_SHADER, 1), COLOR_RADIUS),
    backgroundColors: averageColors(filterMask(mask, ONE_SIDE_SHADER, 0), COLOR_RADIUS),
  };
}

/** Draws the person of `photo` at full resolution, without the background. */
export function drawPerson(canvas: SkCanvas, photo: SkImage, matte: Matte): void {
  const { region, mask } = matte;
  canvas.save();
  canvas.translate(region.x, region.y);
  drawPass(canvas, {
    source: PERSON_SHADER,
    size: region,
    inputs: [
      [photo, 'nearest'],
      [mask, 'linear'],
      [matte.personColors, 'linear'],
      [matte.backgroundColors, 'linear'],
    ],
    uniforms: [region.x, region.y, mask.width() / region.width, mask.height() / region.height],
  });
  canvas.restore();
}
