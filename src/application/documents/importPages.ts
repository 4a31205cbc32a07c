import { createAppError, getErrorCode } from '@/domain/errors';
import { isJpeg } from '@/export/jpeg';
import { requireSupportedSize } from '@/imaging/pageSource';
import type { PickedImage } from '@/services/ImagePicker';

import type { AppContext } from '../appContext';
import { exportEachItem, type ExportOptions } from '../sharing/shareExport';
import { addPage, type AddedPage, type PageTarget } from './addPage';

const MAX_IMPORT_BYTE_COUNT = 150_000_000;

export interface ImportResult {
  pages: AddedPage[];
  /** One for each image that was refused. */
  errors: unknown[];
}

async function importImage(
  context: AppContext,
  target: PageTarget,
  image: PickedImage & { path: string },
): Promise<AddedPage> {
  const { fileStorage } = context.services;
  requireSupportedSize(image);
  const byteCount = (await fileStorage.getByteCount(image.path)) ?? 0;
  if (byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw createAppError('image_too_large', `The file has ${byteCount} bytes.`);
  }
  const imageBytes = await fileStorage.readBytes(image.path);
  return addPage(context, { ...target, imageBytes }).catch((error) => {
    const isUnknownFormat = getErrorCode(error) === 'corrupt_image' && !isJpeg(imageBytes);
    throw isUnknownFormat ? createAppError('unsupported_image', 'The format is unknown.') : error;
  });
}

/**
 * Adds a page for each picked image. A refused image does not stop the others, and cancelling
 * keeps the pages added so far.
 */
export async function importPages(
  context: AppContext,
  target: PageTarget & { maximumCount: number },
  options: ExportOptions = {},
): Promise<ImportResult> {
  const { imagePicker, fileStorage } = context.services;
  const pickedImages = await imagePicker.pickImages(target.maximumCount);
  return context.mediaStore.runInTemporaryDirectory(async (directory) => {
    const images = pickedImages.map((image, index) => ({
      ...image,
      path: `${directory}/${index}`,
    }));
    const result: ImportResult = { pages: [], errors: [] };
    // The picker's copies can hold a location, so all of them move to the temporary directory.
    await Promise.allSettled(images.map(({ uri, path }) => fileStorage.moveFromUri(uri, path)));
    await exportEachItem(images, options, (image) =>
      importImage(context, target, image).then(
        (page) => void result.pages.push(page),
        (error) => void result.errors.push(error),
      ),
    );
    return result;
  });
}
