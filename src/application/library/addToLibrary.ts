import type { Capture } from '@/domain/capture';

import type { AppContext } from '../appContext';
import { convertToPreferredFormat } from '../sharing/convertPhoto';

export type LibraryAssetIds = Pick<Capture, 'libraryAssetId' | 'libraryClipAssetId'>;

function addFile({ services }: AppContext, path: string): Promise<string> {
  return services.photoLibrary.addAsset(services.fileStorage.getUri(path));
}

/** Adds the still as JPEG or HEIC, as chosen in Settings. */
async function addStill(context: AppContext, capture: Capture): Promise<string> {
  const outputDirectory = await context.mediaStore.createTemporaryDirectory();
  try {
    const heicPath = `${outputDirectory}/${capture.id}.heic`;
    const { path } = await convertToPreferredFormat(context, capture.localUri, heicPath);
    return await addFile(context, path);
  } finally {
    await Promise.allSettled([context.services.fileStorage.remove(outputDirectory)]);
  }
}

/** Adds the capture in the form that the library expects. A rejection means nothing was added. */
export async function addToLibrary(
  context: AppContext,
  capture: Capture,
): Promise<LibraryAssetIds> {
  const libraryAssetId = await (capture.kind === 'video'
    ? addFile(context, capture.localUri)
    : addStill(context, capture));
  return { libraryAssetId, libraryClipAssetId: null };
}
