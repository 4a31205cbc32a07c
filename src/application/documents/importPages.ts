import type { AppContext } from '../appContext';
import { reduceImage, runWithPickedImages, type StagedImage } from '../pickedImages';
import { exportEachItem, type ExportOptions } from '../sharing/shareExport';
import { addPage, type AddedPage, type PageTarget } from './addPage';

export interface ImportResult {
  pages: AddedPage[];
  /** One for each image that was refused. */
  errors: unknown[];
}

async function importImage(
  context: AppContext,
  target: PageTarget,
  image: StagedImage,
): Promise<AddedPage> {
  const path = await reduceImage(context, image);
  const imageBytes = await context.services.fileStorage.readBytes(path);
  return addPage(context, { ...target, imageBytes });
}

/**
 * Adds a page for each picked image. A refused image does not stop the others, and cancelling
 * keeps the pages added so far.
 */
export function importPages(
  context: AppContext,
  target: PageTarget & { maximumCount: number },
  options: ExportOptions = {},
): Promise<ImportResult> {
  return runWithPickedImages(context, target.maximumCount, async (images) => {
    const result: ImportResult = { pages: [], errors: [] };
    await exportEachItem(images, options, (image) =>
      importImage(context, target, image).then(
        (page) => void result.pages.push(page),
        (error) => void result.errors.push(error),
      ),
    );
    return result;
  });
}
