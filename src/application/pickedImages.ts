import { rejectAfterTimeout } from '@/domain/async';
import { createAppError } from '@/domain/errors';
import { MAX_IMPORT_SIDE, requireImportableSize } from '@/domain/importLimits';
import type { PickedImage } from '@/services/ImagePicker';

import type { AppContext } from './appContext';

export const REDUCTION_TIMEOUT_MS = 30_000;

export interface StagedImage extends PickedImage {
  /** The copy's path in a temporary directory. */
  path: string;
}

/**
 * Opens the picker and runs `body` on the selection. The copies can hold a location, so they move
 * to a temporary directory, which is removed afterwards or, after a crash, at the next launch.
 */
export async function runWithPickedImages<Result>(
  context: AppContext,
  maximumCount: number,
  body: (images: StagedImage[]) => Promise<Result>,
): Promise<Result> {
  const { imagePicker, fileStorage } = context.services;
  const pickedImages = await imagePicker.pickImages(maximumCount);
  try {
    return await context.mediaStore.runInTemporaryDirectory(async (directory) => {
      const images = pickedImages.map((image, index) => ({
        ...image,
        path: `${directory}/${index}`,
      }));
      for (const { uri, path } of images) if (uri) await fileStorage.moveFromUri(uri, path);
      return body(images);
    });
  } finally {
    imagePicker.removeCopies(pickedImages);
  }
}

/**
 * Returns the path of an upright JPEG of at most `MAX_IMPORT_SIDE`, in the directory of `image`.
 * @throws `image_too_large` before any pixel is decoded, `unsupported_image` or `timeout`.
 */
export async function reduceImage(context: AppContext, image: StagedImage): Promise<string> {
  const { imagePicker, fileStorage } = context.services;
  if (!image.uri) throw createAppError('unsupported_image', 'The file has no image type.');
  requireImportableSize(image);
  const outputPath = `${image.path}.jpg`;
  const reduction = imagePicker.writeReducedJpeg(
    fileStorage.getUri(image.path),
    fileStorage.getUri(outputPath),
    MAX_IMPORT_SIDE,
  );
  await rejectAfterTimeout(reduction, REDUCTION_TIMEOUT_MS);
  return outputPath;
}
