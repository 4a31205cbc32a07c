'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, scaleSize, type Size } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { LumaImage } from '@/domain/still';

import { createRgbaImage, getImageSize, readResizedPixels } from '../images';
import { closePixels, extractPlane, LUMA_MIX } from '../planes';
import { getMedian, getQuantile } from '../statistics';

const MAP_SIDE = 160;
const BLOCK_SIDE = 4;
const CLOSING_RADIUS = 1;
/** An enclosed area darker than this fraction of its surroundings is print, not shadow. */
const ENCLOSED_PRINT_RATIO = 0.92;
const DARKEST_SHADOW_RATIO = 0.33;
const MAX_TINT_DIFFERENCE = 0.22;
const MAX_PAPER_SATURATION = 0.55;
const MIN_PAPER_FRACTION = 0.2;
const LIGHT_INK_MOMENT = 200;
const MIN_UNIFORM_LEVEL = 200;

/** Reduces each block to its brightest pixel, which is the paper between strokes of print. */
function poolBrightest(rgbaPixels: Uint8Array, luma: LumaImage): Uint8Array {
  const { pixels, width, height } = luma;
  const pooled = new Uint8Array(rgbaPixels.length / (BLOCK_SIDE * BLOCK_SIDE));
  let target = 0;
  for (let top = 0; top < height; top += BLOCK_SIDE) {
    for (let left = 0; left < width; left += BLOCK_SIDE) {
      let brightest = top * width + left;
      for (let y = top; y < top + BLOCK_SIDE; y++) {
        for (let index = y * width + left, end = index + BLOCK_SIDE; index < end; index++) {
          if (pixels[index] > pixels[brightest]) brightest = index;
        }
      }
      for (let channel = 0; channel < 4; channel++) {
        pooled[target++] = rgbaPixels[brightest * 4 + channel];
      }
    }
  }
  return pooled;
}

/** Raises each dark area that is not connected to the border to the level of its surroundings. */
function fillHoles(image: LumaImage): Uint8Array {
  const { pixels, width, height } = image;
  const filled = pixels.slice();
  for (let y = 1; y < height - 1; y++) filled.fill(255, y * width + 1, (y + 1) * width - 1);
  for (const step of [1, -1, 1, -1]) {
    const start = step > 0 ? width : pixels.length - width - 1;
    for (let index = start; index >= width && index < pixels.length - width; index += step) {
      const level = Math.min(filled[index], filled[index - step], filled[index - step * width]);
      filled[index] = Math.max(pixels[index], level);
    }
  }
  return filled;
}

/** Returns the median colour of the brighter half of the pixels. */
function getPaperColor(rgbaPixels: Uint8Array, luma: LumaImage): number[] {
  const medianLuma = getMedian(luma.pixels);
  return [0, 1, 2].map((channel) => {
    const values: number[] = [];
    for (let index = 0; index < luma.pixels.length; index += 3) {
      if (luma.pixels[index] >= medianLuma) values.push(rgbaPixels[index * 4 + channel]);
    }
    return Math.max(1, getMedian(values) || medianLuma);
  });
}

/** Marks bare paper. A shadow keeps the paper's tint and reaches the border; a picture does not. */
function createPaperMask(rgbaPixels: Uint8Array, luma: LumaImage, paperColor: number[]) {
  const filled = fillHoles(luma);
  return luma.pixels.map((value, index) => {
    const red = rgbaPixels[index * 4] / paperColor[0];
    const green = rgbaPixels[index * 4 + 1] / paperColor[1];
    const blue = rgbaPixels[index * 4 + 2] / paperColor[2];
    const brightest = Math.max(red, green, blue);
    return Number(
      value >= ENCLOSED_PRINT_RATIO * filled[index] &&
        green >= DARKEST_SHADOW_RATIO &&
        brightest - Math.min(red, green, blue) <= MAX_TINT_DIFFERENCE * brightest,
    );
  });
}

/** Clears each pixel of `mask` that has a cleared neighbour, since it is partly print. */
function erodeMask(mask: Uint8Array, width: number): Uint8Array {
  return mask.map((value, index) =>
    mask[index - 1] === 0 ||
    mask[index + 1] === 0 ||
    mask[index - width] === 0 ||
    mask[index + width] === 0
      ? 0
      : value,
  );
}

/** Replaces each pixel outside `mask` by the nearest paper in four directions, by distance. */
function interpolatePaper(rgbaPixels: Uint8Array, mask: Uint8Array, size: Size, color: number[]) {
  const { width, height } = size;
  const sums = new Float32Array(rgbaPixels.length);
  const scanLine = (start: number, step: number, count: number) => {
    let source = -1;
    for (let index = start; count > 0; count--, index += step) {
      if (mask[index]) source = index;
      else if (source >= 0) {
        const weight = step / (index - source);
        sums[index * 4] += weight * rgbaPixels[source * 4];
        sums[index * 4 + 1] += weight * rgbaPixels[source * 4 + 1];
        sums[index * 4 + 2] += weight * rgbaPixels[source * 4 + 2];
        sums[index * 4 + 3] += weight;
      }
    }
  };
  for (let y = 0; y < height; y++) {
    scanLine(y * width, 1, width);
    scanLine((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    scanLine(x, width, height);
    scanLine((height - 1) * width + x, -width, height);
  }
  for (let index = 0; index < mask.length; index++) {
    if (mask[index]) continue;
    const weight = sums[index * 4 + 3];
    for (let channel = 0; channel < 3; channel++) {
      rgbaPixels[index * 4 + channel] = weight
        ? sums[index * 4 + channel] / weight
        : color[channel];
    }
  }
}

/** Whether thin strokes are lighter than their background, by the skewness of local contrast. */
function hasLightInk(image: LumaImage): boolean {
  const { pixels, width } = image;
  let moment = 0;
  let count = 0;
  for (let index = 8 * width; index < pixels.length - 8 * width; index += 7, count++) {
    const contrast = pixels[index] - (pixels[index - 4 * width] + pixels[index + 4 * width]) / 2;
    moment += contrast * contrast * contrast;
  }
  return moment > LIGHT_INK_MOMENT * count;
}

/**
 * Returns a small image of the colour that bare paper has at each point of `page`, which the
 * caller disposes. A page that is not light paper, such as a cover, gets a uniform neutral level.
 */
export function estimateIllumination(context: ImagingContext, page: SkImage): SkImage {
  const size = limitSize(getImageSize(page), MAP_SIDE);
  const detailSize = scaleSize(size, BLOCK_SIDE);
  const detailPixels = readResizedPixels(context, page, detailSize);
  const detailLuma = extractPlane(detailPixels, detailSize, LUMA_MIX);
  const rgbaPixels = closePixels(poolBrightest(detailPixels, detailLuma), size, CLOSING_RADIUS);
  const luma = extractPlane(rgbaPixels, size, LUMA_MIX);
  const paperColor = getPaperColor(rgbaPixels, luma);
  const mask = erodeMask(createPaperMask(rgbaPixels, luma, paperColor), size.width);

  const isLightPaper =
    Math.min(...paperColor) >= (1 - MAX_PAPER_SATURATION) * Math.max(...paperColor) &&
    mask.reduce((sum, value) => sum + value, 0) >= MIN_PAPER_FRACTION * mask.length &&
    !hasLightInk(detailLuma);
  if (!isLightPaper) {
    const level = Math.max(MIN_UNIFORM_LEVEL, getQuantile(luma.pixels, 0.99), ...paperColor);
    return createRgbaImage(new Uint8Array([level, level, level, 255]), { width: 1, height: 1 });
  }
  interpolatePaper(rgbaPixels, mask, size, paperColor);
  return createRgbaImage(rgbaPixels, size);
}
