'worklet';

import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import type { ImagingContext } from '@/domain/imagingContext';

import { runWithDisposal } from './disposal';
import { readRgbaPixels, renderImage } from './images';

const PATCH_SIDE = 48;
const PATCHES_PER_SIDE = 3;

/** Copies a grid of unscaled patches, since scaling the image down would hide slight blur. */
function samplePatches(context: ImagingContext, image: SkImage): SkImage {
  const side = PATCH_SIDE * PATCHES_PER_SIDE;
  return renderImage(context, { width: side, height: side }, (canvas) => {
    for (let row = 0; row < PATCHES_PER_SIDE; row++) {
      for (let column = 0; column < PATCHES_PER_SIDE; column++) {
        const x = ((image.width() - PATCH_SIDE) * (column + 1)) / (PATCHES_PER_SIDE + 1);
        const y = ((image.height() - PATCH_SIDE) * (row + 1)) / (PATCHES_PER_SIDE + 1);
        canvas.save();
        canvas.translate(column * PATCH_SIDE, row * PATCH_SIDE);
        canvas.clipRect(
          { x: 0, y: 0, width: PATCH_SIDE, height: PATCH_SIDE },
          ClipOp.Intersect,
          false,
        );
        canvas.drawImage(image, -Math.round(x), -Math.round(y));
        canvas.restore();
      }
    }
  });
}

/** Returns the mean squared gradient. It is comparable only between frames of one scene. */
export function measureSharpness(context: ImagingContext, image: SkImage): number {
  const pixels = runWithDisposal((track) => readRgbaPixels(track(samplePatches(context, image))));
  const side = PATCH_SIDE * PATCHES_PER_SIDE;
  let energy = 0;
  for (let y = 0; y < side; y++) {
    if (y % PATCH_SIDE >= PATCH_SIDE - 2) continue;
    for (let x = 0; x < side; x++) {
      if (x % PATCH_SIDE >= PATCH_SIDE - 2) continue;
      const greenOffset = (y * side + x) * 4 + 1;
      const horizontal = pixels[greenOffset + 8] - pixels[greenOffset];
      const vertical = pixels[greenOffset + side * 8] - pixels[greenOffset];
      energy += horizontal * horizontal + vertical * vertical;
    }
  }
  return energy / (side * side);
}
