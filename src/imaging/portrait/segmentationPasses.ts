'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { limitSize, scaleRect, type Rect } from '@/domain/geometry';
import type { ImagingContext } from '@/domain/imagingContext';
import type { JpegStill } from '@/domain/still';

import { runWithDisposal } from '../disposal';
import {
  copyToRasterImage,
  getImageSize,
  readResizedPixels,
  readRgbaPixels,
  resizeImage,
} from '../images';
import { decodeStill, type DecodedStill } from '../still';
import { GRID_SIZE, LOWER_VIEW_ROW, type TensorPair, type Views } from './fuseViews';
import { createModelInput, MODEL_SIDE } from './modelInput';
import { findPersonRegion } from './personRegion';
import { cropImage } from './regions';

const PREVIEW_SIDE = 1024;
const MODEL_SIZE = { width: MODEL_SIDE, height: MODEL_SIDE };

/** The receiver disposes both images. */
export interface FirstPass {
  photo: DecodedStill;
  /** A reduced copy of the photo. */
  preview: SkImage;
  input: Float32Array;
}

export interface SecondPass {
  /** Normalized to 0–1 of the photo. */
  region: Rect;
  gridPixels: Uint8Array;
  inputs: Views<TensorPair>;
}

/** Decodes `still` for all later jobs. */
export function prepareFirstPass(context: ImagingContext, still: JpegStill): FirstPass {
  const { image: decoded, colorProfile } = decodeStill(context, still);
  const image = runWithDisposal((track) => copyToRasterImage(track(decoded)));
  try {
    return runWithDisposal((track) => {
      const size = limitSize(getImageSize(image), PREVIEW_SIDE);
      const preview = track(resizeImage(context, image, size));
      const pixels = readResizedPixels(context, preview, MODEL_SIZE);
      return {
        photo: { image, colorProfile },
        input: createModelInput(pixels, 0, false),
        preview: copyToRasterImage(preview),
      };
    });
  } catch (error) {
    image.dispose();
    throw error;
  }
}

function createInputPair(rgba: Uint8Array, firstRow: number): TensorPair {
  return {
    direct: createModelInput(rgba, firstRow, false),
    mirrored: createModelInput(rgba, firstRow, true),
  };
}

/** Returns null when `output`, the result of the first pass, holds no person. */
export function prepareSecondPass(
  context: ImagingContext,
  input: { preview: SkImage; output: Float32Array },
): SecondPass | null {
  const size = getImageSize(input.preview);
  const region = findPersonRegion(input.output, size);
  if (!region) return null;
  return runWithDisposal((track) => {
    const grid = track(cropImage(context, input.preview, region, GRID_SIZE));
    const gridPixels = readRgbaPixels(grid);
    const inputs = {
      whole: createInputPair(readResizedPixels(context, grid, MODEL_SIZE), 0),
      upper: createInputPair(gridPixels, 0),
      lower: createInputPair(gridPixels, LOWER_VIEW_ROW),
    };
    return { region: scaleRect(region, 1 / size.width, 1 / size.height), gridPixels, inputs };
  });
}
